import type { ReactElement } from "react";

import { Pill } from "@/src/components/ui/text/Pill";
import type { ProductSummary } from "@/src/types/product";
import { t } from "@/src/utils/i18n";
import { isLow } from "@/src/utils/stock";

export function StockPills({ product }: { product: ProductSummary }): ReactElement {
  return (
    <>
      {isLow(product) && <Pill tone="caution">{t("products.low")}</Pill>}
      {product.quantity === 0 && <Pill tone="danger">{t("products.out")}</Pill>}
    </>
  );
}
