import Papa from "papaparse";

import type { ExportCell, ExportTable } from "@/src/types/export";
import { inSlices, type Pace } from "@/src/utils/pacing";

import { cellText } from "./cellText";

const BYTE_ORDER_MARK = "\ufeff";
const LINE_END = "\r\n";
const FORMULA = /^[=+\-@\t\r]/;
/** Text that a spreadsheet would run as a formula, behind the apostrophe that stops it. */
export const isGuarded = (text: string): boolean => text[0] === "'" && FORMULA.test(text.slice(1));

// Papa's own guard would also put an apostrophe before a negative number.
function fieldOf(cell: ExportCell, decimals: number): string {
  return typeof cell === "string" && FORMULA.test(cell) ? `'${cell}` : cellText(cell, decimals);
}

export async function writeCsv(
  { rows, decimals }: ExportTable,
  pace: Pace,
): Promise<Uint8Array<ArrayBuffer>> {
  const parts = [BYTE_ORDER_MARK];
  await inSlices(rows, pace, (slice) => {
    const fields = slice.map((row) => row.map((cell) => fieldOf(cell, decimals)));
    parts.push(Papa.unparse(fields, { newline: LINE_END, quotes: isGuarded }), LINE_END);
  });
  return new TextEncoder().encode(parts.join(""));
}
