import { splitClusters } from "./fold";

const CLUSTERS_IN_NAME = 40;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Fences off right-to-left text, which would otherwise reverse the numbers and the line around it. */
export function isolated(text: string): string {
  // Browsers take a line's direction from inside an isolate too, so a left-to-right mark leads.
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

/** The parts of a row's quiet line, with dots between those that have text. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? isolated(part) : [])).join(" · ");
}

/** Enough of a name to stand for its record in a sentence. */
export function shortName(name: string): string {
  const start = splitClusters(name).slice(0, CLUSTERS_IN_NAME).join("");
  return start === name ? name : `${start.trimEnd()}…`;
}
