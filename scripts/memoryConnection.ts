import initSqlJs, { type Database } from "sql.js";

import type { Connection, SqlValue } from "../src/services/database/connection";

const engine = initSqlJs();

export async function openMemoryFile(bytes?: Uint8Array): Promise<Database> {
  return new (await engine).Database(bytes && Uint8Array.from(bytes));
}

/** iOS binds every number as REAL, so this does too. */
function withRealNumbers(source: string, params: SqlValue[]): string {
  let index = 0;
  return source.replace(/\?/g, () => (typeof params[index++] === "number" ? "(? * 1.0)" : "?"));
}

export function selectAll<Row>(file: Database, source: string, params: SqlValue[] = []): Row[] {
  const statement = file.prepare(withRealNumbers(source, params), params);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory, as expo-sqlite presents it. `before` may delay or fail any statement. */
export function connectTo(
  file: Database,
  before?: (source: string, params: SqlValue[]) => Promise<void> | void,
): Connection {
  async function getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]> {
    await before?.(source, params);
    return selectAll(file, source, params);
  }
  return {
    getAllAsync,
    getFirstAsync: async <Row>(source: string, params: SqlValue[]) =>
      (await getAllAsync<Row>(source, params))[0] ?? null,
    runAsync: getAllAsync,
    async execAsync(source) {
      await before?.(source, []);
      file.exec(source);
    },
    async closeAsync() {},
  };
}
