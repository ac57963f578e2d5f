import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { DetailPanel } from "@/src/components/ui/cards/DetailPanel";
import { ButtonRow } from "@/src/components/ui/dialogs/AppDialog";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { BottomBar } from "@/src/components/ui/screens/BottomBar";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useOrderCancelling, useOrderSending } from "@/src/hooks/data/orders";
import { useLeave, useOpen } from "@/src/hooks/ui/navigation";
import { useToday } from "@/src/hooks/ui/useToday";
import type { Order, OrderLine } from "@/src/types/order";
import { formatMoment } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";
import { groupDigits } from "@/src/utils/money";

import { WholeList } from "./ListParts";
import { supplierName } from "./OrderRow";

function LineRow({ line }: { line: OrderLine }): ReactElement {
  const { name, sku, ordered, received, due } = line;
  const cancelled = ordered - received - due;
  return (
    <RowCard
      title={name}
      detail={dotted(
        sku,
        received > 0 && t("orders.received", { count: received }),
        received > 0 && due > 0 && t("orders.onOrder", { count: due }),
        cancelled > 0 && t("orders.unitsCancelled", { count: cancelled }),
      )}
      figure={groupDigits(ordered)}
    />
  );
}

function OrderActions({ order }: { order: Order }): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const cancelling = useOrderCancelling(order.id);
  const [open, leave] = [useOpen(), useLeave()];

  function ask(): void {
    cancelling.reset();
    setAsking(true);
  }

  function finish(): void {
    setAsking(false);
    leave();
  }

  return (
    <ButtonRow>
      <AppButton
        grow
        look="plain"
        label={t("sheets.receive.title")}
        onPress={() => open(`/sheet/receive?orderId=${order.id}`)}
      />
      <AppButton grow look="danger" label={t("orders.cancel")} onPress={ask} />
      {isAsking && (
        <ConfirmDialog
          title={t("orders.cancelTitle")}
          message={t("orders.cancelMessage", { units: t("counts.units", { count: order.due }) })}
          confirmLabel={t("orders.cancel")}
          cancelLabel={t("orders.keep")}
          write={cancelling}
          onConfirm={() => cancelling.run(undefined, finish)}
          onCancel={() => setAsking(false)}
        />
      )}
    </ButtonRow>
  );
}

export function OrderScreen({ order }: { order: Order }): ReactElement {
  const sending = useOrderSending();
  const today = useToday();
  const isOpen = order.due > 0;
  const share = (): void => sending.run({ ...order, email: null });
  return (
    <Screen
      title={t("sheets.order.title")}
      actions={
        isOpen &&
        order.email && (
          <GlyphButton glyph="export-variant" label={t("orders.share")} onPress={share} />
        )
      }
    >
      <WholeList
        data={order.lines}
        renderItem={({ item }) => <LineRow line={item} />}
        ListHeaderComponent={
          <View className="mb-2 gap-2">
            <DetailPanel
              facts={[
                [t("sheets.supplier.label"), supplierName(order.supplier)],
                [t("orders.ordered"), formatMoment(order.createdAt, today)],
                [t("orders.toCome"), t("counts.units", { count: order.due })],
              ]}
            />
            {isOpen && <OrderActions order={order} />}
          </View>
        }
      />
      {isOpen && (
        <BottomBar>
          <AppButton label={t("orders.send")} onPress={() => sending.run(order)} />
        </BottomBar>
      )}
    </Screen>
  );
}
