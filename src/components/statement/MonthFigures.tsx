import type { ReactElement } from "react";
import { View } from "react-native";

import { toneOf } from "@/src/components/history/changeLook";
import { DetailPanel, type Fact } from "@/src/components/ui/cards/DetailPanel";
import { AppText } from "@/src/components/ui/text/AppText";
import { useToday } from "@/src/hooks/ui/useToday";
import { STATEMENT_LINES, type Basis, type Statement } from "@/src/types/statement";
import { formatDate, monthOf } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import type { PastMoney } from "@/src/utils/pastMoney";

import { ClockQuestion } from "./ClockQuestion";

interface FiguresProps {
  statement: Statement;
  basis: Basis;
  money: PastMoney;
}

function Remark({ children }: { children: string }): ReactElement {
  return (
    <AppText size="caption" tone="quiet" className="px-1">
      {children}
    </AppText>
  );
}

function Balance({ statement, basis, money }: FiguresProps): ReactElement {
  const { opening, lines, closing } = statement;
  const look = { figures: true, weight: "semibold" } as const;
  const changes = STATEMENT_LINES.flatMap((line): Fact[] => {
    const change = lines[line][basis];
    const fact: Fact = [
      t(`statement.lines.${line}`),
      money.formatChange(change),
      { ...look, tone: toneOf(change) },
    ];
    return change === 0n ? [] : [fact];
  });
  return (
    <DetailPanel
      facts={[
        [t("statement.opening"), money.format(opening[basis]), look],
        ...changes,
        [
          t("statement.closing"),
          money.format(closing[basis]),
          { ...look, size: "heading", weight: "bold" },
        ],
      ]}
    />
  );
}

function Profit({ profit, money }: { profit: bigint; money: PastMoney }): ReactElement {
  const tint = profit > 0n ? "border-gain-edge bg-gain-tint" : "border-edge bg-panel";
  return (
    <View
      accessible
      className={`min-h-control flex-row flex-wrap content-center items-center justify-between gap-x-4 rounded-control border px-4 py-2 ${tint}`}
    >
      <AppText tone={toneOf(profit)}>{t("statement.profit")}</AppText>
      <AppText figures tone={toneOf(profit)} weight="semibold" className="shrink">
        {money.format(profit)}
      </AppText>
    </View>
  );
}

export function MonthFigures(props: FiguresProps): ReactElement {
  const { statement, basis, money } = props;
  const { month, latest, upgradeDay, profit, salesWithoutCost } = statement;
  const today = useToday();
  const count = statement.categories.reduce((sum, { withoutCost }) => sum + withoutCost, 0);
  return (
    <>
      {upgradeDay && <Remark>{t("statement.begins", { day: formatDate(upgradeDay) })}</Remark>}
      {month === latest && monthOf(today) < latest && (
        <>
          <Remark>{t("statement.clock.behind")}</Remark>
          <ClockQuestion today={today} />
        </>
      )}
      <Balance {...props} />
      {basis === "cost" && count > 0 && <Remark>{t("statement.withoutCost", { count })}</Remark>}
      {profit !== null && <Profit profit={profit} money={money} />}
      {profit !== null && salesWithoutCost !== 0n && (
        <Remark>{t("statement.profitLeavesOut", { sales: money.format(salesWithoutCost) })}</Remark>
      )}
    </>
  );
}
