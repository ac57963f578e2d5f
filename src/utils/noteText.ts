import type { NoteLines, NoteText, TextRange } from "@/src/types/note";

import { isBlank } from "./characters";
import { fold, splitClusters } from "./fold";
import { markMatches } from "./search";

const LINE_BREAK = /[\n\r\u2028\u2029]/;
// More than a row can show on a tablet.
const ROW_OF_TEXT = /.{0,160}/u;
// It ends at a space, so no search word lies across two pieces.
const PIECE = /[\s\S]{1,200}[^ \n]*/g;
const CLUSTERS_BEFORE_MATCH = 16;

export function isBlankNote({ title, body }: NoteText): boolean {
  return isBlank(title) && isBlank(body);
}

export function isSameText(one: NoteText | null, other: NoteText | null): boolean {
  return one?.title === other?.title && one?.body === other?.body;
}

/** The title and the body as one text. */
export function joinedText({ title, body }: NoteText): string {
  return [title, body].filter((part) => !isBlank(part)).join("\n\n");
}

function rowOf(text = ""): string {
  return ROW_OF_TEXT.exec(text.trimStart())?.[0].trimEnd() ?? "";
}

/** Without a title, the body's first line stands in. */
export function leadingLines({ title, body }: NoteText): NoteLines {
  const lines = [title.split(LINE_BREAK).join(" "), ...body.split(LINE_BREAK)];
  const [first, second] = lines.filter((line) => !isBlank(line));
  return { heading: rowOf(first), preview: rowOf(second) };
}

/** Each word once: a search word holds no space, so it finds the same notes in much less text. */
export function wordsOfNote(text: NoteText): string {
  return [...new Set(fold(joinedText(text)).split(/\s+/))].join(" ");
}

/** Goes piece by piece, since folding is slow and the text after the match needs none. */
export function firstMatch(text: string, words: string[]): TextRange | null {
  if (words.length === 0) return null;
  for (const { 0: piece, index } of text.matchAll(PIECE)) {
    const folded = fold(piece);
    if (!words.some((word) => folded.includes(word))) continue;
    let start = index;
    for (const run of markMatches(piece, words)) {
      if (run.matched) return { start, end: start + run.text.length };
      start += run.text.length;
    }
  }
  return null;
}

/** The line on which a word first matches, from shortly before the match. */
export function matchingPassage(text: string, words: string[]): string | null {
  const match = firstMatch(text, words);
  if (!match) return null;
  const line = text.slice(0, match.start).split(LINE_BREAK).pop() as string;
  const before = splitClusters(line.trimStart());
  const lead = before.slice(-CLUSTERS_BEFORE_MATCH).join("");
  const rest = rowOf(text.slice(match.start));
  const isCut = before.length > CLUSTERS_BEFORE_MATCH;
  return isCut ? `…${lead.replace(/^\S*\s+/, "")}${rest}` : lead + rest;
}
