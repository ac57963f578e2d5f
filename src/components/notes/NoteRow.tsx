import type { ReactElement } from "react";
import { Keyboard, Pressable, View } from "react-native";

import { screenReaderActions, type RowAction } from "@/src/components/ui/lists/rowActions";
import { useNoteDeletion, usePinToggle } from "@/src/hooks/data/notes";
import { useToday } from "@/src/hooks/ui/useToday";
import type { NoteSummary } from "@/src/types/note";
import { formatDay } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";

import { PinButton, pinLabel } from "./PinButton";
import { RowLines } from "./RowLines";
import { SwipeRow } from "./swipe";

type NoteActions = (note: NoteSummary) => [pin: RowAction, remove: RowAction];

export function useNoteActions(): NoteActions {
  const togglePin = usePinToggle();
  const deleteNote = useNoteDeletion();
  return (note) => [
    { name: "pin", label: pinLabel(note.pinned), run: () => togglePin(note) },
    {
      name: "delete",
      label: t("common.delete"),
      isDestructive: true,
      run() {
        // The search field's keyboard would hide Undo.
        Keyboard.dismiss();
        deleteNote(note.id);
      },
    },
  ];
}

interface NoteRowProps {
  note: NoteSummary;
  words: string[];
  actionsFor: NoteActions;
  onOpen(id: string): void;
  onMenu(note: NoteSummary): void;
}

export function NoteRow({ note, words, actionsFor, onOpen, onMenu }: NoteRowProps): ReactElement {
  const [pin, remove] = actionsFor(note);
  const today = useToday();
  return (
    <SwipeRow onSwipe={remove.run}>
      {(isSwiping) => (
        <View className="justify-center rounded-control border border-edge bg-canvas">
          <Pressable
            role="button"
            onPress={() => isSwiping || onOpen(note.id)}
            onLongPress={() => isSwiping || onMenu(note)}
            {...screenReaderActions([pin, remove])}
            className="gap-0.5 rounded-control py-3 pl-4 pr-12 active:bg-panel"
          >
            <RowLines lines={note} words={words} footer={formatDay(note.updatedAt, today)} />
          </Pressable>
          <View className="absolute right-1">
            <PinButton pinned={note.pinned} onPress={() => isSwiping || pin.run()} />
          </View>
        </View>
      )}
    </SwipeRow>
  );
}
