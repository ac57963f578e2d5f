import type { DecimalMark, FieldColumns, FileRow } from "@/src/types/import";

import { textAt } from "../cells";
import { readNumeral } from "../numerals";

const WITH_SIZE = / \(([1-9]\d*)\)$/;
const ROUNDING = 0.01;

/**
 * Odoo heads each group of a grouped list with its size and its sums: "All / Office (2)".
 * Only the sums tell that from "Eggs (12)".
 */
export function findGroupHeadings(
  rows: FileRow[],
  columns: FieldColumns,
  mark: DecimalMark,
): Set<FileRow> {
  const headings = new Set<FileRow>();
  const sizeOf = (row: FileRow): number => Number(WITH_SIZE.exec(textAt(row, columns.name))?.[1]);
  const [first] = rows;
  if (!first || !sizeOf(first)) return headings;

  function figureAt(row: FileRow, column?: number | null): number {
    const numeral = typeof column === "number" ? readNumeral(row.cells[column] ?? "") : null;
    const digits = numeral?.readings[mark];
    return digits
      ? Number(`0${digits.whole}.${digits.fraction}`) * (numeral.isNegative ? -1 : 1)
      : 0;
  }

  // For each column, the sums of the last 0, 1, 2… products.
  const sums = [columns.quantity, columns.unitPriceMinor].map((column) => ({
    column,
    ofLast: [0],
  }));
  for (const row of [...rows].reverse()) {
    const size = sizeOf(row);
    const cells = sums.map(({ column, ofLast }) => {
      const below = ofLast[ofLast.length - 1] as number;
      const ofGroup = below - (ofLast[ofLast.length - 1 - size] ?? NaN);
      return { ofLast, below, ofGroup, figure: figureAt(row, column) };
    });
    const filled = cells.filter(({ figure }) => figure !== 0);
    const addsUp = filled.every(({ figure, ofGroup }) => Math.abs(figure - ofGroup) < ROUNDING);
    if (filled.length > 0 && addsUp) headings.add(row);
    else for (const { ofLast, below, figure } of cells) ofLast.push(below + figure);
  }
  // In a grouped list, every product is in a group.
  return headings.has(first) ? headings : new Set();
}
