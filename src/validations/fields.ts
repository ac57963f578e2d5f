import * as z from "zod/mini";

import { countCharacters, isBlank, markUnstorable } from "@/src/utils/characters";
import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";

export type Checked<Value> = { value: Value } | { message: string };

/** A schema for a text input, from a function that reads it or says what is wrong. */
export function textInput<Value>(
  read: (text: string) => Checked<Value>,
): z.ZodMiniType<Value, string | null> {
  return z.pipe(
    z.nullable(z.string()),
    z.transform((text, context) => {
      const checked = read(text ?? "");
      if ("value" in checked) return checked.value;
      context.issues.push({ code: "custom", message: checked.message, input: text });
      return z.NEVER;
    }),
  );
}

/** Why this text cannot be stored exactly as it is, if there is a reason. */
export function textProblem(text: string, limit: number): string | null {
  const over = text.length > limit ? countCharacters(text) - limit : 0;
  if (over > 0) return t("invalid.tooLong", { count: over, limit });
  const at = markUnstorable(text).indexOf("\0");
  if (at < 0) return null;
  const position = countCharacters(text.slice(0, at)) + 1;
  return t(text[at] === "\0" ? "invalid.nul" : "invalid.brokenCharacter", { position });
}

/** Trims the text. Text with nothing to see is null. */
export function readText(typed: string, limit: number): Checked<string | null> {
  const text = typed.trim();
  const message = textProblem(text, limit);
  if (message) return { message };
  return { value: isBlank(text) ? null : text };
}

export function optionalText(limit: number): z.ZodMiniType<string | null, string | null> {
  return textInput((typed) => readText(typed, limit));
}

export function requiredName(limit: number): z.ZodMiniType<string, string | null> {
  return textInput<string>((typed) => {
    const checked = readText(typed, limit);
    if ("message" in checked) return checked;
    return checked.value === null
      ? { message: t("invalid.nameMissing") }
      : { value: checked.value };
  });
}

export function wholeNumber(max: number): z.ZodMiniType<number, number> {
  const error = (): string => t("invalid.wholeNumber", { max });
  return z.int({ error }).check(z.gte(0, { error }), z.lte(max, { error }));
}

/** The input in its stored form, or a Refusal that names the first thing wrong with it. */
export function accept<Value>(schema: z.ZodMiniType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal("invalid", issue?.message ?? "", issue?.path.join("."));
}
