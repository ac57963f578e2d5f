import type { Currency } from "@/src/types/settings";

import { isolated } from "./lines";
import { NO_BREAK_SPACE, numberStyle } from "./numberStyle";

type Amount = number | bigint;

const THOUSANDS = /\B(?=(\d{3})+$)/g;
const LAKHS = /\B(?=(\d{2})*\d{3}$)/g;
const ENDS_IN_SIGN = /\p{S}$/u;

const minusOf = (amount: Amount): string => (amount < 0 ? "−" : "");
const plusOf = (amount: Amount): string => (amount > 0 ? "+" : "");

/** The digits of an amount without its sign: the whole ones, and the decimals if it has any. */
function splitDigits(minor: Amount, decimals: number): [string, ...string[]] {
  const digits = String(minor < 0 ? -minor : minor).padStart(decimals + 1, "0");
  return decimals === 0 ? [digits] : [digits.slice(0, -decimals), digits.slice(-decimals)];
}

function groupedSize(minor: Amount, decimals: number): string {
  const { decimalMark, groupMark, hasLakhs } = numberStyle();
  const [whole, ...fraction] = splitDigits(minor, decimals);
  return [whole.replace(hasLakhs ? LAKHS : THOUSANDS, groupMark), ...fraction].join(decimalMark);
}

function withSymbol(size: string, symbol: string): string {
  if (symbol === "") return size;
  const { symbolPlace } = numberStyle();
  if (symbolPlace === "after") return size + NO_BREAK_SPACE + isolated(symbol);
  const touches = symbolPlace === "before" && ENDS_IN_SIGN.test(symbol);
  return isolated(symbol) + (touches ? "" : NO_BREAK_SPACE) + size;
}

export function groupDigits(whole: Amount): string {
  return minusOf(whole) + groupedSize(whole, 0);
}

/** For a file, and so the same in every region: 123450 is "1234.50". */
export function formatDecimal(minor: Amount, decimals: number): string {
  return (minor < 0 ? "-" : "") + splitDigits(minor, decimals).join(".");
}

/** For a field, with only what the region's number pad has: "1234,50" in Germany. */
export function formatAsTyped(minor: Amount, decimals: number): string {
  return formatDecimal(minor, decimals).replace(".", numberStyle().decimalMark);
}

export function formatMoney(minor: Amount, { currencySymbol, decimals }: Currency): string {
  return minusOf(minor) + withSymbol(groupedSize(minor, decimals), currencySymbol);
}

/** `part` as a percentage of `whole`, rounded half up to one decimal. */
export function formatShare(part: bigint, whole: bigint): string {
  const tenths = whole === 0n ? 0n : (part * 2000n + whole) / (whole * 2n);
  return `${formatAsTyped(tenths, 1)}%`;
}

/** A change of units, with its sign: "+6" or "−1,200". */
export function formatChange(units: Amount): string {
  return plusOf(units) + groupDigits(units);
}

export function formatMoneyChange(minor: Amount, currency: Currency): string {
  return plusOf(minor) + formatMoney(minor, currency);
}
