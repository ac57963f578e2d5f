// The copies kept on the device. Copy 7 is `7.db`, and counts once `7.json` has been written.
import type { CopyReason, KeptCopy } from "@/src/types/backup";
import { logFailure } from "@/src/utils/logger";
import { keptCopySchema } from "@/src/validations/backup";

import {
  removeFile,
  storedFile,
  storedNames,
  storeFile,
  type StoredFile,
} from "../device/storedFiles";

import { readJson, writeJson } from "./records";

export const DAILY_COPIES = 3;
const ALLOWANCES: [most: number, reasons: CopyReason[]][] = [
  [DAILY_COPIES, ["daily"]],
  [5, ["migration", "restore", "import", "repricing"]],
];

async function copyIds(): Promise<number[]> {
  const labels = (await storedNames()).filter((name) => /^\d+\.json$/.test(name));
  return labels.map((name) => parseInt(name, 10)).sort((a, b) => b - a);
}

/** Newest first. */
export async function listCopies(): Promise<KeptCopy[]> {
  const reads = (await copyIds()).map((id) => readJson(`${id}.json`, keptCopySchema));
  return (await Promise.all(reads)).filter((copy) => copy !== null);
}

export async function newestCopy(reason: CopyReason): Promise<KeptCopy | undefined> {
  return (await listCopies()).find((copy) => copy.reason === reason);
}

export function fileOfCopy({ id }: KeptCopy): Promise<StoredFile> {
  return storedFile(`${id}.db`);
}

// A daily copy can be on its way while another copy starts.
const idsInUse = new Set<number>();

export async function shelve(file: StoredFile, label: Omit<KeptCopy, "id">): Promise<KeptCopy> {
  const id = Math.max(0, ...(await copyIds()), ...idsInUse) + 1;
  const copy = { id, ...label };
  idsInUse.add(id);
  try {
    await storeFile(`${id}.db`, file);
    await writeJson(`${id}.json`, copy);
    return copy;
  } catch (error) {
    await dropCopy(copy);
    throw error;
  } finally {
    idsInUse.delete(id);
  }
}

/** Never rejects: a copy too many harms nothing. */
export async function dropCopy({ id }: KeptCopy): Promise<void> {
  try {
    await writeJson(`${id}.json`, null);
    await removeFile(`${id}.db`);
  } catch (error) {
    logFailure("file", error);
  }
}

/** Among those that share their places with copies made for this reason. Never rejects. */
export async function dropOldCopies(reason: CopyReason): Promise<void> {
  const copies = await listCopies().catch((error: unknown) => void logFailure("file", error));
  const [most, reasons] = ALLOWANCES.find(([, sharing]) => sharing.includes(reason)) ?? [];
  const old = copies?.filter((copy) => reasons?.includes(copy.reason)).slice(most);
  for (const copy of old ?? []) await dropCopy(copy);
}
