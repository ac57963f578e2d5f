import type { CopyReason, KeptCopy } from "@/src/types/backup";
import { StorageError } from "@/src/utils/errors";
import { inBackground } from "@/src/utils/logger";

import { readPragma, type Connection } from "../database/connection";
import type { Database } from "../database/database";
import { isSound } from "../database/health";
import { openScratch, type Scratch } from "../device/scratch";
import { shopFile } from "../device/storedFiles";
import { readSummary } from "../repository/backups";
import { timestamp } from "../repository/rows";

import { shelve } from "./shelf";

/** The shop's file as it was at one moment. */
export type Snapshot = Scratch & Pick<KeptCopy, "madeAt" | "changedAt">;

const RETRY_MS = 500;

async function copyShopFile(): Promise<Snapshot> {
  const file = await shopFile();
  return { madeAt: timestamp(), changedAt: file.lastModified ?? 0, ...(await openScratch(file)) };
}

/** Any read makes SQLite finish a rollback that a failure cut short. */
const settle = (connection: Connection): Promise<unknown> => readPragma(connection, "user_version");

/** For a task that holds the queue. */
export async function snapshotInTurn(connection: Connection): Promise<Snapshot> {
  await settle(connection);
  return copyShopFile();
}

/** Leaves the queue free. If a write overlaps the copying, the copy may be torn and is made again. */
export async function snapshotBetweenWrites(database: Database): Promise<Snapshot> {
  const countWrites = (): Promise<number> =>
    database.inOneTurn(({ connection, writesBegun }) => settle(connection).then(() => writesBegun));
  for (;;) {
    const before = await countWrites();
    const copying = copyShopFile();
    const snapshot = await copying.catch(() => null);
    if ((await countWrites().catch(() => null)) === before) return copying;
    await snapshot?.discard();
    await new Promise((resume) => setTimeout(resume, RETRY_MS));
  }
}

export async function using<Copy extends Scratch, Result>(
  opening: Promise<Copy>,
  task: (copy: Copy) => Promise<Result>,
): Promise<Result> {
  const copy = await opening;
  return task(copy).finally(() => inBackground("file", copy.discard()));
}

export async function requireSound({ connection }: Scratch): Promise<void> {
  if (!(await isSound(connection))) throw new StorageError("damaged");
}

/** For a snapshot that has passed its check. */
export async function keep(snapshot: Snapshot, reason: CopyReason): Promise<KeptCopy> {
  const { madeAt, changedAt, connection } = snapshot;
  const summary = await readSummary(connection);
  return shelve(await snapshot.file(), { reason, madeAt, changedAt, summary });
}
