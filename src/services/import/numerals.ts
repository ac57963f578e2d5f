import type { Cell, DecimalMark } from "@/src/types/import";
import { plainNumberText } from "@/src/utils/characters";
import { readWith, type Digits } from "@/src/utils/typedNumber";

/** A cell that holds a number, before the file's decimal mark is known. */
export interface Numeral {
  isNegative: boolean;
  /** What it says with each decimal mark. At least one is not null. */
  readings: Record<DecimalMark, Digits | null>;
  /** What stood before and after it, such as a currency. */
  labels: string[];
}

const LONGEST_NUMERAL = 60;
const PLAIN = /^(\d+)(?:\.(\d\d?))?$/;
const PARTS = new RegExp(
  [
    /^(-?) ?/,
    // A label before the number. Its own dot, as in "Rs.5", is no decimal mark.
    /([a-z/]+\.|[^\d.,+-]*) ?([+-]?) ?/,
    /([.,]?\d(?:[\d.,' ]*\d)?)(?:e([+-]?\d{1,3}))?/,
    // "12,-" is a round price, and "12-" a negative number. Then a label after it.
    /(?:[.,]-{0,2})?(-?)(\D*)$/,
  ]
    .map(({ source }) => source)
    .join(""),
  "i",
);
const CURRENCY_SIGN = /^[a-z]{0,3} ?[$£¤¥֏؋৳฿៛\u20a0-\u20c0﷼￡￥￦] ?[a-z]{0,3}$/i;
const CURRENCY_CODE = /^[A-Z]{3}$/;
const CURRENCY_WORD =
  /^(eur|euros?|usd|dollars?|gbp|pounds?|chf|s?fr|kr|zł|kč|ft|lei|лв|руб|р|грн|tl|r|rs|rp|rm|[kt]sh|s\/|bs|pesos?|reais|dh|円|元|원|đ|บาท|\/-|each|ea)\.?$/i;
const PIECES =
  /^(x|pcs?|pieces?|pièces?|ea|each|units?|items?|nos|u|un|und|uds?|unid|unidades|unités?|pzas?|st|stk|stück|pz|pezzi)\.?$/i;

function withExponent(mantissa: string, exponent: number): Digits | null {
  const [, whole, fraction = ""] = /^(\d*)(?:[.,](\d+))?$/.exec(mantissa) ?? [];
  if (whole === undefined) return null;
  const point = whole.length + exponent;
  const digits = "0".repeat(Math.max(0, -point)) + (whole + fraction).padEnd(point, "0");
  return { whole: digits.slice(0, Math.max(0, point)), fraction: digits.slice(Math.max(0, point)) };
}

const certain = (digits: Digits | null): Numeral["readings"] => ({ ".": digits, ",": digits });

export function readNumeral(cell: Cell): Numeral | null {
  const text = String(cell);
  const isTyped = typeof cell === "string";
  const [, whole, fraction = ""] = PLAIN.exec(text) ?? [];
  if (whole !== undefined) {
    const digits = { whole, fraction };
    return {
      isNegative: false,
      readings: { ".": digits, ",": fraction && isTyped ? null : digits },
      labels: [],
    };
  }
  if (text.trim().length > LONGEST_NUMERAL) return null;
  // Accountants put a negative number in brackets.
  const parts = PARTS.exec(
    plainNumberText(text)
      .replace(/^'/, "")
      .replace(/^\((.*)\)$/, "-$1"),
  );
  if (!parts) return null;
  const [, first, before = "", sign, number = "", exponent, last, after = ""] = parts;
  const readings =
    exponent === undefined && isTyped
      ? { ".": readWith(".", number), ",": readWith(",", number) }
      : certain(withExponent(number, Number(exponent ?? 0)));
  if (!readings["."] && !readings[","]) return null;
  const labels = [before.trim(), after.trim()].filter(Boolean);
  return { isNegative: [first, sign, last].includes("-"), readings, labels };
}

export function isCurrency(label: string): boolean {
  return [CURRENCY_SIGN, CURRENCY_CODE, CURRENCY_WORD].some((pattern) => pattern.test(label));
}

/** "12 pcs" is 12, while "12 boxes" and "12 kg" are no count of units. */
export const isPieces = (label: string): boolean => PIECES.test(label);

export function isNumeral(cell: Cell): boolean {
  return readNumeral(cell)?.labels.every((label) => isCurrency(label) || isPieces(label)) ?? false;
}
