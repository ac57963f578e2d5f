/** Direction marks, zero-width characters and soft hyphens, which come along with a paste. */
export const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Every hyphen, dash and minus sign other than the ASCII one. */
const DASHES = /[\u2010-\u2015\u2212]/g;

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

// Arabic, Persian, Devanagari, Bengali and Thai number pads.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]/g;
const ZEROS = [0x0e50, 0x09e6, 0x0966, 0x06f0, 0x0660];

function asciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - (ZEROS.find((zero) => zero <= code) as number));
}

/** A typed or pasted number with ASCII digits, spaces and hyphens, and nothing invisible. */
export function plainNumberText(text: string): string {
  return text
    .replace(INVISIBLE, "")
    .replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize("NFKC"))
    .replace(OTHER_DIGITS, asciiDigit)
    .replace(DASHES, "-")
    .replace(/\s/g, " ")
    .trim();
}
