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
