import { StorageError, type StorageFault } from "@/src/utils/errors";

import { readPragma, type Connection } from "./connection";

function faultNamedBy(error: unknown): StorageFault {
  if (/not a database|malformed|unsupported file format/i.test(String(error))) return "damaged";
  return /access ?handle|database is locked/i.test(String(error)) ? "inUse" : "failed";
}

export function toStorageError(error: unknown): StorageError {
  return error instanceof StorageError ? error : new StorageError(faultNamedBy(error), error);
}

/** Reads every page, so it takes time in proportion to the file. */
export async function isDamaged(connection: Connection): Promise<boolean> {
  try {
    return (await readPragma(connection, "quick_check(1)")) !== "ok";
  } catch {
    // In a browser, only execAsync passes on what SQLite said.
    const retry = connection.execAsync("PRAGMA quick_check(1)");
    return retry.then(
      () => false,
      (error: unknown) => faultNamedBy(error) === "damaged",
    );
  }
}
