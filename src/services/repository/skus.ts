import type { Page, PageRange } from "@/src/types/paging";
import { skuKey, twinKey } from "@/src/utils/fold";

import type { Sql } from "../database/connection";

import { readPage, type ListQuery } from "./paging";
import { selectRecords, type Clause } from "./records";

interface Exact {
  exactId: string | null;
}

function idBySku(code: string): Clause {
  const key = skuKey(code);
  const source = "(SELECT id FROM products WHERE sku_key IN (?, ?) ORDER BY sku_key DESC)";
  return [source, twinKey(key, code.trim()), key];
}

/** The id of the product whose SKU is this typed or scanned code. */
export async function findIdBySku(sql: Sql, code: string): Promise<string | null> {
  const [found] = await selectRecords<Exact>(sql, { exactId: idBySku(code) }, [""]);
  return (found as Exact).exactId;
}

/** A page of a search for products. The one whose SKU was typed leads the first page. */
export async function readPageSkuFirst<Row extends { id: string }>(
  sql: Sql,
  query: ListQuery<Row>,
  search: string,
  range: PageRange = {},
): Promise<Page<Row>> {
  if (search === "" || range.id) return readPage(sql, query, range);
  // Asked along with the page, so that most keys cost one statement.
  const fields = { ...query.fields, exactId: idBySku(search) };
  const page = await readPage<Row & Exact>(sql, { ...query, fields }, range);
  const id = page.rows[0]?.exactId;
  const others = page.rows.flatMap(({ exactId, ...row }) => (row.id === exactId ? [] : [row]));
  const exact = id && !range.after ? (await readPage(sql, query, { id })).rows : [];
  return { rows: [...exact, ...others] as Row[], next: page.next };
}
