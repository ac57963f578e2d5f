import type { Page, PageRange } from "@/src/types/paging";
import { skuKey, twinKey } from "@/src/utils/fold";

import type { Sql } from "../database/connection";

import { readPage, type ListQuery } from "./paging";
import type { Clause } from "./records";

/** The id of the product whose SKU is this typed or scanned code. */
export async function findIdBySku(sql: Sql, code: string): Promise<string | null> {
  const key = skuKey(code);
  const row = await sql.getFirstAsync<{ id: string }>(
    "SELECT id FROM products WHERE sku_key IN (?, ?) ORDER BY sku_key DESC",
    [twinKey(key, code.trim()), key],
  );
  return row?.id ?? null;
}

/** A page of a search for products. The one whose SKU was typed leads the first page. */
export async function readPageSkuFirst<Row>(
  sql: Sql,
  query: ListQuery<Row>,
  search: string,
  range: PageRange = {},
): Promise<Page<Row>> {
  const id = search === "" || range.id ? null : await findIdBySku(sql, search);
  if (id === null) return readPage(sql, query, range);
  const isOther: Clause = [`${query.fields.id} <> ?`, id];
  const others = await readPage(sql, { ...query, where: [...query.where, isOther] }, range);
  if (range.after) return others;
  const exact = await readPage(sql, query, { id });
  return { rows: [...exact.rows, ...others.rows], next: others.next };
}
