// What the app does for the shop unasked: the check after the start, and the daily copy.
import { Mutex } from "async-mutex";
import dayjs from "dayjs";

import { inBackground, logFailure } from "@/src/utils/logger";

import { repository } from "../repository";

import { fillFolder } from "./folder";
import { dropOldCopies, newestCopy } from "./shelf";
import { keep } from "./snapshot";
import { withSoundSnapshot } from "./soundSnapshot";
import { lastChangeTime } from "./status";

const AFTER_START_MS = 500;
const AFTER_WRITE_MS = 2000;
// A copy that found no room is not tried again after every write.
const AFTER_FAILURE_MS = 15 * 60_000;

async function isDailyCopyDue(): Promise<boolean> {
  const newest = await newestCopy("daily");
  if (newest && dayjs().isSame(newest.madeAt, "day")) return false;
  // An empty shop is not worth a copy, and must not push out one that is.
  if ((await repository.backups.foundedAt()) === null) return false;
  return newest?.changedAt !== (await lastChangeTime());
}

/** One snapshot serves the check and the copy. Rejects if a copy was due and could not be made. */
export async function lookAfterShop({ mustCheck }: { mustCheck: boolean }): Promise<void> {
  let isChecked = false;
  try {
    const wantsCopy = await isDailyCopyDue();
    if (!wantsCopy && !mustCheck) return;
    await withSoundSnapshot(async (snapshot) => {
      isChecked = true;
      if (wantsCopy) await keep(snapshot, "daily").then(() => dropOldCopies("daily"));
    });
  } finally {
    // With no room for a snapshot, taps have to wait for the check.
    if (mustCheck && !isChecked) await repository.examine();
  }
  await fillFolder();
}

/** Returns the way to stop. */
export function startCare(): () => void {
  const rounds = new Mutex();
  let next: ReturnType<typeof setTimeout> | undefined;
  let pause = AFTER_WRITE_MS;

  async function round(mustCheck: boolean): Promise<void> {
    next = undefined;
    try {
      await lookAfterShop({ mustCheck });
      pause = AFTER_WRITE_MS;
    } catch (error) {
      logFailure("file", error);
      pause = AFTER_FAILURE_MS;
    }
  }
  function schedule(delay: number, mustCheck: boolean): void {
    const begin = (): Promise<void> => rounds.runExclusive(() => round(mustCheck));
    next ??= setTimeout(() => inBackground("task", begin()), delay);
  }

  schedule(AFTER_START_MS, true);
  const stopListening = repository.onCommit(() => schedule(pause, false));
  return () => {
    stopListening();
    clearTimeout(next);
  };
}
