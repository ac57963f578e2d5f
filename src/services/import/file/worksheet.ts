import type { Cell, FileRow } from "@/src/types/import";
import { columnOf } from "@/src/utils/columnLetters";
import { stageOf, type Pace } from "@/src/utils/pacing";

import { keepRow } from "../cells";
import { findHeader } from "../columns/header";
import { checkRowCount, TOP_ROWS } from "../limits";
import { isNumeral } from "../numerals";

import { numberCell } from "./numberFormats";
import { leastRowCount } from "./rowCount";
import { walkXml, type Attributes } from "./xml";

/** What all of a workbook's sheets refer to by number. */
export interface Shared {
  strings: string[];
  formats: (string | null)[];
}

function unescaped(text: string): string {
  return text.replace(/_x([\da-f]{4})_/gi, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

/** A text comes in runs, one for each style. A run inside `rPh` is only a guide to its sound. */
function gatherRun(runs: string[], tag: string, text: string): void {
  if (tag === "t") runs.push(unescaped(text));
  if (tag === "rPh") runs.pop();
}

export async function readSharedStrings(xml: Uint8Array, pace: Pace): Promise<string[]> {
  const [strings, runs]: [string[], string[]] = [[], []];
  await walkXml(xml, pace, {
    open() {},
    close: (tag, text) =>
      tag === "si" ? strings.push(runs.splice(0).join("")) : gatherRun(runs, tag, text),
  });
  return strings;
}

function cellOf({ t: type = "n", s: style }: Attributes, value: string, shared: Shared): Cell {
  if (type === "n") return numberCell(value, shared.formats[Number(style ?? 0)]);
  if (type === "s") return shared.strings[parseInt(value, 10)] ?? "";
  if (type === "b") return value === "1" ? "TRUE" : "FALSE";
  return unescaped(value);
}

/** Words merged down over several rows belong to each of them. An amount counts once. */
function spreadMerged(rows: FileRow[], ranges: string[]): void {
  if (ranges.length === 0) return;
  const places = new Map(rows.map(({ number }, place) => [number, place]));
  for (const range of ranges) {
    const [top = 0, bottom = 0] = range.match(/\d+/g)?.map(Number) ?? [];
    const [column, first] = [columnOf(range), places.get(top) ?? rows.length];
    const cell = rows[first]?.cells[column];
    if (cell === undefined || isNumeral(cell)) continue;
    for (const { number, cells } of rows.slice(first, first + bottom - top + 1)) {
      if (number <= bottom) cells[column] = cell;
    }
  }
}

export async function readWorksheet(
  xml: Uint8Array,
  shared: Shared,
  pace: Pace,
): Promise<FileRow[]> {
  const rows: FileRow[] = [];
  const [merged, runs]: [string[], string[]] = [[], []];
  let row: FileRow = { number: 0, cells: [] };
  let cell: Attributes = {};
  let column = -1;
  const leastRows = await leastRowCount(xml, shared.strings, stageOf(pace, 0, 0));
  function endRow(): void {
    const before = rows.length;
    keepRow(rows, { ...row, cells: row.cells.slice() });
    // The limit is on the rows under the header, whose place is known from here on.
    if (before < TOP_ROWS && rows.length === TOP_ROWS)
      checkRowCount(leastRows - findHeader(rows).rowCount);
  }
  await walkXml(xml, pace, {
    // A row or a cell without an address follows the one before it.
    open(tag, attributes) {
      if (tag === "c") {
        cell = attributes();
        column = cell.r ? columnOf(cell.r) : column + 1;
      } else if (tag === "row") {
        row = { number: Number(attributes().r ?? row.number + 1), cells: [] };
        column = -1;
      } else if (tag === "mergeCell") merged.push(attributes().ref ?? "");
    },
    close(tag, text) {
      if (tag === "v" && (text !== "" || cell.t === "str"))
        row.cells[column] = cellOf(cell, text, shared);
      // Stays only if the workbook holds no result for it, and is then listed as unreadable.
      else if (tag === "f") row.cells[column] = `=${text}`;
      else if (tag === "is") row.cells[column] = runs.splice(0).join("");
      else if (tag === "row") endRow();
      else gatherRun(runs, tag, text);
    },
  });
  spreadMerged(rows, merged);
  return rows;
}
