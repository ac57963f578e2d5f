import type { UseQueryResult } from "@tanstack/react-query";

import { repository } from "@/src/services/repository";
import { offerUndo, withdrawUndo } from "@/src/stores/toast";
import type {
  Entry,
  EntryFilter,
  EntryLine,
  EntrySummary,
  HistorySubject,
  LineFilter,
} from "@/src/types/ledger";

import { recordKey } from "./cache";
import { usePagedRows, type PagedRows } from "./usePagedRows";
import { useShownQuery } from "./useReads";
import { useWrite, type Write } from "./useWrite";

const { entries } = repository;

export function useEntryList(filter: EntryFilter): PagedRows<EntrySummary, EntryFilter> {
  return usePagedRows("entries", filter, entries.list);
}

export function useEntry(id: string): UseQueryResult<Entry | null> {
  return useShownQuery(recordKey("entries", id), () => entries.get(id));
}

export function useEntryLines(filter: LineFilter): PagedRows<EntryLine, LineFilter> {
  return usePagedRows("movements", filter, entries.lines);
}

export function useSubjectName(subject: HistorySubject): UseQueryResult<string | null> {
  return useShownQuery(recordKey("subjects", subject), () => entries.subjectName(subject));
}

/** Takes the entry's id. */
export function useUndoEntry(): Write<string> {
  return useWrite(entries.undo, withdrawUndo);
}

export function offerEntryUndo(message: string, entryId: string): void {
  offerUndo({ message, undo: () => entries.undo(entryId) });
}
