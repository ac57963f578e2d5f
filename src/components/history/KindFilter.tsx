import type { ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppDialog, DialogBody } from "@/src/components/ui/dialogs/AppDialog";
import { PickerField } from "@/src/components/ui/fields/PickerField";
import { MOVEMENT_KINDS, type MovementKind } from "@/src/types/ledger";
import { t } from "@/src/utils/i18n";

import { KindChips } from "./KindChips";

interface KindFilterProps {
  kind?: MovementKind;
  onChoose(kind?: MovementKind): void;
}

export function KindFilter({ kind, onChoose }: KindFilterProps): ReactElement {
  const chosen = kind ?? "all";
  return (
    <PickerField isInline label={t("history.kind")} chosen={t(`kinds.${chosen}`)}>
      {(close) => (
        <AppDialog title={t("history.chooseKind")} onDismiss={close}>
          <DialogBody>
            <KindChips
              kinds={["all", ...MOVEMENT_KINDS]}
              chosen={chosen}
              onChoose={(choice) => {
                onChoose(choice === "all" ? undefined : choice);
                close();
              }}
            />
          </DialogBody>
          <AppButton look="plain" label={t("common.cancel")} onPress={close} />
        </AppDialog>
      )}
    </PickerField>
  );
}
