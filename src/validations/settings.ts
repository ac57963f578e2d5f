import * as z from "zod/mini";

import { plainNumberText } from "@/src/utils/characters";
import { t } from "@/src/utils/i18n";

import { readText, textInput, wholeNumber } from "./fields";

export const MAX_DECIMALS = 3;

// Such a symbol could not be told from the price beside it.
const LOOKS_LIKE_NUMBER = /\d|^[.,'+\- ]+$/;

export const currencySchema = z.object({
  currencySymbol: textInput<string>((typed) => {
    const checked = readText(typed, 4);
    if ("message" in checked) return checked;
    const value = checked.value ?? "";
    return LOOKS_LIKE_NUMBER.test(plainNumberText(value))
      ? { message: t("invalid.symbol") }
      : { value };
  }),
  decimals: wholeNumber(MAX_DECIMALS),
});
