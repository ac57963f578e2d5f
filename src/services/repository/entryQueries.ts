import type {
  Entry,
  EntryFilter,
  EntryLine,
  EntrySummary,
  HistorySubject,
  LineFilter,
} from "@/src/types/ledger";
import type { Page, PageRange } from "@/src/types/paging";
import type { Movement } from "@/src/types/product";

import type { Sql } from "../database/connection";

import { joinHalves, sumOfHalves, type Halves } from "./amounts";
import { entriesMatching, hasKind } from "./entrySearch";
import { matching, readPage, type ListQuery } from "./paging";
import { selectRecords } from "./records";

const MOVEMENTS_SHOWN = 20;

/** Whether the entry `e` has been undone. */
export const IS_UNDONE = `EXISTS (SELECT 1 FROM entries undos
  WHERE undos.origin_id = coalesce(e.origin_id, e.id) AND undos.undo_depth > e.undo_depth)`;

const UNDO_STATE = {
  undoDepth: "e.undo_depth",
  isUndone: `json(iif(${IS_UNDONE}, 'true', 'false'))`,
};
const SUMMARY = {
  id: "e.id",
  kinds: "json(e.kinds)",
  lineCount: "e.line_count",
  units: "e.units",
  unitsAdded: "e.units_added",
  quantityAfter: "NULL",
  productName: `(SELECT name FROM products
    WHERE seq = (SELECT product_seq FROM movements WHERE entry_seq = e.seq))`,
  contactName: "(SELECT name FROM contacts WHERE id = e.contact_id)",
  reason: "e.reason",
  createdAt: "e.created_at",
  ...UNDO_STATE,
};
const MOVEMENT = {
  id: "m.id",
  kind: "m.kind",
  delta: "m.delta",
  quantityAfter: "m.quantity_after",
};
const WITH_ENTRY = "movements m CROSS JOIN entries e ON e.seq = m.entry_seq";
const OF_PRODUCT = "m.product_seq = (SELECT seq FROM products WHERE id = ?)";

function historyOf(productId?: string): ListQuery<EntrySummary> {
  if (!productId) return { fields: SUMMARY, from: "entries e", where: [], order: ["e.seq"] };
  const { delta: units, quantityAfter } = MOVEMENT;
  return {
    fields: {
      ...SUMMARY,
      kinds: "json_array(m.kind)",
      units,
      unitsAdded: `max(${units}, 0)`,
      quantityAfter,
    },
    from: WITH_ENTRY,
    where: [[OF_PRODUCT, productId]],
    order: ["m.entry_seq", "m.seq"],
  };
}

/** Newest first, in the order of writing, whatever the clock said. */
export async function listEntries(
  sql: Sql,
  { search, kind, productId, contactId }: EntryFilter,
  range?: PageRange,
): Promise<Page<EntrySummary>> {
  const query: ListQuery<EntrySummary> = { ...historyOf(productId), descending: true };
  if (kind) query.where.push(productId ? ["m.kind = ?", kind] : [hasKind(kind)]);
  if (contactId) query.where.push(["e.contact_id = ?", contactId]);
  if (!range?.signal?.aborted) query.where.push(...(await entriesMatching(sql, search)));
  return readPage(sql, query, range);
}

export async function findEntry(sql: Sql, id: string): Promise<Entry | null> {
  const amount = "delta * unit_price_minor";
  const fields = {
    ...SUMMARY,
    contactId: "e.contact_id",
    placesMoved: "(SELECT scale FROM open_month) - e.scale",
    value: `json((SELECT ${sumOfHalves(`${amount} / 1000000000`, `${amount} % 1000000000`)}
      FROM movements WHERE entry_seq = e.seq))`,
  };
  const [row] = await selectRecords<
    EntrySummary & { contactId: string | null; placesMoved: number | null; value: Halves }
  >(sql, fields, ["FROM entries e WHERE e.id = ?", id]);
  if (!row) return null;
  const { value, placesMoved, ...entry } = row;
  const valueMinor = placesMoved === null ? null : joinHalves(value);
  return { ...entry, placesMoved: placesMoved ?? 0, valueMinor };
}

export function listLines(
  sql: Sql,
  { entryId, search }: LineFilter,
  range?: PageRange,
): Promise<Page<EntryLine>> {
  const query: ListQuery<EntryLine> = {
    fields: {
      ...MOVEMENT,
      productId: "p.id",
      name: "p.name",
      sku: "p.sku",
      unitPriceMinor: "m.unit_price_minor",
      costMinor: "m.cost_minor",
    },
    from: "movements m CROSS JOIN products p ON p.seq = m.product_seq",
    where: [
      ["m.entry_seq = (SELECT seq FROM entries WHERE id = ?)", entryId],
      ...matching("p.search_text", search),
    ],
    order: ["m.seq"],
  };
  return readPage(sql, query, range);
}

export function latestMovements(sql: Sql, productId: string): Promise<Movement[]> {
  const fields = {
    ...MOVEMENT,
    ...UNDO_STATE,
    entryId: "e.id",
    reason: "m.reason",
    createdAt: "e.created_at",
  };
  return selectRecords<Movement>(sql, fields, [
    `FROM ${WITH_ENTRY} WHERE ${OF_PRODUCT}
     ORDER BY m.entry_seq DESC, m.seq DESC LIMIT ${MOVEMENTS_SHOWN}`,
    productId,
  ]);
}

export async function subjectName(sql: Sql, subject: HistorySubject): Promise<string | null> {
  const row = await sql.getFirstAsync<{ name: string }>(
    "SELECT name FROM products WHERE id = ? UNION ALL SELECT name FROM contacts WHERE id = ?",
    [subject.productId ?? null, subject.contactId ?? null],
  );
  return row?.name ?? null;
}
