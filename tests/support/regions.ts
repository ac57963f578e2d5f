/** What a phone that is set to this locale reports. */
export function regionOf(tag) {
  const parts = new Intl.NumberFormat(tag).formatToParts(1234567.5);
  const mark = (wanted) => parts.find(({ type }) => type === wanted).value;
  return {
    regionCode: new Intl.Locale(tag).region,
    decimalSeparator: mark("decimal"),
    digitGroupingSeparator: mark("group"),
  };
}

export const REGIONS = { US: regionOf("en-US"), DE: regionOf("de-DE") };
