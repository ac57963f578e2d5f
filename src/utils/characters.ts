/**
 * What comes along unseen with a paste or a scan: control codes, soft hyphens, direction marks,
 * zero-width characters, fillers and variation selectors.
 */
export const INVISIBLE =
  /[\x01-\x08\x0e-\x1f\x7f-\x9f\u00ad\u034f\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufe00-\ufe0f\ufeff\uffa0]/g;

/** Whether the text has nothing to see. */
export function isBlank(text: string): boolean {
  return !/[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);
}

/**
 * Puts a NUL wherever text cannot be stored: SQLite ends text at a NUL, and UTF-8 has no form for
 * half of a surrogate pair. No `u` flag: compiled for a phone, it also takes the character before.
 */
export function markUnstorable(text: string): string {
  return text.replace(
    /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g,
    (_, pair?: string) => pair || "\0",
  );
}

/** Counts code points, as SQLite does, without building an array of them. */
export function countCharacters(text: string): number {
  const pair = /[\ud800-\udbff][\udc00-\udfff]/g;
  let count = text.length;
  while (pair.test(text)) count--;
  return count;
}

const FULL_WIDTH = /[\uff01-\uff5e\uffe0-\uffe6]/g;
const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;
const DASHES = /[\u2010-\u2015\u2043\u2212\ufe58\ufe63]/g;
const SINGLE_QUOTES = /[‘’‚‛‹›ʻʼ′`´]/g;
const DOUBLE_QUOTES = /[“”„‟«»″]/g;

/** Unicode keeps the digits of every script in runs from 0 to 9. */
function asciiDigit(digit: string): string {
  const code = digit.codePointAt(0) as number;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

/** Text as a plain keyboard types it: ASCII digits, dashes and quotes, and nothing invisible. */
export function plainCharacters(text: string): string {
  if (!/[^ -_a-~]/.test(text)) return text;
  return text
    .replace(INVISIBLE, "")
    .replace(FULL_WIDTH, (wide) => wide.normalize("NFKC"))
    .replace(OTHER_DIGITS, asciiDigit)
    .replace(DASHES, "-")
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .replace(/\u066b/g, ".") // Arabic decimal mark
    .replace(/\u066c/g, "'"); // Arabic thousands mark
}

/** A typed or pasted number in plain characters and plain spaces. */
export function plainNumberText(text: string): string {
  return plainCharacters(text).replace(/\s/g, " ").trim();
}
