import type { ReactElement } from "react";

import { useAction } from "@/src/hooks/useAction";
import { t } from "@/src/utils/i18n";

import { AppButton } from "./AppButton";
import { AppDialog, ButtonRow, DialogBody } from "./AppDialog";
import { AppText } from "./AppText";
import { Problem } from "./Problem";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** If it rejects, the dialog stays and says why. */
  onConfirm(): Promise<void> | void;
  onCancel(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), onCancel } = props;
  const { run, failure } = useAction(props.onConfirm);
  return (
    <AppDialog title={title} onDismiss={onCancel}>
      <DialogBody>
        <AppText tone="quiet">{message}</AppText>
      </DialogBody>
      <Problem message={failure} />
      <ButtonRow>
        <AppButton grow look="plain" label={cancelLabel} onPress={onCancel} />
        <AppButton grow label={confirmLabel} onPress={run} />
      </ButtonRow>
    </AppDialog>
  );
}
