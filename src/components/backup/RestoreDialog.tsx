import type { ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppDialog, ButtonRow, DialogBody } from "@/src/components/ui/dialogs/AppDialog";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { Progress } from "@/src/components/ui/feedback/Progress";
import { AppText } from "@/src/components/ui/text/AppText";
import { useRestore, type RestoreSource } from "@/src/hooks/data/restore";
import { t } from "@/src/utils/i18n";

import { JobState } from "./JobState";
import { ShopComparison } from "./ShopComparison";

interface RestoreDialogProps {
  source: RestoreSource;
  onClose(): void;
  onRestored?(): void;
}

export function RestoreDialog({ source, onClose, onRestored }: RestoreDialogProps): ReactElement {
  const { preview, refusal, write } = useRestore(source);
  function finish(): void {
    onClose();
    onRestored?.();
  }
  return (
    <AppDialog
      title={t(refusal ? "backup.preview.refused" : "backup.preview.title")}
      isBusy={write.isBusy}
      onDismiss={onClose}
    >
      <DialogBody>
        {!preview && !refusal && <Progress label={t("backup.checking")} />}
        <Failure error={refusal} otherwise={t("backup.restoreFailed")} />
        {refusal && (
          <AppText size="caption" tone="quiet">
            {t("backup.preview.unchanged")}
          </AppText>
        )}
        {preview && <ShopComparison {...preview} />}
        {preview && (
          <AppText size="caption" tone="quiet">
            {t(preview.today ? "backup.preview.replaces" : "backup.preview.setsAside")}
          </AppText>
        )}
      </DialogBody>
      <JobState job={write} doing={t("backup.restoring")} failed={t("backup.restoreFailed")} />
      <ButtonRow>
        <AppButton grow look="plain" label={t("common.cancel")} onPress={onClose} />
        {preview && (
          <AppButton
            grow
            label={t("backup.restore")}
            isBusy={write.isBusy}
            onPress={() => write.run(preview, finish)}
          />
        )}
      </ButtonRow>
    </AppDialog>
  );
}
