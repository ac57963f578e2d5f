import type { ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import type { RowAction } from "@/src/components/ui/lists/rowActions";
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
        {actions.map(({ name, label, isDestructive, run }) => (
          <AppButton
            key={name}
            label={label}
            look={isDestructive ? "danger" : "plain"}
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
