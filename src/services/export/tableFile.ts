import type { ExportFile, ExportTable, TableFormat } from "@/src/types/export";
import { createPace } from "@/src/utils/pacing";

import { writeCsv } from "./csv";
import { writeWorkbook } from "./workbook";

export async function tableToFile(table: ExportTable, format: TableFormat): Promise<ExportFile> {
  const bytes = await (format === "csv" ? writeCsv : writeWorkbook)(table, createPace());
  return { name: `${table.name}.${format}`, subject: table.subject, format, bytes };
}
