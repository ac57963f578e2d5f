import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { CardGrid, SummaryCard } from "@/src/components/ui/cards/SummaryCard";
import { AppText } from "@/src/components/ui/text/AppText";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { Totals } from "@/src/types/category";
import type { Currency } from "@/src/types/settings";
import type { Overview } from "@/src/types/statement";
import { t } from "@/src/utils/i18n";
import { formatMoney, groupDigits } from "@/src/utils/money";

interface SummaryCardsProps {
  totals: Totals;
  overview: Overview;
  currency: Currency;
}

export function SummaryCards({ totals, overview, currency }: SummaryCardsProps): ReactElement {
  const open = useOpen();
  const hasCosts = overview.costedCount > 0;
  const withoutCost = totals.productCount - overview.costedCount;
  const atCost = t("report.atCost", { value: formatMoney(overview.costMinor, currency) });
  return (
    <CardGrid>
      <SummaryCard
        isWide
        tone="gain"
        label={t("report.totalValue")}
        remark={hasCosts ? atCost : undefined}
        figure={formatMoney(totals.valueMinor, currency)}
      />
      <SummaryCard
        tone="info"
        label={t("report.products")}
        figure={groupDigits(totals.productCount)}
      />
      <SummaryCard tone="ink" label={t("report.units")} figure={groupDigits(totals.units)} />
      <SummaryCard
        tone="caution"
        label={t("report.lowStock")}
        figure={groupDigits(totals.lowCount)}
        onPress={() => open("/report/low-stock")}
      />
      {hasCosts && withoutCost > 0 && (
        <Pressable
          role="button"
          onPress={() => open("/report/no-cost")}
          className="-my-2 min-h-target w-full justify-center px-1 active:opacity-60"
        >
          <AppText size="caption" tone="quiet">
            {`${t("report.withoutCost", { count: withoutCost })}\u00a0›`}
          </AppText>
        </Pressable>
      )}
    </CardGrid>
  );
}
