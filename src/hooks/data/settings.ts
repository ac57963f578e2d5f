import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { backups } from "@/src/services/backup";
import { followDeviceRegion } from "@/src/services/device/locale";
import { repository } from "@/src/services/repository";
import { keepPrices } from "@/src/services/repository/settings";
import { showToast } from "@/src/stores/toast";
import type { Currency, DecimalsAnswer, DecimalsQuestion, Settings } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";

import { recordKey } from "./cache";
import type { Read } from "./useReads";
import { useWrite, type Write } from "./useWrite";

followDeviceRegion();

export const SETTINGS: Read<Settings> = [recordKey("settings"), () => repository.settings.get()];
const settingsQuery = { queryKey: SETTINGS[0], queryFn: SETTINGS[1], gcTime: Infinity };

const currencyOf = ({ currencySymbol, decimals }: Settings): Currency => ({
  currencySymbol,
  decimals,
});

/** No screen is shown until this has succeeded, so the hooks below always have their data. */
export function useSettingsQuery(): UseQueryResult<Settings> {
  return useQuery(settingsQuery);
}

export function useCurrency(): Currency {
  return useQuery({ ...settingsQuery, select: currencyOf }).data as Currency;
}

export function useLastExportAt(): string | null {
  return useSettingsQuery().data?.lastExportAt ?? null;
}

const announceSaved = (): void => showToast(t("settings.saved"));

/** Without products there is nothing to ask, and past months are kept reading as they did. */
async function saveOrAsk(currency: Currency): Promise<DecimalsQuestion | null> {
  const question = await repository.settings.decimalsQuestion(currency);
  if (!question) await repository.settings.keepPrices(currency).then(announceSaved);
  return question;
}

/** Resolves to a question, with nothing saved, if the change would touch a price. */
export function useCurrencySave(): Write<Currency, DecimalsQuestion | null> {
  return useWrite(saveOrAsk);
}

export function useDecimalsAnswer(currency: Currency): Write<DecimalsAnswer> {
  return useWrite<DecimalsAnswer>(
    (answer) =>
      answer === "keep"
        ? backups.writeAfterCopy("repricing", (sql) => keepPrices(sql, currency))
        : repository.settings.update(currency),
    announceSaved,
  );
}
