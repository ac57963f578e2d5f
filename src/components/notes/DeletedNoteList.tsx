import dayjs from "dayjs";
import { useState, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { EmptyState } from "@/src/components/ui/feedback/EmptyState";
import { PagedList } from "@/src/components/ui/lists/PagedList";
import { useDeletedNotes, useNoteRestore } from "@/src/hooks/data/deletedNotes";
import { useToday } from "@/src/hooks/ui/useToday";
import { DAYS_KEPT, type DeletedNote } from "@/src/types/note";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";

import { DeleteForeverDialog, ReadingDialog } from "./DeletedNoteDialogs";
import { RowLines } from "./RowLines";
import { TextButton } from "./TextButton";

interface DeletedNoteRowProps {
  note: DeletedNote;
  onRead(note: DeletedNote): void;
  onRestore(note: DeletedNote): void;
  onDelete(note: DeletedNote): void;
}

function DeletedNoteRow({ note, onRead, onRestore, onDelete }: DeletedNoteRowProps): ReactElement {
  const daysGone = dayjs(useToday()).diff(dayjs(note.deletedAt).startOf("day"), "day");
  const timeLeft = t("deletedNotes.daysLeft", { count: Math.max(0, DAYS_KEPT - daysGone) });
  return (
    <View className="mb-2 rounded-control border border-edge">
      <Pressable
        role="button"
        onPress={() => onRead(note)}
        className="gap-0.5 rounded-t-control px-4 py-3 active:bg-panel"
      >
        <RowLines lines={note} footer={dotted(note.pinned && t("notes.pinned"), timeLeft)} />
      </Pressable>
      <View className="flex-row flex-wrap justify-between border-t border-edge px-1">
        <TextButton
          glyph="restore"
          label={t("deletedNotes.restore")}
          onPress={() => onRestore(note)}
        />
        <TextButton
          glyph="trash-can-outline"
          tone="danger"
          label={t("deletedNotes.deleteForever")}
          onPress={() => onDelete(note)}
        />
      </View>
    </View>
  );
}

export function DeletedNoteList(): ReactElement {
  const list = useDeletedNotes();
  const restore = useNoteRestore();
  const [reading, read] = useState<DeletedNote | null>(null);
  const [deleting, askToDelete] = useState<DeletedNote | null>(null);
  return (
    <>
      <PagedList
        list={list}
        renderItem={({ item }) => (
          <DeletedNoteRow note={item} onRead={read} onRestore={restore} onDelete={askToDelete} />
        )}
        empty={
          <EmptyState
            glyph="trash-can-outline"
            title={t("deletedNotes.empty")}
            hint={t("deletedNotes.emptyHint", { days: DAYS_KEPT })}
          />
        }
      />
      {reading && <ReadingDialog note={reading} onRestore={restore} onClose={() => read(null)} />}
      {deleting && <DeleteForeverDialog note={deleting} onClose={() => askToDelete(null)} />}
    </>
  );
}
