import type { UseQueryResult } from "@tanstack/react-query";

import type { NoteWriter } from "@/src/services/noteDraft";
import { newId, repository } from "@/src/services/repository";
import { markSaved } from "@/src/stores/justSaved";
import { offerUndo } from "@/src/stores/toast";
import type { Note, NoteFilter, NoteInput, NoteSummary } from "@/src/types/note";
import { t } from "@/src/utils/i18n";

import { recordKey } from "./cache";
import { usePagedRows, type PagedRows } from "./usePagedRows";
import { useOpeningQuery } from "./useReads";
import { useTapWrite } from "./useWrite";

const { notes } = repository;

export const newNoteId: () => string = newId;

export function useNoteList(filter: NoteFilter): PagedRows<NoteSummary, NoteFilter> {
  return usePagedRows("notes", filter, notes.list);
}

export function useNote(id: string): UseQueryResult<Note | null> {
  return useOpeningQuery(recordKey("notes", id), () => notes.get(id));
}

export function usePinToggle(): (note: NoteSummary) => void {
  return useTapWrite(({ id, pinned }: NoteSummary) => notes.setPinned(id, !pinned));
}

/** With `undoTo`, the note was emptied, and Undo brings back that earlier version. */
async function deleteNote(id: string, undoTo?: Note): Promise<void> {
  const deleted = await notes.delete(id);
  if (!deleted) return;
  markSaved("notes", undefined);
  const message = t(undoTo ? "notes.discarded" : "notes.deleted");
  offerUndo({ message, isStacked: true, undo: () => notes.restore(undoTo ?? deleted) });
}

export function useNoteDeletion(): (id: string) => void {
  return useTapWrite(deleteNote);
}

export const noteWriter: NoteWriter = {
  async save(input: NoteInput): Promise<Note> {
    const note = await notes.save(input);
    markSaved("notes", note);
    return note;
  },
  delete: deleteNote,
};
