// `notes` holds the notes in the list. `kept_notes` holds those in Recently deleted and, with no
// `deleted_at`, the whole text of each listed note that is being erased.
import type { Note, NoteInput, NoteText, OpenedNote } from "@/src/types/note";
import { textToKeep } from "@/src/utils/noteErasing";
import { isSameText, leadingLines, wordsOfNote } from "@/src/utils/noteText";
import { accept } from "@/src/validations/fields";
import { noteSchema } from "@/src/validations/note";

import type { Sql } from "../database/connection";

import { IS_PINNED, listDeletedNotes, listNotes, listSomeNotes } from "./noteLists";
import { deleteExpired, deleteForever, hasExpired } from "./notePurge";
import { selectRecords } from "./records";
import { deleteRow, insertRow, mustExist, timestamp, updateRow, type Columns } from "./rows";

const FIELDS = {
  id: "id",
  title: "title",
  body: "body",
  pinned: IS_PINNED,
  createdAt: "created_at",
  updatedAt: "updated_at",
  editOrder: "edit_order",
};

function columnsOf(note: Note): Columns {
  return {
    id: note.id,
    title: note.title,
    body: note.body,
    pinned: Number(note.pinned),
    created_at: note.createdAt,
    updated_at: note.updatedAt,
    edit_order: note.editOrder,
    ...leadingLines(note),
  };
}

function putInList(sql: Sql, note: Note): Promise<void> {
  return insertRow(sql, "notes", { ...columnsOf(note), search_text: wordsOfNote(note) });
}

function keep(sql: Sql, note: Note, deletedAt: string | null): Promise<void> {
  return insertRow(sql, "kept_notes", { ...columnsOf(note), deleted_at: deletedAt });
}

async function findIn(sql: Sql, table: "notes" | "kept_notes", id: string): Promise<Note | null> {
  const [note] = await selectRecords<Note>(sql, FIELDS, [`FROM ${table} WHERE id = ?`, id]);
  return note ?? null;
}

/** Removes whatever is stored of a note, and resolves to it. */
async function takeVersions(sql: Sql, id: string): Promise<Note[]> {
  const versions: Note[] = [];
  for (const table of ["notes", "kept_notes"] as const) {
    const note = await findIn(sql, table, id);
    if (!note) continue;
    versions.push(note);
    await deleteRow(sql, table, id);
  }
  return versions;
}

async function nextEditOrder(sql: Sql): Promise<number> {
  const row = await sql.getFirstAsync<{ last: number | null }>(
    "SELECT max(edit_order) AS last FROM notes",
    [],
  );
  // Following the clock keeps a deleted note's place free for its return.
  return Math.max((row?.last ?? 0) + 1, Date.now());
}

/** Only new text gets a new edit date and a new place. */
async function dated(sql: Sql, input: NoteInput, versions: Note[]): Promise<Note> {
  const edit = accept(noteSchema, input);
  const same = versions.find((version) => isSameText(version, edit));
  if (same) return { ...same, ...edit };
  const updatedAt = timestamp();
  const createdAt = versions[0]?.createdAt ?? updatedAt;
  return { ...edit, createdAt, updatedAt, editOrder: await nextEditOrder(sql) };
}

async function openNote(sql: Sql, id: string): Promise<OpenedNote | null> {
  const note = await findIn(sql, "notes", id);
  const kept = await findIn(sql, "kept_notes", id);
  return note && { ...note, whole: kept && { title: kept.title, body: kept.body } };
}

/** Inserts or updates. `whole` is the note's text before the erasing that is under way. */
async function saveNote(sql: Sql, input: NoteInput, whole?: NoteText | null): Promise<Note> {
  const versions = await takeVersions(sql, input.id);
  if (whole) await keep(sql, await dated(sql, { ...input, ...whole }, versions), null);
  const note = await dated(sql, input, versions);
  await putInList(sql, note);
  return note;
}

async function setPinned(sql: Sql, id: string, pinned: boolean): Promise<Note> {
  await updateRow(sql, "notes", id, { pinned: Number(pinned) });
  return mustExist(await findIn(sql, "notes", id), "note");
}

/** Moves a note to Recently deleted with this text, whether or not that was ever stored. */
async function deleteAs(sql: Sql, last: NoteInput): Promise<Note> {
  const note = await dated(sql, last, await takeVersions(sql, last.id));
  await keep(sql, note, timestamp());
  return note;
}

/** Resolves to null if the note had left the list already. */
async function deleteNote(sql: Sql, id: string): Promise<Note | null> {
  const note = await openNote(sql, id);
  return note && deleteAs(sql, { ...note, ...textToKeep(note, note.whole) });
}

/** Brings a note back with its pin, date and place. One that is back already stays as it is. */
async function restoreNote(sql: Sql, id: string): Promise<Note> {
  const listed = await findIn(sql, "notes", id);
  if (listed) return listed;
  const note = mustExist(await findIn(sql, "kept_notes", id), "note");
  await deleteRow(sql, "kept_notes", id);
  await putInList(sql, note);
  return note;
}

export const noteSteps = {
  reads: {
    list: listNotes,
    listSome: listSomeNotes,
    get: openNote,
    listDeleted: listDeletedNotes,
    getDeleted: (sql: Sql, id: string): Promise<Note | null> => findIn(sql, "kept_notes", id),
    hasExpired,
  },
  writes: {
    save: saveNote,
    setPinned,
    delete: deleteNote,
    deleteAs,
    restore: restoreNote,
    deleteForever,
    deleteExpired,
  },
};
