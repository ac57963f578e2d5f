import type { Currency } from "@/src/types/settings";

export function groupDigits(whole: number | bigint | string): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Minor units as a plain decimal, without grouping or symbol: 123450 is "1234.50". */
export function formatDecimal(minor: number | bigint, decimals: number): string {
  if (decimals === 0) return String(minor);
  const digits = String(minor).padStart(decimals + 1, "0");
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

export function formatMoney(minor: number | bigint, currency: Currency): string {
  return (
    currency.currencySymbol + formatDecimal(minor, currency.decimals).replace(/\d+/, groupDigits)
  );
}

/** `part` as a percentage of `whole`, rounded half up to one decimal. */
export function formatShare(part: bigint, whole: bigint): string {
  const tenths = whole === 0n ? 0n : (part * 2000n + whole) / (whole * 2n);
  return `${formatDecimal(tenths, 1)}%`;
}

function withSign(change: number | bigint, format: (size: bigint) => string): string {
  const amount = BigInt(change);
  return amount < 0n ? `−${format(-amount)}` : (amount > 0n ? "+" : "") + format(amount);
}

/** A change of units, with its sign: "+6" or "−1,200". */
export function formatChange(units: number | bigint): string {
  return withSign(units, groupDigits);
}

export function formatMoneyChange(minor: number | bigint, currency: Currency): string {
  return withSign(minor, (size) => formatMoney(size, currency));
}
