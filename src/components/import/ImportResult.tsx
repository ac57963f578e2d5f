import type { ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { ButtonRow } from "@/src/components/ui/dialogs/AppDialog";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { AppText } from "@/src/components/ui/text/AppText";
import { Heading } from "@/src/components/ui/text/Heading";
import { useImportUndo, type Imported } from "@/src/hooks/data/imports";
import { useLeave } from "@/src/hooks/ui/navigation";
import { useExitGuard } from "@/src/hooks/ui/useExitGuard";
import { Locked } from "@/src/hooks/ui/useLocked";
import { t } from "@/src/utils/i18n";

import { ImportFigures } from "./ImportFigures";
import { ImportStep } from "./ImportStep";

export function ImportResult({ tally, trial }: Imported): ReactElement {
  const leave = useLeave();
  const undo = useImportUndo(trial);
  const { isLeaving, go } = useExitGuard(undo.isBusy);

  const bar = (
    <Locked value={undo.isBusy || isLeaving}>
      <Failure error={undo.error} />
      <ButtonRow>
        {trial && (
          <AppButton
            grow
            look="plain"
            label={t("common.undo")}
            isBusy={undo.isBusy}
            onPress={() => undo.run(undefined, () => go({ repeat: leave }))}
          />
        )}
        <AppButton grow label={t("common.done")} onPress={leave} />
      </ButtonRow>
    </Locked>
  );
  return (
    <ImportStep bar={bar}>
      <Heading>{t("import.result.title", { count: tally.added + tally.changed })}</Heading>
      <ImportFigures tally={tally} isDone />
      {trial && (
        <AppText size="caption" tone="quiet">
          {t("import.result.hint")}
        </AppText>
      )}
    </ImportStep>
  );
}
