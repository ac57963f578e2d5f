import type { ExportCell, ExportTable, TableFormat } from "@/src/types/export";
import type { StockLine } from "@/src/types/product";
import { dayOf, fileTimeOf } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { lineValue } from "@/src/utils/stock";

// Other programs rely on the CSV's columns, so only a workbook has Cost and Description.
const COLUMN_COUNT: Record<TableFormat, number> = { csv: 8, xlsx: 10 };

export function stockHeader(format: TableFormat): string[] {
  return t("export.columns", { returnObjects: true }).slice(0, COLUMN_COUNT[format]);
}

function cellsOf(line: StockLine): ExportCell[] {
  return [
    line.categoryName,
    line.name,
    line.sku,
    line.quantity,
    { minor: line.unitPriceMinor },
    { minor: lineValue(line) },
    line.lowStockLevel,
    line.supplierName,
    line.costMinor === null ? null : { minor: line.costMinor },
    line.description,
  ];
}

export function stockTable(
  lines: StockLine[],
  decimals: number,
  at: Date,
  format: TableFormat,
): ExportTable {
  const header = stockHeader(format);
  return {
    name: `stock-${fileTimeOf(at)}`,
    subject: t("export.subject", { date: dayOf(at) }),
    sheet: t("export.sheet"),
    decimals,
    rows: [header, ...lines.map((line) => cellsOf(line).slice(0, header.length))],
  };
}
