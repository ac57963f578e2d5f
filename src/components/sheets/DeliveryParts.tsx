import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { TextField } from "@/src/components/ui/fields/TextField";
import { useOpenOrders, useOrderReading } from "@/src/hooks/data/orders";
import type { DraftProps } from "@/src/hooks/data/sheets";
import { useOpen } from "@/src/hooks/ui/navigation";
import { setArrival, useArrival } from "@/src/stores/arrival";
import type { Order } from "@/src/types/order";
import { t } from "@/src/utils/i18n";
import { referenceSchema } from "@/src/validations/sheet";

import { ListHeading } from "./ListParts";
import { OrderRow } from "./OrderRow";

// More would push the products out of reach.
const ORDERS_AT_FIRST = 5;

/** One tap fills the sheet from an order, as does arriving with an order's id. */
function OpenOrders({ draft }: DraftProps): ReactElement {
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();
  const supplierId = useStore(draft.state, ({ head }) => head.contact?.id);
  const isFilled = useStore(draft.state, ({ head }) => head.orderId !== null);
  const [showsAll, setShowsAll] = useState(false);
  const [clashing, setClashing] = useState<Order | null>(null);
  const fill = useOrderReading((order) =>
    draft.clashesWith(order) ? setClashing(order) : draft.fillFrom(order),
  );
  const orders = (useOpenOrders().data ?? []).filter(
    ({ supplier }) => !isFilled && (!supplierId || !supplier || supplier.id === supplierId),
  );
  const shown = showsAll ? orders : orders.slice(0, ORDERS_AT_FIRST);

  useEffect(() => {
    if (!orderId) return;
    router.setParams({ orderId: undefined });
    fill(orderId);
  }, [orderId, fill]);

  return (
    <>
      {shown.length > 0 && <ListHeading>{t("orders.open")}</ListHeading>}
      {shown.map((order) => (
        <OrderRow key={order.id} order={order} onPress={() => fill(order.id)} />
      ))}
      {shown.length < orders.length && (
        <AppButton
          look="plain"
          label={t("sheets.showAll", { count: orders.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {shown.length > 0 && <ListHeading>{t("report.products")}</ListHeading>}
      {clashing && (
        <ConfirmDialog
          title={t("orders.replaceTitle")}
          message={t("orders.replaceMessage")}
          confirmLabel={t("orders.replace")}
          cancelLabel={t("orders.keep")}
          onConfirm={() => {
            draft.fillFrom(clashing);
            setClashing(null);
          }}
          onCancel={() => setClashing(null)}
        />
      )}
    </>
  );
}

function ReferenceField({ draft }: DraftProps): ReactElement {
  const { control } = useForm({
    mode: "onChange",
    resolver: zodResolver(referenceSchema),
    defaultValues: { reference: draft.state.getState().head.reference },
  });
  return (
    <View className="mb-2">
      <TextField
        optional
        control={control}
        name="reference"
        kind="code"
        label={t("sheets.reference")}
        onChangeText={(reference) => draft.changeHead({ reference })}
      />
    </View>
  );
}

export function DeliveryHeader({ draft }: DraftProps): ReactElement {
  return (
    <>
      <ReferenceField draft={draft} />
      <OpenOrders draft={draft} />
    </>
  );
}

/** The form starts with the delivery's supplier, and with the last code that nothing had. */
export function NewProductButton({ draft }: DraftProps): ReactElement {
  const open = useOpen();
  const { arrival } = useArrival();

  useEffect(() => {
    if (!arrival) return;
    draft.type(arrival.product, String(arrival.units));
    setArrival(null);
  }, [arrival, draft]);

  function openForm(): void {
    const { head } = draft.state.getState();
    const params = {
      sku: draft.takeUnknownCode(),
      supplierId: head.contact?.id,
      supplierName: head.contact?.name,
    };
    open({ pathname: "/product-form/delivered", params });
  }
  return <GlyphButton glyph="plus" label={t("products.add")} onPress={openForm} />;
}
