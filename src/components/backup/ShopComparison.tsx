import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { FitText } from "@/src/components/ui/text/FitText";
import type { Preview } from "@/src/hooks/data/restore";
import { useTextColumn } from "@/src/hooks/ui/useTextColumn";
import { useToday } from "@/src/hooks/ui/useToday";
import type { ShopSummary } from "@/src/types/backup";
import { formatMoment } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { formatMoney } from "@/src/utils/money";

const SIDES = {
  inBackup: { tone: "info", look: "border-info-edge bg-info-tint" },
  now: { tone: "ink", look: "border-edge bg-panel" },
} as const;

function ShopCard({ side, shop }: { side: keyof typeof SIDES; shop: ShopSummary }): ReactElement {
  const { tone, look } = SIDES[side];
  const title = t(`backup.preview.${side}`);
  const value = formatMoney(BigInt(shop.valueMinor), shop);
  const counts = [
    t("counts.products", { count: shop.products }),
    t("backup.preview.contacts", { count: shop.contacts }),
    t("backup.preview.notes", { count: shop.notes }),
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${[value, ...counts].join(", ")}`}
      className={`items-center gap-0.5 rounded-control border px-2 py-3 ${look}`}
      style={useTextColumn(112)}
    >
      <AppText size="caption" weight="semibold" tone={tone}>
        {title}
      </AppText>
      <FitText tone={tone} fontSize={18}>
        {value}
      </FitText>
      {counts.map((count) => (
        <AppText key={count} size="caption" tone={tone} className="text-center">
          {count}
        </AppText>
      ))}
    </View>
  );
}

/** A backup beside the shop as it is today. */
export function ShopComparison({ backup, today }: Preview): ReactElement {
  const day = useToday();
  return (
    <>
      {backup.madeAt !== null && (
        <AppText weight="medium">
          {t("backup.preview.date", { when: formatMoment(backup.madeAt, day) })}
        </AppText>
      )}
      <View className="flex-row flex-wrap gap-2">
        <ShopCard side="inBackup" shop={backup.summary} />
        {today && <ShopCard side="now" shop={today} />}
      </View>
    </>
  );
}
