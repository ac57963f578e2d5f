import { useRef, type ComponentRef, type ReactElement } from "react";
import { View, type TextInput } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AboveKeyboard } from "@/src/components/ui/screens/keyboard";
import { useNoteDraft } from "@/src/hooks/data/useNoteDraft";
import type { Note } from "@/src/types/note";
import { t } from "@/src/utils/i18n";

import { DraftInput } from "./DraftInput";
import { EditedLine, FieldLimit, SaveFailure } from "./EditorNotices";
import { EditorScreen } from "./EditorScreen";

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
          <DraftInput
            draft={draft}
            field="title"
            placeholder={t("notes.title")}
            autoFocus={!opened}
            returnKeyType="next"
            submitBehavior="submit"
            // What a browser needs to treat Return as submit; a phone follows submitBehavior.
            blurOnSubmit
            onSubmitEditing={() => body.current?.focus()}
            className="max-h-[160px] min-h-target px-0 py-2 font-semibold text-[1.25rem] text-ink web:outline-none web:[field-sizing:content]"
          />
          <FieldLimit draft={draft} field="title" />
          <EditedLine draft={draft} />
        </View>
        <View className="flex-1 px-4" style={{ paddingBottom: bottom }}>
          <DraftInput
            draft={draft}
            field="body"
            ref={body}
            placeholder={t("notes.bodyHint")}
            textAlignVertical="top"
            className="-mx-4 flex-1 px-4 py-3 font-regular text-strong text-ink web:outline-none"
          />
          <FieldLimit draft={draft} field="body" />
        </View>
      </EditorScreen>
    </AboveKeyboard>
  );
}
