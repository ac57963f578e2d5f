export type NoteField = "title" | "body";
export type NoteText = Record<NoteField, string>;

export interface NoteInput extends NoteText {
  id: string;
  pinned: boolean;
}

export interface Note extends NoteInput {
  createdAt: string;
  updatedAt: string;
  /** Rises with every edit, even when the clock is set back. */
  editOrder: number;
}

/** What an editor starts from. */
export interface OpenedNote extends NoteInput {
  /** Null for a new note. */
  updatedAt: string | null;
  /** While text is being erased, the note as it stood before the erasing began. */
  whole: NoteText | null;
}

/** The two lines of a note's row. */
export interface NoteLines {
  heading: string;
  /** The next line of the body or, in a search, the passage that matches. */
  preview: string;
}

export interface NoteSummary extends NoteLines, Pick<Note, "id" | "pinned" | "updatedAt"> {
  hasTitle: boolean;
}

export interface DeletedNote extends NoteLines, Pick<Note, "id" | "pinned"> {
  deletedAt: string;
}

export interface NoteFilter {
  pinnedOnly: boolean;
  search: string;
}

/** Where some text lies, in UTF-16 units, as an input's selection counts. */
export interface TextRange {
  start: number;
  end: number;
}

/** How long a note stays in Recently deleted. */
export const DAYS_KEPT = 30;
