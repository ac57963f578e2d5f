import type { FieldColumns, FileColumn, ImportPlan } from "@/src/types/import";
import { IMPORT_FIELDS, isNumberField, NUMBER_FIELDS } from "@/src/utils/importFields";

import { isNumeral } from "../numerals";

import { HEADER_WORDS, type Role } from "./headerWords";
import { fitOf } from "./roles";

// What programs put under "Type" for their own use.
const PROGRAM_TYPE =
  /^((simple|variable|variation|grouped|external)(,.*)?|goods|servi(ce|cio|zio)|inventory|sales( and purchases)?|physical( good)?|consu(mable|mabile|mible)?|consommable|product|.*(storable|stockable|stoccabile|almacenable).*)$/i;
const ODOO_ID = /^(__export__|product)\.\w+$/;
const LAST_RESORT = 9;
const VAGUEST_NAME = HEADER_WORDS.name.length - 1;

export interface Layout extends Pick<ImportPlan, "columns" | "undecided"> {
  /** The columns that fit a role best. */
  best(role: Role): number[];
}

/** A column's fit, once its values have been looked at too. */
function rankColumn({
  index,
  title,
  samples,
}: FileColumn): { index: number; role: Role; rank: number }[] {
  const fit = fitOf(title);
  if (!fit || samples.length === 0) return [];
  const isInternal = (text: string): boolean =>
    ODOO_ID.test(text) || (fit.rank > 0 && PROGRAM_TYPE.test(text));
  if (fit.role === "categoryName" && samples.every(isInternal)) return [];
  // "Item" also heads a column that only numbers the rows.
  const isVagueName = fit.role === "name" && fit.rank === VAGUEST_NAME;
  if (isVagueName && samples.length > 1 && samples.every((text) => /^\d+$/.test(text)))
    return [{ index, role: fit.role, rank: LAST_RESORT }];
  if (!isNumberField(fit.role) || samples.some(isNumeral)) return [{ index, ...fit }];
  // Still taken, so that its cells are listed as unreadable.
  return fit.isExact ? [{ index, role: fit.role, rank: LAST_RESORT }] : [];
}

/** Guesses the column of each field that the owner has not chosen one for. */
export function chooseColumns(all: FileColumn[], chosen: FieldColumns = {}): Layout {
  const taken = Object.values(chosen);
  const fits = all.filter(({ index }) => !taken.includes(index)).flatMap(rankColumn);
  const has = (role: Role): boolean => role in chosen || fits.some((fit) => fit.role === role);
  const hasName =
    "name" in chosen || fits.some(({ role, rank }) => role === "name" && rank < LAST_RESORT);
  // In "Code, Description, Qty" the description is the name. In "SKU, Description" it is not.
  if (!hasName && (!has("sku") || NUMBER_FIELDS.some(has))) {
    for (const fit of fits) if (fit.role === "description") fit.role = "name";
  }
  function best(role: Role): number[] {
    const own = fits.filter((fit) => fit.role === role);
    const surest = Math.min(...own.map(({ rank }) => rank));
    return own.filter(({ rank }) => rank === surest).map(({ index }) => index);
  }

  const layout: Layout = { columns: { ...chosen }, undecided: {}, best };
  for (const field of IMPORT_FIELDS.filter((each) => !(each in chosen))) {
    const fitting = best(field);
    if (fitting.length > 1) layout.undecided[field] = fitting;
    else layout.columns[field] = fitting[0] ?? null;
  }
  if (layout.columns.name === null && layout.columns.sku === null) layout.undecided.name = [];
  return layout;
}
