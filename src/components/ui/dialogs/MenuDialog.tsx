import type { ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import type { RowAction } from "@/src/components/ui/lists/RowCard";
import { t } from "@/src/utils/i18n";

import { AppDialog, DialogBody } from "./AppDialog";

interface MenuDialogProps {
  title: string;
  actions: RowAction[];
  onClose(): void;
}

export function MenuDialog({ title, actions, onClose }: MenuDialogProps): ReactElement {
  return (
    <AppDialog title={title} onDismiss={onClose}>
      <DialogBody>
        {actions.map(({ label, run }) => (
          <AppButton
            key={label}
            label={label}
            look={label === t("common.delete") ? "danger" : "plain"}
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
        <AppButton look="plain" label={t("common.cancel")} onPress={onClose} />
      </DialogBody>
    </AppDialog>
  );
}
