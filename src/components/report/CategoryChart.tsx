import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Segments } from "@/src/components/ui/fields/Segments";
import { AppText } from "@/src/components/ui/text/AppText";
import { usePreferences, type ChartMeasure } from "@/src/stores/preferences";
import { colors } from "@/src/theme/tokens";
import type { Category } from "@/src/types/category";
import type { Currency } from "@/src/types/settings";
import { chartBars } from "@/src/utils/chartBars";
import { t } from "@/src/utils/i18n";
import { isolated } from "@/src/utils/lines";
import { formatMoney, groupDigits } from "@/src/utils/money";

import { useReportWidths } from "./useReportWidths";

const MEASURES: ChartMeasure[] = ["value", "units"];
const BAR_HEIGHT = 14;
const LABEL_SHARE = 0.6;
const NARROWEST_BAR_AND_LABEL = 170;

export function CategoryChart({
  categories,
  currency,
}: {
  categories: Category[];
  currency: Currency;
}): ReactElement {
  const measure = usePreferences((preferences) => preferences.chartMeasure);
  const bars = chartBars(categories, (category) =>
    measure === "value" ? category.valueMinor : BigInt(category.units),
  );
  const figureOf = (amount: bigint): string =>
    measure === "value" ? formatMoney(amount, currency) : groupDigits(amount);
  const { page, scale, widthOf, widthOfWords } = useReportWidths();
  const figureWidth = widthOf(bars.map(({ amount }) => figureOf(amount)));
  const isStacked = page - figureWidth < (NARROWEST_BAR_AND_LABEL + 30) * scale;
  // A label that needs more than its share of the row wraps.
  const labelWidth = Math.min(
    widthOfWords(bars.map(({ label }) => label)),
    (page - figureWidth) * LABEL_SHARE,
  );

  return (
    <>
      <Segments
        values={MEASURES}
        labelOf={(value) => t(`report.${value}`)}
        selected={measure}
        onSelect={(chartMeasure) => usePreferences.setState({ chartMeasure })}
      />
      <View role="list" className="gap-2 rounded-control border border-edge p-3">
        {bars.map(({ key, label, amount, percent }) => (
          <View
            key={key}
            accessible
            role="listitem"
            className={isStacked ? "gap-0.5" : "flex-row items-center gap-2"}
          >
            <AppText size="small" style={isStacked ? undefined : { width: labelWidth }}>
              {isolated(label)}
            </AppText>
            <View aria-hidden className={isStacked ? "" : "flex-1"}>
              <Svg width="100%" height={BAR_HEIGHT}>
                <Rect width={`${percent}%`} height={BAR_HEIGHT} rx={3} fill={colors.accent} />
              </Svg>
            </View>
            <AppText
              figures
              size="small"
              className="text-right"
              style={isStacked ? undefined : { width: figureWidth }}
            >
              {figureOf(amount)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}
