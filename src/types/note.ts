export type NoteField = "title" | "body";

export interface NoteInput {
  id: string;
  title: string;
  body: string;
  pinned: boolean;
}

export interface Note extends NoteInput {
  createdAt: string;
  updatedAt: string;
  /** Rises with every edit, even when the clock is set back. */
  editOrder: number;
}

export interface NoteSummary extends Pick<Note, "id" | "pinned" | "updatedAt" | "editOrder"> {
  heading: string;
  /** The next line of the body or, in a search, the passage that matches. */
  preview: string;
}

export interface NoteFilter {
  pinnedOnly: boolean;
  search: string;
}
