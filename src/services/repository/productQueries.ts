import type { Page, PageRange } from "@/src/types/paging";
import type {
  Product,
  ProductFilter,
  ProductSort,
  ProductSummary,
  StockLine,
} from "@/src/types/product";

import type { Sql } from "../database/connection";

import { latestMovements } from "./entryQueries";
import { ON_ORDER } from "./onOrder";
import { matching, type ListQuery } from "./paging";
import { INPUT_FIELDS } from "./productInputs";
import { selectRecords, type Clause } from "./records";
import { readPageSkuFirst } from "./skus";
import { verifyAgainstTotals } from "./totalsCheck";

const LINE = {
  name: "p.name",
  sku: "p.sku",
  categoryName: "c.name",
  quantity: "p.quantity",
  unitPriceMinor: "p.unit_price_minor",
  lowStockLevel: "p.low_stock_level",
};
const SUMMARY = { id: "p.id", ...LINE, onOrder: ON_ORDER };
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
    case "withoutCost":
      return [["p.cost_minor IS NULL"]];
    case "supplier":
      return [["p.supplier_id = ?", filter.supplierId]];
    case "search":
      return [];
  }
}

export function listProducts(
  sql: Sql,
  filter: ProductFilter,
  range?: PageRange,
): Promise<Page<ProductSummary>> {
  const search = ("search" in filter && filter.search) || "";
  const query: ListQuery<ProductSummary> = {
    fields: SUMMARY,
    from: WITH_CATEGORY,
    where: [...conditionsOf(filter), ...matching("p.search_text", search)],
    order: ORDERS["sort" in filter ? filter.sort : "name"],
  };
  return readPageSkuFirst(sql, query, search, range);
}

export async function findProduct(sql: Sql, id: string): Promise<Product | null> {
  const fields = { ...SUMMARY, ...INPUT_FIELDS, supplierName: "s.name" };
  const [row] = await selectRecords<Omit<Product, "movements">>(sql, fields, [
    `FROM ${WITH_CATEGORY} ${WITH_SUPPLIER} WHERE p.id = ?`,
    id,
  ]);
  return row ? { ...row, movements: await latestMovements(sql, id) } : null;
}

/** Every product, or those of one category, in category and name order. */
export async function readStockLines(sql: Sql, categoryId: string | null): Promise<StockLine[]> {
  const { costMinor, description } = INPUT_FIELDS;
  const fields = { ...LINE, costMinor, description, supplierName: "s.name" };
  const lines = await selectRecords<StockLine>(sql, fields, [
    `FROM categories c CROSS JOIN products p ON p.category_id = c.id ${WITH_SUPPLIER}
     WHERE c.id = coalesce(?, c.id) ORDER BY c.sort_key, c.name_key, ${ORDERS.name}`,
    categoryId,
  ]);
  await verifyAgainstTotals(sql, lines, categoryId);
  return lines;
}
