import { monthOf } from "@/src/utils/dates";

import type { Sql } from "../database/connection";

/**
 * Call it before a write changes what stock is worth: triggers count that in the open month.
 * A closed month never opens again, so a clock that was set back changes no past statement.
 */
export async function openMonth(sql: Sql): Promise<void> {
  const month = monthOf(Date.now());
  await sql.runAsync("INSERT INTO months SELECT ?, scale, NULL FROM open_month WHERE month < ?", [
    month,
    month,
  ]);
}
