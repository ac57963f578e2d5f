import type { ReactElement } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { StyleSheet, type TextInputProps } from "react-native";
import { TextInput } from "react-native-paper";

import { useLocked } from "@/src/hooks/ui/useLocked";
import { CARET } from "@/src/theme/caret";
import { paperText } from "@/src/theme/paper";
import { colors, sizes } from "@/src/theme/tokens";

import { FieldFrame, type FieldLabel } from "./FieldFrame";
import { PasteGuard } from "./PasteGuard";
import { SELECT_ON_FOCUS } from "./selectAll";

const KINDS = {
  line: { returnKeyType: "done" },
  name: { returnKeyType: "done", autoCapitalize: "words" },
  code: { returnKeyType: "done", autoCapitalize: "none", autoCorrect: false },
  paragraph: { multiline: true },
  // An iOS number pad has no Return key; "done" gives it a toolbar with one.
  count: { returnKeyType: "done", inputMode: "numeric", ...SELECT_ON_FOCUS },
  price: { returnKeyType: "done", inputMode: "decimal", ...SELECT_ON_FOCUS },
  phone: { returnKeyType: "done", inputMode: "tel" },
  email: {
    returnKeyType: "done",
    keyboardType: "email-address",
    autoCapitalize: "none",
    autoCorrect: false,
  },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output> extends FieldLabel {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  kind?: keyof typeof KINDS;
  autoFocus?: boolean;
  onChangeText?(text: string): void;
  onSubmit?(): void;
}

/** There is no `maxLength`: it would cut a paste without a word. The schema says what is too long. */
export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const {
    control,
    name,
    label,
    optional,
    kind = "line",
    autoFocus,
    onChangeText,
    onSubmit,
  } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { fontFamily, fontSize } = paperText("body", "regular");
  return (
    <FieldFrame label={label} optional={optional} problem={fieldState.error?.message}>
      <PasteGuard>
        <TextInput
          {...KINDS[kind]}
          {...CARET}
          activeOutlineColor={colors.ink}
          ref={ref}
          mode="outlined"
          accessibilityLabel={label}
          autoComplete="off"
          autoFocus={autoFocus}
          editable={!useLocked()}
          value={value ?? ""}
          error={fieldState.invalid}
          onBlur={onBlur}
          onChangeText={(text) => {
            onChange(text);
            onChangeText?.(text);
          }}
          onSubmitEditing={onSubmit}
          style={[{ fontFamily, fontSize }, kind === "paragraph" ? styles.paragraph : styles.line]}
          contentStyle={kind === "paragraph" && styles.paragraphText}
          outlineStyle={styles.outline}
        />
      </PasteGuard>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { height: sizes.control },
  paragraph: { minHeight: 2 * sizes.control, maxHeight: 4 * sizes.control },
  paragraphText: { paddingTop: 14, paddingBottom: 14 },
  outline: { borderWidth: 1 },
});
