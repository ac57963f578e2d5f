import {
  MOVEMENT_KINDS,
  type Adjusted,
  type EntryInput,
  type MovementKind,
} from "@/src/types/ledger";
import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";
import { searchText } from "@/src/utils/search";
import { QuantityRefusal, usualKind } from "@/src/utils/stock";
import { accept } from "@/src/validations/fields";
import { entrySchema, movementSchema } from "@/src/validations/movement";

import type { Sql } from "../database/connection";

import { findEntry, IS_UNDONE, listEntries, listLines, subjectName } from "./entryQueries";
import { openMonth } from "./months";
import { insertMovements, planMovements, type Line, type PlannedMovement } from "./movements";
import { selectRecords } from "./records";
import { mustExist, timestamp, type Columns } from "./rows";

export interface EntryHead {
  contactId?: string | null;
  reason?: string | null;
  /** That of the lines' prices, where they are not today's. */
  scale?: number | null;
  originId?: string;
  undoDepth?: number;
}

/** An entry's row, but for its id, its time and its scale. */
export function entryColumns(head: EntryHead, lines: Line[]): Columns {
  const { contactId = null, reason = null, originId = null, undoDepth = 0 } = head;
  const kinds = MOVEMENT_KINDS.filter((kind) => lines.some((line) => line.kind === kind));
  return {
    kinds: JSON.stringify(kinds),
    line_count: lines.length,
    units: lines.reduce((sum, { delta }) => sum + delta, 0),
    units_added: lines.reduce((sum, { delta }) => sum + Math.max(delta, 0), 0),
    contact_id: contactId,
    origin_id: originId,
    undo_depth: undoDepth,
    reason,
    search_text: reason && searchText(reason),
  };
}

async function storeEntry(sql: Sql, head: EntryHead, lines: PlannedMovement[]): Promise<string> {
  const id = sql.newId();
  const columns = { id, created_at: timestamp(), ...entryColumns(head, lines) };
  const names = Object.keys(columns);
  await openMonth(sql);
  await sql.runAsync(
    `INSERT INTO entries (${names}, scale)
     VALUES (${names.map(() => "?")}, coalesce(?, (SELECT scale FROM open_month)))`,
    [...Object.values(columns), head.scale ?? null],
  );
  await insertMovements(sql, id, lines);
  return id;
}

/** Resolves to the entry's id, or to null if no line changes anything. */
export async function recordEntry(sql: Sql, input: EntryInput): Promise<string | null> {
  const { kind, lines, ...head } = accept(entrySchema, input);
  const changes = lines
    .filter(({ delta }) => delta !== 0)
    .map((line) => ({ ...line, kind: line.kind ?? kind }));
  if (changes.length === 0) return null;
  if (head.contactId) {
    const source = "SELECT 1 FROM contacts WHERE id = ?";
    mustExist(await sql.getFirstAsync(source, [head.contactId]), "contact");
  }
  return storeEntry(sql, head, await planMovements(sql, changes));
}

/** An entry of one line. */
export async function adjustStock(
  sql: Sql,
  productId: string,
  delta: number,
  typedReason: string | null = null,
  kind: MovementKind = usualKind(delta),
): Promise<Adjusted> {
  const { reason } = accept(movementSchema, { delta, kind, reason: typedReason });
  const [line] = (await planMovements(sql, [{ productId, delta, kind }])) as [PlannedMovement];
  return { entryId: await storeEntry(sql, { reason }, [line]), quantityAfter: line.quantityAfter };
}

function oppositeLines(sql: Sql, entrySeq: number): Promise<Line[]> {
  const fields = {
    productId: "(SELECT id FROM products WHERE seq = product_seq)",
    delta: "-delta",
    kind: "kind",
    unitPriceMinor: "unit_price_minor",
    costMinor: "cost_minor",
  };
  return selectRecords<Line>(sql, fields, [
    "FROM movements WHERE entry_seq = ? ORDER BY seq",
    entrySeq,
  ]);
}

function refuseUndo(error: unknown): never {
  if (!(error instanceof QuantityRefusal)) throw error;
  const { productName: name, message: problem } = error;
  throw new Refusal(error.code, t("entries.undoRefused", { name, problem }));
}

/** Writes the opposite movements, at the prices and costs of those that they reverse. */
async function undoEntry(sql: Sql, id: string): Promise<void> {
  const entry = await sql.getFirstAsync<EntryHead & { seq: number; isUndone: number }>(
    `SELECT seq, scale, contact_id AS contactId, coalesce(origin_id, id) AS originId,
       undo_depth + 1 AS undoDepth, ${IS_UNDONE} AS isUndone
     FROM entries e WHERE id = ?`,
    [id],
  );
  if (!entry) throw new Refusal("missing", t("entries.missing"));
  if (entry.isUndone) throw new Refusal("invalid", t("entries.alreadyUndone"));
  const lines = await planMovements(sql, await oppositeLines(sql, entry.seq)).catch(refuseUndo);
  await storeEntry(sql, entry, lines);
}

export const entrySteps = {
  reads: { list: listEntries, get: findEntry, lines: listLines, subjectName },
  writes: { record: recordEntry, undo: undoEntry },
};
