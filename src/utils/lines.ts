/** The parts of a row's quiet line, with dots between those that have text. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
