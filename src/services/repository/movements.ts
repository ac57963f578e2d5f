import type { Movement } from "@/src/types/product";
import { Refusal } from "@/src/utils/errors";
import { quantityProblem } from "@/src/validations/movement";

import type { Sql } from "../database/connection";

import { insertRow, timestamp, updateRow } from "./rows";

const MOVEMENTS_SHOWN = 20;

export function latestMovements(sql: Sql, productId: string): Promise<Movement[]> {
  return sql.getAllAsync<Movement>(
    `SELECT id, delta, reason, quantity_after AS quantityAfter, created_at AS createdAt
     FROM movements WHERE product_id = ? ORDER BY seq DESC LIMIT ${MOVEMENTS_SHOWN}`,
    [productId],
  );
}

/** The only way in which a stored quantity changes. Call it inside a write. */
export async function recordMovement(
  sql: Sql,
  productId: string,
  { delta, reason, quantityAfter }: Omit<Movement, "id" | "createdAt">,
): Promise<void> {
  const problem = quantityProblem(quantityAfter);
  if (problem) throw new Refusal("quantityOutOfRange", problem, "amount");
  const now = timestamp();
  await updateRow(sql, "products", productId, { quantity: quantityAfter, updated_at: now });
  await insertRow(sql, "movements", {
    id: sql.newId(),
    product_id: productId,
    delta,
    reason,
    quantity_after: quantityAfter,
    created_at: now,
  });
}
