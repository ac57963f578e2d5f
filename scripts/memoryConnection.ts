import initSqlJs, { type Database } from "sql.js";

import type { ShopConnection, SqlValue } from "../src/services/database/connection";

const engine = initSqlJs();

export async function openMemoryFile(bytes?: Uint8Array): Promise<Database> {
  return new (await engine).Database(bytes && Uint8Array.from(bytes));
}

/** SQLite's own backup, which sql.js builds in and does not wrap. */
export async function copyMemoryFile(source: Database, destination: Database): Promise<void> {
  const { cwrap: wrap } = (await engine) as unknown as { cwrap: typeof cwrap };
  const pointerOf = (file: Database): number => (file as unknown as { db: number }).db;
  const begin = wrap("sqlite3_backup_init", "number", ["number", "string", "number", "string"]);
  const backup = begin(pointerOf(destination), "main", pointerOf(source), "main");
  if (!backup) throw new Error("The destination is in use");
  wrap("sqlite3_backup_step", "number", ["number", "number"])(backup, -1);
  const code = wrap("sqlite3_backup_finish", "number", ["number"])(backup);
  if (code !== 0) throw new Error(`Error code ${code}`);
}

/** iOS binds every number as REAL, so this does too. */
function withRealNumbers(source: string, params: SqlValue[]): string {
  let index = 0;
  return source.replace(/\?/g, () => (typeof params[index++] === "number" ? "(? * 1.0)" : "?"));
}

export function selectAll<Row>(
  file: Database,
  source: string,
  params: SqlValue[] = [],
  most: number = Infinity,
): Row[] {
  const statement = file.prepare(withRealNumbers(source, params), params);
  try {
    const rows: Row[] = [];
    while (rows.length < most && statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory, as expo-sqlite presents it. `before` may delay or fail any statement. */
export function connectTo(
  file: Database,
  before?: (source: string, params: SqlValue[]) => Promise<void> | void,
): ShopConnection {
  async function getAllAsync<Row>(
    source: string,
    params: SqlValue[],
    most?: number,
  ): Promise<Row[]> {
    await before?.(source, params);
    return selectAll(file, source, params, most);
  }
  return {
    getAllAsync,
    getFirstAsync: async <Row>(source: string, params: SqlValue[]) =>
      (await getAllAsync<Row>(source, params, 1))[0] ?? null,
    runAsync: getAllAsync,
    // Compiled anew for each run, since sql.js frees its statements whenever it exports the file.
    prepareAsync: async (source) => ({
      executeAsync: async (params) => ({ getAllAsync: () => getAllAsync(source, params) }),
      async finalizeAsync() {},
    }),
    async execAsync(source) {
      await before?.(source, []);
      file.exec(source);
    },
    async closeAsync() {},
  };
}
