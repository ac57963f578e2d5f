import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";

import { chooseFolder, forgetFolder } from "@/src/services/backup/folder";
import { openingJob } from "@/src/services/backup/keeper";
import { onRecordsChange, readRecord, updateRecord } from "@/src/services/backup/records";
import { saveBackup } from "@/src/services/backup/save";
import { listCopies } from "@/src/services/backup/shelf";
import { isReminderDue } from "@/src/services/backup/status";
import type { BackupRecord, KeptCopy, OpeningJob } from "@/src/types/backup";
import { inBackground } from "@/src/utils/logger";

import { listKey, recordKey } from "./cache";
import { useShownQuery } from "./useReads";
import { useTapWrite, useWrite, type Write } from "./useWrite";

export { canKeepFolder } from "@/src/services/device/copyFolder";

/** These records are outside the database, so they also change without a commit. */
function useFollowing<Data>({ data, refetch }: UseQueryResult<Data>): Data | undefined {
  useEffect(() => onRecordsChange(() => inBackground("task", refetch())), [refetch]);
  return data;
}

export function useBackupRecord(): BackupRecord | undefined {
  return useFollowing(useShownQuery(recordKey("backups"), readRecord));
}

/** Newest first. It needs no navigator, since the recovery screen has none. */
export function useKeptCopies(): KeptCopy[] | undefined {
  return useFollowing(useQuery({ queryKey: listKey("backups", "copies"), queryFn: listCopies }));
}

export function useBackupSave(): Write<void, string> {
  return useWrite(saveBackup);
}

/** Counts the backup made at that time as having left the app. */
export function useBackupCount(): Write<string> {
  return useWrite((savedAt: string) => updateRecord({ savedAt }));
}

export function useFolderChange(): Write<"choose" | "forget"> {
  return useWrite((change) => (change === "choose" ? chooseFolder() : forgetFolder()));
}

function quietReminder(): Promise<void> {
  return updateRecord({ quietedAt: new Date().toISOString() });
}

export function useReminder(): { isDue: boolean; dismiss(): void } {
  const isDue = useFollowing(useShownQuery(recordKey("backups", "reminder"), isReminderDue));
  return { isDue: isDue === true, dismiss: useTapWrite(quietReminder) };
}

export function useOpeningJob(): OpeningJob | null {
  return useStore(openingJob);
}
