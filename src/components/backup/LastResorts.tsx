import { useState, type ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { Failure, Problem } from "@/src/components/ui/feedback/Problem";
import {
  useDamagedFileSave,
  useEmptyStart,
  useSalvage,
  useSecondLook,
} from "@/src/hooks/data/recovery";
import type { Salvage } from "@/src/types/backup";
import { t } from "@/src/utils/i18n";

import { JobState } from "./JobState";
import { SalvageDialog } from "./SalvageDialog";

/** What can be done with a damaged file, short of restoring. */
export function LastResorts(): ReactElement {
  const [salvage, setSalvage] = useState<Salvage | null>(null);
  const [isAsking, setAsking] = useState(false);
  const save = useDamagedFileSave();
  const read = useSalvage();
  const look = useSecondLook();
  const start = useEmptyStart();
  return (
    <>
      <AppButton
        look="plain"
        label={t("recovery.save")}
        isBusy={save.isBusy}
        onPress={() => save.run(null)}
      />
      <Failure error={save.error} otherwise={t("recovery.saveFailed")} />
      <AppButton
        look="plain"
        label={t("recovery.export")}
        onPress={() => read.run(undefined, setSalvage)}
      />
      <JobState job={read} doing={t("recovery.reading")} failed={t("recovery.readFailed")} />
      <AppButton look="plain" label={t("common.retry")} isBusy={look.isBusy} onPress={look.run} />
      <Problem message={look.error && t("recovery.stillDamaged")} />
      <AppButton look="danger" label={t("recovery.empty.action")} onPress={() => setAsking(true)} />
      {salvage && <SalvageDialog salvage={salvage} onClose={() => setSalvage(null)} />}
      {isAsking && (
        <ConfirmDialog
          title={t("recovery.empty.title")}
          message={t("recovery.empty.message")}
          confirmLabel={t("recovery.empty.action")}
          write={start}
          onConfirm={start.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
