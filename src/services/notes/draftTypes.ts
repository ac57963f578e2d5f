import type { StoreApi } from "zustand/vanilla";

import type { Note, NoteField, NoteInput, NoteText } from "@/src/types/note";

/**
 * "blank" never had text, and "emptied" is in Recently deleted. "unfit" has text on screen that
 * cannot be stored.
 */
export type DraftStatus = "blank" | "emptied" | "saving" | "saved" | "failed" | "unfit";

export interface DraftState {
  /** What the fields show, whether or not it fits. */
  shown: NoteText;
  /** Rises when the draft, and not the owner, changes `shown`. */
  rewrites: number;
  edits: number;
  status: DraftStatus;
  pinned: boolean;
  /** Why the last write failed, until one succeeds. */
  failure: string | null;
  updatedAt: string | null;
}

export interface NoteWriter {
  newId(): string;
  save(note: NoteInput, whole: NoteText | null): Promise<Note>;
  /** Moves a note to Recently deleted as it is stored. */
  delete(id: string): Promise<Note | null>;
  /** Moves it there with this text. */
  deleteAs(note: NoteInput): Promise<Note>;
  /** The editor is done, and has left its note in Recently deleted. */
  onDeleted(note: NoteInput): void;
}

/** Methods that resolve to a boolean say whether their write, if they needed one, succeeded. */
export interface NoteDraft {
  state: StoreApi<DraftState>;
  type(field: NoteField, text: string): void;
  togglePin(): Promise<boolean>;
  /** What the note is left with if the text that does not fit is discarded. */
  textWithoutUnfit(): NoteText;
  /** Puts text that fits in place of all that is shown. */
  rewrite(text: NoteText): void;
  /** Stores the latest text that fits. A note that was emptied goes to Recently deleted. */
  flush(): Promise<boolean>;
  /** The same for leaving, after which a shortened note stays shortened. */
  finish(): Promise<boolean>;
  delete(): Promise<boolean>;
  /** Gives up whatever is not stored yet. */
  abandon(): void;
}
