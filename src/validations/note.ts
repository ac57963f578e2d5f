import * as z from "zod/mini";

import type { NoteField, NoteText } from "@/src/types/note";
import { t } from "@/src/utils/i18n";
import { isBlankNote, joinedText } from "@/src/utils/noteText";

import { textInput, textProblem } from "./fields";

export const NOTE_LIMITS: Record<NoteField, number> = { title: 100, body: 20_000 };

export function fieldProblem(field: NoteField, text: string): string | null {
  return textProblem(text, NOTE_LIMITS[field]);
}

/** The note with its unfit title at the top of its body, if it can be stored that way. */
export function withTitleInBody(text: NoteText): NoteText | null {
  if (!fieldProblem("title", text.title)) return null;
  const body = joinedText(text);
  return fieldProblem("body", body) ? null : { title: "", body };
}

function exactText(field: NoteField): z.ZodMiniType<string, string | null> {
  return textInput<string>((text) => {
    const message = fieldProblem(field, text);
    return message ? { message } : { value: text };
  });
}

export const noteSchema = z
  .object({
    id: z.string(),
    title: exactText("title"),
    body: exactText("body"),
    pinned: z.boolean(),
  })
  .check(z.refine((note) => !isBlankNote(note), { error: () => t("invalid.blankNote") }));
