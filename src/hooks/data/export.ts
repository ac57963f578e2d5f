import { deliverExport } from "@/src/services/device/exportFile";
import { buildStockCsv } from "@/src/services/export/stockCsv";
import { repository } from "@/src/services/repository";
import { showToast } from "@/src/stores/toast";
import type { ExportOutcome } from "@/src/types/export";
import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";
import { inBackground } from "@/src/utils/logger";

import { useWrite, type Write } from "./useWrite";

interface ExportRequest {
  categoryId: string | null;
  byEmail: boolean;
  decimals: number;
}

async function exportStock({
  categoryId,
  byEmail,
  decimals,
}: ExportRequest): Promise<ExportOutcome> {
  const lines = await repository.products.stockLines(categoryId);
  if (lines.length === 0) throw new Refusal("nothingToExport", t("refusal.nothingToExport"));
  return deliverExport(await buildStockCsv(lines, decimals, new Date()), byEmail);
}

export function useStockExport(): Write<ExportRequest> {
  return useWrite(exportStock, (outcome) => {
    showToast(t(`export.outcome.${outcome}`));
    // The file has left, so failing to note the time does not make it a failed export.
    if (outcome !== "cancelled") inBackground("task", repository.settings.recordExport());
  });
}
