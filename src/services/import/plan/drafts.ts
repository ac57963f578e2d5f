import type { Cell, DecimalMark, FileRow, FileTable, ImportField, RowNote, RowProblem } from "@/src/types/import";
import type { StockLine } from "@/src/types/product";
import type { Currency } from "@/src/types/settings";
import { NUMBER_FIELDS } from "@/src/utils/importFields";
import { inSlices, type Pace } from "@/src/utils/pacing";
import { CATEGORY_NAME_LIMIT } from "@/src/validations/category";
import { CONTACT_NAME_LIMIT } from "@/src/validations/contact";
import { PRODUCT_LIMITS } from "@/src/validations/product";

import { isFilled, textAt } from "../cells";
import type { Layout } from "../columns/chooseColumns";
import { cleanLine, cleanProse, shorten } from "../text";

import { readAmount, type Reading } from "./amounts";
import type { KnownProduct, KnownShop } from "./knownShop";
import { judgeRow } from "./otherRows";
import { createSkuReader } from "./skus";
import { findVariants, type Variants } from "./variants";

/** What one row says, within the limits of what can be stored. */
export interface Draft {
  row: number;
  notes: RowNote[];
  /** Has no field for a blank cell, and none at all for a row that is skipped. */
  fields: Partial<StockLine>;
  /** The whole of a name that had to be shortened. */
  fullName?: string;
  /** The product that the row is about, if the shop has it. */
  product?: KnownProduct;
}

interface Reader {
  table: FileTable;
  layout: Layout;
  shop: KnownShop;
  currency: Currency;
  mark: DecimalMark;
}

function skipped({ number, cells }: FileRow, problem: RowProblem): Draft {
  return { row: number, fields: {}, notes: [{ problem, said: cells.filter(isFilled).join(", ") }] };
}

function put<Field extends ImportField>(draft: Draft, field: Field, said: string, { value, problem }: Reading<StockLine[Field]>): void {
  if (value !== undefined && value !== "") draft.fields[field] = value;
  if (problem) draft.notes.push({ field, said, problem });
}

const fitted = (said: string, value: string): Reading<string> =>
  value.length < said.length ? { value, problem: "shortened" } : { value };

function putTexts(draft: Draft, row: FileRow, variants: Variants, { layout, shop }: Reader): void {
  const { columns } = layout;
  const head = variants.headOf(row);
  const inherited = (field: ImportField): string => cleanLine(textAt(row, columns[field]) || textAt(head, columns[field]));

  const [title, option] = [inherited("name"), variants.optionOf(row)];
  const ending = title && option && ` – ${option}`;
  const name = title + ending;
  // The title gives way first, so that variants keep different names.
  const room = PRODUCT_LIMITS.name - Math.min(ending.length, PRODUCT_LIMITS.name / 2);
  const shortName = cleanLine(shorten(shorten(title, room) + ending, PRODUCT_LIMITS.name));
  put(draft, "name", name, fitted(name, shortName));
  if (shortName !== name) draft.fullName = name;

  const links = [
    ["categoryName", CATEGORY_NAME_LIMIT, shop.categories],
    ["supplierName", CONTACT_NAME_LIMIT, shop.suppliers],
  ] as const;
  for (const [field, limit, names] of links) {
    const said = inherited(field);
    const { value, problem } = fitted(said, shorten(said, limit));
    if (value) put(draft, field, said, { value: names.spell(value), problem });
  }

  const own = cleanProse(textAt(row, columns.description));
  const description = own && withFullName(own, draft.fullName);
  put(draft, "description", description, fitted(description, shorten(description, PRODUCT_LIMITS.description)));
}

/** A description that starts with what did not fit into the name. */
export function withFullName(description: string, fullName = ""): string {
  return description.includes(fullName) ? description : cleanProse(`${fullName}\n${description}`);
}

export async function readDrafts(reader: Reader, pace: Pace): Promise<Draft[]> {
  const { table, layout, shop, currency, mark } = reader;
  const { columns } = layout;
  const variants = findVariants(table.rows, layout);
  const skuSamples = table.columns.find(({ index }) => index === columns.sku)?.samples ?? [];
  const readSku = createSkuReader(skuSamples, shop);

  function readRow(row: FileRow, above?: FileRow): Draft {
    const problem = variants.isGroup(row) ? "group" : judgeRow(row, above, columns, table.width);
    if (problem && problem !== "bare") return skipped(row, problem);
    const draft: Draft = { row: row.number, fields: {}, notes: problem ? [{ problem, said: "" }] : [] };
    putTexts(draft, row, variants, reader);

    const code = textAt(row, columns.sku);
    const sku = code ? readSku(code, draft.fields.name !== undefined) : {};
    put(draft, "sku", code, sku);
    draft.product = sku.product;
    if (!draft.product && !draft.fields.name) return skipped(row, sku.problem === "repeatedSku" ? "repeated" : "nameless");

    for (const field of NUMBER_FIELDS) {
      const said = textAt(row, columns[field]);
      if (said) put(draft, field, said, readAmount(row.cells[columns[field] as number] as Cell, field, mark, currency));
    }
    return draft;
  }

  const drafts: Draft[] = [];
  await inSlices(table.rows, pace, (slice, start) =>
    slice.forEach((row, at) => {
      if (!variants.isContinuation(row)) drafts.push(readRow(row, table.rows[start + at - 1]));
    }),
  );
  return drafts;
}
