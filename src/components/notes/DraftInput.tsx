import { useState, type ComponentProps, type ReactElement } from "react";
import { TextInput } from "react-native";
import { useStore } from "zustand";

import { PasteGuard } from "@/src/components/ui/fields/PasteGuard";
import type { NoteDraft } from "@/src/hooks/data/notes";
import { CARET } from "@/src/theme/caret";
import { useTextScale } from "@/src/theme/textScale";
import { colors } from "@/src/theme/tokens";
import type { NoteField } from "@/src/types/note";
import { t } from "@/src/utils/i18n";
import { NOTE_LIMITS } from "@/src/validations/note";

interface DraftInputProps extends ComponentProps<typeof TextInput> {
  draft: NoteDraft;
  field: NoteField;
}

/** Saving never touches this input, so it cannot move the cursor or end a composition. */
function UncontrolledInput({ draft, field, ...props }: DraftInputProps): ReactElement {
  const [startingText] = useState(() => draft.state.getState().shown[field]);
  return (
    <TextInput
      multiline
      aria-label={t(`notes.${field}`)}
      defaultValue={startingText}
      onChangeText={(text) => draft.type(field, text)}
      placeholderTextColor={colors.quiet}
      {...CARET}
      {...props}
    />
  );
}

export function DraftInput(props: DraftInputProps): ReactElement {
  // When the text size changes, iOS puts `defaultValue` back. A new input starts from the latest text.
  const scale = useTextScale();
  const rewrites = useStore(props.draft.state, (state) => state.rewrites);
  return (
    <PasteGuard limit={NOTE_LIMITS[props.field]}>
      <UncontrolledInput key={`${scale} ${rewrites}`} {...props} />
    </PasteGuard>
  );
}
