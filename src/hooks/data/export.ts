import { deliverExport } from "@/src/services/device/exportFile";
import { stockTable } from "@/src/services/export/stockTable";
import { tableToFile } from "@/src/services/export/tableFile";
import { repository } from "@/src/services/repository";
import { showToast } from "@/src/stores/toast";
import type { ExportTable, TableFormat } from "@/src/types/export";
import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";
import { inBackground } from "@/src/utils/logger";

import { useCurrency } from "./settings";
import { useWrite, type Write } from "./useWrite";

export interface ExportRequest {
  format: TableFormat;
  byEmail: boolean;
}

/** Makes a file of the table, hands it over and says what became of it. */
export function useTableExport(
  readTable: (format: TableFormat) => Promise<ExportTable>,
  onExported?: () => void,
): Write<ExportRequest> {
  return useWrite(
    async ({ format, byEmail }: ExportRequest) =>
      deliverExport(await tableToFile(await readTable(format), format), byEmail),
    (outcome) => {
      showToast(t(`export.outcome.${outcome}`));
      if (outcome !== "cancelled") onExported?.();
    },
  );
}

export function useStockExport(categoryId: string | null): Write<ExportRequest> {
  const { decimals } = useCurrency();
  async function readTable(format: TableFormat): Promise<ExportTable> {
    const lines = await repository.products.stockLines(categoryId);
    if (lines.length === 0) throw new Refusal("nothingToExport", t("refusal.nothingToExport"));
    return stockTable(lines, decimals, new Date(), format);
  }
  // The file has left, so failing to note the time does not make it a failed export.
  return useTableExport(readTable, () => inBackground("task", repository.settings.recordExport()));
}
