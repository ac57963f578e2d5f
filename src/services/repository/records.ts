import type { Sql, SqlValue } from "../database/connection";

/** A piece of SQL followed by the values of its placeholders. */
export type Clause = [source: string, ...params: SqlValue[]];

/** The SQL expression for each field of a record. An integer past 2^53 must be cast to text. */
export type Fields<Row> = Record<keyof Row, string | Clause>;

export function joinClauses(clauses: Clause[], separator: string): Clause {
  const source = clauses.map(([piece]) => piece).join(separator);
  return [source, ...clauses.flatMap(([, ...params]) => params)];
}

export function jsonObject<Row>(fields: Fields<Row>): Clause {
  const pairs = Object.entries<string | Clause>(fields).map(([name, value]) =>
    joinClauses([[`'${name}'`], typeof value === "string" ? [value] : value], ", "),
  );
  const [source, ...params] = joinClauses(pairs, ", ");
  return [`json_object(${source})`, ...params];
}

/** `rest` is the statement from FROM on. Each value that leaves SQLite costs, so all leave as one. */
export async function selectRecords<Row>(
  sql: Sql,
  fields: Fields<Row>,
  [rest, ...restParams]: Clause,
): Promise<Row[]> {
  const [object, ...params] = jsonObject(fields);
  const found = await sql.getFirstAsync<{ records: string | null }>(
    `SELECT group_concat(record) AS records FROM (SELECT ${object} AS record ${rest})`,
    [...params, ...restParams],
  );
  return JSON.parse(`[${found?.records ?? ""}]`) as Row[];
}
