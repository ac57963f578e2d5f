import type { Statements } from "./connection";

/** For a long check. expo-sqlite's `getFirstAsync` runs a statement again if it gives no row. */
export async function findsRow(connection: Statements, source: string): Promise<boolean> {
  return (await connection.getAllAsync(`${source} LIMIT 1`, [])).length > 0;
}

export function hasLooseRows(connection: Statements): Promise<boolean> {
  return findsRow(connection, "SELECT 1 FROM pragma_foreign_key_check");
}
