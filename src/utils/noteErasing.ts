// Tells erasing from editing, key by key, so that an emptied note can be kept as it stood before.
import type { NoteField, NoteText } from "@/src/types/note";

import { isBlank } from "./characters";
import { isBlankNote, isSameText, joinedText } from "./noteText";

// A finger that misses Backspace types no more than this.
const LONGEST_SLIP = 2;

export interface Editing {
  text: NoteText;
  /** The text before the erasing began. Null when nothing is being erased. */
  whole: NoteText | null;
  /** Characters typed since the last one was erased. */
  typed: number;
  /** This erasing has left the note blank at some point. */
  wasEmptied: boolean;
  /** Emptied texts that the owner went on to write something else in place of. */
  replaced: NoteText[];
}

export function startEditing({ title, body }: NoteText, whole: NoteText | null = null): Editing {
  return { text: { title, body }, whole, typed: 0, wasEmptied: false, replaced: [] };
}

function isScrap(text: NoteText, whole: NoteText): boolean {
  return joinedText(text).length < joinedText(whole).length / 2;
}

/** What Recently deleted keeps. To delete a mostly erased note is to finish erasing it. */
export function textToKeep(text: NoteText, whole: NoteText | null): NoteText {
  return whole && isScrap(text, whole) ? whole : text;
}

/** The erasing is over, and what is left is the note. */
export function endErasing(editing: Editing): Editing {
  const { text, whole, wasEmptied, replaced } = editing;
  if (!whole || isBlankNote(text)) return editing;
  // A single word that is rubbed out and written again is a false start, and not a lost note.
  const isLost = wasEmptied && /\S\s+\S/.test(joinedText(whole)) && !isSameText(text, whole);
  return { ...startEditing(text), replaced: isLost ? [...replaced, whole] : replaced };
}

/** What one edit put in: the new text without the start and the end that it shares with the old. */
function insertedText(old: string, text: string): string {
  const shared = Math.min(old.length, text.length);
  let [start, end] = [0, 0];
  while (start < shared && old[start] === text[start]) start++;
  while (end < shared - start && old[old.length - 1 - end] === text[text.length - 1 - end]) end++;
  return text.slice(start, text.length - end);
}

export function afterEdit(editing: Editing, field: NoteField, value: string): Editing {
  const old = editing.text[field];
  const text = { ...editing.text, [field]: value };
  const inserted = insertedText(old, value);
  const erases = value.length - inserted.length < old.length && !isBlankNote(editing.text);
  const whole = editing.whole ?? (erases ? editing.text : null);
  if (!whole) return { ...editing, text };

  const typed = isBlank(inserted) ? 0 : editing.typed + inserted.length;
  const wasEmptied = editing.wasEmptied || isBlankNote(text);
  const next = { ...editing, text, whole, typed, wasEmptied };
  const goesOn = typed === 0 || (typed <= LONGEST_SLIP && isScrap(text, whole));
  return goesOn ? next : endErasing(next);
}

/** Without what did not fit of the `shown` text, and without the erasing that made room for it. */
export function beforeOverfilling({ text, whole }: Editing, shown: NoteText): NoteText {
  const kept = (field: NoteField): string =>
    whole && (shown[field] !== text[field] || isBlank(text[field])) ? whole[field] : text[field];
  return { title: kept("title"), body: kept("body") };
}
