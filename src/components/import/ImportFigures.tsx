import type { ReactElement } from "react";

import { DetailPanel } from "@/src/components/ui/cards/DetailPanel";
import { CardGrid, SummaryCard } from "@/src/components/ui/cards/SummaryCard";
import { useCurrency } from "@/src/hooks/data/settings";
import type { ImportTally } from "@/src/types/import";
import { t } from "@/src/utils/i18n";
import { formatMoney, groupDigits } from "@/src/utils/money";

const CARDS = [
  ["added", "gain"],
  ["changed", "info"],
  ["unchanged", "ink"],
] as const;
const FIGURE = { figures: true, weight: "semibold" } as const;

export function ImportFigures({
  tally,
  isDone,
}: {
  tally: ImportTally;
  isDone?: boolean;
}): ReactElement {
  const currency = useCurrency();
  const when = isDone ? "now" : "afterwards";
  return (
    <>
      <CardGrid>
        {CARDS.map(([count, tone]) => (
          <SummaryCard
            key={count}
            label={t(`import.tally.${count}`)}
            figure={groupDigits(tally[count])}
            tone={tone}
          />
        ))}
      </CardGrid>
      <DetailPanel
        facts={[
          [t(`import.tally.${when}.units`), groupDigits(tally.units), FIGURE],
          [t(`import.tally.${when}.value`), formatMoney(tally.valueMinor, currency), FIGURE],
          [
            t("import.tally.skipped"),
            tally.skipped > 0 ? groupDigits(tally.skipped) : null,
            FIGURE,
          ],
        ]}
      />
    </>
  );
}
