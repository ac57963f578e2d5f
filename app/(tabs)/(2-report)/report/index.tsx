import type { ReactElement } from "react";
import { View } from "react-native";

import { CategoryChart } from "@/src/components/report/CategoryChart";
import { CategoryTable } from "@/src/components/report/CategoryTable";
import { SummaryCards } from "@/src/components/report/SummaryCards";
import { EmptyState, StorageProblem } from "@/src/components/ui/feedback/EmptyState";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useReport } from "@/src/hooks/data/categories";
import { useCurrency } from "@/src/hooks/data/settings";
import { t } from "@/src/utils/i18n";

function ReportContent(): ReactElement | null {
  const { data: report, error, refetch } = useReport();
  const currency = useCurrency();
  if (error) return <StorageProblem error={error} onRetry={refetch} />;
  if (!report) return null;
  if (report.totals.productCount === 0)
    return <EmptyState glyph="chart-bar" title={t("report.empty")} />;
  return (
    <CategoryTable report={report} currency={currency}>
      <View className="gap-2">
        <SummaryCards totals={report.totals} currency={currency} />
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
