import { StorageError } from "@/src/utils/errors";

import { readPragma, type Connection } from "./connection";
import { migrate } from "./migrate";
import { migrations } from "./migrations";

/** 64 MB at most, which holds what a search scans and the indexes in which a check seeks. */
export const LARGE_CACHE = "PRAGMA cache_size = -65536";

export interface FileFacts {
  /** How many migrations have run: 0 for a new file. */
  version: number;
  bytes: number;
}

/** Rejects a file that this version does not understand. Writes nothing. */
export async function readFileFacts(connection: Connection): Promise<FileFacts> {
  await connection.execAsync(`
    PRAGMA foreign_keys = ON;
    ${LARGE_CACHE};
    PRAGMA temp_store = MEMORY;
  `);
  const { objects, ...facts } = (await connection.getFirstAsync(
    `SELECT user_version AS version, page_count * page_size AS bytes,
       (SELECT count(*) FROM sqlite_schema) AS objects
     FROM pragma_user_version, pragma_page_count, pragma_page_size`,
    [],
  )) as FileFacts & { objects: number };

  if (facts.version > migrations.length) throw new StorageError("newer");
  if (facts.version < 0 || (facts.version === 0 && objects > 0)) throw new StorageError("damaged");
  return facts;
}

/** Makes a file ready for writes, and migrates it. The migration commits only after `goAhead`. */
export async function prepareFile(
  connection: Connection,
  goAhead?: Promise<unknown>,
): Promise<void> {
  // Large pages cut the reads and writes of a long job. A file that exists keeps its own size.
  // A rollback journal works on every platform and leaves all data in the one file.
  // secure_delete overwrites what is deleted, which would otherwise travel on in every backup.
  await connection.execAsync(`
    PRAGMA page_size = 16384;
    PRAGMA journal_mode = TRUNCATE;
    PRAGMA synchronous = FULL;
    PRAGMA secure_delete = ON;
  `);
  const version = await readPragma<number>(connection, "user_version");
  if (version < migrations.length) await migrate(connection, version, migrations, goAhead);
}
