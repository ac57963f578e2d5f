import dayjs from "dayjs";
import Papa from "papaparse";

import type { ExportFile } from "@/src/types/export";
import type { StockLine } from "@/src/types/product";
import { t } from "@/src/utils/i18n";
import { formatDecimal } from "@/src/utils/money";
import { lineValue } from "@/src/utils/stock";

const BYTE_ORDER_MARK = "\ufeff";
const LINE_END = "\r\n";
const LINES_PER_BATCH = 2000;
// Papa's own pattern misses a formula with a line break. No number here is negative, so none matches.
const FORMULA_START = /^[=+\-@\t\r]/;

function toCsv(rows: unknown[][]): string {
  return Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_START }) + LINE_END;
}

function cellsOf(line: StockLine, decimals: number): unknown[] {
  return [
    line.categoryName,
    line.name,
    line.sku,
    line.quantity,
    formatDecimal(line.unitPriceMinor, decimals),
    formatDecimal(lineValue(line), decimals),
    line.lowStockLevel,
    line.supplierName,
  ];
}

export async function buildStockCsv(
  lines: StockLine[],
  decimals: number,
  at: Date,
): Promise<ExportFile> {
  const parts = [BYTE_ORDER_MARK, toCsv([t("export.columns", { returnObjects: true })])];
  for (let start = 0; start < lines.length; start += LINES_PER_BATCH) {
    // Lets taps and drawing through between batches.
    if (start > 0) await new Promise((resume) => setTimeout(resume));
    const batch = lines.slice(start, start + LINES_PER_BATCH);
    parts.push(toCsv(batch.map((line) => cellsOf(line, decimals))));
  }
  return {
    name: `stock-${dayjs(at).format("YYYYMMDD-HHmm")}.csv`,
    subject: t("export.subject", { date: dayjs(at).format("YYYY-MM-DD") }),
    format: "csv",
    bytes: new TextEncoder().encode(parts.join("")),
  };
}
