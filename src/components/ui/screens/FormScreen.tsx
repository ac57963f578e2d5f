import { usePreventRemove } from "expo-router";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { Problem } from "@/src/components/ui/feedback/Problem";
import { useSubmit } from "@/src/hooks/data/useSubmit";
import { useLeave } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";

import { FieldScroller, OnKeyboard } from "./keyboard";
import { Screen } from "./Screen";

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave(output: Output): Promise<unknown>;
  /** As a function, it is given what Save does, for a field whose Return key should save. */
  children: ReactNode | ((submit: () => void) => ReactNode);
}

/** Saves and goes back. A failed save keeps the form, and leaving a changed form asks first. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const { bottom } = useSafeAreaInsets();
  const leave = useLeave();
  const [heldExit, setHeldExit] = useState<{ repeat(): void } | null>(null);
  const [exit, setExit] = useState<{ repeat(): void } | null>(null);

  const { submit, failure } = useSubmit(form, async (output) => {
    await onSave(output);
    setExit({ repeat: leave });
  });
  usePreventRemove(isDirty && !exit, setHeldExit);
  // In an effect, so that the guard is down by the time the screen goes.
  useEffect(() => exit?.repeat(), [exit]);

  return (
    <Screen title={title}>
      <FieldScroller>
        <View className="gap-3 px-4 pb-4">
          {typeof children === "function" ? children(submit) : children}
        </View>
      </FieldScroller>
      <OnKeyboard>
        <View
          className="gap-2 border-t border-hairline bg-canvas px-4 pt-3"
          style={{ paddingBottom: bottom + 12 }}
        >
          <Problem message={failure} />
          <AppButton label={t("common.save")} onPress={submit} />
        </View>
      </OnKeyboard>
      {heldExit && !exit && (
        <ConfirmDialog
          title={t("common.discardTitle")}
          message={t("common.discardMessage")}
          confirmLabel={t("common.discard")}
          cancelLabel={t("common.keepEditing")}
          onConfirm={() => setExit(heldExit)}
          onCancel={() => setHeldExit(null)}
        />
      )}
    </Screen>
  );
}
