import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import type { Category } from "@/src/types/category";
import type { Currency } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";

import { COLUMNS, figuresOf, type TableLayout } from "./tableLayout";

const HEADINGS = COLUMNS.map((column) => t(`report.${column}`));

function Cells({
  name,
  figures,
  layout,
  isHeading,
}: {
  name: string;
  figures: string[];
  layout: TableLayout;
  isHeading?: boolean;
}): ReactElement {
  const { widths, isStacked } = layout;
  const tone = isHeading ? "quiet" : "ink";
  return (
    <View className={isStacked ? "gap-1" : "flex-row items-center gap-2"}>
      <AppText
        size="small"
        weight={isHeading ? "medium" : "semibold"}
        tone={tone}
        className={isStacked ? "" : "flex-1"}
      >
        {name}
      </AppText>
      <View className={widths ? "flex-row justify-end gap-2" : "gap-0.5"}>
        {COLUMNS.map((column, index) =>
          widths ? (
            <AppText
              key={column}
              figures
              size="small"
              tone={tone}
              className="text-right"
              style={{ width: widths[index] }}
            >
              {figures[index]}
            </AppText>
          ) : (
            <View key={column} className="flex-row flex-wrap justify-between gap-x-2">
              <AppText size="small" tone="quiet">
                {HEADINGS[index]}
              </AppText>
              <AppText figures size="small" className="shrink">
                {figures[index]}
              </AppText>
            </View>
          ),
        )}
      </View>
    </View>
  );
}

export function HeadingRow({ layout }: { layout: TableLayout }): ReactElement | null {
  return (
    layout.widths && (
      <View aria-hidden className="border-b border-edge bg-canvas px-1 pb-2 pt-4">
        <Cells isHeading name={t("report.category")} figures={HEADINGS} layout={layout} />
      </View>
    )
  );
}

interface CategoryRowProps {
  category: Category;
  share: string;
  currency: Currency;
  layout: TableLayout;
  onOpen(id: string): void;
}

export function CategoryRow({
  category,
  share,
  currency,
  layout,
  onOpen,
}: CategoryRowProps): ReactElement {
  const figures = figuresOf(category, share, currency);
  const spoken = figures.map((figure, index) => `${HEADINGS[index]} ${figure}`);
  return (
    <Pressable
      role="button"
      aria-label={[category.name, ...spoken].join(", ")}
      onPress={() => onOpen(category.id)}
      className="min-h-12 justify-center border-b border-edge px-1 py-2 active:bg-panel"
    >
      <Cells name={category.name} figures={figures} layout={layout} />
    </Pressable>
  );
}
