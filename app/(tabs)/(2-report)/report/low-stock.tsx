import type { ReactElement } from "react";

import { ProductList } from "@/src/components/stock/ProductList";
import { SortControl, useProductSort } from "@/src/components/stock/SortControl";
import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { EmptyState } from "@/src/components/ui/feedback/EmptyState";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useOpen } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";

export default function LowStock(): ReactElement {
  const open = useOpen();
  return (
    <Screen
      title={t("report.lowStock")}
      controls={
        <>
          <AppButton look="plain" label={t("sheets.order.title")} onPress={() => open("/orders")} />
          <SortControl />
        </>
      }
    >
      <ProductList
        filter={{ kind: "low", sort: useProductSort() }}
        empty={
          <EmptyState
            glyph="check"
            title={t("products.lowEmpty")}
            hint={t("products.lowEmptyHint")}
          />
        }
      />
    </Screen>
  );
}
