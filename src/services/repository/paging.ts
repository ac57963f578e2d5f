import { PAGE_SIZE, type Page, type PageRange } from "@/src/types/paging";
import { searchWords } from "@/src/utils/search";

import type { Sql } from "../database/connection";

import { joinClauses, jsonObject, selectRecords, type Clause, type Fields } from "./records";

export interface ListQuery<Row> {
  fields: Fields<Row> & { id: string };
  from: string;
  where: Clause[];
  /** Columns that are unique together, so that ties neither repeat nor skip a row. */
  order: string[];
  descending?: boolean;
}

/** Each word must occur in the column. Unlike LIKE, instr gives % and _ no meaning. */
export function matching(column: string, search: string): Clause[] {
  return searchWords(search).map((word) => [`instr(${column}, ?)`, word]);
}

/** Seeks to the row after the cursor, so a late page costs no more than the first. */
export async function readPage<Row>(
  sql: Sql,
  query: ListQuery<Row>,
  { after, size = PAGE_SIZE, id, signal }: PageRange = {},
): Promise<Page<Row>> {
  if (signal?.aborted) return { rows: [], next: null };
  const { fields, from, order, descending } = query;
  const conditions = [...query.where];
  if (id) conditions.push([`${fields.id} = ?`, id]);
  if (after) {
    const isLater = `(${order}) ${descending ? "<" : ">"} (${order.map(() => "?")})`;
    conditions.push([isLater, ...after]);
  }
  const [where, ...params] = joinClauses(conditions, " AND ");
  // Keys travel as text, since a phone rounds integers above 2^53. Column affinity converts back.
  const cursor = `json_array(${order.map((column) => `CAST(${column} AS TEXT)`)})`;
  const found = await selectRecords<{ row: Row; cursor: string[] }>(
    sql,
    { row: jsonObject<Row>(fields), cursor },
    [
      `FROM ${from} WHERE ${where || "1"}
     ORDER BY ${order.map((column) => (descending ? `${column} DESC` : column))} LIMIT ${size}`,
      ...params,
    ],
  );
  return {
    rows: found.map(({ row }) => row),
    next: found[size - 1]?.cursor ?? null,
  };
}
