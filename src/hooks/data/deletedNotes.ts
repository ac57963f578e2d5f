import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useToday } from "@/src/hooks/ui/useToday";
import { repository } from "@/src/services/repository";
import { markSaved } from "@/src/stores/justSaved";
import { showToast } from "@/src/stores/toast";
import type { DeletedNote, Note } from "@/src/types/note";
import { t } from "@/src/utils/i18n";
import { shortName } from "@/src/utils/lines";
import { inBackground } from "@/src/utils/logger";

import { listKey, recordKey } from "./cache";
import { usePagedRows, type PagedRows } from "./usePagedRows";
import { useOpeningQuery, useShownQuery } from "./useReads";
import { useTapWrite, useWrite, type Write } from "./useWrite";

const { notes } = repository;

export function useDeletedNotes(): PagedRows<DeletedNote> {
  return usePagedRows("deletedNotes", "all", (_, range) => notes.listDeleted(range));
}

export function useHasDeletedNotes(): boolean {
  const first = useShownQuery(listKey("deletedNotes", "first"), () =>
    notes.listDeleted({ size: 1 }),
  );
  return first.data?.rows.length === 1;
}

export function useDeletedNote(id: string): UseQueryResult<Note | null> {
  return useOpeningQuery(recordKey("deletedNotes", id), () => notes.getDeleted(id));
}

/** The write of both Undo and Restore. */
export async function restoreNote(id: string): Promise<void> {
  markSaved("notes", await notes.restore(id));
}

export function useNoteRestore(): (note: DeletedNote) => void {
  return useTapWrite(
    ({ id }: DeletedNote) => restoreNote(id),
    (_, { heading }) => showToast(t("deletedNotes.restored", { name: shortName(heading) })),
  );
}

export function useDeleteForever(): Write<string> {
  return useWrite(notes.deleteForever);
}

async function deleteExpired(): Promise<void> {
  if (await notes.hasExpired()) await notes.deleteExpired();
}

/** Deletes for good the notes that have had their time, at launch and on each new day. */
export function useNoteExpiry(): void {
  const today = useToday();
  useEffect(() => inBackground("task", deleteExpired()), [today]);
}
