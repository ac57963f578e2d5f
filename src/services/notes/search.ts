import type { NoteFilter, NoteSummary } from "@/src/types/note";
import { PAGE_SIZE, type Page, type PageRange } from "@/src/types/paging";

import type { Repository } from "../repository/repository";

/**
 * A page of notes. A search goes through them in short turns on the database's queue, so that
 * other reads and writes get theirs in between, and stops once a later key has overtaken it.
 */
export async function findNotes(
  { notes }: Repository,
  filter: NoteFilter,
  range: PageRange = {},
): Promise<Page<NoteSummary>> {
  if (filter.search === "" || range.id) return notes.list(filter, range);
  const { size = PAGE_SIZE, signal } = range;
  const rows: NoteSummary[] = [];
  let next = range.after ?? null;
  do {
    const page = await notes.listSome(filter, { after: next, size: size - rows.length, signal });
    rows.push(...page.rows);
    next = page.next;
  } while (next && rows.length < size && !signal?.aborted);
  return { rows, next };
}
