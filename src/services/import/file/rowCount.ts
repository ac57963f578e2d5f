import { TextDecoder } from "@exodus/bytes/encoding-lite.js";

import type { Pace } from "@/src/utils/pacing";

import { isFilled } from "../cells";
import { LIMITS } from "../limits";

import { inTextSlices } from "./xml";

const HEAD_BYTES = 4000;
const LAST_ROW = /dimension ref="\w+:[A-Z]+(\d+)"/;
const ROW_END = /<\/(?:\w+:)?row>/;
// A value that starts with a space, an entity or an escape may turn out to be blank.
const VALUE = /<(?:\w+:)?c\b([^>]*)>(?:<(?:\w+:)?is>)?<(?:\w+:)?[vt]\b[^>]*>([^\s<&_][^<]*)/;
const IS_SHARED = /\st=["']s["']/;

function isSurelyFilled(row: string, strings: string[]): boolean {
  const [, attributes = "", value = ""] = VALUE.exec(row) ?? [];
  return isFilled(IS_SHARED.test(attributes) ? (strings[Number(value)] ?? "") : value);
}

/**
 * A number of filled rows that a sheet surely has, found far faster than by parsing it. Its stated
 * size counts empty rows too, so that can only tell that the sheet is too short to need counting.
 */
export async function leastRowCount(
  xml: Uint8Array,
  strings: string[],
  pace: Pace,
): Promise<number> {
  const stated = LAST_ROW.exec(new TextDecoder().decode(xml.subarray(0, HEAD_BYTES)));
  if (stated && Number(stated[1]) <= LIMITS.rows) return 0;
  let [count, unfinished] = [0, ""];
  await inTextSlices(xml, pace, (text) => {
    const rows = (unfinished + text).split(ROW_END);
    // Bounded, so that a sheet with no row ends is not searched again for every slice.
    unfinished = (rows.pop() as string).slice(-text.length);
    for (const row of rows) if (isSurelyFilled(row, strings)) count++;
  });
  return count;
}
