import type { ReactElement } from "react";

import { RowCard } from "@/src/components/ui/lists/RowCard";
import { toProduct } from "@/src/hooks/data/ahead";
import type { Destination } from "@/src/hooks/ui/navigation";
import type { Entry, EntryLine } from "@/src/types/ledger";
import type { Currency } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";
import { formatChange } from "@/src/utils/money";
import { formatPastMoney } from "@/src/utils/pastMoney";

import { toneOf } from "./changeLook";

interface LineRowProps {
  line: EntryLine;
  entry: Entry;
  currency: Currency;
  open(...to: Destination): void;
}

export function LineRow({ line, entry, currency, open }: LineRowProps): ReactElement {
  const [price, cost] = [line.unitPriceMinor, line.costMinor].map((minor) =>
    minor === null ? null : formatPastMoney(minor, entry.placesMoved, currency),
  );
  const kind = entry.kinds.length > 1 && t(`kinds.${line.kind}`);
  return (
    <RowCard
      title={line.name}
      detail={dotted(kind, line.sku, price, cost && t("entries.cost", { cost }))}
      figure={formatChange(line.delta)}
      figureTone={toneOf(line.delta, entry.isUndone)}
      value={t("movements.left", { quantity: line.quantityAfter })}
      onPress={() => open(...toProduct(line.productId))}
    />
  );
}
