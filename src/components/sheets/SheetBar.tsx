import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { Problem } from "@/src/components/ui/feedback/Problem";
import { BottomBar } from "@/src/components/ui/screens/BottomBar";
import { AppText } from "@/src/components/ui/text/AppText";
import { useProductCount, useSheetKeeping, type DraftProps } from "@/src/hooks/data/sheets";
import { useOpen } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";
import { reviewProblem } from "@/src/validations/sheet";

function CountProgress({ draft }: DraftProps): string {
  const counted = useStore(draft.state, (state) => state.inScope);
  const { data: total } = useProductCount(
    useStore(draft.state, ({ head }) => head.category?.id ?? null),
  );
  return total === undefined ? " " : t("sheets.countedOf", { counted, total });
}

function Tally({ draft }: DraftProps): ReactElement {
  const { filled, units, status, failure } = useStore(draft.state);
  return (
    <View className="shrink grow">
      <AppText weight="semibold">
        {draft.kind === "count" ? (
          <CountProgress draft={draft} />
        ) : (
          t("counts.products", { count: filled })
        )}
      </AppText>
      <AppText size="caption" tone="quiet">
        {dotted(
          t("counts.units", { count: units }),
          status !== "new" && t(`sheets.status.${failure ? "failed" : status}`),
        )}
      </AppText>
    </View>
  );
}

export function SheetBar({ draft }: DraftProps): ReactElement {
  const [wasRefused, setRefused] = useState(false);
  const problem = useStore(draft.state, ({ filled, head }) => reviewProblem(filled, head));
  const failure = useStore(draft.state, (state) => state.failure);
  const keeping = useSheetKeeping(draft);
  const open = useOpen();
  if (wasRefused && !problem) setRefused(false);

  function review(isStored: boolean): void {
    // Asked anew, since scans may have been waiting their turn.
    const { filled, head } = draft.state.getState();
    if (reviewProblem(filled, head)) setRefused(true);
    else if (isStored) open(`/sheet/${draft.id}/review`);
  }

  return (
    <BottomBar>
      <Problem message={failure ?? (wasRefused ? problem : null)} />
      <View className="flex-row items-center gap-3">
        <Tally draft={draft} />
        <View className="min-w-[45%]">
          <AppButton
            label={t("sheets.review")}
            isBusy={keeping.isBusy}
            onPress={() => keeping.run(undefined, review)}
          />
        </View>
      </View>
    </BottomBar>
  );
}
