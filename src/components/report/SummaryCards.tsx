import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { FitText } from "@/src/components/ui/text/FitText";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { Totals } from "@/src/types/category";
import type { Currency } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";
import { formatMoney, groupDigits } from "@/src/utils/money";

const TINTS = {
  gain: "border-gain-edge bg-gain-tint",
  info: "border-info-edge bg-info-tint",
  ink: "border-hairline bg-panel",
  caution: "border-caution-edge bg-caution-tint",
};

interface CardProps {
  label: string;
  figure: string;
  tone: keyof typeof TINTS;
  isWide?: boolean;
  onPress?(): void;
}

function SummaryCard({ label, figure, tone, isWide, onPress }: CardProps): ReactElement {
  const look = `items-center justify-center rounded-control border px-2 py-3 ${TINTS[tone]} ${isWide ? "w-full" : "min-w-[5rem] flex-1"}`;
  const name = `${label}: ${figure}`;
  const content = (
    <>
      <FitText tone={tone} fontSize={isWide ? 30 : 20}>
        {figure}
      </FitText>
      <AppText size="caption" tone={tone} className="text-center">
        {onPress ? `${label}\u00a0›` : label}
      </AppText>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={name}
      onPress={onPress}
      className={`${look} active:opacity-60`}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={name} className={look}>
      {content}
    </View>
  );
}

export function SummaryCards({
  totals,
  currency,
}: {
  totals: Totals;
  currency: Currency;
}): ReactElement {
  const open = useOpen();
  return (
    <View className="flex-row flex-wrap gap-2">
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
    </View>
  );
}
