import type { MovementKind } from "@/src/types/ledger";
import { t } from "@/src/utils/i18n";
import { ProductRefusal } from "@/src/utils/stock";
import { quantityProblem } from "@/src/validations/movement";

import type { Sql } from "../database/connection";

import { batchesOf } from "./batches";
import { readInputs } from "./productInputs";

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
    const product = stock.get(line.productId);
    if (!product) throw new ProductRefusal("missing", t("missing.product"), line.productId);
    product.quantity += line.delta;
    const problem = quantityProblem(product.quantity);
    if (problem) {
      throw new ProductRefusal(
        "quantityOutOfRange",
        problem,
        line.productId,
        product.name,
        "amount",
      );
    }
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
