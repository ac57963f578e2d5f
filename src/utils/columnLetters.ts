const FIRST_LETTER = "A".charCodeAt(0);

/** What a spreadsheet calls a column: 0 is A, and 26 is AA. */
export function columnLetters(column: number): string {
  const last = String.fromCharCode(FIRST_LETTER + (column % 26));
  return column < 26 ? last : columnLetters(Math.floor(column / 26) - 1) + last;
}

/** The column of an address such as AA7. */
export function columnOf(address: string): number {
  let count = 0;
  for (let at = 0; address.charCodeAt(at) >= FIRST_LETTER; at++) {
    count = count * 26 + address.charCodeAt(at) - FIRST_LETTER + 1;
  }
  return count - 1;
}
