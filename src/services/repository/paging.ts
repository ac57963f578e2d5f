import type { Cursor, Page } from "@/src/types/paging";
import { searchWords } from "@/src/utils/search";

import type { Sql, SqlValue } from "../database/connection";

const PAGE_SIZE = 40;

/** A piece of SQL followed by the values of its placeholders. */
export type Clause = [source: string, ...params: SqlValue[]];

export interface ListQuery {
  select: Clause;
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
  query: ListQuery,
  cursor: Cursor | null,
): Promise<Page<Row>> {
  const { select, from, order, descending } = query;
  const where = [...query.where];
  if (cursor !== null) {
    const after = `(${order}) ${descending ? "<" : ">"} (${order.map(() => "?")})`;
    where.push([after, ...(JSON.parse(cursor) as string[])]);
  }
  // Keys travel as text, since a phone rounds integers above 2^53. Column affinity converts back.
  const keys = order.map((column) => `CAST(${column} AS TEXT)`);
  const found = await sql.getAllAsync<Row & { cursor: Cursor }>(
    `SELECT ${select[0]}, json_array(${keys}) AS cursor FROM ${from}
     WHERE ${where.map(([source]) => source).join(" AND ") || "1"}
     ORDER BY ${order.map((column) => (descending ? `${column} DESC` : column))}
     LIMIT ${PAGE_SIZE}`,
    [select, ...where].flatMap(([, ...params]) => params),
  );
  return {
    rows: found.map(({ cursor: _, ...row }) => row as Row),
    next: found[PAGE_SIZE - 1]?.cursor ?? null,
  };
}
