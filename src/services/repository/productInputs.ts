import type { ProductInput } from "@/src/types/product";

import type { Sql } from "../database/connection";

import { batchesOf } from "./batches";
import { selectRecords } from "./records";

export const INPUT_FIELDS = {
  name: "p.name",
  categoryId: "p.category_id",
  sku: "p.sku",
  quantity: "p.quantity",
  unitPriceMinor: "p.unit_price_minor",
  costMinor: "p.cost_minor",
  lowStockLevel: "p.low_stock_level",
  supplierId: "p.supplier_id",
  description: "p.description",
};

/** What is stored for those of the products that exist, by id. */
export async function readInputs(sql: Sql, ids: string[]): Promise<Map<string, ProductInput>> {
  const products = new Map<string, ProductInput>();
  for (const batch of batchesOf(ids)) {
    const found = await selectRecords<ProductInput & { id: string }>(
      sql,
      { id: "p.id", ...INPUT_FIELDS },
      [
        "FROM json_each(?) listed CROSS JOIN products p ON p.id = listed.value",
        JSON.stringify(batch),
      ],
    );
    for (const product of found) products.set(product.id, product);
  }
  return products;
}
