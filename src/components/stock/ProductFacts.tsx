import type { ReactElement } from "react";

import { DetailPanel, longName } from "@/src/components/ui/cards/DetailPanel";
import { useCurrency } from "@/src/hooks/data/settings";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { Product } from "@/src/types/product";
import { t } from "@/src/utils/i18n";
import { formatMoney, groupDigits } from "@/src/utils/money";
import { lineValue } from "@/src/utils/stock";

export function ProductFacts({ product }: { product: Product }): ReactElement {
  const currency = useCurrency();
  const none = t("common.none");
  const { lowStockLevel: level, costMinor, supplierId } = product;
  const open = useOpen();
  const supplierLink = supplierId ? { onPress: () => open(`/contacts/${supplierId}`) } : {};
  return (
    <DetailPanel
      facts={[
        longName(product.name),
        [t("products.stockValue"), formatMoney(lineValue(product), currency)],
        [t("products.unitPrice"), formatMoney(product.unitPriceMinor, currency)],
        [t("products.cost"), costMinor === null ? null : formatMoney(costMinor, currency)],
        [t("products.category"), product.categoryName],
        [t("products.sku"), product.sku ?? none],
        [t("products.lowStockLevel"), level === null ? none : groupDigits(level)],
        [t("products.supplier"), product.supplierName ?? none, supplierLink],
        [t("products.description"), product.description],
      ]}
    />
  );
}
