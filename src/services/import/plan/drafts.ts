import type {
  Cell,
  DecimalMark,
  FileRow,
  FileTable,
  ImportField,
  RowNote,
  RowProblem,
} from "@/src/types/import";
import type { StockLine } from "@/src/types/product";
import type { Currency } from "@/src/types/settings";
import { NUMBER_FIELDS } from "@/src/utils/importFields";
import { inSlices, type Pace } from "@/src/utils/pacing";

import { isFilled, textAt } from "../cells";
import type { Layout } from "../columns/chooseColumns";
import { fitOf } from "../columns/roles";
import { withWooBreaks } from "../text";

import { readAmount, type Reading } from "./amounts";
import { findGroupHeadings } from "./groupHeadings";
import type { KnownProduct, KnownShop } from "./knownShop";
import { createLocationAdder } from "./locations";
import { createRowJudge, isOnlyDoubt } from "./otherRows";
import { createSkuReader } from "./skus";
import { readDescription, readLinks, readName } from "./texts";
import { findVariants } from "./variants";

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

function put<Field extends ImportField>(
  draft: Draft,
  field: Field,
  { value, problem, said }: Reading<StockLine[Field]>,
  cell = "",
): void {
  if (value !== undefined && value !== "") draft.fields[field] = value;
  if (problem) draft.notes.push({ field, problem, said: said ?? cell });
}

export async function readDrafts(reader: Reader, pace: Pace): Promise<Draft[]> {
  const { table, layout, shop, currency, mark } = reader;
  const { columns } = layout;
  const variants = findVariants(table.rows, layout);
  const links = readLinks(table.rows, columns, shop);
  const skuSamples = table.columns.find(({ index }) => index === columns.sku)?.samples ?? [];
  const readSku = createSkuReader(skuSamples, shop);
  const judgeRow = createRowJudge(columns, table.width);
  const headings = findGroupHeadings(table.rows, columns, mark);
  const addToFirstLocation = createLocationAdder(layout);
  const isWooCommerce = table.columns.some(({ title }) => fitOf(title)?.role === "parent");

  function putAmounts(draft: Draft, row: FileRow): void {
    for (const field of NUMBER_FIELDS) {
      const said = textAt(row, columns[field]);
      if (said === "") continue;
      const cell = row.cells[columns[field] as number] as Cell;
      put(draft, field, readAmount(cell, field, mark, currency), said);
    }
  }

  function putTexts(draft: Draft, row: FileRow): void {
    const head = variants.headOf(row);
    const inherited = (field: ImportField): string =>
      textAt(row, columns[field]) || textAt(head, columns[field]);
    const name = readName(inherited("name"), variants.optionOf(row));
    put(draft, "name", name);
    draft.fullName = name.said;
    for (const [field, readings] of links) put(draft, field, readings.get(inherited(field)) ?? {});
    const said = textAt(row, columns.description);
    const description = isWooCommerce ? withWooBreaks(said) : said;
    put(draft, "description", readDescription(description, draft.fullName));
  }

  function readRow(row: FileRow): Draft {
    if (headings.has(row)) return skipped(row, "total");
    const draft: Draft = { row: row.number, fields: {}, notes: [] };
    putAmounts(draft, row);
    const problem = variants.isGroup(row) ? "group" : judgeRow(row, draft.fields);
    if (problem && !isOnlyDoubt(problem)) return skipped(row, problem);
    if (problem) draft.notes.push({ problem, said: "" });
    putTexts(draft, row);
    if (addToFirstLocation(row, draft.fields)) return skipped(row, "location");

    const code = textAt(row, columns.sku);
    const sku = code ? readSku(code) : {};
    put(draft, "sku", sku, code);
    draft.product = sku.product;
    if (draft.product || draft.fields.name) return draft;
    return skipped(row, sku.problem === "repeatedSku" ? "repeated" : "nameless");
  }

  const drafts: Draft[] = [];
  await inSlices(table.rows, pace, (slice) => {
    for (const row of slice) if (!variants.isContinuation(row)) drafts.push(readRow(row));
  });
  return drafts;
}
