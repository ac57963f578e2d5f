import * as fc from "fast-check";

import { expectAllOrNothing } from "../support/faults";
import { openFullShop, openToolShop, SEED } from "../support/shop";

const currency = (decimals) => ({ currencySymbol: "¥", decimals });

test("the decimals and the prices change together, or not at all", async () => {
  await expectAllOrNothing(await openFullShop(), (shop) => shop.settings.keepPrices(currency(0)));
});

test("a new symbol alone asks nothing and rewrites no product", async () => {
  const shop = await openFullShop();
  const statements = [];
  shop.hooks.before = (source) => void statements.push(source);
  expect(await shop.settings.decimalsQuestion(currency(2))).toBeNull();
  await shop.settings.keepPrices(currency(2));
  expect(await shop.settings.get()).toMatchObject(currency(2));
  expect(statements.join()).not.toMatch(/products/);
});

test("keeping prices does what its question said, and only once", async () => {
  const price = fc.oneof(
    fc.nat(300).map((whole) => whole * 1000),
    fc.nat(5000),
    fc.integer({ min: 0, max: 99_999_999_999 }),
  );
  const prices = fc.array(price, { minLength: 1, maxLength: 4 });
  const change = fc.uniqueArray(fc.nat(3), { minLength: 2, maxLength: 2 });
  const thousandths = (minor, decimals) => BigInt(minor) * 10n ** BigInt(3 - decimals);
  await fc.assert(
    fc.asyncProperty(prices, change, async (before, [from, to]) => {
      const shop = await openToolShop();
      await shop.settings.update(currency(from));
      for (const [at, unitPriceMinor] of before.entries())
        await shop.add({ name: `${at}`, unitPriceMinor });
      const question = await shop.settings.decimalsQuestion(currency(to));
      const keep = () => shop.settings.keepPrices(currency(to));
      const [{ status }] = await Promise.allSettled([keep(), keep()]);
      const after = shop
        .select("SELECT unit_price_minor FROM products ORDER BY seq")
        .flatMap(Object.values);

      expect(status).toBe(question.isTooLarge ? "rejected" : "fulfilled");
      if (question.isTooLarge) return expect(after).toEqual(before);
      const rounded = before.filter(
        (minor, at) => thousandths(minor, from) !== thousandths(after[at], to),
      );
      expect(question.roundedCount).toBe(rounded.length);
      expect(rounded.length > 0 ? rounded : before).toContain(question.example.beforeMinor);
      expect(question.example.afterMinor).toBe(after[question.example.name]);
    }),
    { seed: SEED, numRuns: 80 },
  );
});
