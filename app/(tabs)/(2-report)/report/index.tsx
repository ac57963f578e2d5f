import type { ReactElement } from "react";
import { View } from "react-native";

import { BookLinks } from "@/src/components/report/BookLinks";
import { CategoryChart } from "@/src/components/report/CategoryChart";
import { CategoryTable } from "@/src/components/report/CategoryTable";
import { SummaryCards } from "@/src/components/report/SummaryCards";
import { EmptyState, StorageProblem } from "@/src/components/ui/feedback/EmptyState";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useReport } from "@/src/hooks/data/categories";
import { useCurrency } from "@/src/hooks/data/settings";
import { useOverview } from "@/src/hooks/data/statements";
import { t } from "@/src/utils/i18n";

function ReportContent(): ReactElement | null {
  const queries = [useReport(), useOverview()] as const;
  const [{ data: report }, { data: overview }] = queries;
  const currency = useCurrency();
  const failed = queries.filter(({ error }) => error);
  const retry = (): unknown => failed.map(({ refetch }) => refetch());
  if (failed[0]) return <StorageProblem error={failed[0].error} onRetry={retry} />;
  if (!report || !overview) return null;
  const links = <BookLinks overview={overview} currency={currency} />;
  if (report.totals.productCount === 0) {
    return (
      <>
        {overview.hasStatements && <View className="px-3">{links}</View>}
        <EmptyState glyph="chart-bar" title={t("report.empty")} />
      </>
    );
  }
  return (
    <CategoryTable report={report} currency={currency}>
      <View className="gap-2">
        <SummaryCards totals={report.totals} overview={overview} currency={currency} />
        {links}
        <CategoryChart categories={report.categories} currency={currency} />
      </View>
    </CategoryTable>
  );
}

export default function ReportTab(): ReactElement {
  return (
    <Screen isTabRoot title={t("tabs.report")}>
      <ReportContent />
    </Screen>
  );
}
