import type { Note, NoteFilter, NoteInput, NoteSummary } from "@/src/types/note";
import type { Cursor, Page } from "@/src/types/paging";
import { leadingLines, matchingPassage, previewWithPassage } from "@/src/utils/noteText";
import { searchWords } from "@/src/utils/search";
import { accept } from "@/src/validations/fields";
import { noteSchema } from "@/src/validations/note";

import type { Sql } from "../database/connection";

import { excerptColumn, searchColumns } from "./noteExcerpts";
import { matching, readPage, type ListQuery } from "./paging";
import {
  deleteRow,
  insertRow,
  mustExist,
  timestamp,
  updateRow,
  type RepositoryContext,
} from "./rows";

export interface NoteRepository {
  list(filter: NoteFilter, cursor: Cursor | null): Promise<Page<NoteSummary>>;
  get(id: string): Promise<Note | null>;
  /** Inserts or updates. Only a change of text moves the edit date and the note's place. */
  save(input: NoteInput): Promise<Note>;
  setPinned(id: string, pinned: boolean): Promise<Note>;
  /** Resolves to what was deleted, for `restore`. */
  delete(id: string): Promise<Note | null>;
  restore(note: Note): Promise<void>;
}

type Stored<Row> = Omit<Row, "pinned"> & { pinned: number };
type SummaryRow = Stored<NoteSummary> & { excerpt: string };

const STATE = "id, pinned, updated_at AS updatedAt, edit_order AS editOrder";

function listQuery({ pinnedOnly, search }: NoteFilter, words: string[]): ListQuery {
  const [excerpt, ...params] = words.length > 0 ? excerptColumn(words) : ["'' AS excerpt"];
  const where = matching("search_text", search);
  return {
    select: [`${STATE}, heading, preview, ${excerpt}`, ...params],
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
  const row = await sql.getFirstAsync<Stored<Note>>(
    `SELECT ${STATE}, title, body, created_at AS createdAt FROM notes WHERE id = ?`,
    [id],
  );
  return row && { ...row, pinned: row.pinned === 1 };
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

export function createNoteRepository({ database }: RepositoryContext): NoteRepository {
  return {
    list: (filter, cursor) =>
      database.read(async (sql) => {
        const words = searchWords(filter.search);
        const page = await readPage<SummaryRow>(sql, listQuery(filter, words), cursor);
        return { ...page, rows: page.rows.map((row) => toSummary(row, words)) };
      }),

    get: (id) => database.read((sql) => findNote(sql, id)),

    save: (input) =>
      database.write(async (sql) => {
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
      }),

    setPinned: (id, pinned) =>
      database.write(async (sql) => pin(sql, mustExist(await findNote(sql, id), "note"), pinned)),

    delete: (id) =>
      database.write(async (sql) => {
        const note = await findNote(sql, id);
        await deleteRow(sql, "notes", id);
        return note;
      }),

    restore: (note) => database.write((sql) => replaceNote(sql, note)),
  };
}
