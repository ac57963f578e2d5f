import type { UseQueryResult } from "@tanstack/react-query";

import { openMail } from "@/src/services/device/links";
import { shareText } from "@/src/services/device/shareText";
import { orderText } from "@/src/services/orderText";
import { repository } from "@/src/services/repository";
import { offerUndo } from "@/src/stores/toast";
import type { Order, OrderBoard, OrderSummary } from "@/src/types/order";
import { t } from "@/src/utils/i18n";

import { recordKey } from "./cache";
import { useHandOff } from "./handOff";
import { useShownQuery } from "./useReads";
import { useTapWrite, useWrite, type Write } from "./useWrite";

const { orders, sheets } = repository;

export function useOrderBoard(): UseQueryResult<OrderBoard> {
  return useShownQuery(recordKey("orderBoard"), sheets.orderBoard);
}

export function useOpenOrders(): UseQueryResult<OrderSummary[]> {
  return useShownQuery(recordKey("openOrders"), orders.open);
}

export function useOrder(id: string): UseQueryResult<Order | null> {
  return useShownQuery(recordKey("orders", id), () => orders.get(id));
}

/** Reads an order when it is asked to, rather than when it is drawn. */
export function useOrderReading(onRead: (order: Order) => void): (id: string) => void {
  return useTapWrite(orders.get, (order) => order && onRead(order));
}

/** Mails the order to its address. Without an address or a mail app, it goes to the share sheet. */
export function useOrderSending(): Write<Order> {
  return useHandOff(async (order: Order) => {
    const message = orderText(order);
    const outcome = order.email ? await openMail(order.email, message) : "noApp";
    return outcome === "noApp" ? shareText(message) : outcome;
  });
}

export function useOrderCancelling(id: string): Write {
  return useWrite(
    () => orders.setCancelled(id, true),
    () => offerUndo({ message: t("orders.cancelled"), undo: () => orders.setCancelled(id, false) }),
  );
}
