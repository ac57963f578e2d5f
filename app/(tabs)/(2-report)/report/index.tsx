import type { ReactElement } from "react";
import { View } from "react-native";

import { BookLinks } from "@/src/components/report/BookLinks";
import { CategoryChart } from "@/src/components/report/CategoryChart";
import { CategoryTable } from "@/src/components/report/CategoryTable";
import { SummaryCards } from "@/src/components/report/SummaryCards";
import { EmptyState, StorageProblem } from "@/src/components/ui/feedback/EmptyState";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useCurrency } from "@/src/hooks/data/settings";
import { useReport } from "@/src/hooks/data/statements";
import { t } from "@/src/utils/i18n";

function ReportContent(): ReactElement | null {
  const { data, error, refetch } = useReport();
  const currency = useCurrency();
  if (error) return <StorageProblem error={error} onRetry={refetch} />;
  if (!data) return null;
  const [report, overview] = data;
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
