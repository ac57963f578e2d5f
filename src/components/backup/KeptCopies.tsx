import type { ReactElement } from "react";
import { View } from "react-native";

import { Failure } from "@/src/components/ui/feedback/Problem";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { AppText } from "@/src/components/ui/text/AppText";
import { Heading } from "@/src/components/ui/text/Heading";
import { useDamagedFileSave } from "@/src/hooks/data/recovery";
import { useToday } from "@/src/hooks/ui/useToday";
import type { KeptCopy } from "@/src/types/backup";
import { formatMoment } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";
import { formatMoney } from "@/src/utils/money";

interface KeptCopiesProps {
  copies: KeptCopy[];
  onChoose(copy: KeptCopy): void;
}

function describe({ reason, summary }: KeptCopy): string {
  return dotted(
    reason !== "daily" && t(`backup.copies.${reason}`),
    summary && t("counts.products", { count: summary.products }),
    summary && formatMoney(BigInt(summary.valueMinor), summary),
  );
}

export function KeptCopies({ copies, onChoose }: KeptCopiesProps): ReactElement {
  const today = useToday();
  const saveDamaged = useDamagedFileSave();
  return (
    <>
      <View className="gap-2 px-1">
        <Heading>{t("backup.copies.title")}</Heading>
        {copies.length === 0 && (
          <AppText size="caption" tone="quiet">
            {t("backup.copies.none")}
          </AppText>
        )}
        <Failure error={saveDamaged.error} otherwise={t("recovery.saveFailed")} />
      </View>
      <View>
        {copies.map((copy) => (
          <RowCard
            key={copy.id}
            title={formatMoment(copy.madeAt, today)}
            detail={describe(copy)}
            onPress={() => (copy.summary ? onChoose(copy) : saveDamaged.run(copy))}
          />
        ))}
      </View>
    </>
  );
}
