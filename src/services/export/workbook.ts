import { strToU8, Zip, ZipDeflate } from "fflate";

import type { ExportCell, ExportTable } from "@/src/types/export";
import { columnLetters } from "@/src/utils/columnLetters";
import { inSlices, type Pace } from "@/src/utils/pacing";

import { cellText } from "./cellText";
import {
  escapeText,
  fixedParts,
  openPart,
  SHEET_PATH,
  STRINGS_PATH,
  STYLES,
} from "./workbookParts";

// A spreadsheet turns any further digits into zeros, so a longer number is written as text.
const MOST_DIGITS = 15;
const ROWS_MEASURED = 200;
const COLUMN_WIDTH = { least: 14, most: 48 };
const FROZEN_HEADER =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

/** It spares a reader the counting of the rows. */
function dimensionXml({ rows }: ExportTable): string {
  const width = rows.reduce((most, { length }) => Math.max(most, length), 1);
  return `<dimension ref="A1:${columnLetters(width - 1)}${rows.length}"/>`;
}

function columnsXml({ rows, decimals }: ExportTable): string {
  const widths: number[] = [];
  for (const row of rows.slice(0, ROWS_MEASURED)) {
    row.forEach((cell, column) => {
      const needed = Math.ceil(cellText(cell, decimals).length * 1.3);
      widths[column] = Math.max(widths[column] ?? COLUMN_WIDTH.least, needed);
    });
  }
  const columns = widths.map(
    (width, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${Math.min(width, COLUMN_WIDTH.most)}" customWidth="1"/>`,
  );
  return `<cols>${columns.join("")}</cols>`;
}

/** `strings` gathers each text once, with its place. */
function rowXml(
  cells: ExportCell[],
  row: number,
  decimals: number,
  strings: Map<string, number>,
): string {
  const written = cells.map((cell, column) => {
    if (cell === null) return "";
    const text = cellText(cell, decimals);
    const start = `<c r="${columnLetters(column)}${row}"`;
    if (typeof cell !== "string" && text.replace(/\D/g, "").length <= MOST_DIGITS) {
      return `${start} s="${typeof cell === "object" ? STYLES.money : STYLES.whole}"><v>${text}</v></c>`;
    }
    if (!strings.has(text)) strings.set(text, strings.size);
    return `${start} s="${row === 1 ? STYLES.header : STYLES.text}" t="s"><v>${strings.get(text)}</v></c>`;
  });
  return `<row r="${row}">${written.join("")}</row>`;
}

function joinBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let end = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, end);
    end += chunk.length;
  }
  return bytes;
}

/** Packs the rows as they are written, so a large sheet is never in memory unpacked. */
export async function writeWorkbook(
  table: ExportTable,
  pace: Pace,
): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  function addPart(path: string): (xml: string, isLast?: boolean) => void {
    const part = new ZipDeflate(path, { level: 1 });
    zip.add(part);
    return (xml, isLast) => part.push(strToU8(xml), isLast);
  }
  const { sheet, rows, decimals } = table;
  for (const [path, xml] of Object.entries(fixedParts(sheet, decimals))) addPart(path)(xml, true);

  const strings = new Map<string, number>();
  const toSheet = addPart(SHEET_PATH);
  toSheet(
    `${openPart("worksheet")}${dimensionXml(table)}${FROZEN_HEADER}${columnsXml(table)}<sheetData>`,
  );
  await inSlices(rows, pace, (slice, start) =>
    toSheet(slice.map((cells, at) => rowXml(cells, start + at + 1, decimals, strings)).join("")),
  );
  toSheet("</sheetData></worksheet>", true);

  const toStrings = addPart(STRINGS_PATH);
  toStrings(openPart("sst"));
  await inSlices([...strings.keys()], pace, (slice) =>
    toStrings(
      slice.map((text) => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`).join(""),
    ),
  );
  toStrings("</sst>", true);
  zip.end();
  return joinBytes(chunks);
}
