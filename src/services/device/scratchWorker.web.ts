import initSqlJs, { type Database, type SqlValue } from "sql.js";

const databases = new Map<number, Database>();

const database = (id: number): Database => databases.get(id) as Database;
const bytes = (id: number): Uint8Array<ArrayBuffer> =>
  database(id).export() as Uint8Array<ArrayBuffer>;

const calls = {
  async open(id: number, source: Blob, engine: Blob): Promise<void> {
    // Only the first call compiles the engine.
    const sqlite = await initSqlJs({ locateFile: () => URL.createObjectURL(engine) });
    databases.set(id, new sqlite.Database(new Uint8Array(await source.arrayBuffer())));
  },
  exec(id: number, sql: string): void {
    database(id).exec(sql);
  },
  select(id: number, sql: string, params: SqlValue[], most: number): unknown[] {
    const statement = database(id).prepare(sql, params);
    try {
      const rows = [];
      while (rows.length < most && statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  },
  file: (id: number): Blob => new Blob([bytes(id)]),
  bytes,
  close(id: number): void {
    database(id).close();
    databases.delete(id);
  },
};

export type ScratchCalls = typeof calls;
export type ScratchAnswer = { result: unknown } | { error: unknown };
type Request = MessageEvent<{ call: keyof ScratchCalls; input: never[] }>;

self.onmessage = async ({ data: { call, input }, ports: [port] }: Request) => {
  const run: (...input: never[]) => unknown = calls[call];
  try {
    const result = await run(...input);
    port?.postMessage({ result }, result instanceof Uint8Array ? [result.buffer] : []);
  } catch (error) {
    port?.postMessage({ error });
  }
};
