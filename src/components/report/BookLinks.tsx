import type { ReactElement } from "react";
import { View } from "react-native";

import { HistoryLink } from "@/src/components/history/HistoryLink";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { toStatement } from "@/src/hooks/data/ahead";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { Currency } from "@/src/types/settings";
import type { Overview } from "@/src/types/statement";
import { nameMonth } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { formatPastMoney } from "@/src/utils/pastMoney";

export function BookLinks({
  overview,
  currency,
}: {
  overview: Overview;
  currency: Currency;
}): ReactElement {
  const open = useOpen();
  const sales = formatPastMoney(overview.sold, -overview.extraDecimals, currency);
  return (
    <View className="-mb-2">
      <RowCard
        glyph="file-document-outline"
        title={t("statement.title")}
        detail={t("statement.soldIn", { sales, month: nameMonth(overview.month) })}
        onPress={() => open(...toStatement())}
      />
      <HistoryLink detail={t("history.ofShop")} />
    </View>
  );
}
