import type { OrderStart } from "@/src/types/order";
import type { SheetLine } from "@/src/types/sheet";
import { MAX_QUANTITY } from "@/src/validations/product";

import type { Sql } from "../database/connection";

import { ON_ORDER } from "./onOrder";
import { selectRecords } from "./records";
import { BY_NAME } from "./sheetProducts";

const RUNNING_LOW = `products p INDEXED BY low_products_by_supplier
  WHERE p.is_low AND p.quantity + ${ON_ORDER} <= p.low_stock_level`;
const SUGGESTED = `max(1, min(2 * p.low_stock_level, ${MAX_QUANTITY}) - p.quantity - ${ON_ORDER})`;

/** Enough of each product that runs low to reach twice its level. */
export function suggestLines(sql: Sql, supplierId: string | null): Promise<SheetLine[]> {
  const fields = {
    id: "p.id",
    categoryId: "p.category_id",
    typed: `CAST(${SUGGESTED} AS TEXT)`,
    stockThen: "p.quantity",
  };
  return selectRecords<SheetLine>(sql, fields, [
    `FROM ${RUNNING_LOW} AND p.supplier_id IS ? ORDER BY ${BY_NAME}`,
    supplierId,
  ]);
}

/** The supplier with the most such products comes first, and "No supplier" last. */
export function suppliersRunningLow(sql: Sql): Promise<OrderStart[]> {
  const fields = {
    sheetId: "coalesce(s.id, 'order')",
    supplier: "iif(s.id IS NULL, NULL, json_object('id', s.id, 'name', s.name))",
    products: "low.products",
  };
  return selectRecords<OrderStart>(sql, fields, [
    `FROM (SELECT supplier_id, count(*) AS products FROM ${RUNNING_LOW} GROUP BY supplier_id) low
     LEFT JOIN contacts s ON s.id = low.supplier_id
     ORDER BY s.id IS NULL, low.products DESC, s.sort_key, s.seq`,
  ]);
}
