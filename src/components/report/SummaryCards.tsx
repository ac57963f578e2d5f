import type { ReactElement } from "react";

import { CardGrid, SummaryCard } from "@/src/components/ui/cards/SummaryCard";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { Totals } from "@/src/types/category";
import type { Currency } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";
import { formatMoney, groupDigits } from "@/src/utils/money";

export function SummaryCards({
  totals,
  currency,
}: {
  totals: Totals;
  currency: Currency;
}): ReactElement {
  const open = useOpen();
  return (
    <CardGrid>
      <SummaryCard
        isWide
        tone="gain"
        label={t("report.totalValue")}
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
    </CardGrid>
  );
}
