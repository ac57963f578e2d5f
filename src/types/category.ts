export interface Totals {
  productCount: number;
  units: number;
  lowCount: number;
  valueMinor: bigint;
}

export interface Category extends Totals {
  id: string;
  name: string;
}

export interface Report {
  totals: Totals;
  /** Highest value first. */
  categories: Category[];
}
