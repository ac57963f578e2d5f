import dayjs from "dayjs";

import { DAYS_KEPT } from "@/src/types/note";

import type { Sql } from "../database/connection";

const TABLES = ["notes", "kept_notes"];
const MOST_BYTES_REWRITTEN_UNASKED = 2_000_000;

/** A note that was deleted at this moment or before it has had its time. */
export function expiryLine(): string {
  return dayjs().subtract(DAYS_KEPT, "day").toISOString();
}

/**
 * secure_delete overwrites a deleted row, but not the copies that SQLite left in the gaps of pages
 * when it moved that row about. Emptying a table overwrites all of its pages.
 */
async function rewrite(sql: Sql, table: string): Promise<void> {
  await sql.runAsync(`CREATE TEMP TABLE staying AS SELECT * FROM ${table}`, []);
  await sql.runAsync(`DELETE FROM ${table}`, []);
  await sql.runAsync(`INSERT INTO ${table} SELECT * FROM staying`, []);
  await sql.runAsync("DROP TABLE staying", []);
}

async function isQuickToRewrite(sql: Sql, table: string): Promise<boolean> {
  const surplus = await sql.getFirstAsync(
    `SELECT 1 FROM (SELECT sum(octet_length(body)) OVER (ROWS UNBOUNDED PRECEDING) AS bytes
       FROM ${table})
     WHERE bytes > ${MOST_BYTES_REWRITTEN_UNASKED} LIMIT 1`,
    [],
  );
  return surplus === null;
}

export async function deleteForever(sql: Sql, id: string): Promise<void> {
  await sql.runAsync("DELETE FROM kept_notes WHERE id = ? AND deleted_at IS NOT NULL", [id]);
  for (const table of TABLES) await rewrite(sql, table);
}

/** Every tap waits for this, unasked, so a long rewrite is left to the next Delete forever. */
export async function deleteExpired(sql: Sql): Promise<void> {
  await sql.runAsync("DELETE FROM kept_notes WHERE deleted_at <= ?", [expiryLine()]);
  for (const table of TABLES) if (await isQuickToRewrite(sql, table)) await rewrite(sql, table);
}

export async function hasExpired(sql: Sql): Promise<boolean> {
  const source = "SELECT 1 FROM kept_notes WHERE deleted_at <= ?";
  return (await sql.getFirstAsync(source, [expiryLine()])) !== null;
}
