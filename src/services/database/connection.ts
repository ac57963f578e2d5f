export type SqlValue = string | number | null;

export interface Statements {
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(source: string, params: SqlValue[]): Promise<Row | null>;
}

/** What a repository step works with. It cannot start or end a transaction, so steps compose. */
export interface Sql extends Statements {
  newId(): string;
}

/** The part of expo-sqlite's database that the app uses. */
export interface Connection extends Statements {
  execAsync(source: string): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface PreparedStatement {
  executeAsync<Row>(params: SqlValue[]): Promise<{ getAllAsync(): Promise<Row[]> }>;
  finalizeAsync(): Promise<void>;
}

/** The one that stays open, and so can keep its statements. */
export interface ShopConnection extends Connection {
  prepareAsync(source: string): Promise<PreparedStatement>;
}

export async function readPragma<Value>(sql: Statements, pragma: string): Promise<Value> {
  const row = await sql.getFirstAsync<Record<string, Value>>(`PRAGMA ${pragma}`, []);
  return Object.values(row ?? {})[0] as Value;
}

/** Only safe on the queue: SQLite has one transaction per connection. */
export async function inTransaction<Result>(
  connection: Connection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await task();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and says so.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
