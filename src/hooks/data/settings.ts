import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { followDeviceRegion } from "@/src/services/device/locale";
import { repository } from "@/src/services/repository";
import type { Currency, Settings } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";
import { inBackground } from "@/src/utils/logger";
import { formatMoney } from "@/src/utils/money";

import { cache, recordKey } from "./cache";
import { useWrite, type Write } from "./useWrite";

followDeviceRegion();

const settingsQuery = {
  queryKey: recordKey("settings"),
  queryFn: () => repository.settings.get(),
  gcTime: Infinity,
};

const currencyOf = ({ currencySymbol, decimals }: Settings): Currency => ({
  currencySymbol,
  decimals,
});

/** The first read opens the database, so starting it early lets that overlap the first drawing. */
export function openStorage(): void {
  inBackground("task", cache.prefetchQuery(settingsQuery));
}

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

export function usePriceFormat(): Currency & { deviceUsesComma: boolean } {
  return { ...useCurrency(), deviceUsesComma: false };
}

export function useCurrencySave(): Write<Currency> {
  return useWrite(repository.settings.update);
}

/** What a change of decimal places would do to one of the owner's prices, if there are any. */
async function decimalsWarning(before: Currency, after: Currency): Promise<string | null> {
  const example =
    before.decimals === after.decimals ? null : await repository.products.priceExample();
  if (!example) return null;
  return t("settings.decimalsWarning", {
    name: example.name,
    before: formatMoney(example.unitPriceMinor, before),
    after: formatMoney(example.unitPriceMinor, after),
  });
}

export function useDecimalsCheck(): Write<Currency, string | null> {
  const before = useCurrency();
  return useWrite((after: Currency) => decimalsWarning(before, after));
}
