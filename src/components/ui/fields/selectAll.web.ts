/** In a browser, an input's ref is the element, which has no `setSelection`. */
export function selectAll(input: HTMLInputElement): void {
  input.select();
}
