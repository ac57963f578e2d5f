// Keys made here are stored. Changing how they are made needs a migration that rebuilds them.
import { INVISIBLE } from "./characters";

// A character with what attaches to it: marks, Hangul vowels and finals, half-width voicing marks.
const CLUSTER = /[\s\S][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;
const ACCENTED = /([a-z\u00c0-\u024f\u0370-\u052f])\p{M}+/gu;
const VARIATION_SELECTORS = /[\ufe00-\ufe0f]/g;
const SINGLE_QUOTES = /[‘’‚‛‹›ʼ′`´]/g;
const DOUBLE_QUOTES = /[“”„‟«»″]/g;
const PLAIN_LETTERS: Record<string, string> = { ł: "l", ø: "o", đ: "d", ı: "i", ß: "ss", ς: "σ" };

const foldedClusters = new Map<string, string>();

export function splitClusters(text: string): string[] {
  return text.match(CLUSTER) ?? [];
}

/** Folding cluster by cluster lets a match be traced back to the characters that it came from. */
export function foldCluster(cluster: string): string {
  let folded = foldedClusters.get(cluster);
  if (folded === undefined) {
    folded = cluster
      .replace(INVISIBLE, "")
      .replace(VARIATION_SELECTORS, "")
      .replace(SINGLE_QUOTES, "'")
      .replace(DOUBLE_QUOTES, '"')
      .normalize("NFKD")
      .toLowerCase()
      .replace(ACCENTED, "$1")
      .replace(/[łøđıßς]/g, (letter) => PLAIN_LETTERS[letter] as string)
      .normalize("NFC");
    foldedClusters.set(cluster, folded);
  }
  return folded;
}

/** Text without case, accents or the style of its quotes. */
export function fold(text: string): string {
  return splitClusters(text).map(foldCluster).join("");
}

/** Equal for names that differ only in case or spacing. Accents still tell names apart. */
export function uniqueKey(text: string): string {
  // Lower, upper, lower: ẞ, ß and SS only meet that way.
  const caseless = text.normalize("NFD").toLowerCase().toUpperCase().toLowerCase();
  return caseless
    .replace(INVISIBLE, "")
    .replace(/i\u0307/g, "i")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
}

/** Sorts bytewise in natural order: each number is prefixed with its length. */
export function sortKey(text: string): string {
  return fold(text)
    .replace(/\s+/g, " ")
    .replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(3, "0") + digits);
}
