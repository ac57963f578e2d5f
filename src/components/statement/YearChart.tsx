import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { AppText } from "@/src/components/ui/text/AppText";
import { useCurrency } from "@/src/hooks/data/settings";
import { colors } from "@/src/theme/tokens";
import type { Basis, Statement } from "@/src/types/statement";
import { barPercents } from "@/src/utils/chartBars";
import { formatMonth } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { formatPastMoney } from "@/src/utils/pastMoney";

const HEIGHT = 80;

export function YearChart({
  statement,
  basis,
}: {
  statement: Statement;
  basis: Basis;
}): ReactElement {
  const { year, extraDecimals } = statement;
  const currency = useCurrency();
  const percents = barPercents(year.map(({ closing }) => closing?.[basis] ?? 0n));
  return (
    <View role="list" className="flex-row gap-1 rounded-control border border-edge p-3 pb-2">
      {year.map(({ month, closing }, index) => {
        const height = ((percents[index] as number) / 100) * HEIGHT;
        const figure = closing
          ? formatPastMoney(closing[basis], -extraDecimals, currency)
          : t("statement.none");
        return (
          <View
            key={month}
            accessible
            role="listitem"
            aria-label={`${formatMonth(month)}: ${figure}`}
            className="flex-1 items-center gap-1"
          >
            <Svg aria-hidden width="100%" height={HEIGHT}>
              <Rect
                y={HEIGHT - height}
                width="100%"
                height={height}
                rx={3}
                fill={month === statement.month ? colors.accent : colors.faint}
              />
            </Svg>
            <AppText aria-hidden size="small" tone="quiet">
              {formatMonth(month).charAt(0)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
