import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { createNoteDraft } from "@/src/services/notes/draft";
import type { NoteDraft, NoteWriter } from "@/src/services/notes/draftTypes";
import { findNotes } from "@/src/services/notes/search";
import { newId, repository } from "@/src/services/repository";
import { markSaved } from "@/src/stores/justSaved";
import { offerUndo } from "@/src/stores/toast";
import type { NoteFilter, NoteInput, NoteSummary, OpenedNote } from "@/src/types/note";
import { t } from "@/src/utils/i18n";
import { shortName } from "@/src/utils/lines";
import { leadingLines } from "@/src/utils/noteText";

import { recordKey } from "./cache";
import { restoreNote } from "./deletedNotes";
import { useAutosave } from "./useAutosave";
import { firstPage, usePagedRows, type PagedRows } from "./usePagedRows";
import { useOpeningQuery } from "./useReads";
import { useTapWrite } from "./useWrite";

export type { NoteDraft } from "@/src/services/notes/draftTypes";

const { notes } = repository;

export const newNoteId: () => string = newId;

const readNotes = findNotes.bind(null, repository);
export const FIRST_NOTES = firstPage("notes", { pinnedOnly: false, search: "" }, readNotes);

export function useNoteList(filter: NoteFilter): PagedRows<NoteSummary, NoteFilter> {
  return usePagedRows("notes", filter, readNotes);
}

async function openNote(id: string, isNew: boolean): Promise<OpenedNote | null> {
  const stored = await notes.get(id);
  // A new note's link can be opened again after that note was emptied, and must not overwrite it.
  if (stored || !isNew || (await notes.getDeleted(id))) return stored;
  return { id, title: "", body: "", pinned: false, updatedAt: null, whole: null };
}

export function useNote(id: string, isNew: boolean): UseQueryResult<OpenedNote | null> {
  return useOpeningQuery(recordKey("notes", id), () => openNote(id, isNew));
}

export function usePinToggle(): (note: NoteSummary) => void {
  return useTapWrite(({ id, pinned }: NoteSummary) => notes.setPinned(id, !pinned));
}

function onDeleted(note: NoteInput): void {
  markSaved("notes", undefined);
  const message = t("notes.deleted", { name: shortName(leadingLines(note).heading) });
  offerUndo({ message, isStacked: true, undo: () => restoreNote(note.id) });
}

export function useNoteDeletion(): (id: string) => void {
  return useTapWrite(notes.delete, (note) => note && onDeleted(note));
}

const writer: NoteWriter = {
  ...notes,
  newId,
  onDeleted,
  async save(input, whole) {
    const note = await notes.save(input, whole);
    markSaved("notes", note);
    return note;
  },
};

export function useNoteDraft(opened: OpenedNote): NoteDraft {
  const [draft] = useState(() => createNoteDraft(opened, writer));
  useAutosave(draft);
  return draft;
}
