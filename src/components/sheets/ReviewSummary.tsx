import type { ComponentProps, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { DetailPanel } from "@/src/components/ui/cards/DetailPanel";
import { CardGrid, SummaryCard } from "@/src/components/ui/cards/SummaryCard";
import { AppText } from "@/src/components/ui/text/AppText";
import { useCurrency } from "@/src/hooks/data/settings";
import type { Currency } from "@/src/types/settings";
import type { ReviewTotals, SheetReview } from "@/src/types/sheet";
import { t } from "@/src/utils/i18n";
import { formatMoney, formatMoneyChange, groupDigits } from "@/src/utils/money";

import { KINDS, type ReviewCard } from "./sheetKinds";

// A longer figure would shrink past reading, so its card takes a row of its own.
const LONGEST_IN_A_THIRD = 11;

function cardsOf(
  { products, differing, units, valueMinor }: ReviewTotals,
  currency: Currency,
): Record<ReviewCard, ComponentProps<typeof SummaryCard>> {
  const size = valueMinor < 0n ? -valueMinor : valueMinor;
  return {
    products: { tone: "info", label: t("report.products"), figure: groupDigits(products) },
    counted: { tone: "info", label: t("sheets.counted"), figure: groupDigits(products) },
    units: { tone: "ink", label: t("report.units"), figure: groupDigits(units) },
    differ: { tone: "ink", label: t("sheets.differ"), figure: groupDigits(differing) },
    value: { tone: "gain", label: t("report.value"), figure: formatMoney(size, currency) },
    difference: {
      tone: "caution",
      label: t("report.value"),
      figure: formatMoneyChange(valueMinor, currency),
    },
  };
}

/** What stands above the lines: the totals, who the sheet is for, and what Confirm will not do. */
export function ReviewSummary({
  review,
  children,
}: {
  review: SheetReview;
  children: ReactNode;
}): ReactElement {
  const { cards, contactKind, noteOn } = KINDS[review.kind];
  const { contact, reference } = review.head;
  const figures = cardsOf(review.totals, useCurrency());
  const note = noteOn?.(review);
  return (
    <View className="mb-2 gap-2">
      <CardGrid>
        {cards.map((card) => (
          <SummaryCard
            key={card}
            {...figures[card]}
            isWide={figures[card].figure.length > LONGEST_IN_A_THIRD}
          />
        ))}
      </CardGrid>
      {contactKind && (
        <DetailPanel
          facts={[
            [t(`sheets.${contactKind}.label`), contact?.name ?? null],
            [t("sheets.reference"), reference.trim() || null],
          ]}
        />
      )}
      {children}
      {note ? (
        <AppText size="caption" tone="quiet" className="px-1">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
