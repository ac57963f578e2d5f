import type { TextMessage } from "@/src/types/handOff";
import type { Order } from "@/src/types/order";
import { dayOf } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";

/** For the supplier: what is still to come, and none of the shop's prices. */
export function orderText({ createdAt, lines }: Order): TextMessage {
  const subject = t("orders.subject", { date: dayOf(createdAt) });
  const wanted = lines
    .filter(({ due }) => due > 0)
    .map(({ due, name, sku }) =>
      t(sku ? "orders.textLineWithSku" : "orders.textLine", { due, name, sku }),
    );
  return { subject, body: [subject, "", ...wanted].join("\n") };
}
