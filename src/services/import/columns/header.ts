import type { FileRow } from "@/src/types/import";

import { isFilled, textAt } from "../cells";
import { TOP_ROWS } from "../limits";
import { isNumeral } from "../numerals";
import { cleanLine } from "../text";

import { fitOf } from "./roles";

export interface Header {
  titles: string[];
  /** How many rows it and whatever stands above it take. 0 if the file has no header. */
  rowCount: number;
  /** Higher for more known words. */
  score: number;
  /** It names products, and their quantity or price. */
  listsStock: boolean;
}

const titlesOf = (row: FileRow): string[] =>
  Array.from(row.cells, (_, column) => cleanLine(textAt(row, column)));

/** "Stock" over "North" and "South" gives "Stock North" and "Stock South". */
function joinTitles(upper: string[], lower: string[]): string[] {
  let group = "";
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    const own = lower[column] ?? "";
    group = upper[column] || (own && group);
    return group === own ? own : `${group} ${own}`.trim();
  });
}

function headerOf(titles: string[], rowCount: number): Header {
  // Export details and the lower row of a header name locations too.
  const fits = titles
    .flatMap((title) => fitOf(title) ?? [])
    .filter(({ role }) => role !== "location");
  const has = (...roles: string[]): boolean => fits.some(({ role }) => roles.includes(role));
  const exactCount = fits.filter(({ isExact }) => isExact).length;
  // Beside a number, one known word is more likely the name of a product.
  const wordsNeeded = titles.some(isNumeral) ? 2 : 1;
  return {
    titles,
    rowCount,
    score: exactCount < wordsNeeded ? 0 : 2 * fits.length + exactCount,
    listsStock: has("name", "sku", "description") && has("quantity", "unitPriceMinor"),
  };
}

/** The row, or pair of rows, near the top that has the most known words. */
export function findHeader(rows: FileRow[]): Header {
  const top = rows.slice(0, TOP_ROWS).map(titlesOf);
  const widths = top.map((titles) => titles.filter(isFilled).length);
  const usualWidth = [...widths].sort((a, b) => b - a)[Math.floor(widths.length / 4)] ?? 0;
  // A title or a line of export details is narrower than the table.
  const isWide = (place: number): boolean => (widths[place] ?? 0) * 2 > usualWidth;

  const singles = top.map((titles, place) => headerOf(titles, place + 1));
  const pairs = top.flatMap((titles, place) => {
    const upper = top[place - 1];
    return upper && !titles.some(isNumeral) ? headerOf(joinTitles(upper, titles), place + 1) : [];
  });
  const known = [...singles, ...pairs].filter(
    ({ score, listsStock, rowCount }) => score > 0 && (listsStock || isWide(rowCount - 1)),
  );
  if (known.length > 0)
    return known.reduce((best, next) => (next.score > best.score ? next : best));
  // Words of another language are a header too. A row with a number in it is already a product.
  const first = singles.find((_, place) => isWide(place));
  return first && !first.titles.some(isNumeral) ? first : headerOf([], 0);
}
