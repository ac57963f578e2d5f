import type { FileColumn, FileRow, FileTable } from "@/src/types/import";
import { Refusal } from "@/src/utils/errors";
import { logFailure } from "@/src/utils/logger";
import { Cancelled, inSlices, stageOf, type Pace } from "@/src/utils/pacing";

import { isFilled } from "./cells";
import { findHeader, type Header } from "./columns/header";
import { readDelimited } from "./file/delimited";
import { openWorkbook } from "./file/workbook";
import { checkFileSize, checkRowCount, fileRefusal } from "./limits";

const ZIP_START = [0x50, 0x4b, 0x03, 0x04];
// Also of a workbook that has a password.
const OLD_EXCEL_START = [0xd0, 0xcf, 0x11, 0xe0];
const SAMPLES_KEPT = 12;

interface Grid extends Pick<FileTable, "sheets" | "sheet" | "rows"> {
  header: Header;
}

/** Unless a sheet is chosen, it is the first that plainly lists stock, or else the likeliest. */
async function readWorkbook(bytes: Uint8Array, pace: Pace, chosen?: number): Promise<Grid> {
  const all = await openWorkbook(bytes, stageOf(pace, 0, 0.2));
  const sheets = all.map(({ name }) => name);
  let best: Grid | undefined;
  for (const [sheet, { read }] of all.entries()) {
    if (sheet !== (chosen ?? sheet)) continue;
    const rows = await read(stageOf(pace, 0.2, 1));
    const header = findHeader(rows);
    const lead = best ? header.score - best.header.score || rows.length - best.rows.length : 1;
    const hasRows = rows.length > header.rowCount;
    if (sheet === chosen || (hasRows && header.listsStock)) return { sheets, sheet, rows, header };
    if (hasRows && lead > 0) best = { sheets, sheet, rows, header };
  }
  if (!best) throw fileRefusal("empty");
  return best;
}

async function readGrid(bytes: Uint8Array, pace: Pace, sheet?: number): Promise<Grid> {
  const startsWith = (start: number[]): boolean => start.every((byte, at) => bytes[at] === byte);
  if (startsWith(OLD_EXCEL_START)) throw fileRefusal("oldExcel");
  if (startsWith(ZIP_START)) {
    return readWorkbook(bytes, pace, sheet).catch((error: unknown) => {
      if (error instanceof Refusal || error instanceof Cancelled) throw error;
      logFailure("file", error);
      throw fileRefusal("damaged");
    });
  }
  const rows = await readDelimited(bytes, pace);
  const header = findHeader(rows);
  if (rows.length === header.rowCount) throw fileRefusal("empty");
  return { sheets: [], sheet: 0, rows, header };
}

async function listColumns(titles: string[], rows: FileRow[], pace: Pace): Promise<FileColumn[]> {
  const columns = titles.map((title, index): FileColumn => ({ index, title, samples: [] }));
  await inSlices(rows, pace, (slice) => {
    for (const { cells } of slice) {
      cells.forEach((cell, index) => {
        const { samples } = (columns[index] ??= { index, title: "", samples: [] });
        if (samples.length === SAMPLES_KEPT || !isFilled(cell)) return;
        const text = String(cell).trim();
        if (!samples.includes(text)) samples.push(text);
      });
    }
  });
  return columns.filter(({ title, samples }) => title !== "" || samples.length > 0);
}

/** Judges a file by its content, whatever its name. Rejects with a Refusal that says what to do. */
export async function readTable(bytes: Uint8Array, pace: Pace, sheet?: number): Promise<FileTable> {
  checkFileSize(bytes.length);
  const { header, ...grid } = await readGrid(bytes, stageOf(pace, 0, 0.95), sheet);
  const rows = grid.rows.slice(header.rowCount);
  checkRowCount(rows.length);
  return {
    ...grid,
    rows,
    columns: await listColumns(header.titles, rows, stageOf(pace, 0.95, 1)),
    width: grid.sheets.length === 0 && header.rowCount > 0 ? header.titles.length : Infinity,
  };
}
