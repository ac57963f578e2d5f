import { useEffect, useRef, useState } from "react";

import { openSource, type Candidate, type RestoreSource } from "@/src/services/backup/candidate";
import { recoverFrom } from "@/src/services/backup/recovery";
import { restore } from "@/src/services/backup/restore";
import { countRestoredFile } from "@/src/services/backup/status";
import { pickFile } from "@/src/services/device/pickFile";
import { repository } from "@/src/services/repository";
import { showToast } from "@/src/stores/toast";
import type { ShopSummary } from "@/src/types/backup";
import { faultOf } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";
import { inBackground } from "@/src/utils/logger";

import { useWrite, type Write } from "./useWrite";

export type { RestoreSource };

export interface Preview {
  backup: Candidate;
  /** Null for a shop that is damaged. */
  today: ShopSummary | null;
}

interface Opened {
  preview?: Preview;
  refusal?: Error;
}

export function useBackupPick(onPicked: (source: RestoreSource) => void): Write {
  return useWrite(pickFile, (picked) => picked && onPicked(picked));
}

async function open(source: RestoreSource): Promise<Opened> {
  try {
    const today = await repository.backups
      .summary()
      .catch((error: unknown) => (faultOf(error) === "damaged" ? null : Promise.reject(error)));
    return { preview: { backup: await openSource(source), today } };
  } catch (error) {
    return { refusal: error as Error };
  }
}

/** Checks a backup, and holds it ready for as long as the caller is mounted. */
export function useRestore(source: RestoreSource): Opened & { write: Write<Preview> } {
  const [opened, setOpened] = useState<Opened>({});
  const restoring = useRef<Promise<void>>(undefined);

  useEffect(() => {
    const opening = open(source);
    inBackground("task", opening.then(setOpened));
    async function discard(): Promise<void> {
      // A browser's Back can close the dialog in mid-restore.
      await Promise.allSettled([restoring.current]);
      await (await opening).preview?.backup.discard();
    }
    return () => inBackground("file", discard());
  }, [source]);

  const write = useWrite(
    ({ backup, today }: Preview) => {
      restoring.current = today ? restore(backup) : recoverFrom(backup);
      return restoring.current;
    },
    (_, { backup }) => {
      showToast(t("backup.restored"));
      if ("file" in source) inBackground("file", countRestoredFile(backup.madeAt));
    },
  );
  return { ...opened, write };
}
