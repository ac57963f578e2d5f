// A copy is made before a migration too, so the summary keeps to what every version has.
import type { ShopSummary } from "@/src/types/backup";

import type { Statements } from "../database/connection";

import { joinHalves, sumOfHalves } from "./amounts";

const RECORDS = ["categories", "products", "contacts", "notes"];

export async function readSummary(sql: Statements): Promise<ShopSummary> {
  const summary = (await sql.getFirstAsync<ShopSummary>(
    `SELECT currency_symbol AS currencySymbol, decimals,
       ${RECORDS.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`)},
       (SELECT ${sumOfHalves("value_high", "value_low")} FROM categories) AS valueMinor
     FROM settings`,
    [],
  )) as ShopSummary;
  return { ...summary, valueMinor: String(joinHalves(JSON.parse(summary.valueMinor))) };
}

async function readTime(sql: Statements, source: string): Promise<string | null> {
  return (await sql.getFirstAsync<{ at: string | null }>(source, []))?.at ?? null;
}

/** When the oldest record that is still there was made. */
function readFoundingTime(sql: Statements): Promise<string | null> {
  const firsts = RECORDS.map(
    (table) => `SELECT (SELECT created_at FROM ${table} ORDER BY seq LIMIT 1) AS at`,
  );
  return readTime(sql, `SELECT min(at) AS at FROM (${firsts.join(" UNION ALL ")})`);
}

export function readLastEditTime(sql: Statements): Promise<string | null> {
  const edits = RECORDS.map((table) => `SELECT max(updated_at) AS at FROM ${table}`);
  return readTime(sql, `SELECT max(at) AS at FROM (${edits.join(" UNION ALL ")})`);
}

export async function stampBackup(sql: Statements, madeAt: string): Promise<void> {
  await sql.runAsync("INSERT INTO backup_stamp VALUES (?)", [madeAt]);
}

/** Resolves to when the backup was made, if the file says. */
export async function takeStamp(sql: Statements): Promise<string | null> {
  const madeAt = await readTime(sql, "SELECT max(made_at) AS at FROM backup_stamp");
  await sql.runAsync("DELETE FROM backup_stamp", []);
  return madeAt;
}

export const backupSteps = {
  reads: { summary: readSummary, foundedAt: readFoundingTime },
  writes: {},
};
