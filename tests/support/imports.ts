import { readFileSync } from "node:fs";

import { utils, write } from "@e965/xlsx";

import { planImport } from "@/src/services/import/planImport";
import { readTable } from "@/src/services/import/readTable";
import { describeCheck } from "@/src/utils/importChecks";

const DOLLARS = { currencySymbol: "$", decimals: 2 };
const unpaced = async () => {};

export const sample = (name) => readFileSync(`tests/fixtures/import/${name}`);
export const tableOf = (file, sheet = undefined) =>
  readTable(new Uint8Array(Buffer.from(file)), unpaced, sheet);

/** The plan of a file, given as text or bytes, for `shop` or else for an empty one. */
export async function planOf(file, { shop, sheet, decimals = 2, ...choices } = {}) {
  const empty = { ...DOLLARS, decimals, products: [], categories: [], suppliers: [] };
  const contents = shop ? await shop.imports.contents() : empty;
  return planImport(await tableOf(file, sheet), contents, choices, unpaced);
}

export async function importInto(shop, file, choices = {}) {
  const plan = await planOf(file, { shop, ...choices });
  if (plan.awaits) throw new Error(`The preview still asks for ${plan.awaits}`);
  await shop.imports.apply(plan.changes);
  return plan;
}

export const addedBy = async (file, options = {}) => (await planOf(file, options)).changes.added;
export const listed = ({ checks }) =>
  checks.map((check) => Object.values(describeCheck(check, DOLLARS)).join(": "));

/** An xlsx file by another library, from rows by sheet name. `adjust` may change the workbook. */
export function workbookOf(sheets, adjust = undefined, options = {}) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  adjust?.(book);
  return write(book, { type: "buffer", bookSST: true, compression: true, ...options });
}
