import type { ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { AppText } from "@/src/components/ui/text/AppText";
import type { WriteState } from "@/src/hooks/data/useWrite";
import { t } from "@/src/utils/i18n";

import { AppDialog, ButtonRow, DialogBody } from "./AppDialog";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The write that confirming starts. If it fails, the dialog says why. */
  write?: WriteState;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, write, onConfirm, onCancel } = props;
  return (
    <AppDialog title={title} isBusy={write?.isBusy} onDismiss={onCancel}>
      <DialogBody>
        <AppText tone="quiet">{message}</AppText>
      </DialogBody>
      <Failure error={write?.error} />
      <ButtonRow>
        <AppButton grow look="plain" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
        <AppButton grow label={confirmLabel} isBusy={write?.isBusy} onPress={onConfirm} />
      </ButtonRow>
    </AppDialog>
  );
}
