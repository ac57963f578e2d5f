import type { Named } from "./named";

export const SHEET_KINDS = ["sell", "receive", "count", "order"] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

export const SHORTFALL_KINDS = ["counted", "sold"] as const;
export type ShortfallKind = (typeof SHORTFALL_KINDS)[number];

export interface SheetHead {
  contact: Named | null;
  category: Named | null;
  /** The order that a delivery was filled from. */
  orderId: string | null;
  reference: string;
}

export interface SheetLine {
  /** The product's id. */
  id: string;
  categoryId: string;
  /** Kept as typed, so that a slip is still there to be put right. */
  typed: string;
  /** The stock at the moment of typing. */
  stockThen: number;
}

export interface Sheet {
  /** Its kind or, for an order from a supplier, that supplier's id. */
  id: string;
  kind: SheetKind;
  head: SheetHead;
  lines: SheetLine[];
  /** Otherwise it is new, and any lines are only suggested. */
  isStored: boolean;
}

export interface SheetProduct {
  id: string;
  name: string;
  sku: string | null;
  categoryId: string;
  quantity: number;
  onOrder: number;
}

export interface SheetRow extends SheetProduct {
  /** Lifted rows and a supplier's products lead the list. */
  part: "leading" | "rest";
}

export interface SheetFilter {
  search: string;
  supplierId?: string;
  categoryId?: string;
}

export interface LineChange {
  delta: number;
  problem: string | null;
}

export interface ReviewLine extends Named, LineChange {
  onOrder: number;
  before: number;
  valueMinor: bigint;
}

export interface ReviewTotals {
  products: number;
  differing: number;
  units: number;
  valueMinor: bigint;
}

export interface SheetReview extends Pick<Sheet, "id" | "kind" | "head"> {
  /** Bad lines first, and lines that change nothing last. */
  lines: ReviewLine[];
  /** How a count logs what is missing. */
  shortfallKind: ShortfallKind;
  totals: ReviewTotals;
}

export interface SheetOutcome {
  /** The entry or the order that was written. A count that found no difference writes none. */
  id: string | null;
  totals: ReviewTotals;
}
