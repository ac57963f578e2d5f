import { dayOf, monthOf } from "@/src/utils/dates";

import type { Sql } from "../database/connection";

import { openMonth } from "./months";

function moveTotals(table: string, keys: string[], totals: string[]): string[] {
  return [
    `INSERT INTO ${table} SELECT ?1, ${keys}, ${totals} FROM ${table} WHERE month > ?1
     ON CONFLICT DO UPDATE SET ${totals.map((name) => `${name} = ${name} + excluded.${name}`)}`,
    `DELETE FROM ${table} WHERE month > ?1`,
  ];
}

// ?1 is this month.
const MERGE = [
  ...moveTotals(
    "month_lines",
    ["line", "scale", "has_cost"],
    ["value_high", "value_low", "cost_high", "cost_low"],
  ),
  ...moveTotals("month_sales", ["product_seq", "scale"], ["units", "value_high", "value_low"]),
  "DELETE FROM closed_categories WHERE month >= ?1",
  "DELETE FROM closed_products WHERE since_month >= ?1",
  "UPDATE closed_products SET until_month = ?1 WHERE until_month > ?1",
  "UPDATE products SET since_month = ?1 WHERE since_month > ?1",
  "DELETE FROM months WHERE month >= ?1 AND month < (SELECT month FROM open_month)",
  "UPDATE months SET month = ?1 WHERE month > ?1",
];

/**
 * Makes this month the open one again, with all that a clock set ahead has put in later ones. Only
 * the owner can tell that from a clock set back, and earlier months stay as they are.
 */
export async function mergeLaterMonths(sql: Sql): Promise<void> {
  const now = Date.now();
  await openMonth(sql);
  await sql.runAsync(
    `UPDATE months SET upgrade_day = min(?2, (SELECT max(upgrade_day) FROM months WHERE month >= ?1))
     WHERE month > ?1`,
    [monthOf(now), dayOf(now)],
  );
  for (const source of MERGE) await sql.runAsync(source, [monthOf(now)]);
}
