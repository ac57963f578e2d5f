import { t } from "./i18n";

export type RefusalCode =
  | "invalid"
  | "missing"
  | "duplicateCategory"
  | "duplicateSku"
  | "categoryNotEmpty"
  | "quantityOutOfRange"
  | "nothingToExport"
  | "badFile"
  | "noRoom";

/** A request that breaks a rule. Nothing was written, and the message is for the owner. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    /** The input that caused it, where one did. */
    readonly field?: string,
  ) {
    super(message);
  }
}

export type StorageFault = "damaged" | "newer" | "inUse" | "failed";

/** The database could not do what was asked. Nothing was written. */
export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    cause?: unknown,
  ) {
    super(`Storage: ${fault}`, { cause });
  }
}

export function faultOf(error: unknown): StorageFault {
  return error instanceof StorageError ? error.fault : "failed";
}

/** What to tell the owner when a write was refused or failed. */
export function describeFailure(
  error: unknown,
  otherwise: string = t("common.saveFailed"),
): string {
  if (error instanceof Refusal) return error.message;
  return faultOf(error) === "damaged" ? t("storage.damaged.title") : otherwise;
}
