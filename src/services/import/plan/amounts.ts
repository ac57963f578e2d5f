import type { Cell, CellProblem, DecimalMark, NumberField } from "@/src/types/import";
import type { Currency } from "@/src/types/settings";
import { isMoneyField } from "@/src/utils/importFields";
import type { Digits } from "@/src/utils/typedNumber";
import { MAX_PRICE_MINOR, MAX_QUANTITY } from "@/src/validations/product";

import { isCurrency, isPieces, readNumeral } from "../numerals";

/** Without a value, the cell counts as blank. With a problem, its row is listed. */
export interface Reading<Value> {
  value?: Value;
  problem?: CellProblem;
  /** The whole of a text that was shortened. */
  said?: string;
}

/** Reads a filled cell into units or minor units, never through a float. */
export function readAmount(
  cell: Cell,
  field: NumberField,
  mark: DecimalMark,
  currency: Currency,
): Reading<number> {
  const isMoney = isMoneyField(field);
  const belongs = (label: string): boolean =>
    isMoney ? label === currency.currencySymbol.trim() || isCurrency(label) : isPieces(label);
  const numeral = readNumeral(cell);
  if (!numeral?.labels.every(belongs)) return { problem: "unreadable" };

  const { readings, isNegative } = numeral;
  const { whole, fraction } = (readings[mark] ?? readings["."] ?? readings[","]) as Digits;
  if (isNegative && /[1-9]/.test(whole + fraction)) {
    return field === "quantity" ? { value: 0, problem: "adjusted" } : { problem: "outOfRange" };
  }
  const places = isMoney ? currency.decimals : 0;
  const rest = fraction.slice(places);
  const roundsUp = isMoney && rest >= "5";
  const value = Number(whole + fraction.slice(0, places).padEnd(places, "0")) + Number(roundsUp);
  if (value > (isMoney ? MAX_PRICE_MINOR : MAX_QUANTITY)) return { problem: "outOfRange" };
  // One that only the other mark can read may be a slip, so it is listed too.
  return /[1-9]/.test(rest) || !readings[mark] ? { value, problem: "adjusted" } : { value };
}
