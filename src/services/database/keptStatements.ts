import type { PreparedStatement, ShopConnection, SqlValue, Statements } from "./connection";

const MOST_KEPT = 100;

/** Compiles each statement, with its triggers, once. Closing the connection frees them all. */
export function keptStatements(connection: ShopConnection): Statements {
  // The one that was used longest ago comes first.
  const kept = new Map<string, PreparedStatement>();

  async function getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]> {
    const statement = kept.get(source) ?? (await connection.prepareAsync(source));
    kept.delete(source);
    try {
      // To its last row, since a statement that stops short keeps the file locked.
      const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
      kept.set(source, statement);
      return rows;
    } catch (error) {
      // Finalizing only repeats the error.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    } finally {
      if (kept.size > MOST_KEPT) await dropOldest();
    }
  }

  function dropOldest(): Promise<void> {
    const [source, statement] = kept.entries().next().value as [string, PreparedStatement];
    kept.delete(source);
    return statement.finalizeAsync();
  }

  return {
    getAllAsync,
    runAsync: getAllAsync,
    getFirstAsync: async <Row>(source: string, params: SqlValue[]) =>
      (await getAllAsync<Row>(source, params))[0] ?? null,
  };
}
