import { useState, type ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { StorageProblem } from "@/src/components/ui/feedback/EmptyState";
import { Failure, Problem } from "@/src/components/ui/feedback/Problem";
import { Progress } from "@/src/components/ui/feedback/Progress";
import { AppText } from "@/src/components/ui/text/AppText";
import { useImport, useImportPlan, type Imported, type OpenFile } from "@/src/hooks/data/imports";
import { useExitGuard } from "@/src/hooks/ui/useExitGuard";
import { Locked } from "@/src/hooks/ui/useLocked";
import type { ImportChoices } from "@/src/types/import";
import { t } from "@/src/utils/i18n";
import { undecidedFields } from "@/src/utils/importChecks";
import { dotted } from "@/src/utils/lines";

import { ColumnChoices, SheetChoice } from "./ColumnChoices";
import { ImportFigures } from "./ImportFigures";
import { ImportQuestions } from "./ImportQuestions";
import { ImportWaiting } from "./ImportStart";
import { ImportStep } from "./ImportStep";
import { RowsToCheck } from "./RowsToCheck";

interface ImportPreviewProps {
  file: OpenFile;
  onFile(): void;
  onSheet(sheet: number): void;
  onCancel(): void;
  onImported(imported: Imported): void;
}

export function ImportPreview({
  file,
  onFile,
  onSheet,
  onCancel,
  onImported,
}: ImportPreviewProps): ReactElement {
  const { picked, table } = file;
  const [choices, setChoices] = useState<ImportChoices>({});
  const write = useImport();
  const { query, share } = useImportPlan(file, choices, !write.isBusy);
  useExitGuard(write.isBusy);

  const plan = query.data;
  if (query.error) return <StorageProblem error={query.error} onRetry={query.refetch} />;
  if (!plan)
    return <ImportWaiting label={t("import.checking")} share={share ?? 0} onCancel={onCancel} />;

  const choose = (more: ImportChoices): void => setChoices({ ...choices, ...more });
  const bar = (
    <>
      {share !== null && <Progress label={t("import.checking")} share={share} />}
      {write.share !== null && <Progress label={t("import.storing")} share={write.share} />}
      <Problem
        message={
          share === null
            ? plan.awaits && t(`import.awaits.${plan.awaits}`, { fields: undecidedFields(plan) })
            : null
        }
      />
      <Failure error={write.error} />
      <Locked value={share !== null || plan.awaits !== null}>
        <AppButton
          label={t("import.action")}
          isBusy={write.isBusy}
          onPress={() => write.run(plan, onImported)}
        />
      </Locked>
    </>
  );
  // Figures worked out without a column would only mislead.
  const hasFigures = plan.awaits !== "columns";
  return (
    <Locked value={write.isBusy}>
      <ImportStep bar={bar}>
        <AppText size="caption" tone="quiet" className="px-1">
          {dotted(picked.name, t("import.rows", { count: table.rows.length }))}
        </AppText>
        {table.sheets.length > 1 && <SheetChoice table={table} onChoose={onSheet} />}
        {hasFigures && <ImportFigures tally={plan.tally} />}
        {hasFigures && <ImportQuestions plan={plan} choices={choices} onChoose={choose} />}
        {hasFigures && plan.checks.length > 0 && <RowsToCheck checks={plan.checks} />}
        <ColumnChoices
          all={table.columns}
          taken={{ ...plan.columns, ...choices.columns }}
          undecided={plan.undecided}
          onChoose={(columns) => choose({ columns })}
        />
        <AppButton look="plain" label={t("import.anotherFile")} onPress={onFile} />
      </ImportStep>
    </Locked>
  );
}
