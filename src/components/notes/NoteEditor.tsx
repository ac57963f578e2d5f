import { useRef, type ComponentRef, type ReactElement } from "react";
import { View, type TextInput } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AboveKeyboard } from "@/src/components/ui/screens/keyboard";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useNoteDraft } from "@/src/hooks/data/notes";
import type { OpenedNote } from "@/src/types/note";
import { t } from "@/src/utils/i18n";
import { firstMatch } from "@/src/utils/noteText";
import { searchWords } from "@/src/utils/search";

import { DraftInput } from "./DraftInput";
import { EditorActions } from "./EditorActions";
import { EditedLine, FieldLimit, MoveTitle, SaveFailure } from "./EditorNotices";
import { showRange } from "./showRange";

interface NoteEditorProps {
  opened: OpenedNote;
  /** The search that found the note, which opens at its match. */
  search: string;
}

/** Drawn once. Only the small parts that read the draft are drawn again while typing. */
export function NoteEditor({ opened, search }: NoteEditorProps): ReactElement {
  const draft = useNoteDraft(opened);
  const body = useRef<ComponentRef<typeof TextInput>>(null);
  const wasLaidOut = useRef(false);
  const { bottom } = useSafeAreaInsets();

  function showMatchOnce(): void {
    if (wasLaidOut.current || !body.current) return;
    wasLaidOut.current = true;
    const match = firstMatch(opened.body, searchWords(search));
    if (match) showRange(body.current, match);
  }

  return (
    <AboveKeyboard>
      <Screen actions={<EditorActions draft={draft} />}>
        <View className="gap-1 px-4">
          <SaveFailure draft={draft} />
          <DraftInput
            draft={draft}
            field="title"
            placeholder={t("notes.title")}
            autoFocus={opened.updatedAt === null}
            returnKeyType="next"
            submitBehavior="submit"
            // What a browser needs to treat Return as submit; a phone follows submitBehavior.
            blurOnSubmit
            onSubmitEditing={() => body.current?.focus()}
            className="max-h-[160px] min-h-target px-0 py-2 font-semibold text-[1.25rem] text-ink web:outline-none web:[field-sizing:content]"
          />
          <FieldLimit draft={draft} field="title" />
          <MoveTitle draft={draft} />
          <EditedLine draft={draft} />
        </View>
        <View className="flex-1 px-4" style={{ paddingBottom: bottom }}>
          <DraftInput
            draft={draft}
            field="body"
            ref={body}
            onLayout={showMatchOnce}
            placeholder={t("notes.bodyHint")}
            textAlignVertical="top"
            className="-mx-4 flex-1 px-4 py-3 font-regular text-strong text-ink web:outline-none"
          />
          <FieldLimit draft={draft} field="body" />
        </View>
      </Screen>
    </AboveKeyboard>
  );
}
