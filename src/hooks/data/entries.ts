import { repository } from "@/src/services/repository";
import { offerUndo, withdrawUndo } from "@/src/stores/toast";

import { useWrite, type Write } from "./useWrite";

const { entries } = repository;

/** Takes the entry's id. */
export function useUndoEntry(): Write<string> {
  return useWrite(entries.undo, withdrawUndo);
}

export function offerEntryUndo(message: string, entryId: string): void {
  offerUndo({ message, undo: () => entries.undo(entryId) });
}
