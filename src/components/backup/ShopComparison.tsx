import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import type { Preview } from "@/src/hooks/data/restore";
import { useToday } from "@/src/hooks/ui/useToday";
import type { ShopSummary } from "@/src/types/backup";
import { formatMoment } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { formatMoney, groupDigits } from "@/src/utils/money";

const FACTS = ["products", "value", "contacts", "notes"] as const;
// A long figure drops to a line of its own rather than losing digits.
const LINE = "flex-row flex-wrap items-center justify-end gap-x-2";
const CELL = "min-w-[33%] max-w-full text-right";

function figureOf(shop: ShopSummary, fact: (typeof FACTS)[number]): string {
  return fact === "value" ? formatMoney(BigInt(shop.valueMinor), shop) : groupDigits(shop[fact]);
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
      <View className="gap-2 rounded-control bg-panel p-3">
        <View aria-hidden className={LINE}>
          <AppText size="caption" weight="semibold" className={CELL}>
            {t("backup.preview.inBackup")}
          </AppText>
          {today && (
            <AppText size="caption" tone="quiet" className={CELL}>
              {t("backup.preview.now")}
            </AppText>
          )}
        </View>
        {FACTS.map((fact) => {
          const label = t(`backup.preview.${fact}`);
          const [then, now] = [figureOf(backup.summary, fact), today && figureOf(today, fact)];
          const spoken = t(now ? "backup.preview.both" : "backup.preview.one", {
            label,
            then,
            now,
          });
          return (
            <View key={fact} accessible role="group" aria-label={spoken} className={LINE}>
              <AppText size="caption" tone="quiet" className="grow">
                {label}
              </AppText>
              <AppText figures size="caption" weight="semibold" className={CELL}>
                {then}
              </AppText>
              {now !== null && (
                <AppText figures size="caption" tone="quiet" className={CELL}>
                  {now}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
    </>
  );
}
