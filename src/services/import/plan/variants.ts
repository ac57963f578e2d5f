import type { FileRow } from "@/src/types/import";
import { NUMBER_FIELDS } from "@/src/utils/importFields";

import { textAt } from "../cells";
import type { Layout } from "../columns/chooseColumns";
import { cleanLine, nameKey } from "../text";

const PLACEHOLDER = /^(default title|default|regular)$/i;

export interface Variants {
  /** The row that a variant takes its name, category and supplier from. Any other row's is itself. */
  headOf(row: FileRow): FileRow;
  /** What joins the name, such as "Red / S". */
  optionOf(row: FileRow): string;
  /** It continues a product with nothing that is stored, such as one more picture. */
  isContinuation(row: FileRow): boolean;
  /** It has variants, and no stock or price of its own. */
  isGroup(row: FileRow): boolean;
}

/** Variants share a handle or, from WooCommerce, name their parent by its SKU or as "id:7". */
export function findVariants(rows: FileRow[], { columns, best }: Layout): Variants {
  const [[handle], [id], [parent]] = [best("handle"), best("id"), best("parent")];
  const [options, attributes] = [best("option"), best("attribute")];
  const ownColumns = [columns.sku, ...options, ...NUMBER_FIELDS.map((field) => columns[field])];
  const link = handle ?? parent;

  const linked = link === undefined ? [] : rows;
  const firsts = new Map<string, FileRow>();
  for (const row of linked.filter((each) => textAt(each, columns.name))) {
    const keys =
      link === handle ? [textAt(row, handle)] : [`id:${textAt(row, id)}`, textAt(row, columns.sku)];
    for (const key of keys.map(nameKey)) if (key && !firsts.has(key)) firsts.set(key, row);
  }
  const heads = new Map(linked.map((row) => [row, firsts.get(nameKey(textAt(row, link)))]));
  const headOf = (row: FileRow): FileRow => heads.get(row) ?? row;
  const parents = new Set(
    link === handle ? [] : rows.filter((row) => headOf(row) !== row).map(headOf),
  );
  const sharesName = (row: FileRow): boolean =>
    headOf(row) !== row &&
    ["", textAt(headOf(row), columns.name)].includes(textAt(row, columns.name));

  return {
    headOf,
    optionOf(row) {
      // Any product may have attributes. They only tell apart variants that have no name of their own.
      const telling = options.length === 0 && sharesName(row) ? attributes : options;
      const option = telling
        .map((column) => cleanLine(textAt(row, column)))
        .filter(Boolean)
        .join(" / ");
      return PLACEHOLDER.test(option) ? "" : option;
    },
    isContinuation: (row) => sharesName(row) && ownColumns.every((column) => !textAt(row, column)),
    isGroup: (row) =>
      parents.has(row) &&
      !Number(textAt(row, columns.quantity)) &&
      !textAt(row, columns.unitPriceMinor),
  };
}
