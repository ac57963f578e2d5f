import { memo, type ReactElement, type ReactNode } from "react";
import { Keyboard, Pressable, Text, View } from "react-native";

import { screenReaderActions, type RowAction } from "@/src/components/ui/lists/RowCard";
import { AppText } from "@/src/components/ui/text/AppText";
import { deleteNote, setNotePinned } from "@/src/hooks/data/notes";
import { useToday } from "@/src/hooks/ui/useToday";
import { showFailure } from "@/src/stores/toast";
import type { NoteSummary } from "@/src/types/note";
import { formatDay } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { markMatches } from "@/src/utils/search";

import { PinButton, pinLabel } from "./PinButton";
import { SwipeRow } from "./swipe";

export function noteActions({ id, pinned }: NoteSummary): [pin: RowAction, remove: RowAction] {
  return [
    { label: pinLabel(pinned), run: () => void setNotePinned(id, !pinned).catch(showFailure) },
    {
      label: t("common.delete"),
      run() {
        // The search field's keyboard would hide Undo.
        Keyboard.dismiss();
        deleteNote(id).catch(showFailure);
      },
    },
  ];
}

function highlighted(text: string, words: string[]): ReactNode {
  return markMatches(text, words).map((run, index) =>
    run.matched ? (
      <Text key={index} testID="match" className="bg-caution-edge text-ink">
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}

interface NoteRowProps {
  note: NoteSummary;
  words: string[];
  onOpen(id: string): void;
  onMenu(note: NoteSummary): void;
}

export const NoteRow = memo(function NoteRow({
  note,
  words,
  onOpen,
  onMenu,
}: NoteRowProps): ReactElement {
  const [pin, remove] = noteActions(note);
  const today = useToday();
  return (
    <SwipeRow onSwipe={remove.run}>
      {(isSwiping) => (
        <View className="justify-center rounded-control border border-hairline bg-canvas">
          <Pressable
            role="button"
            onPress={() => isSwiping || onOpen(note.id)}
            onLongPress={() => isSwiping || onMenu(note)}
            {...screenReaderActions([pin, remove])}
            className="gap-0.5 rounded-control py-3 pl-4 pr-12 active:bg-panel"
          >
            <AppText
              size="strong"
              weight="semibold"
              numberOfLines={words.length > 0 ? undefined : 2}
            >
              {highlighted(note.heading, words)}
            </AppText>
            {note.preview !== "" && (
              <AppText size="caption" tone="quiet" numberOfLines={words.length > 0 ? 2 : 1}>
                {highlighted(note.preview, words)}
              </AppText>
            )}
            <AppText size="small" tone="quiet">
              {formatDay(note.updatedAt, today)}
            </AppText>
          </Pressable>
          <View className="absolute right-1">
            <PinButton pinned={note.pinned} onPress={() => isSwiping || pin.run()} />
          </View>
        </View>
      )}
    </SwipeRow>
  );
});
