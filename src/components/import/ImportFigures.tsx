import type { ReactElement } from "react";

import { DetailPanel, type Fact } from "@/src/components/ui/cards/DetailPanel";
import { CardGrid, SummaryCard } from "@/src/components/ui/cards/SummaryCard";
import { useCurrency } from "@/src/hooks/data/settings";
import type { ImportTally } from "@/src/types/import";
import { t } from "@/src/utils/i18n";
import { IMPORT_FIELDS } from "@/src/utils/importFields";
import { formatMoney, groupDigits } from "@/src/utils/money";

const CARDS = [
  ["added", "gain"],
  ["changed", "info"],
  ["unchanged", "ink"],
] as const;
const OTHER_COUNTS = ["newCategories", "newSuppliers", "skipped"] as const;
const FIGURE = { figures: true, weight: "semibold" } as const;

function detailsOf(tally: ImportTally): Fact[] {
  const changes = IMPORT_FIELDS.filter((field) => tally.changedFields[field]).map((field): Fact => [
    t("import.tally.changedField", { field: t(`import.fieldWords.${field}`) }),
    t("counts.products", { count: tally.changedFields[field] }),
    FIGURE,
  ]);
  const others = OTHER_COUNTS.filter((count) => tally[count] > 0).map((count): Fact => [
    t(`import.tally.${count}`),
    groupDigits(tally[count]),
    FIGURE,
  ]);
  return [...changes, ...others];
}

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
          ...detailsOf(tally),
        ]}
      />
    </>
  );
}
