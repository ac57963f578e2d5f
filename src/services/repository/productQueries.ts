import type { Product, ProductFilter, ProductSort, StockLine } from "@/src/types/product";

import type { Sql } from "../database/connection";

import { latestMovements } from "./movements";
import { matching, type Clause, type ListQuery } from "./paging";

const LINE = `p.name, c.name AS categoryName, p.quantity, p.unit_price_minor AS unitPriceMinor,
  p.low_stock_level AS lowStockLevel`;
// CROSS JOIN fixes the order of the loops, and so the index that supplies the sort order.
const WITH_CATEGORY = "products p CROSS JOIN categories c ON c.id = p.category_id";
const WITH_SUPPLIER = "LEFT JOIN contacts s ON s.id = p.supplier_id";

const ORDERS: Record<ProductSort, string[]> = {
  name: ["p.sort_key", "p.seq"],
  quantity: ["p.quantity", "p.sort_key", "p.seq"],
  value: ["p.value_rank", "p.sort_key", "p.seq"],
};

function conditionsOf(filter: ProductFilter): Clause[] {
  switch (filter.kind) {
    case "category":
      return [["p.category_id = ?", filter.categoryId]];
    case "low":
      return [["p.is_low"]];
    case "supplier":
      return [["p.supplier_id = ?", filter.supplierId]];
    case "search":
      return matching("p.search_text", filter.search);
  }
}

export function productListQuery(filter: ProductFilter): ListQuery {
  return {
    select: [`p.id, ${LINE}`],
    from: WITH_CATEGORY,
    where: conditionsOf(filter),
    order: ORDERS["sort" in filter ? filter.sort : "name"],
  };
}

export async function findProduct(sql: Sql, id: string): Promise<Product | null> {
  const row = await sql.getFirstAsync<Omit<Product, "movements">>(
    `SELECT p.id, ${LINE}, p.sku, p.description, p.category_id AS categoryId,
       p.supplier_id AS supplierId, s.name AS supplierName
     FROM ${WITH_CATEGORY} ${WITH_SUPPLIER} WHERE p.id = ?`,
    [id],
  );
  return row && { ...row, movements: await latestMovements(sql, id) };
}

/** Every product, or those of one category, in category and name order. */
export async function readStockLines(sql: Sql, categoryId: string | null): Promise<StockLine[]> {
  // Every value that leaves SQLite has a cost, so a line leaves as one.
  const rows = await sql.getAllAsync<{ line: string }>(
    `SELECT json_object('categoryName', c.name, 'name', p.name, 'sku', p.sku,
       'quantity', p.quantity, 'unitPriceMinor', p.unit_price_minor,
       'lowStockLevel', p.low_stock_level, 'supplierName', s.name) AS line
     FROM categories c CROSS JOIN products p ON p.category_id = c.id ${WITH_SUPPLIER}
     WHERE c.id = coalesce(?, c.id) ORDER BY c.sort_key, c.name_key, ${ORDERS.name}`,
    [categoryId],
  );
  return rows.map(({ line }) => JSON.parse(line) as StockLine);
}
