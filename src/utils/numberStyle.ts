/** What a device says of its region. */
export interface Region {
  regionCode: string | null;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

interface NumberStyle {
  decimalMark: "." | ",";
  groupMark: string;
  /** Digits above the thousands go in twos: 12,34,567. */
  hasLakhs: boolean;
  symbolPlace: "before" | "apart" | "after";
}

export const NO_BREAK_SPACE = "\u00a0";

// Devices report neither of these, and Hermes has no formatToParts on iOS to find them with.
const LAKH_REGIONS = /^(BD|BT|IN|NP)$/;
// Elsewhere the symbol follows a number with a decimal comma, and leads one with a point.
const SYMBOL_PLACES = [
  ["before", /^(BO|CL|CR|EC|ID|LA|NA|TR|VE|ZA)$/],
  ["apart", /^(AR|AT|AW|BR|CH|CO|KE|LI|NL|NP|PE|PY|SR|TZ|UG|UY)$/],
  ["after", /^(IL|KH|MM)$/],
] as const;

/** Digits are always Western, so another script's marks give way to the ones that suit them. */
function styleOf({ regionCode, decimalSeparator, digitGroupingSeparator }: Region): NumberStyle {
  const [code, grouping] = [regionCode ?? "", digitGroupingSeparator ?? ""];
  const hasComma = decimalSeparator === ",";
  const ownMark = /\s/.test(grouping) ? NO_BREAK_SPACE : /['’]/.test(grouping) ? "’" : null;
  const ownPlace = SYMBOL_PLACES.find(([, regions]) => regions.test(code))?.[0];
  return {
    decimalMark: hasComma ? "," : ".",
    groupMark: ownMark ?? (hasComma ? "." : ","),
    hasLakhs: LAKH_REGIONS.test(code),
    symbolPlace: ownPlace ?? (hasComma ? "after" : "before"),
  };
}

let current = styleOf({ regionCode: null, decimalSeparator: null, digitGroupingSeparator: null });

/** Called once, before any screen: a form must be read in the style that it was filled in with. */
export function followRegion(region: Region): void {
  current = styleOf(region);
}

export function numberStyle(): NumberStyle {
  return current;
}
