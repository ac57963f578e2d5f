import * as z from "zod/mini";

import type { Currency } from "@/src/types/settings";
import { plainNumberText } from "@/src/utils/characters";
import { t } from "@/src/utils/i18n";
import { formatAsTyped, formatMoney } from "@/src/utils/money";
import { readTypedNumber } from "@/src/utils/typedNumber";

import { optionalText, requiredName, textInput, wholeNumber, type Checked } from "./fields";

export const MAX_QUANTITY = 9_999_999;
export const MAX_PRICE_MINOR = 99_999_999_999;
export const PRODUCT_LIMITS = { name: 80, sku: 40, description: 500 };

export function readCount(typed: string): Checked<number> {
  const read = readTypedNumber(typed, { decimals: 0, max: MAX_QUANTITY });
  if ("value" in read) return read;
  const problem = read.problem === "ambiguous" ? "notANumber" : read.problem;
  return { message: t(`invalid.count.${problem}`, { max: MAX_QUANTITY }) };
}

export function readPrice(typed: string, format: Currency): Checked<number> {
  const { decimals, currencySymbol: symbol } = format;
  const read = readTypedNumber(typed, { decimals, symbol, max: MAX_PRICE_MINOR });
  if ("value" in read) return read;
  const digits = read.problem === "ambiguous" ? plainNumberText(typed).replace(/\D/g, "") : "";
  const message = t(`invalid.price.${read.problem}`, {
    count: decimals,
    max: formatMoney(MAX_PRICE_MINOR, format),
    example: formatAsTyped(Math.floor(12.5 * 10 ** decimals), decimals),
    asThousands: digits,
    asDecimals: formatAsTyped(Math.floor(Number(digits) / 10 ** (3 - decimals)), decimals),
  });
  return { message };
}

export const productSchema = z.object({
  name: requiredName(PRODUCT_LIMITS.name),
  categoryId: textInput<string>((id) =>
    id ? { value: id } : { message: t("invalid.categoryMissing") },
  ),
  sku: optionalText(PRODUCT_LIMITS.sku),
  quantity: wholeNumber(MAX_QUANTITY),
  unitPriceMinor: wholeNumber(MAX_PRICE_MINOR),
  costMinor: z.nullable(wholeNumber(MAX_PRICE_MINOR)),
  lowStockLevel: z.nullable(wholeNumber(MAX_QUANTITY)),
  supplierId: z.nullable(z.string()),
  description: optionalText(PRODUCT_LIMITS.description),
});

export const productEditSchema = z.partial(productSchema);

export type ProductFormValues = Record<keyof z.input<typeof productSchema>, string | null>;

function optionalNumber(
  read: (typed: string) => Checked<number>,
): z.ZodMiniType<number | null, string | null> {
  return textInput<number | null>((typed) => (typed.trim() === "" ? { value: null } : read(typed)));
}

/** The same rules for a form, where numbers are typed text. */
export function productFormSchema(
  format: Currency,
): z.ZodMiniType<z.output<typeof productSchema>, ProductFormValues> {
  return z.extend(productSchema, {
    quantity: textInput(readCount),
    unitPriceMinor: textInput((typed) => readPrice(typed, format)),
    costMinor: optionalNumber((typed) => readPrice(typed, format)),
    lowStockLevel: optionalNumber(readCount),
  });
}
