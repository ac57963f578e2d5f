import { useLocalSearchParams } from "expo-router";
import { memo, type ReactElement } from "react";

import { DetailPanel, longName } from "@/src/components/ui/cards/DetailPanel";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { RecordActions } from "@/src/components/ui/screens/RecordActions";
import { Screen } from "@/src/components/ui/screens/Screen";
import { ScrollingPage } from "@/src/components/ui/screens/ScrollingPage";
import { deleteProduct, useProduct } from "@/src/hooks/data/products";
import { useCurrency } from "@/src/hooks/data/settings";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { Product } from "@/src/types/product";
import { t } from "@/src/utils/i18n";
import { formatMoney, groupDigits } from "@/src/utils/money";
import { lineValue } from "@/src/utils/stock";

import { MovementLog } from "./MovementLog";
import { QuantityCard } from "./QuantityCard";

const ProductActions = memo(function ProductActions({
  id,
  name,
}: Pick<Product, "id" | "name">): ReactElement {
  const open = useOpen();
  return (
    <RecordActions
      name={name}
      consequence={t("products.deleteMessage")}
      deletedMessage={t("products.deleted")}
      onEdit={() => open(`/product-form/${id}`)}
      onDelete={() => deleteProduct(id)}
    />
  );
});

function ProductFacts({ product }: { product: Product }): ReactElement {
  const currency = useCurrency();
  const none = t("common.none");
  return (
    <DetailPanel
      facts={[
        longName(product.name),
        [t("products.stockValue"), formatMoney(lineValue(product), currency)],
        [t("products.unitPrice"), formatMoney(product.unitPriceMinor, currency)],
        [t("products.category"), product.categoryName],
        [t("products.sku"), product.sku ?? none],
        [t("products.lowStockLevel"), groupDigits(product.lowStockLevel ?? none)],
        [t("products.supplier"), product.supplierName ?? none],
        [t("products.description"), product.description],
      ]}
    />
  );
}

export function ProductScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useProduct(id)} missing={t("missing.product")}>
      {(product) => (
        <Screen title={product.name} actions={<ProductActions id={id} name={product.name} />}>
          <ScrollingPage>
            <QuantityCard product={product} />
            <ProductFacts product={product} />
            <MovementLog movements={product.movements} />
          </ScrollingPage>
        </Screen>
      )}
    </Loaded>
  );
}
