import type { TextRange } from "@/src/types/note";

/** A browser does not scroll to a selection, and shows one only in a field that has the focus. */
export function showRange(input: HTMLTextAreaElement, { start, end }: TextRange): void {
  const { value, clientHeight } = input;
  // The text up to the range is as high as the range is deep.
  input.value = value.slice(0, end);
  const depth = input.scrollHeight;
  input.value = value;
  input.setSelectionRange(start, end);
  input.focus({ preventScroll: true });
  input.scrollTop = depth > clientHeight ? depth - clientHeight / 3 : 0;
}
