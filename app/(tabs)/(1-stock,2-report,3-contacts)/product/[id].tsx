import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MovementLog } from "@/src/components/stock/MovementLog";
import { ProductFacts } from "@/src/components/stock/ProductFacts";
import { QuantityCard } from "@/src/components/stock/QuantityCard";
import { DrawnLast } from "@/src/components/ui/screens/DrawnLast";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { RecordActions } from "@/src/components/ui/screens/RecordActions";
import { Screen } from "@/src/components/ui/screens/Screen";
import { ScrollingPage } from "@/src/components/ui/screens/ScrollingPage";
import { useProduct, useProductDeletion } from "@/src/hooks/data/products";
import { t } from "@/src/utils/i18n";

export default function ShowProduct(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProduct(id);
  const count = query.data?.onOrder;
  const ofOrders = count ? `\n\n${t("orders.ofDeletedProduct", { count })}` : "";
  const actions = (
    <RecordActions
      name={query.data?.name}
      form={`/product-form/${id}`}
      deletion={useProductDeletion(id)}
      consequence={t("products.deleteMessage") + ofOrders}
      deletedMessage={t("products.deleted")}
    />
  );
  return (
    <Loaded query={query} missing={t("missing.product")}>
      {(product) => (
        <Screen title={product.name} actions={actions}>
          <ScrollingPage>
            <QuantityCard product={product} />
            <ProductFacts product={product} />
            <DrawnLast>
              <MovementLog product={product} />
            </DrawnLast>
          </ScrollingPage>
        </Screen>
      )}
    </Loaded>
  );
}
