import { StorageError } from "@/src/utils/errors";

import type { Connection } from "./connection";
import { isDamaged } from "./faults";
import { migrate } from "./migrate";
import { migrations } from "./migrations";

// 2 MB. Checking more would hold up the start, so a larger file is checked when a query fails.
const PAGES_CHECKED_AT_START = 500;

interface FileFacts {
  version: number;
  pages: number;
  objects: number;
}

/** Makes a connection ready for use. Writes nothing to a file that it does not understand. */
export async function prepareConnection(connection: Connection): Promise<void> {
  // The cache (64 MB at most) holds what a search scans. Reading the schema proves the header.
  await connection.execAsync(`
    PRAGMA foreign_keys = ON;
    PRAGMA cache_size = -65536;
    PRAGMA temp_store = MEMORY;
    SELECT 1 FROM sqlite_schema LIMIT 1;
  `);
  const { version, pages, objects } = (await connection.getFirstAsync<FileFacts>(
    `SELECT user_version AS version, page_count AS pages,
       (SELECT count(*) FROM sqlite_schema) AS objects
     FROM pragma_user_version, pragma_page_count`,
    [],
  )) as FileFacts;

  if (version > migrations.length) throw new StorageError("newer");
  const isForeign = version < 0 || (version === 0 && objects > 0);
  if (isForeign || (pages <= PAGES_CHECKED_AT_START && (await isDamaged(connection)))) {
    throw new StorageError("damaged");
  }

  // A rollback journal works on every platform and leaves all data in the one file.
  await connection.execAsync("PRAGMA journal_mode = TRUNCATE; PRAGMA synchronous = FULL");
  if (version < migrations.length) await migrate(connection, version, migrations);
}
