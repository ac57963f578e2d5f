import type { ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { Problem } from "@/src/components/ui/feedback/Problem";
import { AppText } from "@/src/components/ui/text/AppText";
import { useAction } from "@/src/hooks/data/useAction";
import { t } from "@/src/utils/i18n";

import { AppDialog, ButtonRow, DialogBody } from "./AppDialog";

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
