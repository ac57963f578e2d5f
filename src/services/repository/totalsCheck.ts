import { StorageError } from "@/src/utils/errors";
import { lineValue } from "@/src/utils/stock";

import type { Sql } from "../database/connection";

import { categorySteps } from "./categories";

/** For the rows of an export: a damaged page can drop rows from a read without failing it. */
export async function verifyAgainstTotals(
  sql: Sql,
  lines: { quantity: number; unitPriceMinor: number }[],
  categoryId: string | null,
): Promise<void> {
  const { get, report } = categorySteps.reads;
  const totals = categoryId === null ? (await report(sql)).totals : await get(sql, categoryId);
  const { productCount = 0, units = 0, valueMinor = 0n } = totals ?? {};
  const agree =
    lines.length === productCount &&
    lines.every((line) => Number.isInteger(line.unitPriceMinor)) &&
    lines.reduce((sum, line) => sum + line.quantity, 0) === units &&
    lines.reduce((sum, line) => sum + lineValue(line), 0n) === valueMinor;
  if (!agree) throw new StorageError("damaged");
}
