import type { Sql } from "../src/services/database/connection";
import { entryColumns, type EntryHead } from "../src/services/repository/entries";
import { openMonth } from "../src/services/repository/months";
import type { PlannedMovement } from "../src/services/repository/movements";
import type { Columns } from "../src/services/repository/rows";

export interface PlannedEntry extends EntryHead {
  at: Date;
  lines: (PlannedMovement & { productSeq: number })[];
}

async function insertRows(sql: Sql, table: string, rows: Columns[]): Promise<void> {
  const names = Object.keys(rows[0] as Columns);
  await sql.runAsync(
    `INSERT INTO ${table} (${names})
     SELECT ${names.map((_, index) => `value->>${index}`)} FROM jsonb_each(?)`,
    [JSON.stringify(rows.map(Object.values))],
  );
}

/** Stores a month's entries in two statements. The triggers keep stock and books, as for one. */
export async function storeEntries(sql: Sql, entries: PlannedEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await openMonth(sql);
  const { next, scale } = (await sql.getFirstAsync(
    "SELECT (SELECT coalesce(max(seq), 0) + 1 FROM entries) AS next, scale FROM open_month",
    [],
  )) as { next: number; scale: number };
  const heads = entries.map((entry, index) => ({
    ...entryColumns(entry, entry.lines),
    ...{ seq: next + index, id: sql.newId(), scale, created_at: entry.at.toISOString() },
  }));
  const movements = entries.flatMap(({ lines, reason = null }, index) =>
    lines.map((line) => ({
      id: sql.newId(),
      entry_seq: next + index,
      product_seq: line.productSeq,
      kind: line.kind,
      delta: line.delta,
      quantity_after: line.quantityAfter,
      unit_price_minor: line.unitPriceMinor,
      cost_minor: line.costMinor,
      reason,
    })),
  );
  await insertRows(sql, "entries", heads);
  await insertRows(sql, "movements", movements);
}
