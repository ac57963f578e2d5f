import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";

import type { FileRow } from "@/src/types/import";
import type { Pace } from "@/src/utils/pacing";

import { keepRow } from "../cells";
import { findHeader } from "../columns/header";
import { fileRefusal, TOP_ROWS } from "../limits";

const SEPARATORS = [",", ";", "\t", "|"];
const PAPA_GUESSES = "";
const SEPARATOR_LINE = /^"?sep=(.).*\n/i;
const CHARACTERS_PER_SLICE = 100_000;
// Markup, JSON, RTF and PDF by their start, and anything binary by its control characters.
const NO_TABLE = /^\s*(<[?!a-z]|[{[]\s*["{[\\]|%PDF)|^([^\0-\x08]{0,3}[\0-\x08]){4}/i;

function decode(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, "utf-8");
  if (NO_TABLE.test(text)) throw fileRefusal("other");
  if (text.includes("\ufffd")) throw fileRefusal(text.includes("\0") ? "other" : "encoding");
  return text.replace(/\r\n?/g, "\n");
}

/** The one that gives the best header. Titles and decimal commas mislead a count of fields. */
function findSeparator(text: string): string {
  const top = text.slice(0, CHARACTERS_PER_SLICE);
  const tries = [PAPA_GUESSES, ...SEPARATORS.filter((each) => top.includes(each))].map(
    (delimiter) => {
      const { data, meta } = Papa.parse<string[]>(top, {
        delimiter,
        preview: TOP_ROWS,
        skipEmptyLines: "greedy",
      });
      const { score } = findHeader(data.map((cells, number) => ({ number, cells })));
      return { separator: meta.delimiter, score };
    },
  );
  return tries.reduce((best, next) => (next.score > best.score ? next : best)).separator;
}

/** Papa misreads a quoted cell after a space, and a plain one such as `"Best Dad" mug`. */
function withStandardQuotes(text: string, separator: string): string {
  const ends = `\\${separator}\n`;
  if (!new RegExp(`(^|[${ends}])( +"|"[^"${ends}]+"[^"${ends}])`).test(text)) return text;
  const opensWithQuote = new RegExp(`(^|[${ends}]) *((?:"[^"]*")+)([^${ends}]*)`, "g");
  return text.replace(opensWithQuote, (_, start: string, quoted: string, rest: string) => {
    const cell = quoted + rest;
    const isPlain = /[^"\s]\s*$/.test(rest) && !new RegExp(`[${ends}]`).test(quoted);
    return start + (isPlain ? `"${cell.replace(/"/g, '""')}"` : cell);
  });
}

/** Reads CSV, TSV and their kin. */
export async function readDelimited(bytes: Uint8Array, pace: Pace): Promise<FileRow[]> {
  const whole = decode(bytes);
  const text = whole.replace(SEPARATOR_LINE, "");
  const delimiter = SEPARATOR_LINE.exec(whole)?.[1] ?? findSeparator(text);
  const rows: FileRow[] = [];
  let count = 0;

  async function take({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    // An open quote swallows the rows after it. A slice's unfinished last row is read again.
    const broken = errors.find(({ row = 0 }) => row < data.length);
    if (broken) throw fileRefusal("quote", count + (broken.row ?? 0) + 1);
    for (const cells of data) keepRow(rows, { number: ++count, cells });
    await pace(meta.cursor / text.length);
  }

  await new Promise((complete, fail) => {
    const inSlices = {
      chunkSize: CHARACTERS_PER_SLICE,
      chunk(slice: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
        parser.pause();
        take(slice).then(() => parser.resume(), fail);
      },
    };
    Papa.parse(withStandardQuotes(text, delimiter), {
      delimiter,
      newline: "\n",
      complete,
      ...inSlices,
    });
  });
  return rows;
}
