import type { Note, NoteFilter, NoteInput, NoteSummary } from "@/src/types/note";
import type { Page, PageRange } from "@/src/types/paging";
import { leadingLines, matchingPassage, previewWithPassage } from "@/src/utils/noteText";
import { searchWords } from "@/src/utils/search";
import { accept } from "@/src/validations/fields";
import { noteSchema } from "@/src/validations/note";

import type { Sql } from "../database/connection";

import { excerptColumn, searchColumns } from "./noteExcerpts";
import { matching, readPage, type ListQuery } from "./paging";
import { selectRecords } from "./records";
import { deleteRow, insertRow, mustExist, timestamp, updateRow } from "./rows";

type Stored<Row> = Omit<Row, "pinned"> & { pinned: number };
type SummaryRow = Stored<NoteSummary> & { excerpt: string };

const STATE = { id: "id", pinned: "pinned", updatedAt: "updated_at", editOrder: "edit_order" };

function listQuery({ pinnedOnly, search }: NoteFilter, words: string[]): ListQuery<SummaryRow> {
  const excerpt = words.length > 0 ? excerptColumn(words) : "''";
  const where = matching("search_text", search);
  return {
    fields: { ...STATE, heading: "heading", preview: "preview", excerpt },
    from: "notes",
    where: pinnedOnly ? [["pinned"], ...where] : where,
    order: ["edit_order", "seq"],
    descending: true,
  };
}

function toSummary({ excerpt, ...row }: SummaryRow, words: string[]): NoteSummary {
  const passage = matchingPassage(excerpt.slice(1), words, excerpt.startsWith("1"));
  return { ...row, pinned: row.pinned === 1, preview: previewWithPassage(row, passage) };
}

async function findNote(sql: Sql, id: string): Promise<Note | null> {
  const fields = { ...STATE, title: "title", body: "body", createdAt: "created_at" };
  const [row] = await selectRecords<Stored<Note>>(sql, fields, ["FROM notes WHERE id = ?", id]);
  return row ? { ...row, pinned: row.pinned === 1 } : null;
}

async function nextEditOrder(sql: Sql): Promise<number> {
  const row = await sql.getFirstAsync<{ last: number | null }>(
    "SELECT max(edit_order) AS last FROM notes",
    [],
  );
  // Following the clock keeps a deleted note's place free for its Undo.
  return Math.max((row?.last ?? 0) + 1, Date.now());
}

async function replaceNote(sql: Sql, note: Note): Promise<void> {
  await deleteRow(sql, "notes", note.id);
  await insertRow(sql, "notes", {
    id: note.id,
    title: note.title,
    body: note.body,
    pinned: Number(note.pinned),
    created_at: note.createdAt,
    updated_at: note.updatedAt,
    edit_order: note.editOrder,
    ...leadingLines(note),
    ...searchColumns(note.title, note.body),
  });
}

async function pin(sql: Sql, note: Note, pinned: boolean): Promise<Note> {
  await updateRow(sql, "notes", note.id, { pinned: Number(pinned) });
  return { ...note, pinned };
}

async function listNotes(
  sql: Sql,
  filter: NoteFilter,
  range?: PageRange,
): Promise<Page<NoteSummary>> {
  const words = searchWords(filter.search);
  const page = await readPage(sql, listQuery(filter, words), range);
  return { ...page, rows: page.rows.map((row) => toSummary(row, words)) };
}

/** Inserts or updates. Only a change of text moves the edit date and the note's place. */
async function saveNote(sql: Sql, input: NoteInput): Promise<Note> {
  const edit = accept(noteSchema, input);
  const stored = await findNote(sql, edit.id);
  if (stored?.title === edit.title && stored.body === edit.body) {
    return pin(sql, stored, edit.pinned);
  }
  const updatedAt = timestamp();
  const createdAt = stored?.createdAt ?? updatedAt;
  const note = { ...edit, createdAt, updatedAt, editOrder: await nextEditOrder(sql) };
  await replaceNote(sql, note);
  return note;
}

async function setPinned(sql: Sql, id: string, pinned: boolean): Promise<Note> {
  return pin(sql, mustExist(await findNote(sql, id), "note"), pinned);
}

/** Resolves to what was deleted, for `restore`. */
async function deleteNote(sql: Sql, id: string): Promise<Note | null> {
  const note = await findNote(sql, id);
  await deleteRow(sql, "notes", id);
  return note;
}

export const noteSteps = {
  reads: { list: listNotes, get: findNote },
  writes: { save: saveNote, setPinned, delete: deleteNote, restore: replaceNote },
};
