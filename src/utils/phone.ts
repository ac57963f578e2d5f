import { plainNumberText } from "./characters";

// The codes of one and of two digits are listed. All others have three.
const COUNTRY_CODE = /^(\+|00)([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;
// What starts a call within the country: 0, but 1 in North America and 8 in Russia.
const TRUNK_PREFIX = /^(0|[18](?=\d{10}$))/;
const SHORTEST_NUMBER = 7;

export function isPhoneLike(text: string): boolean {
  return /^[\d +\-()./]+$/.test(text) && /\d/.test(text);
}

/** Only the digits, after a + if the number starts with one. */
export function dialledForm(phone: string): string {
  if (!/^\D*\+/.test(phone)) return phone.replace(/\D/g, "");
  // In "+44 (0)20…" the bracketed zero is only dialled without the country code.
  return `+${phone.replace("(0)", "").replace(/\D/g, "")}`;
}

/** The forms that a stored number is searched by: as written, as dialled, and as dialled at home. */
export function phoneForms(phone: string | null): string[] {
  if (phone === null) return [];
  const dialled = dialledForm(phone);
  return [...new Set([phone, dialled, dialled.replace(COUNTRY_CODE, "0")])];
}

/** The digits that every way of writing a whole number shares, or null if the text is not one. */
export function subscriberNumber(typed: string): string | null {
  const text = plainNumberText(typed);
  const digits = dialledForm(text).replace(COUNTRY_CODE, "").replace(TRUNK_PREFIX, "");
  return isPhoneLike(text) && digits.length >= SHORTEST_NUMBER ? digits : null;
}
