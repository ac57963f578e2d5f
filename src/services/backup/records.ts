// Small JSON files beside the copies. They are outside the database, which can be replaced or lost.
import { Mutex } from "async-mutex";
import type { ZodMiniType } from "zod/mini";

import type { BackupRecord } from "@/src/types/backup";
import { logFailure } from "@/src/utils/logger";
import { backupRecordSchema } from "@/src/validations/backup";

import { removeFile, storedFile, storedNames, storeFile } from "../device/storedFiles";

const RECORD = "record.json";
const NO_BACKUPS: BackupRecord = { savedAt: null, quietedAt: null, folder: null };

const recordQueue = new Mutex();
const listeners = new Set<() => void>();

/** Returns the way to stop. */
export function onRecordsChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Null removes the file. */
export async function writeJson(name: string, value: object | null): Promise<void> {
  await (value ? storeFile(name, JSON.stringify(value)) : removeFile(name));
  listeners.forEach((listener) => listener());
}

/** Resolves to null for a file that cannot be understood. */
export async function readJson<Value>(
  name: string,
  schema: ZodMiniType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse(await (await storedFile(name)).text()));
  } catch (error) {
    logFailure("file", error);
    return null;
  }
}

async function read(): Promise<BackupRecord> {
  if (!(await storedNames()).includes(RECORD)) return NO_BACKUPS;
  return (await readJson(RECORD, backupRecordSchema)) ?? NO_BACKUPS;
}

export function readRecord(): Promise<BackupRecord> {
  return recordQueue.runExclusive(read);
}

export function updateRecord(changes: Partial<BackupRecord>): Promise<void> {
  return recordQueue.runExclusive(async () => writeJson(RECORD, { ...(await read()), ...changes }));
}
