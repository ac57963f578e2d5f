import type { NoteInput, NoteSummary } from "@/src/types/note";

import { splitClusters } from "./fold";
import { markMatches } from "./search";

// More than a row can show on a tablet.
const LINE = /\S[^\n\r\u2028\u2029]{0,159}/u;
const CLUSTERS_BEFORE_MATCH = 16;

type NoteText = Pick<NoteInput, "title" | "body">;

export function isBlankNote({ title, body }: NoteText): boolean {
  return !/\S/.test(title) && !/\S/.test(body);
}

function firstLine(text: string): string {
  return LINE.exec(text)?.[0].trimEnd() ?? "";
}

/** The two lines of a note's row. Without a title, the body's first line stands in. */
export function leadingLines({ title, body }: NoteText): Pick<NoteSummary, "heading" | "preview"> {
  if (/\S/.test(title)) return { heading: title.trim(), preview: firstLine(body) };
  return { heading: firstLine(body), preview: firstLine(body.trimStart().replace(/.*/, "")) };
}

/**
 * The line of `excerpt` on which a word first matches, from shortly before the match.
 * `cutAtStart` says that the excerpt begins somewhere inside the body.
 */
export function matchingPassage(excerpt: string, words: string[], cutAtStart: boolean): string {
  const runs = markMatches(excerpt, words);
  const matchAt = runs[0]?.matched ? 0 : (runs[0]?.text.length ?? 0);
  if (matchAt === excerpt.length) return "";
  const lines = excerpt.slice(0, matchAt).split(/[\n\r\u2028\u2029]/);
  const before = splitClusters((lines[lines.length - 1] as string).trimStart());
  const isCut = before.length > CLUSTERS_BEFORE_MATCH || (cutAtStart && lines.length === 1);
  const lead = before.slice(-CLUSTERS_BEFORE_MATCH).join("");
  const rest = firstLine(excerpt.slice(matchAt));
  return isCut ? `…${lead.replace(/^\S*\s+/, "")}${rest}` : lead + rest;
}

/** A row shows the passage, unless there is none or its heading is that very line. */
export function previewWithPassage(
  row: Pick<NoteSummary, "heading" | "preview">,
  passage: string,
): string {
  return passage === "" || passage === row.heading ? row.preview : passage;
}
