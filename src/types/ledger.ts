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
