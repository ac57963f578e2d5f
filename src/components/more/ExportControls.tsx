import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { Segments } from "@/src/components/ui/fields/Segments";
import { SwitchRow } from "@/src/components/ui/fields/SwitchRow";
import { raiseTapShield } from "@/src/components/ui/screens/TapShield";
import type { ExportRequest } from "@/src/hooks/data/export";
import type { Write } from "@/src/hooks/data/useWrite";
import { Locked } from "@/src/hooks/ui/useLocked";
import type { TableFormat } from "@/src/types/export";
import { t } from "@/src/utils/i18n";

const FORMATS: TableFormat[] = ["csv", "xlsx"];

export function ExportControls({ write }: { write: Write<ExportRequest> }): ReactElement {
  const [format, setFormat] = useState<TableFormat>("csv");
  const [byEmail, setByEmail] = useState(true);
  function start(): void {
    // A small export is over before the second half of a double tap.
    raiseTapShield();
    write.run({ format, byEmail });
  }
  return (
    <Locked value={write.isBusy}>
      <View className="gap-2">
        <Segments
          values={FORMATS}
          labelOf={(each) => t(`export.formats.${each}`)}
          selected={format}
          onSelect={setFormat}
        />
        <SwitchRow label={t("export.byEmail")} isOn={byEmail} onChange={setByEmail} />
        <AppButton label={t("export.action")} isBusy={write.isBusy} onPress={start} />
        <Failure error={write.error} otherwise={t("export.failed")} />
      </View>
    </Locked>
  );
}
