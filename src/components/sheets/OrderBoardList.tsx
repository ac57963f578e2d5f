import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { SupplierPicker } from "@/src/components/stock/SupplierPicker";
import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { EmptyState } from "@/src/components/ui/feedback/EmptyState";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { OrderBoard, OrderStart } from "@/src/types/order";
import { t } from "@/src/utils/i18n";

import { ListHeading, WholeList } from "./ListParts";
import { OrderRow, supplierName } from "./OrderRow";

// More would push the open orders out of reach.
const SUPPLIERS_AT_FIRST = 20;

function section(heading: string, rows: ReactElement[]): ReactElement[] {
  return rows.length === 0 ? [] : [<ListHeading key={heading}>{heading}</ListHeading>, ...rows];
}

export function OrderBoardList({ board }: { board: OrderBoard }): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const open = useOpen();

  const startRow = ({ sheetId, supplier, products }: OrderStart): ReactElement => (
    <RowCard
      key={sheetId}
      title={supplierName(supplier)}
      detail={t("counts.products", { count: products })}
      onPress={() => open(`/sheet/${sheetId}`)}
    />
  );
  const count = board.runningLow.length;
  const low = board.runningLow.slice(0, showsAll ? count : SUPPLIERS_AT_FIRST).map(startRow);
  const showAll = (
    <View key="showAll" className="mb-2">
      <AppButton
        look="plain"
        label={t("sheets.showAll", { count })}
        onPress={() => setShowsAll(true)}
      />
    </View>
  );
  const orders = board.open.map((order) => (
    <OrderRow key={order.id} order={order} onPress={() => open(`/orders/${order.id}`)} />
  ));

  return (
    <>
      <WholeList
        data={[
          ...section(t("sheets.unfinished"), board.unfinished.map(startRow)),
          ...section(t("orders.runningLow"), low.length < count ? [...low, showAll] : low),
          ...section(t("orders.open"), orders),
        ]}
        renderItem={({ item }) => item}
        ListEmptyComponent={
          <EmptyState glyph="check" title={t("orders.empty")} hint={t("orders.emptyHint")} />
        }
        ListFooterComponent={
          <RowCard glyph="plus" title={t("orders.another")} onPress={() => setPicking(true)} />
        }
      />
      {isPicking && (
        <SupplierPicker
          noneLabel={t("orders.noSupplier")}
          onClose={() => setPicking(false)}
          onChoose={(supplier) => {
            setPicking(false);
            open(`/sheet/${supplier?.id ?? "order"}`);
          }}
        />
      )}
    </>
  );
}
