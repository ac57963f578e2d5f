import { getLocales } from "expo-localization";

export function deviceUsesDecimalComma(): boolean {
  return getLocales()[0].decimalSeparator === ",";
}
