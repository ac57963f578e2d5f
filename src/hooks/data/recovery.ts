import { readWhatIsLeft, saveDamagedFile, startEmpty } from "@/src/services/backup/recovery";
import { stockTable } from "@/src/services/export/stockTable";
import { repository } from "@/src/services/repository";
import { showToast } from "@/src/stores/toast";
import type { KeptCopy, Salvage } from "@/src/types/backup";
import { t } from "@/src/utils/i18n";

import { useTableExport, type ExportRequest } from "./export";
import { useWrite, type Write } from "./useWrite";

export function useDamagedFileSave(): Write<KeptCopy | null> {
  return useWrite(saveDamagedFile, (outcome) => showToast(t(`export.outcome.${outcome}`)));
}

export function useSalvage(): Write<void, Salvage> {
  return useWrite(readWhatIsLeft);
}

/** The name and the subject keep it from being taken for a whole export. */
export function useSalvageExport({ lines, decimals }: Salvage): Write<ExportRequest> {
  return useTableExport(async (format) => {
    const table = stockTable(lines, decimals, new Date(), format);
    const subject = t("recovery.salvage.subject", { subject: table.subject });
    return { ...table, name: `${table.name}-from-damaged-file`, subject };
  });
}

export function useEmptyStart(): Write {
  return useWrite(startEmpty);
}

export function useSecondLook(): Write {
  return useWrite(repository.examine);
}
