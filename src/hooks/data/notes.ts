import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { NoteWriter } from "@/src/services/noteDraft";
import { newId, repository } from "@/src/services/repository";
import { offerUndo } from "@/src/stores/toast";
import type { Note, NoteFilter, NoteInput, NoteSummary } from "@/src/types/note";
import { t } from "@/src/utils/i18n";
import { summariseNote } from "@/src/utils/noteText";

import { cacheKeys, dropRow, patchLists, refresh } from "./cache";
import { usePagedRows, useShownQuery, type PagedRows } from "./useReads";

export const newNoteId: () => string = newId;

export function useNoteList(filter: NoteFilter): PagedRows<NoteSummary, NoteFilter> {
  return usePagedRows(cacheKeys.noteLists, filter, repository.notes.list);
}

export function useNote(id: string): UseQueryResult<Note | null> {
  // An editor must never start from what an earlier editor of the note read.
  const [visit] = useState(newId);
  return useShownQuery([...cacheKeys.note, id, visit], () => repository.notes.get(id));
}

/** Puts a stored note into the lists, so that going back never shows its old text. */
function showStored(note: Note): void {
  patchLists<NoteSummary, NoteFilter>(cacheKeys.noteLists, (rows, filter, isFirstPage) => {
    const row = summariseNote(note, filter);
    const others = rows.filter(({ id }) => id !== note.id);
    if (!row) return others;
    const isInPlace = (old: NoteSummary): boolean =>
      old.id === row.id && old.editOrder === row.editOrder;
    if (rows.some(isInPlace)) return rows.map((old) => (isInPlace(old) ? row : old));
    const isNewest = isFirstPage && row.editOrder > (others[0]?.editOrder ?? 0);
    return isNewest ? [row, ...others] : others;
  });
}

export async function setNotePinned(id: string, pinned: boolean): Promise<void> {
  showStored(await repository.notes.setPinned(id, pinned));
}

async function restoreNote(note: Note): Promise<void> {
  await repository.notes.restore(note);
  refresh(cacheKeys.noteLists);
}

/** With `undoTo`, the note was emptied, and Undo brings back that earlier version. */
export async function deleteNote(id: string, undoTo?: Note): Promise<void> {
  const deleted = await repository.notes.delete(id);
  dropRow(cacheKeys.noteLists, id);
  if (!deleted) return;
  const message = t(undoTo ? "notes.discarded" : "notes.deleted");
  offerUndo({ message, undo: () => restoreNote(undoTo ?? deleted) });
}

export const noteWriter: NoteWriter = {
  async save(input: NoteInput): Promise<Note> {
    const note = await repository.notes.save(input);
    showStored(note);
    return note;
  },
  delete: deleteNote,
};
