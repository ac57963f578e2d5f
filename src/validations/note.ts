import * as z from "zod/mini";

import type { NoteField } from "@/src/types/note";
import { t } from "@/src/utils/i18n";
import { isBlankNote } from "@/src/utils/noteText";

import { textInput, textProblem } from "./fields";

export const NOTE_LIMITS: Record<NoteField, number> = { title: 100, body: 20_000 };

function exactText(field: NoteField): z.ZodMiniType<string, string | null> {
  return textInput<string>((text) => {
    const message = textProblem(text, NOTE_LIMITS[field]);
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
