import type {
  FieldColumns,
  FileRow,
  ImportField,
  NumberField,
  RowProblem,
} from "@/src/types/import";
import { NUMBER_FIELDS } from "@/src/utils/importFields";

import { isFilled, textAt } from "../cells";
import { fitOf } from "../columns/roles";

const TOTAL_WORD =
  "(grand |sub[ -]?|sous[ -])?(totals?|totale?s?|totali|totaux|totais)|sum|suma|soma|somme|(gesamt|zwischen)?summe|gesamt|insgesamt";
const TOTAL = new RegExp(
  `^(${TOTAL_WORD})( (g[eé]n[eé]rale?|geral|stock|value|units|items|products|inventory))*[ :.]*$`,
  "i",
);
const TOTAL_OF_SOMETHING = new RegExp(`^(${TOTAL_WORD})[ :]| (${TOTAL_WORD}):?$`, "i");
const REMARK_SIGNS = /^[#*(`=/-]|[.!?:]$|: |^(\S+ ){7}/;
const REMARK_WORDS =
  /^(notes?|nb|nota|remarks?|remarque|hinweis|page|end of|all|please|remember)\b|\b(prices|precios|preços|prix|preise|prezzi|counted|checked|updated|exported|generated|printed on|vat)\b/i;

// A file's own sum counts the fractions and negative quantities that are not stored.
const SUM_TOLERANCE = 0.05;

/** `texts` are its name, category, SKU and supplier. */
function looksLikeTotal(
  row: FileRow,
  columns: FieldColumns,
  texts: string[],
  addsUp: boolean,
): boolean {
  const hasPrice = textAt(row, columns.unitPriceMinor) !== "";
  if (texts.length > 1) {
    if (hasPrice || textAt(row, columns.sku)) return false;
    const name = textAt(row, columns.name);
    return TOTAL.test(name) || (addsUp && TOTAL_OF_SOMETHING.test(name));
  }
  const [label = ""] = texts;
  // In a file without prices, only its sum tells "Drinks total" from "Colgate Total".
  const isTelling = !hasPrice && (columns.unitPriceMinor !== null || addsUp);
  return TOTAL.test(label) || (isTelling && TOTAL_OF_SOMETHING.test(label));
}

function isHeader(row: FileRow, columns: FieldColumns, texts: string[]): boolean {
  function isTitle(field: ImportField): boolean {
    const text = textAt(row, columns[field]);
    return /^\D+$/.test(text) && fitOf(text)?.role === field;
  }
  return NUMBER_FIELDS.some(isTitle) && texts.some((text) => fitOf(text)?.isExact);
}

/** These rows come in all the same. Any other problem skips its row. */
export const isOnlyDoubt = (problem: RowProblem): boolean =>
  problem === "bare" || problem === "namedTotal";

/** Says of each row, from the top down, why it is or may be no product. */
export function createRowJudge(
  columns: FieldColumns,
  width: number,
): (row: FileRow, amounts: Partial<Record<NumberField, number | null>>) => RowProblem | null {
  const units = { sinceTotal: 0, all: 0 };
  let above = Infinity;

  /** A yoghurt may be called Total too. It has a price, and a quantity that is no sum. */
  function judgeTotal(quantity: number, hasPrice: boolean): RowProblem {
    const isSum = Object.values(units).some(
      (sum) => Math.abs(sum - quantity) <= sum * SUM_TOLERANCE,
    );
    return hasPrice && quantity > 0 && !isSum ? "namedTotal" : "total";
  }

  function judge(row: FileRow, quantity: number, hasPrice: boolean): RowProblem | null {
    if (row.cells.length > width && row.cells.slice(width).some(isFilled)) return "split";
    const texts = [columns.name, columns.categoryName, columns.sku, columns.supplierName]
      .map((column) => textAt(row, column))
      .filter(Boolean);
    const addsUp = quantity > 0 && (quantity === units.sinceTotal || quantity === units.all);
    if (looksLikeTotal(row, columns, texts, addsUp)) return judgeTotal(quantity, hasPrice);
    if (isHeader(row, columns, texts)) return "header";

    const name = textAt(row, columns.name);
    const hasOnlyName =
      name !== "" && texts.length === 1 && row.cells.filter(isFilled).length === 1;
    if (!hasOnlyName || NUMBER_FIELDS.every((field) => columns[field] === null)) return null;
    const standsApart = row.number > above + 1;
    return standsApart || REMARK_SIGNS.test(name) || REMARK_WORDS.test(name) ? "remark" : "bare";
  }

  return (row, amounts) => {
    const quantity = amounts.quantity ?? 0;
    const problem = judge(row, quantity, Boolean(amounts.unitPriceMinor));
    above = row.number;
    units.sinceTotal = problem === "total" ? 0 : units.sinceTotal + quantity;
    if (problem !== "total") units.all += quantity;
    return problem;
  };
}
