import { Refusal, StorageError, type StorageFault } from "@/src/utils/errors";

// In a browser, a failed statement gives only SQLite's code: 11 is CORRUPT, and 26 NOTADB.
const DAMAGE =
  /not a database|image is malformed|malformed database|unsupported file format|code (11|26)\b/i;

function faultNamedBy(error: unknown): StorageFault {
  if (DAMAGE.test(String(error))) return "damaged";
  return /access ?handle|database is locked/i.test(String(error)) ? "inUse" : "failed";
}

export function toStorageError(error: unknown): StorageError {
  return error instanceof StorageError ? error : new StorageError(faultNamedBy(error), error);
}

export function tellsOfDamage(error: unknown): boolean {
  // A refusal can quote what the owner typed.
  return !(error instanceof Refusal) && toStorageError(error).fault === "damaged";
}

/** A check that trips over damage has its answer. One that fails otherwise has none, and rejects. */
export function passes(check: Promise<boolean>): Promise<boolean> {
  return check.catch((error: unknown) => (tellsOfDamage(error) ? false : Promise.reject(error)));
}
