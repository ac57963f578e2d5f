import dayjs from "dayjs";

import { shopFile } from "../device/storedFiles";
import { repository } from "../repository";
import { timestamp } from "../repository/rows";

import { readRecord, updateRecord } from "./records";

const DAYS_BEFORE_REMINDER = 14;

/** When the shop's file was last written to, in milliseconds. */
export function lastChangeTime(): Promise<number> {
  return repository.inOneTurn(async () => (await shopFile()).lastModified ?? 0);
}

/** After 14 days with changes and no backup. Dismissing the reminder starts them again. */
export async function isReminderDue(): Promise<boolean> {
  const { savedAt, quietedAt } = await readRecord();
  const isRecent = (time: string | null): boolean =>
    time !== null && Math.abs(dayjs().diff(time, "day")) < DAYS_BEFORE_REMINDER;
  if (isRecent(savedAt) || isRecent(quietedAt)) return false;
  const foundedAt = await repository.backups.foundedAt();
  if (foundedAt === null || isRecent(foundedAt)) return false;
  return savedAt === null || dayjs(savedAt).isBefore(await lastChangeTime());
}

/** A file that has been restored is a backup outside the app, as of when it was made. */
export async function countRestoredFile(madeAt: string | null): Promise<void> {
  const now = timestamp();
  // The other phone's clock may have been ahead.
  const fileAt = madeAt && (madeAt < now ? madeAt : now);
  const { savedAt } = await readRecord();
  await updateRecord({
    quietedAt: now,
    savedAt: (fileAt ?? "") > (savedAt ?? "") ? fileAt : savedAt,
  });
}
