import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { CategoryPicker } from "@/src/components/stock/CategoryPicker";
import { PickerField } from "@/src/components/ui/fields/PickerField";
import { AppText } from "@/src/components/ui/text/AppText";
import { Heading } from "@/src/components/ui/text/Heading";
import { useCategory } from "@/src/hooks/data/categories";
import { useStockExport } from "@/src/hooks/data/export";
import { useLastExportAt } from "@/src/hooks/data/settings";
import { useToday } from "@/src/hooks/ui/useToday";
import { formatMoment } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";

import { ExportControls } from "./ExportControls";

export function ExportSection(): ReactElement {
  const lastExportAt = useLastExportAt();
  const today = useToday();
  const [chosenId, setChosenId] = useState("");
  // Read, not remembered: the category can be renamed or deleted while this tab waits.
  const category = useCategory(chosenId).data;
  const categoryId = category === null || chosenId === "" ? null : chosenId;
  const write = useStockExport(categoryId);

  return (
    <View className="gap-2">
      <Heading>{t("export.action")}</Heading>
      <PickerField
        isInline
        label={t("export.include")}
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
      <ExportControls write={write} />
      {lastExportAt !== null && (
        <AppText size="caption" tone="quiet">
          {t("export.last", { when: formatMoment(lastExportAt, today) })}
        </AppText>
      )}
    </View>
  );
}
