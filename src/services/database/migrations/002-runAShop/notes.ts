import type { NoteText } from "@/src/types/note";
import { leadingLines, wordsOfNote } from "@/src/utils/noteText";

import type { Connection } from "../../connection";
import { rederive } from "../rederive";

const SCHEMA = `
ALTER TABLE notes DROP COLUMN anchors;

CREATE TABLE kept_notes (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  deleted_at TEXT,
  pinned INTEGER NOT NULL CHECK (pinned IN (0, 1)),
  edit_order INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  title TEXT NOT NULL CHECK (length(title) <= 100),
  heading TEXT NOT NULL CHECK (heading <> ''),
  preview TEXT NOT NULL,
  body TEXT NOT NULL CHECK (length(body) <= 20000)
) STRICT;
CREATE INDEX kept_notes_by_deletion ON kept_notes (deleted_at);
`;

// Release 1.0 stored notes of only invisible characters. They have no heading, which the table refuses.
const BLANK = " ";

export async function migrateNotes(connection: Connection): Promise<void> {
  await rederive<NoteText>(connection, {
    table: "notes",
    sources: ["title", "body"],
    rowsPerBatch: 200,
    derive(note) {
      const { heading, preview } = leadingLines(note);
      return { heading: heading || BLANK, preview, search_text: wordsOfNote(note) };
    },
  });
  await connection.runAsync("DELETE FROM notes WHERE heading = ?", [BLANK]);
  await connection.execAsync(SCHEMA);
}
