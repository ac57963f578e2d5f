import { MOVEMENT_KINDS } from "./ledger";

export const BASES = ["price", "cost"] as const;
export type Basis = (typeof BASES)[number];

export const STATEMENT_LINES = [
  "new",
  "received",
  ...MOVEMENT_KINDS.filter((kind) => kind !== "received"),
  "repriced",
  "deleted",
] as const;
export type StatementLine = (typeof STATEMENT_LINES)[number];

/** A value at price and at cost. Stock without a cost adds nothing to the second. */
export type Worth = Record<Basis, bigint>;

export interface BestSeller {
  id: string;
  /** Null once the product is deleted. */
  name: string | null;
  units: number;
  value: bigint;
}

export interface ClosingCategory {
  id: string;
  name: string;
  worth: Worth;
  withoutCost: number;
}

export interface ClosingProduct {
  categoryName: string;
  name: string | null;
  sku: string | null;
  quantity: number;
  value: bigint;
  costValue: bigint | null;
}

export interface Statement {
  /** As "2026-12". */
  month: string;
  /** The months from `first` to `latest` have statements. */
  first: string;
  latest: string;
  /** In the first statement of a shop that is older than statements, the day that it begins. */
  upgradeDay: string | null;
  /** Its amounts have this many more decimals than the currency, which once had more. */
  extraDecimals: number;
  opening: Worth;
  lines: Record<StatementLine, Worth>;
  closing: Worth;
  /** On the sales whose cost is known. Null if there were none. */
  profit: bigint | null;
  salesWithoutCost: bigint;
  bestSellers: BestSeller[];
  categories: ClosingCategory[];
  /** Twelve months that end with this one. Those before the first statement have no value. */
  year: { month: string; closing: Worth | null }[];
}

/** What the Report says of the books. */
export interface Overview extends Pick<Statement, "month" | "extraDecimals"> {
  hasStatements: boolean;
  sold: bigint;
  costedCount: number;
  costMinor: bigint;
}
