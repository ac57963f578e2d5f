import { useDeferredValue, type ReactElement } from "react";
import { FlatList, View } from "react-native";

import { WINDOWING } from "@/src/components/ui/lists/PagedList";
import { DrawnLast } from "@/src/components/ui/screens/DrawnLast";
import { AppText } from "@/src/components/ui/text/AppText";
import { Heading } from "@/src/components/ui/text/Heading";
import { useCurrency } from "@/src/hooks/data/settings";
import { useBarClearance } from "@/src/hooks/ui/useBarClearance";
import { useTextColumn } from "@/src/hooks/ui/useTextColumn";
import type { Basis, Statement } from "@/src/types/statement";
import { t } from "@/src/utils/i18n";
import { isolated } from "@/src/utils/lines";
import { highestFirst, statementMoney } from "@/src/utils/statement";

import { MonthFigures } from "./MonthFigures";
import { YearChart } from "./YearChart";

interface RankedLineProps {
  name: string;
  units?: number;
  figure: string;
}

function RankedLine({ name, units, figure }: RankedLineProps): ReactElement {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-end gap-x-3 border-b border-edge px-1 py-2.5"
    >
      <AppText style={useTextColumn(120)}>{isolated(name)}</AppText>
      {units !== undefined && (
        <AppText size="caption" tone="quiet">
          {t("counts.units", { count: units })}
        </AppText>
      )}
      <AppText figures weight="semibold" className="shrink">
        {figure}
      </AppText>
    </View>
  );
}

export function StatementPage({
  statement,
  basis,
}: {
  statement: Statement;
  basis: Basis;
}): ReactElement {
  const { bestSellers, categories } = statement;
  const money = statementMoney(statement, useCurrency());
  const rows = useDeferredValue(highestFirst(categories, basis), []);
  return (
    <FlatList
      {...WINDOWING}
      initialNumToRender={4}
      // Nothing in it takes the focus, and a keyboard must be able to scroll it.
      tabIndex={0}
      data={rows}
      contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: useBarClearance() }}
      ListHeaderComponent={
        <View className="gap-2">
          <MonthFigures statement={statement} basis={basis} money={money} />
          <DrawnLast>
            <Heading>{t("statement.byMonth")}</Heading>
            <YearChart statement={statement} basis={basis} />
            {bestSellers.length > 0 && (
              <View>
                <Heading>{t("statement.bestSellers")}</Heading>
                {basis === "cost" && (
                  <AppText size="caption" tone="quiet">
                    {t("statement.salesAtPrice")}
                  </AppText>
                )}
                {bestSellers.map(({ id, name, units, value }) => (
                  <RankedLine
                    key={id}
                    name={name ?? t("statement.deletedProduct")}
                    units={units}
                    figure={money.format(value)}
                  />
                ))}
              </View>
            )}
            {categories.length > 0 && <Heading>{t("statement.byCategory")}</Heading>}
          </DrawnLast>
        </View>
      }
      renderItem={({ item }) => (
        <RankedLine name={item.name} figure={money.format(item.worth[basis])} />
      )}
    />
  );
}
