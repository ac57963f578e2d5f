import { useScrollToTop } from "expo-router";
import { useRef, type ReactElement } from "react";
import { FlatList, Pressable, View } from "react-native";

import { WINDOWING } from "@/src/components/ui/lists/PagedList";
import { AppText } from "@/src/components/ui/text/AppText";
import { toCategory } from "@/src/hooks/data/ahead";
import { useOpen } from "@/src/hooks/ui/navigation";
import { useBarClearance } from "@/src/hooks/ui/useBarClearance";
import { fontSizeOf } from "@/src/theme/tokens";
import type { Category, Report } from "@/src/types/category";
import type { Currency } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";
import { formatMoney, formatShare, groupDigits } from "@/src/utils/money";

import { useReportWidths } from "./useReportWidths";

const COLUMNS = ["products", "units", "value", "share"] as const;
const GAP = 8;
const NARROWEST_NAME = 80;
// Lower-case letters are narrower than digits.
const HEADING_LETTER_WIDTH = 0.57 * fontSizeOf("small");

interface TableLayout {
  /** Null where the figures do not fit side by side, and each takes a labelled line. */
  widths: number[] | null;
  /** The name takes a line of its own. */
  isStacked: boolean;
}

function figuresOf(category: Category, total: bigint, currency: Currency): string[] {
  const { productCount, units, valueMinor } = category;
  return [
    groupDigits(productCount),
    groupDigits(units),
    formatMoney(valueMinor, currency),
    formatShare(valueMinor, total),
  ];
}

function useTableLayout({ categories, totals }: Report, currency: Currency): TableLayout {
  const { page, scale, widthOf } = useReportWidths();
  const most = (field: "productCount" | "units"): number =>
    categories.reduce((max, category) => Math.max(max, category[field]), 0);
  const widest = {
    ...(categories[0] as Category),
    productCount: most("productCount"),
    units: most("units"),
  };
  const figures = figuresOf(widest, totals.valueMinor, currency);
  const widths = COLUMNS.map((column, index) => {
    const heading = t(`report.${column}`).length * HEADING_LETTER_WIDTH * scale;
    return Math.max(widthOf(figures.slice(index, index + 1)), Math.ceil(heading));
  });
  const spare = page - widths.reduce((sum, width) => sum + width + GAP, 0);
  return { widths: spare < -GAP ? null : widths, isStacked: spare < NARROWEST_NAME * scale };
}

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
                {t(`report.${column}`)}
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

interface CategoryTableProps {
  report: Report;
  currency: Currency;
  /** Scrolls with the table, above it. */
  children: ReactElement;
}

export function CategoryTable({ report, currency, children }: CategoryTableProps): ReactElement {
  const layout = useTableLayout(report, currency);
  const open = useOpen();
  const headings = COLUMNS.map((column) => t(`report.${column}`));
  const view = useRef<FlatList<Category | null>>(null);
  useScrollToTop(view);
  return (
    <FlatList
      ref={view}
      {...WINDOWING}
      initialNumToRender={5}
      // The headings are the first row. The list's own header is counted before it.
      data={[null, ...report.categories]}
      stickyHeaderIndices={[1]}
      keyExtractor={(item) => item?.id ?? "headings"}
      contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: useBarClearance() }}
      ListHeaderComponent={children}
      renderItem={({ item }) => {
        if (item === null) {
          return (
            layout.widths && (
              <View aria-hidden className="border-b border-edge bg-canvas px-1 pb-2 pt-4">
                <Cells isHeading name={t("report.category")} figures={headings} layout={layout} />
              </View>
            )
          );
        }
        const figures = figuresOf(item, report.totals.valueMinor, currency);
        const spoken = figures.map((figure, index) => `${headings[index]} ${figure}`);
        return (
          <Pressable
            role="button"
            aria-label={[item.name, ...spoken].join(", ")}
            onPress={() => open(...toCategory(item.id))}
            className="min-h-12 justify-center border-b border-edge px-1 py-2 active:bg-panel"
          >
            <Cells name={item.name} figures={figures} layout={layout} />
          </Pressable>
        );
      }}
    />
  );
}
