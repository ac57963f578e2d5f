import { useState } from "react";

import { createNoteDraft, type NoteDraft } from "@/src/services/noteDraft";
import type { Note } from "@/src/types/note";

import { noteWriter } from "./notes";
import { useAutosave } from "./useAutosave";

export type { NoteDraft } from "@/src/services/noteDraft";

export function useNoteDraft(id: string, opened: Note | null): NoteDraft {
  const [draft] = useState(() => createNoteDraft(id, opened, noteWriter));
  useAutosave(draft);
  return draft;
}
