import type { Connection } from "../../connection";

/** "Stok" in ASCII. It tells a newer shop's file from another program's. */
export const APPLICATION_ID = 0x53746f6b;

export function addBackups(connection: Connection): Promise<void> {
  return connection.execAsync(`
    PRAGMA application_id = ${APPLICATION_ID};
    -- One row in a backup file, and none in a shop that is in use.
    CREATE TABLE backup_stamp (made_at TEXT NOT NULL) STRICT;
    ALTER TABLE settings ADD COLUMN has_leftovers INTEGER NOT NULL DEFAULT 0;
    UPDATE settings SET has_leftovers = (SELECT user_version = 1 FROM pragma_user_version);
  `);
}
