import type { Connection, SqlValue } from "../connection";

interface Derivation<Row> {
  /** A table with a `seq` key. */
  table: string;
  sources: (keyof Row & string)[];
  /** The derived columns of a row, always the same ones in the same order. */
  derive(row: Row): Record<string, SqlValue>;
  rowsPerBatch?: number;
}

type Numbered<Row> = Row & { seq: number };

async function readBatch<Row>(
  connection: Connection,
  { table, sources, rowsPerBatch = 5000 }: Derivation<Row>,
  after: number,
): Promise<Numbered<Row>[]> {
  const columns = ["seq", ...sources];
  const batch = await connection.getFirstAsync<{ json: string }>(
    `SELECT json_group_array(json_object(${columns.map((name) => `'${name}', ${name}`)})) AS json
     FROM (SELECT ${columns} FROM ${table} WHERE seq > ? ORDER BY seq LIMIT ${rowsPerBatch})`,
    [after],
  );
  return JSON.parse(batch?.json as string) as Numbered<Row>[];
}

async function writeBatch<Row>(
  connection: Connection,
  { table, derive }: Derivation<Row>,
  rows: Numbered<Row>[],
): Promise<void> {
  const columns = Object.keys(derive(rows[0] as Row));
  const values = columns.map((_, at) => `fresh.value ->> ${at + 1}`);
  await connection.runAsync(
    `UPDATE ${table} SET (${columns}) = (${values}) FROM json_each(?) AS fresh
     WHERE seq = fresh.value ->> 0 AND (${columns}) IS NOT (${values})`,
    [JSON.stringify(rows.map((row) => [row.seq, ...Object.values(derive(row))]))],
  );
}

/** Makes a table's derived columns anew, in bulk. A row is written only if they have changed. */
export async function rederive<Row>(
  connection: Connection,
  derivation: Derivation<Row>,
): Promise<void> {
  let rows = await readBatch(connection, derivation, 0);
  while (rows.length > 0) {
    await writeBatch(connection, derivation, rows);
    rows = await readBatch(connection, derivation, Math.max(...rows.map(({ seq }) => seq)));
  }
}
