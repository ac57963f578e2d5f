import type { ReactElement } from "react";

import { ExportControls } from "@/src/components/more/ExportControls";
import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppDialog, DialogBody } from "@/src/components/ui/dialogs/AppDialog";
import { AppText } from "@/src/components/ui/text/AppText";
import { useSalvageExport } from "@/src/hooks/data/recovery";
import type { Salvage } from "@/src/types/backup";
import { t } from "@/src/utils/i18n";

function whatIsMissing(salvage: Salvage): string[] {
  const { missing, withoutCategory, withoutSupplier, areDecimalsGuessed, decimals } = salvage;
  return [
    ...missing.map((gap) => t("recovery.salvage.missing", gap)),
    withoutCategory > 0 && t("recovery.salvage.withoutCategory", { count: withoutCategory }),
    withoutSupplier > 0 && t("recovery.salvage.withoutSupplier", { count: withoutSupplier }),
    areDecimalsGuessed && t("recovery.salvage.guessedDecimals", { decimals }),
  ].filter((line) => line !== false);
}

export function SalvageDialog({
  salvage,
  onClose,
}: {
  salvage: Salvage;
  onClose(): void;
}): ReactElement {
  const write = useSalvageExport(salvage);
  const title = t("recovery.salvage.found", { count: salvage.lines.length });
  return (
    <AppDialog title={title} isBusy={write.isBusy} onDismiss={onClose}>
      <DialogBody>
        {whatIsMissing(salvage).map((line) => (
          <AppText key={line} tone="caution" weight="medium">
            {line}
          </AppText>
        ))}
        <AppText tone="quiet">{t("recovery.salvage.stockOnly")}</AppText>
        <ExportControls write={write} />
        <AppButton look="plain" label={t("common.done")} onPress={onClose} />
      </DialogBody>
    </AppDialog>
  );
}
