import type { FieldColumns, FileRow, RowProblem } from "@/src/types/import";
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

/** `texts` are its name, category, SKU and supplier. A yoghurt may be called Total too. */
function isTotal(row: FileRow, columns: FieldColumns, texts: string[]): boolean {
  const hasPrice = textAt(row, columns.unitPriceMinor) !== "";
  if (texts.length > 1)
    return !hasPrice && !textAt(row, columns.sku) && TOTAL.test(textAt(row, columns.name));
  const [label = ""] = texts;
  return (
    TOTAL.test(label) ||
    (columns.unitPriceMinor !== null && !hasPrice && TOTAL_OF_SOMETHING.test(label))
  );
}

/** Why a row under the header is no product, if it is none. "bare" is a product that may be a remark. */
export function judgeRow(
  row: FileRow,
  above: FileRow | undefined,
  columns: FieldColumns,
  width: number,
): RowProblem | null {
  if (row.cells.length > width && row.cells.slice(width).some(isFilled)) return "split";
  const filledIn = (places: FieldColumns["name"][]): string[] =>
    places.map((column) => textAt(row, column)).filter(Boolean);
  const texts = filledIn([columns.name, columns.categoryName, columns.sku, columns.supplierName]);
  if (isTotal(row, columns, texts)) return "total";

  const isTitle = (field: keyof FieldColumns): boolean => {
    const text = textAt(row, columns[field]);
    return /^\D+$/.test(text) && fitOf(text)?.role === field;
  };
  if (NUMBER_FIELDS.some(isTitle) && texts.some((text) => fitOf(text)?.isExact)) return "header";

  const name = textAt(row, columns.name);
  const hasOnlyName = name !== "" && texts.length === 1 && row.cells.filter(isFilled).length === 1;
  if (!hasOnlyName || NUMBER_FIELDS.every((field) => columns[field] === null)) return null;
  const standsApart = above !== undefined && row.number > above.number + 1;
  return standsApart || REMARK_SIGNS.test(name) || REMARK_WORDS.test(name) ? "remark" : "bare";
}
