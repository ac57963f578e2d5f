import type { ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { useSubmit, type Submission } from "@/src/hooks/data/useSubmit";
import { t } from "@/src/utils/i18n";

import { ButtonRow, DialogBody } from "./AppDialog";

interface DialogFormProps {
  onCancel(): void;
  /** Is given what Save does, for a field whose Return key should save. */
  children(submit: () => void): ReactNode;
}

/** The inside of a dialog that saves. Give the dialog around it the write's `isBusy`. */
export function DialogForm<Values extends FieldValues, Output extends object, Input, Result>({
  onCancel,
  children,
  ...submission
}: DialogFormProps & Submission<Values, Output, Input, Result>): ReactElement {
  const { submit, error } = useSubmit(submission);
  return (
    <>
      <DialogBody>{children(submit)}</DialogBody>
      <Failure error={error} />
      <ButtonRow>
        <AppButton grow look="plain" label={t("common.cancel")} onPress={onCancel} />
        <AppButton
          grow
          label={t("common.save")}
          isBusy={submission.write.isBusy}
          onPress={submit}
        />
      </ButtonRow>
    </>
  );
}
