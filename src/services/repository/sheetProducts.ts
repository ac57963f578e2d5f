import { PAGE_SIZE, type Page, type PageRange } from "@/src/types/paging";
import type { SheetFilter, SheetProduct, SheetRow } from "@/src/types/sheet";

import type { Sql } from "../database/connection";

import { ON_ORDER } from "./onOrder";
import { matching, readPage, type ListQuery } from "./paging";
import { selectRecords, type Clause } from "./records";
import { findIdBySku } from "./skus";

export const PRODUCT_FIELDS = {
  id: "p.id",
  name: "p.name",
  sku: "p.sku",
  categoryId: "p.category_id",
  quantity: "p.quantity",
  onOrder: ON_ORDER,
};
export const BY_NAME = ["p.sort_key", "p.seq"];

/** The id and name of the row that an SQL expression refers to, or null. */
export function named(table: "contacts" | "categories", id: string): string {
  return `json((SELECT json_object('id', id, 'name', name) FROM ${table} WHERE id = ${id}))`;
}

/** Several lists read as one. A cursor starts with the number of the list that it is in. */
async function readInTurn<Row>(
  sql: Sql,
  queries: ListQuery<Row>[],
  { after, size = PAGE_SIZE, ...range }: PageRange = {},
): Promise<Page<Row>> {
  const first = Number(after?.[0] ?? 0);
  let rows: Row[] = [];
  for (const [offset, query] of queries.slice(first).entries()) {
    const rest = { after: offset === 0 ? after?.slice(1) : null, size: size - rows.length };
    const page = await readPage(sql, query, { ...range, ...rest });
    rows = rows.concat(page.rows);
    if (page.next) return { rows, next: [String(first + offset), ...page.next] };
  }
  return { rows, next: null };
}

/** The lifted products (in a search, the one with that SKU), then the supplier's, then the rest. */
export async function listSheetRows(
  sql: Sql,
  { search, supplierId = "", categoryId }: SheetFilter,
  liftedIds: string[],
  range?: PageRange,
): Promise<Page<SheetRow>> {
  if (range?.signal?.aborted) return { rows: [], next: null };
  const topIds = JSON.stringify(search ? [(await findIdBySku(sql, search)) ?? ""] : liftedIds);
  const below: Clause[] = [
    ...matching("p.search_text", search),
    ["p.id NOT IN (SELECT value FROM json_each(?))", topIds],
  ];
  if (categoryId) below.push(["p.category_id = ?", categoryId]);
  const part = (name: SheetRow["part"], where: Clause[]): ListQuery<SheetRow> => ({
    fields: { ...PRODUCT_FIELDS, part: `'${name}'` },
    from: "products p",
    where,
    order: BY_NAME,
  });
  const top = {
    ...part("leading", [["listed.json = ?", topIds]]),
    from: "json_each listed CROSS JOIN products p ON p.id = listed.value",
    order: ["listed.rowid"],
  };
  const ofSupplier = part("leading", [["p.supplier_id = ?", supplierId], ...below]);
  const others = part("rest", [...below, ["p.supplier_id IS NOT ?", supplierId]]);
  return readInTurn(sql, [top, ofSupplier, others], range);
}

export async function productByCode(sql: Sql, code: string): Promise<SheetProduct | null> {
  const [product] = await selectRecords<SheetProduct>(sql, PRODUCT_FIELDS, [
    "FROM products p WHERE p.id = ?",
    await findIdBySku(sql, code),
  ]);
  return product ?? null;
}

export async function countProducts(sql: Sql, categoryId: string | null): Promise<number> {
  const row = await sql.getFirstAsync<{ products: number | null }>(
    "SELECT sum(product_count) AS products FROM categories WHERE id = coalesce(?, id)",
    [categoryId],
  );
  return row?.products ?? 0;
}
