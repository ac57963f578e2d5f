import {
  type DeletedNote,
  type NoteFilter,
  type NoteSummary,
  type NoteText,
} from "@/src/types/note";
import type { Cursor, Page, PageRange } from "@/src/types/paging";
import { isBlank } from "@/src/utils/characters";
import { matchingPassage } from "@/src/utils/noteText";
import { searchWords } from "@/src/utils/search";

import type { Sql } from "../database/connection";

import { expiryLine } from "./notePurge";
import { matching, readPage } from "./paging";
import { selectRecords, type Clause } from "./records";

const NOTES_PER_TURN = 500;

export const IS_PINNED = "json(iif(pinned, 'true', 'false'))";
const ROW = { id: "id", pinned: IS_PINNED, heading: "heading", preview: "preview" };

type ListedNote = Omit<NoteSummary, "hasTitle"> & NoteText;

/** A row shows the passage that matches, unless its heading is that very line. */
function toSummary({ title, body, ...row }: ListedNote, words: string[]): NoteSummary {
  const passage = matchingPassage(body, words);
  const preview = passage && !passage.startsWith(row.heading) ? passage : row.preview;
  return { ...row, preview, hasTitle: !isBlank(title) };
}

export async function listNotes(
  sql: Sql,
  { pinnedOnly, search }: NoteFilter,
  range: PageRange & { until?: Cursor } = {},
): Promise<Page<NoteSummary>> {
  const words = searchWords(search);
  const body = words.length > 0 ? "body" : "''";
  const fields = { ...ROW, updatedAt: "updated_at", title: "title", body };
  const where = matching("search_text", search);
  if (pinnedOnly) where.push(["pinned"]);
  if (range.until) where.push(["(edit_order, seq) >= (?, ?)", ...range.until]);
  const query = { fields, from: "notes", where, order: ["edit_order", "seq"], descending: true };
  const page = await readPage<ListedNote>(sql, query, range);
  return { ...page, rows: page.rows.map((row) => toSummary(row, words)) };
}

/** Like `listNotes`, but it looks at only so many notes, so a short page can have a next one. */
export async function listSomeNotes(
  sql: Sql,
  filter: NoteFilter,
  range: PageRange,
): Promise<Page<NoteSummary>> {
  const [isLater, ...after]: Clause = range.after
    ? ["(edit_order, seq) < (?, ?)", ...range.after]
    : ["1"];
  const [last] = await selectRecords<{ cursor: Cursor }>(
    sql,
    { cursor: "json_array(CAST(edit_order AS TEXT), CAST(seq AS TEXT))" },
    [
      `FROM notes WHERE ${isLater} ORDER BY edit_order DESC, seq DESC
       LIMIT 1 OFFSET ${NOTES_PER_TURN - 1}`,
      ...after,
    ],
  );
  const page = await listNotes(sql, filter, { ...range, until: last?.cursor });
  return { ...page, next: page.next ?? last?.cursor ?? null };
}

export function listDeletedNotes(sql: Sql, range?: PageRange): Promise<Page<DeletedNote>> {
  const fields = { ...ROW, deletedAt: "deleted_at" };
  const where: Clause[] = [["deleted_at > ?", expiryLine()]];
  const query = { fields, from: "kept_notes", where, order: ["deleted_at", "seq"] };
  return readPage<DeletedNote>(sql, { ...query, descending: true }, range);
}
