import type { MovementKind } from "@/src/types/ledger";
import { QuantityRefusal } from "@/src/utils/stock";
import { quantityProblem } from "@/src/validations/movement";

import type { Sql } from "../database/connection";

import { batchesOf } from "./batches";
import { readInputs } from "./productInputs";
import { mustExist } from "./rows";

export interface Line {
  productId: string;
  delta: number;
  kind: MovementKind;
  /** The product's own unless given. A movement from before the ledger has no price to give. */
  unitPriceMinor?: number | null;
  costMinor?: number | null;
}

export interface PlannedMovement extends Required<Line> {
  quantityAfter: number;
}

/** What each line would leave in stock, and at which price. Refuses the first that cannot be. */
export async function planMovements(sql: Sql, lines: Line[]): Promise<PlannedMovement[]> {
  const stock = await readInputs(
    sql,
    lines.map(({ productId }) => productId),
  );
  return lines.map((line) => {
    const product = mustExist(stock.get(line.productId) ?? null, "product");
    product.quantity += line.delta;
    const problem = quantityProblem(product.quantity);
    if (problem) throw new QuantityRefusal(problem, product.name);
    return {
      costMinor: product.costMinor,
      ...line,
      unitPriceMinor: line.unitPriceMinor ?? product.unitPriceMinor,
      quantityAfter: product.quantity,
    };
  });
}

/** The only way in which a stored quantity changes: a trigger applies each movement. */
export async function insertMovements(
  sql: Sql,
  entryId: string,
  movements: PlannedMovement[],
): Promise<void> {
  for (const batch of batchesOf(movements)) {
    const rows = batch.map((line) => [
      ...[sql.newId(), line.productId, line.kind, line.delta],
      ...[line.quantityAfter, line.unitPriceMinor, line.costMinor],
    ]);
    await sql.runAsync(
      `INSERT INTO movements (entry_seq, reason, id, product_seq, kind, delta,
         quantity_after, unit_price_minor, cost_minor)
       SELECT e.seq, e.reason, value->>0, (SELECT seq FROM products WHERE id = value->>1),
         value->>2, value->>3, value->>4, value->>5, value->>6
       FROM entries e CROSS JOIN json_each(?) WHERE e.id = ?`,
      [JSON.stringify(rows), entryId],
    );
  }
}
