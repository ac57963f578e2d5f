import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { deviceUsesDecimalComma } from "@/src/services/device/locale";
import { repository } from "@/src/services/repository";
import type { Currency, Settings } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";
import { formatMoney } from "@/src/utils/money";
import type { PriceFormat } from "@/src/validations/product";

import { cache, cacheKeys } from "./cache";

const settingsQuery = {
  queryKey: cacheKeys.settings,
  queryFn: repository.settings.get,
  gcTime: Infinity,
};

/** The first read, which also opens the database. No screen is shown until it has succeeded. */
export function useSettingsQuery(): UseQueryResult<Settings> {
  return useQuery(settingsQuery);
}

export function useSettings(): Settings {
  return useSettingsQuery().data as Settings;
}

export function usePriceFormat(): PriceFormat {
  const settings = useSettings();
  return useMemo(() => ({ ...settings, deviceUsesComma: deviceUsesDecimalComma() }), [settings]);
}

export async function saveCurrency(currency: Currency): Promise<void> {
  cache.setQueryData(cacheKeys.settings, await repository.settings.update(currency));
}

/** What a change of decimal places would do to one of the owner's prices, if there are any. */
export async function decimalsWarning(before: Currency, after: Currency): Promise<string | null> {
  const example =
    before.decimals === after.decimals ? null : await repository.products.priceExample();
  if (!example) return null;
  return t("settings.decimalsWarning", {
    name: example.name,
    before: formatMoney(example.unitPriceMinor, before),
    after: formatMoney(example.unitPriceMinor, after),
  });
}
