import * as fc from "fast-check";

import { chartBars } from "@/src/utils/chartBars";
import {
  formatAsTyped,
  formatChange,
  formatDecimal,
  formatMoney,
  formatMoneyChange,
  formatShare,
  groupDigits,
} from "@/src/utils/money";
import { followRegion } from "@/src/utils/numberStyle";
import { readAmount, splitSign } from "@/src/validations/movement";
import { readCount, readPrice } from "@/src/validations/product";

import { regionOf, REGIONS } from "../support/regions";
import { SEED } from "../support/shop";

afterEach(() => followRegion(REGIONS.US));

const format = (decimals, currencySymbol = "$") => ({ decimals, currencySymbol });
const message = (pattern) => ({ message: expect.stringMatching(pattern) });

test.each([
  ["19.99", 1999],
  ["19,99", 1999],
  [" $19.99 ", 1999],
  ["19,99\u00a0$", 1999],
  ["\u200e１９．９９", 1999],
  ["١٩٫٩٩", 1999],
  [".5", 50],
  ["0,50", 50],
  ["0.500", 50],
  ["12.", 1200],
  ["0", 0],
  ["1,234.50", 123450],
  ["1.234,50", 123450],
  ["1 234,50", 123450],
  ["1\u202f234,50", 123450],
  ["1’234.50", 123450],
  ["1,23,456.50", 12345650],
  ["1,234", 123400],
  ["1,234,567", 123456700],
  ["999999999.99", 99_999_999_999],
])("the price %j is %d at 2 decimals", (typed, value) => {
  expect(readPrice(typed, format(2))).toEqual({ value });
});

test.each([
  ["1.999", /^This currency has two decimals. Write 1.99, or 1999 if you mean thousands.$/],
  ["1.500", /Write 1.50, or 1500/],
  ["0.001", /^This currency has two decimals/],
  ["-1", /negative/],
  ["−1", /negative/],
  ["$-1", /negative/],
  ["-$1", /negative/],
  ["1e3", /not a number/],
  ["12abc", /not a number/],
  ["1,2,3", /not a number/],
  ["12 34", /not a number/],
  ["5²", /not a number/],
  ["€5", /not a number/],
  [".", /not a number/],
  ["", /Enter a price/],
  ["1000000000.00", /highest price is \$999,999,999.99/],
])("the price %j is refused with its cause", (typed, pattern) => {
  expect(readPrice(typed, format(2))).toEqual(message(pattern));
});

test.each([
  ["en-US", 0, 1005, 1005],
  ["en-US", 2, null, 100500],
  ["en-US", 3, 1005, null],
  ["de-DE", 2, 100500, null],
  ["de-DE", 3, null, 1005],
  ["fr-FR", 2, null, null],
])("in %s at %d decimals, 1.005 is %j and 1,005 is %j", (tag, decimals, ...values) => {
  followRegion(regionOf(tag));
  const read = ["1.005", "1,005"].map((typed) => readPrice(typed, format(decimals)).value ?? null);
  expect(read).toEqual(values);
});

test("a full-width symbol is the symbol", () => {
  expect(readPrice("￥1,500", format(0, "¥"))).toEqual({ value: 1500 });
  expect(readPrice("¥１，５００", format(2, "￥"))).toEqual({ value: 150000 });
  expect(readPrice("￥12.50", format(0, "¥"))).toEqual(message(/has no decimals/));
});

test.each([
  ["en-US", "$", 123450, "$1,234.50"],
  ["en-US", "$", -5, "−$0.05"],
  ["en-US", "", -123450, "−1,234.50"],
  ["en-US", "CHF", 1200, "CHF 12.00"],
  ["en-US", "$", 10n ** 24n + 1n, "$10,000,000,000,000,000,000,000.01"],
  ["de-DE", "€", 123450, "1.234,50 €"],
  ["en-DE", "€", -123450, "−1.234,50 €"],
  ["fr-FR", "€", 123450, "1 234,50 €"],
  ["nl-NL", "€", 123450, "€ 1.234,50"],
  ["de-CH", "CHF", 123450, "CHF 1’234.50"],
  ["pt-BR", "R$", 123450, "R$ 1.234,50"],
  ["tr-TR", "₺", 123450, "₺1.234,50"],
  ["en-IN", "₹", 123456700, "₹12,34,567.00"],
  ["en-IN", "₹", 99900, "₹999.00"],
  ["ar-EG", "ج.م", 123450, "\u200e\u2068ج.م\u2069 1,234.50"],
])("in %s, with the symbol %j, %s reads %s", (tag, symbol, minor, shown) => {
  followRegion(regionOf(tag));
  expect(formatMoney(minor, format(2, symbol))).toBe(shown.replace(/ /g, "\u00a0"));
});

test("counts, changes, shares and fields follow the region, and files do not", () => {
  followRegion(REGIONS.DE);
  expect([-1200, 0, 6n].map(formatChange)).toEqual(["−1.200", "0", "+6"]);
  expect(formatMoneyChange(5, format(2, ""))).toBe("+0,05");
  expect([formatShare(1n, 8n), formatAsTyped(123450, 2)]).toEqual(["12,5%", "1234,50"]);
  expect([123450, -5].map((minor) => formatDecimal(minor, 2))).toEqual(["1234.50", "-0.05"]);
});

test("a dot after a lettered symbol is not taken for a decimal mark", () => {
  expect(readPrice("Rs.5", format(2, "Rs."))).toEqual({ value: 500 });
  expect(readPrice("Rs.5", format(2, "Rs"))).toEqual(message(/not a number/));
});

test("in any region, what a field or a row shows can be typed back", () => {
  const prices = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: 99_999_999_999 }));
  const tags = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN", "ar-EG", "nl-NL");
  const symbols = fc.constantFrom("$", "", "CHF", "kr.", "R$", "￥", "د.إ", "zł");
  fc.assert(
    fc.property(prices, fc.nat(3), tags, symbols, (value, decimals, tag, symbol) => {
      followRegion(regionOf(tag));
      const currency = format(decimals, symbol);
      expect(readPrice(formatAsTyped(value, decimals), currency)).toEqual({ value });
      expect(readPrice(formatMoney(value, currency), currency)).toEqual({ value });
      expect(readCount(groupDigits(value % 1e7))).toEqual({ value: value % 1e7 });
    }),
    { seed: SEED, numRuns: 3000 },
  );
});

test("quantities take grouping and refuse fractions", () => {
  expect(["1,200", "1.200", "1 200", " 1200 "].map(readCount)).toEqual(
    Array(4).fill({ value: 1200 }),
  );
  expect(readCount("1.5")).toEqual(message(/whole number/));
  expect(readCount("10000000")).toEqual(message(/9,999,999/));
  expect(readCount("9".repeat(5_000_000))).toEqual(message(/9,999,999/));
});

test("an amount takes a sign, and is never 0", () => {
  expect(["+3", "-3", " −3", "3"].map((typed) => splitSign(typed).direction)).toEqual([
    "add",
    "remove",
    "remove",
    undefined,
  ]);
  expect(readAmount("− 1,200")).toEqual({ value: 1200 });
  expect(readAmount("-0")).toEqual(message(/other than 0/));
  expect(readAmount("+-3")).toEqual(message(/negative/));
});

test("shares round half up, and are 0 of nothing", () => {
  expect(formatShare(1005n, 2000n)).toBe("50.3%");
  expect(formatShare(7n, 7n)).toBe("100.0%");
  expect(formatShare(0n, 0n)).toBe("0.0%");
});

test("a chart of 300 categories has ten bars that add up to the total", () => {
  const categories = Array.from({ length: 300 }, (_, units) => ({
    id: `${units}`,
    name: `C${units}`,
    units,
  }));
  const bars = chartBars(categories, ({ units }) => BigInt(units));
  expect(bars).toHaveLength(10);
  expect([bars[0].label, bars[9].label]).toEqual(["C299", "291 others"]);
  expect(bars.reduce((sum, bar) => sum + bar.amount, 0n)).toBe(44850n);
});
