import { inTransaction, type Connection } from "./connection";
import { hasLooseRows } from "./findsRow";

export type Migration = (connection: Connection) => Promise<void>;

/** Runs the migrations after the first `version`, all or none. It leaves foreign keys on. */
export async function migrate(
  connection: Connection,
  version: number,
  migrations: Migration[],
  goAhead?: Promise<unknown>,
): Promise<void> {
  // With them on, rebuilding a table deletes the rows that refer to it. No transaction can set this.
  await connection.execAsync("PRAGMA foreign_keys = OFF");
  try {
    await inTransaction(connection, async () => {
      for (const migration of migrations.slice(version)) await migration(connection);
      if (await hasLooseRows(connection)) {
        throw new Error("A migration left a row that refers to nothing");
      }
      await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
      await goAhead;
    });
  } finally {
    await connection.execAsync("PRAGMA foreign_keys = ON");
  }
}
