import type { ReactElement } from "react";

import { RowCard } from "@/src/components/ui/lists/RowCard";
import { useToday } from "@/src/hooks/ui/useToday";
import type { Named } from "@/src/types/named";
import type { OrderSummary } from "@/src/types/order";
import { formatMoment } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";

export function supplierName(supplier: Named | null): string {
  return supplier?.name ?? t("orders.noSupplier");
}

export function OrderRow({
  order,
  onPress,
}: {
  order: OrderSummary;
  onPress(): void;
}): ReactElement {
  const { supplier, due, ordered, createdAt } = order;
  const units =
    due < ordered ? t("orders.stillToCome", { due, ordered }) : t("counts.units", { count: due });
  const when = formatMoment(createdAt, useToday());
  return <RowCard title={supplierName(supplier)} detail={dotted(units, when)} onPress={onPress} />;
}
