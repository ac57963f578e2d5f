import type { FocusEvent } from "react";

/** In a browser, an input's ref is the element, which has no `setSelection`. */
export function selectAll(input: HTMLInputElement): void {
  input.select();
}

// Not `selectTextOnFocus`: in a browser it selects a moment later, when a digit may be in.
export const SELECT_ON_FOCUS = {
  onFocus: ({ target }: FocusEvent<HTMLInputElement>): void => selectAll(target),
};
