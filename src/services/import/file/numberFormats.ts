import { format, isDateFormat } from "numfmt";

import type { Cell } from "@/src/types/import";

import type { Attributes } from "./xml";

const DATE = "yyyy-mm-dd";
// The formats that a workbook names by number alone (ECMA-376, 18.8.30).
const BUILT_IN_DATE = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
// Such as 00000 or "SKU-"000: two zeros, and neither decimals nor grouping.
const PADDING = /^[^.,#%]*00[^.,#%]*$/;
const NOISELESS = /^[\d.]{1,10}$/;

/** For each cell style, its format if that changes what a number says: a date, or a padded code. */
export function tellingFormats(styles: Attributes[], custom: Attributes[]): (string | null)[] {
  const codes = new Map(custom.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  return styles.map(({ numFmtId = "" }) => {
    const code = codes.get(numFmtId);
    if (code === undefined ? BUILT_IN_DATE.test(numFmtId) : isDateFormat(code)) return DATE;
    return code !== undefined && PADDING.test(code) ? code : null;
  });
}

export function numberCell(stored: string, tellingFormat?: string | null): Cell {
  const value = Number(stored);
  if (stored === "" || !Number.isFinite(value)) return stored;
  if (tellingFormat === DATE || (tellingFormat && Number.isSafeInteger(value))) {
    return format(tellingFormat, value, { throws: false });
  }
  // Digits stay text, however many.
  if (/^\d+$/.test(stored)) return stored;
  // A sum's noise lies past the 9th decimal or the 15th digit.
  return NOISELESS.test(stored) ? value : Number(Number(value.toFixed(9)).toPrecision(15));
}
