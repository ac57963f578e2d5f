import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";

import type { Sql, SqlValue } from "../database/connection";

type Entity = "category" | "product" | "supplier" | "contact" | "note";

/** Table names and these keys are written in our code. Values are always bound. */
export type Columns = Record<string, SqlValue>;

export function timestamp(): string {
  return new Date().toISOString();
}

export function mustExist<Row>(row: Row | null, entity: Entity): Row {
  if (row === null) throw new Refusal("missing", t(`missing.${entity}`));
  return row;
}

export async function insertRow(sql: Sql, table: string, columns: Columns): Promise<void> {
  const names = Object.keys(columns);
  const marks = names.map(() => "?");
  await sql.runAsync(`INSERT INTO ${table} (${names}) VALUES (${marks})`, Object.values(columns));
}

export async function updateRow(
  sql: Sql,
  table: string,
  id: string,
  columns: Columns,
): Promise<void> {
  const assignments = Object.keys(columns).map((name) => `${name} = ?`);
  const params = [...Object.values(columns), id];
  await sql.runAsync(`UPDATE ${table} SET ${assignments} WHERE id = ?`, params);
}

export async function deleteRow(sql: Sql, table: string, id: string): Promise<void> {
  await sql.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
}

export function creationStamps(): Columns {
  const now = timestamp();
  return { created_at: now, updated_at: now };
}
