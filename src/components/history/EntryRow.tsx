import type { Href } from "expo-router";
import type { ReactElement } from "react";

import { RowCard } from "@/src/components/ui/lists/RowCard";
import type { EntrySummary } from "@/src/types/ledger";
import { describeEntry, describeUnits } from "@/src/utils/entryText";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";

import { toneOf, UndonePill } from "./changeLook";

interface EntryRowProps {
  entry: EntrySummary;
  when: string;
  open(href: Href): void;
}

export function EntryRow({ entry, when, open }: EntryRowProps): ReactElement {
  const { lineCount: count, units, quantityAfter: quantity, isUndone } = entry;
  return (
    <RowCard
      title={count === 1 ? entry.productName : t("counts.products", { count })}
      pills={isUndone && <UndonePill />}
      detail={dotted(describeEntry(entry), entry.reason, when)}
      figure={describeUnits(entry)}
      figureTone={toneOf(units, isUndone)}
      value={quantity === null ? undefined : t("movements.left", { quantity })}
      onPress={() => open(`/entry/${entry.id}`)}
    />
  );
}
