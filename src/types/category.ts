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

/** A category from a picker. One without an id is created by the write that uses it. */
export interface CategoryChoice {
  id?: string;
  name: string;
}

export interface Report {
  totals: Totals;
  /** Highest value first. */
  categories: Category[];
}
