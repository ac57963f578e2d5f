import { useState, type ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { SummaryCard } from "@/src/components/ui/cards/SummaryCard";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { AppText } from "@/src/components/ui/text/AppText";
import { useBackupCount, useBackupSave } from "@/src/hooks/data/backups";
import { useToday } from "@/src/hooks/ui/useToday";
import { formatDay } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";

import { JobState } from "./JobState";

/** Neither a share sheet nor a download tells what became of the file. */
function SavedQuestion({ madeAt, onClose }: { madeAt: string; onClose(): void }): ReactElement {
  const count = useBackupCount();
  return (
    <ConfirmDialog
      title={t("backup.question.title")}
      message={t("backup.question.message")}
      confirmLabel={t("backup.question.yes")}
      cancelLabel={t("backup.question.no")}
      write={count}
      onConfirm={() => count.run(madeAt, onClose)}
      onCancel={onClose}
    />
  );
}

export function SaveSection({ savedAt }: { savedAt: string | null }): ReactElement {
  const [handedOverAt, setHandedOverAt] = useState<string | null>(null);
  const save = useBackupSave();
  const today = useToday();
  return (
    <>
      <SummaryCard
        isWide
        tone={savedAt ? "gain" : "caution"}
        figure={savedAt ? formatDay(savedAt, today) : t("backup.noneYet")}
        label={t("backup.lastOutside")}
      />
      <AppButton
        label={t("backup.save")}
        isBusy={save.isBusy}
        onPress={() => save.run(undefined, setHandedOverAt)}
      />
      <JobState job={save} doing={t("backup.saving")} failed={t("backup.saveFailed")} />
      <AppText size="caption" tone="quiet" className="px-1">
        {t("backup.whatItHolds")}
      </AppText>
      {handedOverAt !== null && (
        <SavedQuestion madeAt={handedOverAt} onClose={() => setHandedOverAt(null)} />
      )}
    </>
  );
}
