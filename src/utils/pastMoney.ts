import type { Currency } from "@/src/types/settings";

import { formatMoney, formatMoneyChange } from "./money";

export interface PastMoney {
  decimals: number;
  toMinor(amount: bigint): bigint;
  format(amount: bigint): string;
  formatChange(amount: bigint): string;
}

export function powerOfTen(exponent: number): bigint {
  return BigInt("1".padEnd(exponent + 1, "0"));
}

/**
 * For amounts that are counted with more decimals than the currency has today. They read in the
 * currency's own decimals unless that would round one of them, so they always add up.
 */
export function pastMoney(amounts: bigint[], extraDecimals: number, currency: Currency): PastMoney {
  const unit = powerOfTen(extraDecimals);
  const isWhole = amounts.every((amount) => amount % unit === 0n);
  const shown = { ...currency, decimals: currency.decimals + (isWhole ? 0 : extraDecimals) };
  const toMinor = (amount: bigint): bigint => (isWhole ? amount / unit : amount);
  return {
    decimals: shown.decimals,
    toMinor,
    format: (amount) => formatMoney(toMinor(amount), shown),
    formatChange: (amount) => formatMoneyChange(toMinor(amount), shown),
  };
}

/** An amount as it was stored before the decimal point of all prices was moved by `places`. */
export function formatPastMoney(
  minor: number | bigint,
  places: number,
  currency: Currency,
): string {
  const amount = BigInt(minor) * powerOfTen(Math.max(places, 0));
  return pastMoney([amount], Math.max(-places, 0), currency).format(amount);
}
