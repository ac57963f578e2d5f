import type { Cell, FileRow } from "@/src/types/import";

import { checkRowCount, TOP_ROWS } from "./limits";

export const isFilled = (cell: Cell): boolean => typeof cell === "number" || cell.trim() !== "";

/** Empty for a blank cell, and for a field that has no column. */
export function textAt({ cells }: FileRow, column: number | null | undefined): string {
  return typeof column === "number" ? String(cells[column] ?? "").trim() : "";
}

/** Drops an empty row, and stops the reading of a file that is far too long. */
export function keepRow(rows: FileRow[], row: FileRow): void {
  if (row.cells.some(isFilled)) checkRowCount(rows.push(row) - TOP_ROWS);
}
