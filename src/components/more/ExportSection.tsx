import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { CategoryPicker } from "@/src/components/stock/CategoryPicker";
import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { PickerField } from "@/src/components/ui/fields/PickerField";
import { SwitchRow } from "@/src/components/ui/fields/SwitchRow";
import { AppText } from "@/src/components/ui/text/AppText";
import { Heading } from "@/src/components/ui/text/Heading";
import { useCategory } from "@/src/hooks/data/categories";
import { useStockExport } from "@/src/hooks/data/export";
import { useCurrency, useLastExportAt } from "@/src/hooks/data/settings";
import { useToday } from "@/src/hooks/ui/useToday";
import { formatMoment } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";

export function ExportSection(): ReactElement {
  const { decimals } = useCurrency();
  const lastExportAt = useLastExportAt();
  const today = useToday();
  const [chosenId, setChosenId] = useState("");
  const [byEmail, setByEmail] = useState(true);
  // Read, not remembered: the category can be renamed or deleted while this tab waits.
  const category = useCategory(chosenId).data;
  const categoryId = category === null || chosenId === "" ? null : chosenId;
  const { run, isBusy, error } = useStockExport();

  return (
    <View className="gap-3">
      <Heading>{t("export.title")}</Heading>
      <PickerField
        label={t("products.category")}
        chosen={categoryId ? (category?.name ?? "") : t("export.allCategories")}
      >
        {(close) => (
          <CategoryPicker
            chosenId={categoryId}
            noneLabel={t("export.allCategories")}
            onClose={close}
            onChoose={(option) => {
              setChosenId(option?.id ?? "");
              close();
            }}
          />
        )}
      </PickerField>
      <SwitchRow label={t("export.byEmail")} isOn={byEmail} onChange={setByEmail} />
      <AppButton
        label={t("export.action")}
        isBusy={isBusy}
        onPress={() => run({ categoryId, byEmail, decimals })}
      />
      <Failure error={error} otherwise={t("export.failed")} />
      {lastExportAt !== null && (
        <AppText size="caption" tone="quiet">
          {t("export.last", { when: formatMoment(lastExportAt, today) })}
        </AppText>
      )}
    </View>
  );
}
