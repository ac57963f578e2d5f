import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { OrderScreen } from "@/src/components/sheets/OrderScreen";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { useOrder } from "@/src/hooks/data/orders";
import { t } from "@/src/utils/i18n";

export default function ShowOrder(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useOrder(id)} missing={t("orders.missing")}>
      {(order) => <OrderScreen order={order} />}
    </Loaded>
  );
}
