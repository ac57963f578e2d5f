export const MOVEMENT_KINDS = [
  "sold",
  "received",
  "returned",
  "damaged",
  "counted",
  "other",
] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export interface EntryInput {
  /** The kind of each line that names none. */
  kind: MovementKind;
  lines: { productId: string; delta: number; kind?: MovementKind }[];
  contactId?: string | null;
  reason?: string | null;
}

export interface Adjusted {
  entryId: string;
  quantityAfter: number;
}

/** How an entry, or one of its movements, stands to an undo. */
export interface UndoState {
  /** 0 for an ordinary entry, 1 for its undo, 2 for the undo of that, and so on. */
  undoDepth: number;
  isUndone: boolean;
}

export interface EntrySummary extends UndoState {
  id: string;
  kinds: MovementKind[];
  lineCount: number;
  /** Added less removed. In a product's history, those of that product. */
  units: number;
  unitsAdded: number;
  /** Only in a product's history. */
  quantityAfter: number | null;
  /** That of its first line. */
  productName: string;
  contactName: string | null;
  reason: string | null;
  createdAt: string;
}

export interface Entry extends EntrySummary {
  contactId: string | null;
  /** How far "Keep prices" has moved the decimal point since. Its amounts are as they were stored. */
  placesMoved: number;
  /** Null from before prices were recorded. */
  valueMinor: bigint | null;
}

export interface EntryLine {
  id: string;
  productId: string;
  name: string;
  sku: string | null;
  kind: MovementKind;
  delta: number;
  quantityAfter: number;
  unitPriceMinor: number | null;
  costMinor: number | null;
}

/** Whose entries a history lists. With neither, it is the shop's. */
export type HistorySubject = { productId?: string; contactId?: string };

export interface EntryFilter extends HistorySubject {
  search: string;
  kind?: MovementKind;
}

export interface LineFilter {
  entryId: string;
  search: string;
}
