import type { ReactElement } from "react";

import { ProductList } from "@/src/components/stock/ProductList";
import { EmptyState } from "@/src/components/ui/feedback/EmptyState";
import { Screen } from "@/src/components/ui/screens/Screen";
import { t } from "@/src/utils/i18n";

export default function WithoutCost(): ReactElement {
  return (
    <Screen title={t("report.noCost")}>
      <ProductList
        filter={{ kind: "withoutCost" }}
        empty={<EmptyState glyph="check" title={t("report.allHaveCost")} />}
      />
    </Screen>
  );
}
