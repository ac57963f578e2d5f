import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";

const COLUMNS = [
  "Category",
  "Product",
  "SKU",
  "Quantity",
  "Unit price",
  "Low stock level",
  "Supplier",
] as const;

export type CatalogueRow = Record<(typeof COLUMNS)[number], string>;

export function readCatalogue(path: string): CatalogueRow[] {
  const text = new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(path));
  return parse<CatalogueRow>(text, {
    trim: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns(header: string[]) {
      const missing = COLUMNS.filter((name) => !header.includes(name));
      if (missing.length === 0) return header;
      throw new Error(
        `${path} needs a first line of comma-separated columns, with: ${missing.join(", ")}`,
      );
    },
  });
}
