import { createStore } from "zustand/vanilla";

import type { OpeningJob } from "@/src/types/backup";
import { StorageError } from "@/src/utils/errors";
import { logFailure } from "@/src/utils/logger";

import type { Connection } from "../database/connection";
import type { Keeper } from "../database/database";
import { isSound, looksSound, rebuildIndexes } from "../database/health";
import { migrations } from "../database/migrations";
import { prepareFile, type FileFacts } from "../database/prepare";
import { removeFile, storedNames, storeFile } from "../device/storedFiles";

import { dropCopy, dropOldCopies, listCopies } from "./shelf";
import { keep, requireSound, snapshotInTurn, using } from "./snapshot";

/** While this file is there, the shop opens only after a full check. */
export const DAMAGE_MARK = "damaged";
// A larger file would hold up the start, and is checked just after it.
const BYTES_CHECKED_AT_START = 2_000_000;

/** The last long job that opening the shop began, for the screen that waits. */
export const openingJob = createStore<OpeningJob | null>(() => null);

function mend(connection: Connection): Promise<boolean> {
  return using(snapshotInTurn(connection), async (snapshot) => {
    if (!(await rebuildIndexes(snapshot.connection))) return false;
    await snapshot.copyInto(connection);
    return true;
  });
}

const logFileFailure = (error: unknown): undefined => void logFailure("file", error);

async function examine(connection: Connection): Promise<"sound" | "mended"> {
  // Pages that SQLite still holds in memory could hide what has become of the file.
  await connection.execAsync("PRAGMA shrink_memory");
  const wasSound = await isSound(connection);
  if (!wasSound) {
    await storeFile(DAMAGE_MARK, "").catch(logFileFailure);
    if (!(await mend(connection).catch(logFileFailure))) throw new StorageError("damaged");
  }
  await removeFile(DAMAGE_MARK);
  return wasSound ? "sound" : "mended";
}

/** The copy is checked and kept while the migration runs, which commits only once it has been. */
function migrateBesideCopy(connection: Connection): Promise<void> {
  return using(snapshotInTurn(connection), async (snapshot) => {
    const keeping = requireSound(snapshot).then(() =>
      keep(snapshot, "migration").catch(logFileFailure),
    );
    const migrating = prepareFile(connection, keeping);
    await Promise.allSettled([keeping, migrating]);
    const copy = await keeping;
    // An upgrade that fails at every start must not fill the disk with copies.
    await migrating.then(
      () => dropOldCopies("migration"),
      () => copy && dropCopy(copy),
    );
    return migrating;
  });
}

async function upgrade(connection: Connection): Promise<void> {
  try {
    await migrateBesideCopy(connection);
  } catch (error) {
    logFileFailure(error);
    // With no room, the migration goes ahead without its copy, but never without a check.
    if ((await examine(connection)) === "mended") await migrateBesideCopy(connection);
  }
}

async function admit(connection: Connection, { version, bytes }: FileFacts): Promise<void> {
  if (version === 0) {
    // An empty file where a shop has been is no first launch.
    if ((await listCopies()).length > 0) throw new StorageError("damaged");
    return;
  }
  if ((await storedNames()).includes(DAMAGE_MARK)) {
    openingJob.setState("checking");
    await examine(connection);
  } else if (bytes <= BYTES_CHECKED_AT_START && !(await looksSound(connection))) {
    await examine(connection);
  }
  if (version < migrations.length) {
    openingJob.setState("upgrading");
    await upgrade(connection);
  }
}

export const keeper: Keeper = { admit, examine };
