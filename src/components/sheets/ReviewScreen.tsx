import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { Segments } from "@/src/components/ui/fields/Segments";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { BottomBar } from "@/src/components/ui/screens/BottomBar";
import { Screen } from "@/src/components/ui/screens/Screen";
import { Heading } from "@/src/components/ui/text/Heading";
import { useCurrency } from "@/src/hooks/data/settings";
import { useSheetConfirmation, useShortfallChoice } from "@/src/hooks/data/sheets";
import { useExitGuard } from "@/src/hooks/ui/useExitGuard";
import { Locked, useLocked } from "@/src/hooks/ui/useLocked";
import { markSaved } from "@/src/stores/justSaved";
import {
  SHORTFALL_KINDS,
  type ReviewLine,
  type SheetKind,
  type SheetOutcome,
  type SheetReview,
} from "@/src/types/sheet";
import { t } from "@/src/utils/i18n";
import { formatChange, formatMoneyChange, groupDigits } from "@/src/utils/money";

import { RowProblem, WholeList } from "./ListParts";
import { ReviewSummary } from "./ReviewSummary";

function ReviewRow({ review, line }: { review: SheetReview; line: ReviewLine }): ReactElement {
  const { id, name, before, delta, problem, valueMinor } = line;
  const currency = useCurrency();

  function reach(): void {
    markSaved("sheetRows", { id });
    router.dismissTo(`/sheet/${review.id}`);
  }

  return (
    <>
      <RowCard
        title={name}
        detail={
          problem
            ? t("sheets.inStock", { count: before })
            : t("sheets.fromTo", {
                before: groupDigits(before),
                after: groupDigits(before + delta),
              })
        }
        figure={delta === 0 ? undefined : formatChange(delta)}
        figureTone={delta < 0 ? "danger" : "gain"}
        value={review.kind === "order" ? undefined : formatMoneyChange(valueMinor, currency)}
        disabled={useLocked()}
        onPress={reach}
      />
      <RowProblem message={problem} />
    </>
  );
}

/** An order goes on to be sent. The others end where the stock is, with a toast. */
function showOutcome(kind: SheetKind, { id }: SheetOutcome): void {
  if (kind !== "order") return router.dismissAll();
  router.dismissTo("/orders");
  router.push(`/orders/${id}`);
}

export function ReviewScreen({ review }: { review: SheetReview }): ReactElement {
  const { kind, lines, shortfallKind } = review;
  const setShortfallKind = useShortfallChoice(review.id);
  const confirmation = useSheetConfirmation(review);
  const hasShortfall = kind === "count" && lines.some(({ delta }) => delta < 0);
  const { isLeaving, go } = useExitGuard(confirmation.isBusy);
  const finish = (outcome: SheetOutcome): void => go({ repeat: () => showOutcome(kind, outcome) });

  return (
    <Locked value={confirmation.isBusy || isLeaving}>
      <Screen title={t(`sheets.${kind}.reviewTitle`)}>
        <WholeList
          data={lines}
          renderItem={({ item }) => <ReviewRow review={review} line={item} />}
          ListHeaderComponent={
            <ReviewSummary review={review}>
              {hasShortfall && (
                <>
                  <Heading>{t("sheets.shortfalls")}</Heading>
                  <Segments
                    values={SHORTFALL_KINDS}
                    labelOf={(each) => t(`kinds.${each}`)}
                    selected={shortfallKind}
                    onSelect={setShortfallKind}
                  />
                </>
              )}
            </ReviewSummary>
          }
        />
        <BottomBar>
          <Failure error={confirmation.error} />
          <AppButton
            label={t("sheets.confirm")}
            isBusy={confirmation.isBusy}
            onPress={() => confirmation.run(undefined, finish)}
          />
        </BottomBar>
      </Screen>
    </Locked>
  );
}
