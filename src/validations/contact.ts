import * as z from "zod/mini";

import { CONTACT_KINDS, type Contact } from "@/src/types/contact";
import { plainCharacters, plainNumberText } from "@/src/utils/characters";
import { t } from "@/src/utils/i18n";

import { optionalText, readText, requiredName, textInput, type Checked } from "./fields";

export const CONTACT_NAME_LIMIT = 80;

const PHONE = /^(?=.*\d)[\d +\-()]+$/;
const EMAIL = /^[^\s@()<>[\]:;,\\"]+@[\p{L}\p{M}\d-]+(\.[\p{L}\p{M}\d-]+)+$/u;
const NAMED_ADDRESS = /^([^<>]*)<([^<>]+)>$/;
const MAIL_LINK = /^mailto:\s*([^?\s][^?]*)/i;

function withoutLink(text: string): string {
  const linked = MAIL_LINK.exec(text)?.[1];
  return linked?.replace(/%[2-7][\da-f]/gi, decodeURIComponent) ?? text;
}

/** The address in what a mail app or a web page gives to copy. */
function bareAddress(typed: string): string {
  const text = plainCharacters(typed).trim();
  const [, name = "", inner = text] = NAMED_ADDRESS.exec(text) ?? [];
  const address = withoutLink(inner.trim());
  // Before the brackets may stand the address again, but not a second one.
  return address === "" || name.replace(address, "").includes("@") ? text : address;
}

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
  kind: z.enum(CONTACT_KINDS),
  name: requiredName(CONTACT_NAME_LIMIT),
  company: optionalText(80),
  phone: textInput((typed) => readMatching(plainNumberText(typed), 30, PHONE, t("invalid.phone"))),
  email: textInput((typed) => readMatching(bareAddress(typed), 254, EMAIL, t("invalid.email"))),
  address: optionalText(200),
  notes: optionalText(1000),
});

/** Why a contact cannot change its kind, if there is a reason. */
export function kindChangeProblem({ productCount, openOrderCount }: Contact): string | null {
  if (productCount > 0) return t("contacts.staysSupplier");
  return openOrderCount > 0 ? t("orders.staysSupplier") : null;
}
