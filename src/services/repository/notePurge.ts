import dayjs from "dayjs";

import { DAYS_KEPT } from "@/src/types/note";

import type { Sql } from "../database/connection";

import type { Clause } from "./records";

/** A note that was deleted at this moment or before it has had its time. */
export function expiryLine(): string {
  return dayjs().subtract(DAYS_KEPT, "day").toISOString();
}

/**
 * secure_delete overwrites a deleted row, but not the copies that SQLite left in the gaps of pages
 * when it moved that row about. Emptying a table overwrites all of its pages.
 */
async function purge(sql: Sql, [where, ...params]: Clause): Promise<void> {
  await sql.runAsync(`DELETE FROM kept_notes WHERE ${where}`, params);
  for (const table of ["notes", "kept_notes"]) {
    await sql.runAsync(`CREATE TEMP TABLE staying AS SELECT * FROM ${table}`, []);
    await sql.runAsync(`DELETE FROM ${table}`, []);
    await sql.runAsync(`INSERT INTO ${table} SELECT * FROM staying`, []);
    await sql.runAsync("DROP TABLE staying", []);
  }
}

export function deleteForever(sql: Sql, id: string): Promise<void> {
  return purge(sql, ["id = ? AND deleted_at IS NOT NULL", id]);
}

export function deleteExpired(sql: Sql): Promise<void> {
  return purge(sql, ["deleted_at <= ?", expiryLine()]);
}

export async function hasExpired(sql: Sql): Promise<boolean> {
  const source = "SELECT 1 FROM kept_notes WHERE deleted_at <= ?";
  return (await sql.getFirstAsync(source, [expiryLine()])) !== null;
}
