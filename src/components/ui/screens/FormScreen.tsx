import { useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { DiscardDialog } from "@/src/components/ui/dialogs/DiscardDialog";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { useSubmit, type Submission } from "@/src/hooks/data/useSubmit";
import { useLeave } from "@/src/hooks/ui/navigation";
import { useExitGuard, type Exit } from "@/src/hooks/ui/useExitGuard";
import { Locked } from "@/src/hooks/ui/useLocked";
import { withdrawUndo } from "@/src/stores/toast";
import { t } from "@/src/utils/i18n";

import { BottomBar } from "./BottomBar";
import { FormFields } from "./FormFields";
import { Screen } from "./Screen";

interface FormScreenProps {
  title: string;
  /** As a function, it is given what Save does, for a field whose Return key should save. */
  children: ReactNode | ((submit: () => void) => ReactNode);
}

/** Saves and goes back. A failed save keeps the form, and leaving a changed form asks first. */
export function FormScreen<Values extends FieldValues, Output extends object, Input, Result>({
  title,
  children,
  ...submission
}: FormScreenProps & Omit<Submission<Values, Output, Input, Result>, "onSaved">): ReactElement {
  const { isDirty, submitCount } = useFormState({ control: submission.form.control });
  const { isBusy } = submission.write;
  const leave = useLeave();
  const [heldExit, setHeldExit] = useState<Exit | null>(null);
  const { isLeaving, go } = useExitGuard(isDirty || isBusy, (way) =>
    setHeldExit(isBusy ? null : way),
  );

  // Over a form, Undo would cover a field, and change stock behind the quantity that it shows.
  useLayoutEffect(withdrawUndo, []);

  const { submit, error } = useSubmit({ ...submission, onSaved: () => go({ repeat: leave }) });

  return (
    <Locked value={isBusy}>
      <Screen title={title}>
        <FormFields attempt={submitCount}>
          {typeof children === "function" ? children(submit) : children}
        </FormFields>
        <BottomBar>
          <Failure error={error} />
          <AppButton label={t("common.save")} isBusy={isBusy} onPress={submit} />
        </BottomBar>
        {heldExit && !isLeaving && (
          <DiscardDialog onConfirm={() => go(heldExit)} onCancel={() => setHeldExit(null)} />
        )}
      </Screen>
    </Locked>
  );
}
