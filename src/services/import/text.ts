// Cleaning text a second time changes nothing, so a stored text can be compared with a file's.
import { decode } from "html-entities";

import { countCharacters, isBlank, markUnstorable } from "@/src/utils/characters";
import { uniqueKey } from "@/src/utils/fold";

import { isGuarded } from "../export/csv";

// Latin words with single spaces, which is most text, need no work.
const NEEDS_CLEANING = /[^ -~\u00c0-\u017f]|^[ ']| $| {2}/;
const CONTROLS = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f-\x9f\u200b\ufeff]/g;
const HTML = /<\/[a-z][a-z\d]*>|<(br|p|img|meta)\b[^<>]*>/i;
const UNSEEN_HTML = /<(script|style)\b[^]*?(<\/\1>|$)|<!--[^]*?(-->|$)/gi;
// WooCommerce writes a line break as \n.
const HTML_BREAKS = /<\/?(br|p|div|li|tr|h\d)\b[^<>]*>|\\n/gi;

function clean(text: string, respace: (text: string) => string): string {
  if (!NEEDS_CLEANING.test(text)) return text;
  const plain = respace(markUnstorable(text).replace(CONTROLS, "")).normalize("NFC").trim();
  if (isBlank(plain)) return "";
  return isGuarded(plain) ? plain.slice(1) : plain;
}

/** Text as it would have been typed on one line. Empty if it has nothing to see. */
export function cleanLine(text: string): string {
  return clean(text, (spaced) => spaced.replace(/\s+/g, " "));
}

/** The same with its line breaks kept. Of a web shop's HTML, only the words are. */
export function cleanProse(text: string): string {
  const prose = clean(text, (spaced) =>
    spaced
      .replace(/\r\n?/g, "\n")
      .replace(/[^\S\n]+/g, " ")
      .replace(/ ?\n ?/g, "\n"),
  );
  if (!HTML.test(prose)) return prose;
  const words = prose
    .replace(UNSEEN_HTML, "")
    .replace(HTML_BREAKS, "\n")
    .replace(/<\/t[dh]>/gi, " ")
    .replace(/<\/?[a-z][^<>]*>/gi, "");
  return cleanProse(decode(words)).replace(/\n+/g, "\n");
}

/** WooCommerce writes a line break as \n, after its carriage return, and a typed \n as \\n. */
export function withWooBreaks(text: string): string {
  return text.replace(/(\\\\n)|\n?\\n/g, (_, typed?: string) => (typed ? "\\n" : "\n"));
}

/** Equal for names that a file means as one: "Acme Ltd." is "acme ltd". */
export function nameKey(name: string): string {
  return uniqueKey(name).replace(/\.$/, "");
}

export function shorten(text: string, limit: number): string {
  if (text.length <= limit || countCharacters(text) <= limit) return text;
  return Array.from(text.slice(0, 2 * limit))
    .slice(0, limit)
    .join("")
    .trimEnd();
}
