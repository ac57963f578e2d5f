import type { ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { EmptyState } from "@/src/components/ui/feedback/EmptyState";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { Progress } from "@/src/components/ui/feedback/Progress";
import { t } from "@/src/utils/i18n";

import { ImportStep } from "./ImportStep";

function Introduction(): ReactElement {
  return (
    <EmptyState
      glyph="file-import-outline"
      title={t("import.intro")}
      hint={t("import.introHint")}
    />
  );
}

export function ImportStart({
  error,
  onChoose,
}: {
  error: Error | null;
  onChoose(): void;
}): ReactElement {
  const bar = (
    <>
      <Failure error={error} otherwise={t("import.failed")} />
      <AppButton label={t("import.chooseFile")} onPress={onChoose} />
    </>
  );
  return (
    <ImportStep bar={bar}>
      <Introduction />
    </ImportStep>
  );
}

interface ImportWaitingProps {
  label: string;
  share: number;
  onCancel(): void;
}

export function ImportWaiting({ label, share, onCancel }: ImportWaitingProps): ReactElement {
  const bar = (
    <>
      <Progress label={label} share={share} />
      <AppButton look="plain" label={t("common.cancel")} onPress={onCancel} />
    </>
  );
  return (
    <ImportStep bar={bar}>
      <Introduction />
    </ImportStep>
  );
}
