import * as z from "zod/mini";

import { INVISIBLE, plainNumberText } from "@/src/utils/characters";
import { t } from "@/src/utils/i18n";

import { optionalText, readText, requiredName, textInput, type Checked } from "./fields";

export const CONTACT_NAME_LIMIT = 80;

const PHONE = /^(?=.*\d)[\d +\-()]+$/;
const EMAIL = /^[^\s@]+@[^\s@.,;<>]+(\.[^\s@.,;<>]+)+$/;

function readMatching(
  text: string,
  limit: number,
  pattern: RegExp,
  message: string,
): Checked<string | null> {
  const checked = readText(text, limit);
  return "value" in checked && checked.value && !pattern.test(checked.value)
    ? { message }
    : checked;
}

export const contactSchema = z.object({
  name: requiredName(CONTACT_NAME_LIMIT),
  company: optionalText(80),
  phone: textInput((typed) => readMatching(plainNumberText(typed), 30, PHONE, t("invalid.phone"))),
  email: textInput((typed) =>
    readMatching(typed.replace(INVISIBLE, ""), 254, EMAIL, t("invalid.email")),
  ),
  address: optionalText(200),
  notes: optionalText(1000),
});
