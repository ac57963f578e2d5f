import { plainNumberText } from "./characters";
import { numberStyle } from "./numberStyle";

type NumberProblem =
  "empty" | "negative" | "notANumber" | "ambiguous" | "tooManyDecimals" | "tooLarge";

export interface NumberRules {
  decimals: number;
  /** The largest result, in units of 10^-decimals. */
  max: number;
  /** A currency symbol that may stand before or after the number. */
  symbol?: string;
}

export type TypedNumber = { value: number } | { problem: NumberProblem };

// Far longer than any valid number, however it is padded.
const LONGEST_TEXT = 100;
const GROUPED = /^[1-9]\d{0,2}([,. '])\d{3}(\1\d{3})*$/;
const GROUPED_IN_LAKHS = /^[1-9]\d?(,\d{2})+,\d{3}$/;

export interface Digits {
  whole: string;
  fraction: string;
}

/** What the text says if `mark` is its decimal mark, or null if it cannot be read that way. */
export function readWith(mark: "." | ",", text: string): Digits | null {
  const [whole = "", fraction = "", ...more] = text.split(mark);
  const isWhole = /^\d*$/.test(whole) || GROUPED.test(whole) || GROUPED_IN_LAKHS.test(whole);
  if (!isWhole || !/^\d*$/.test(fraction) || more.length > 0 || whole + fraction === "")
    return null;
  return { whole: whole.replace(/\D/g, ""), fraction };
}

function withoutSymbol(text: string, symbol: string): string {
  if (symbol === "") return text;
  const [typed, sought] = [text.toLowerCase(), plainNumberText(symbol).toLowerCase()];
  if (typed.endsWith(sought)) return typed.slice(0, -sought.length).trim();
  if (!typed.startsWith(sought)) return text;
  const rest = typed.slice(sought.length);
  // In "Rs.5" the dot may end the abbreviation or start the decimals.
  return /\p{L}$/u.test(sought) && rest.startsWith(".") ? text : rest.trim();
}

function chooseReading(text: string, decimals: number): Digits | NumberProblem {
  const [byPoint, byComma] = [readWith(".", text), readWith(",", text)];
  if (!byPoint || !byComma || byPoint.whole === byComma.whole) {
    return byPoint ?? byComma ?? "notANumber";
  }
  // Left are the likes of 1,234 and 1.234: a thousand, or three decimals.
  const [asDecimals, asThousands] = byPoint.fraction ? [byPoint, byComma] : [byComma, byPoint];
  const mark = byPoint.fraction ? "." : ",";
  const { decimalMark, groupMark } = numberStyle();
  if (decimals === 3) return mark === decimalMark ? asDecimals : "ambiguous";
  return decimals === 0 || mark === groupMark ? asThousands : "ambiguous";
}

/** Reads a number as people type it into whole units of 10^-decimals, never through a float. */
export function readTypedNumber(typed: string, rules: NumberRules): TypedNumber {
  if (typed.length > LONGEST_TEXT) return { problem: /\D/.test(typed) ? "notANumber" : "tooLarge" };
  const plain = plainNumberText(typed);
  if (plain === "") return { problem: "empty" };
  const text = withoutSymbol(plain, rules.symbol ?? "");
  if (text.startsWith("-")) return { problem: "negative" };

  const reading = chooseReading(text, rules.decimals);
  if (typeof reading === "string") return { problem: reading };
  const fraction = reading.fraction.replace(/0+$/, "");
  if (fraction.length > rules.decimals) return { problem: "tooManyDecimals" };
  const value = BigInt(reading.whole + fraction.padEnd(rules.decimals, "0"));
  return value > BigInt(rules.max) ? { problem: "tooLarge" } : { value: Number(value) };
}
