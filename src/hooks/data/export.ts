import { deliverExport } from "@/src/services/device/exportFile";
import { buildStockCsv } from "@/src/services/export/stockCsv";
import { repository } from "@/src/services/repository";
import type { ExportOutcome } from "@/src/types/export";
import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";

import { cache, cacheKeys } from "./cache";

interface ExportRequest {
  categoryId: string | null;
  byEmail: boolean;
  decimals: number;
}

export async function exportStock({
  categoryId,
  byEmail,
  decimals,
}: ExportRequest): Promise<ExportOutcome> {
  const lines = await repository.products.stockLines(categoryId);
  if (lines.length === 0) throw new Refusal("nothingToExport", t("refusal.nothingToExport"));
  const outcome = await deliverExport(await buildStockCsv(lines, decimals, new Date()), byEmail);
  if (outcome !== "cancelled") {
    // The file has left, so failing to note the time does not make it a failed export.
    await repository.settings.recordExport().then(
      (settings) => cache.setQueryData(cacheKeys.settings, settings),
      () => undefined,
    );
  }
  return outcome;
}
