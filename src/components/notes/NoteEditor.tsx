import { useRef, type ComponentRef, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AboveKeyboard } from "@/src/components/ui/keyboard";
import { PasteGuard } from "@/src/components/ui/PasteGuard";
import { useNoteDraft } from "@/src/hooks/useNoteDraft";
import { colors } from "@/src/theme/tokens";
import type { Note } from "@/src/types/note";
import { t } from "@/src/utils/i18n";
import { NOTE_LIMITS } from "@/src/validations/note";

import { EditedLine, FieldLimit, SaveFailure } from "./EditorNotices";
import { EditorScreen } from "./EditorScreen";

// Uncontrolled: saving never touches an input, so it cannot move the cursor or end a composition.
const INPUT = {
  multiline: true,
  placeholderTextColor: colors.quiet,
  cursorColor: colors.accent,
};

/** Drawn once. Only the small parts that read the draft are drawn again while typing. */
export function NoteEditor({ id, opened }: { id: string; opened: Note | null }): ReactElement {
  const draft = useNoteDraft(id, opened);
  const body = useRef<ComponentRef<typeof TextInput>>(null);
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard>
      <EditorScreen draft={draft}>
        <View className="gap-1 px-4">
          <SaveFailure draft={draft} />
          <PasteGuard limit={NOTE_LIMITS.title}>
            <TextInput
              {...INPUT}
              aria-label={t("notes.title")}
              placeholder={t("notes.title")}
              autoFocus={!opened}
              defaultValue={opened?.title}
              onChangeText={(text) => draft.type("title", text)}
              returnKeyType="next"
              submitBehavior="submit"
              // What a browser needs to treat Return as submit; a phone follows submitBehavior.
              blurOnSubmit
              onSubmitEditing={() => body.current?.focus()}
              className="max-h-[160px] min-h-target px-0 py-2 font-semibold text-[1.25rem] text-ink web:outline-none web:[field-sizing:content]"
            />
          </PasteGuard>
          <FieldLimit draft={draft} field="title" />
          <EditedLine draft={draft} />
        </View>
        <View className="flex-1 px-4" style={{ paddingBottom: bottom }}>
          <PasteGuard limit={NOTE_LIMITS.body}>
            <TextInput
              {...INPUT}
              ref={body}
              aria-label={t("notes.body")}
              placeholder={t("notes.bodyHint")}
              defaultValue={opened?.body}
              onChangeText={(text) => draft.type("body", text)}
              textAlignVertical="top"
              className="-mx-4 flex-1 px-4 py-3 font-regular text-strong text-ink web:outline-none"
            />
          </PasteGuard>
          <FieldLimit draft={draft} field="body" />
        </View>
      </EditorScreen>
    </AboveKeyboard>
  );
}
