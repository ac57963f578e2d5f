import type { PriceChange, RescalePreview } from "./product";

export interface Currency {
  currencySymbol: string;
  decimals: number;
}

export interface Settings extends Currency {
  lastExportAt: string | null;
}

/** What the owner must weigh before the decimal places change. */
export interface DecimalsQuestion extends RescalePreview {
  before: Currency;
  after: Currency;
  example: PriceChange;
}

export type DecimalsAnswer = "keep" | "reformat";
