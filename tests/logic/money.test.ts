import * as fc from "fast-check";

import { chartBars } from "@/src/utils/chartBars";
import { formatDecimal, formatMoney, formatShare } from "@/src/utils/money";
import { readAmount, splitSign } from "@/src/validations/movement";
import { readCount, readPrice } from "@/src/validations/product";

import { SEED } from "../support/shop";

const format = (decimals, more = {}) => ({
  decimals,
  currencySymbol: "$",
  deviceUsesComma: false,
  ...more,
});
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
  ["1,234,567", 123456700],
  ["999999999.99", 99_999_999_999],
])("the price %j is %d at 2 decimals", (typed, value) => {
  expect(readPrice(typed, format(2))).toEqual({ value });
});

test.each([
  ["1,234", /ambiguous. Write 1234 for thousands, or 1.23 for decimals/],
  ["1.234", /ambiguous/],
  ["0.001", /at most 2 decimal places/],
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

test("three digits after a lone mark depend on the decimals and the device", () => {
  expect(readPrice("1.005", format(3))).toEqual({ value: 1005 });
  expect(readPrice("1,005", format(3, { deviceUsesComma: true }))).toEqual({ value: 1005 });
  expect(readPrice("1,005", format(3))).toEqual(message(/ambiguous/));
  expect(readPrice("15.000", format(0))).toEqual({ value: 15000 });
  expect(readPrice("12.50", format(0))).toEqual(message(/no decimal places/));
});

test("a dot after a lettered symbol is not taken for a decimal mark", () => {
  expect(readPrice("Rs.5", format(2, { currencySymbol: "Rs." }))).toEqual({ value: 500 });
  expect(readPrice("Rs.5", format(2, { currencySymbol: "Rs" }))).toEqual(message(/not a number/));
});

test("a prefilled price reads back unchanged, and a shown one is never misread", () => {
  const prices = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: 99_999_999_999 }));
  fc.assert(
    fc.property(prices, fc.nat(3), fc.boolean(), (value, decimals, deviceUsesComma) => {
      const rules = format(decimals, { deviceUsesComma });
      expect(readPrice(formatDecimal(value, decimals), rules)).toEqual({ value });
      expect(readPrice(formatMoney(value, rules), rules)).toEqual({ value });
    }),
    { seed: SEED, numRuns: 1000 },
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
