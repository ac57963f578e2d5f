import { readDatabase } from "../scripts/profile";
import { addMonths } from "../src/utils/dates";
import { openShop } from "../tests/support/shop";

import { expect } from "./app";

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0n);

/** Closes the app and checks the file, its movements and every statement. Resolves to the shop. */
export async function expectSoundShop(app) {
  await app.page.close();
  const shop = await openShop(await readDatabase(app.context));
  expect(shop.select("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
  expect(shop.select("PRAGMA foreign_key_check")).toEqual([]);
  const unlogged = shop.select(`SELECT name FROM products p WHERE quantity <>
    (SELECT quantity_after FROM movements WHERE product_id = p.id ORDER BY seq DESC)`);
  expect(unlogged).toEqual([]);

  const { first, latest } = await shop.statements.get();
  let { price: value } = (await shop.statements.get(first)).opening;
  for (let month = first; month <= latest; month = addMonths(month, 1)) {
    const [{ lines }, products] = await shop.statements.withProducts(month);
    value += sum(Object.values(lines).map(({ price }) => price));
    expect(sum(products.map((product) => product.value)), month).toBe(value);
  }
  const stock = shop.select(
    "SELECT CAST(quantity * unit_price_minor AS TEXT) AS worth FROM products",
  );
  const worth = sum(stock.map((line) => BigInt(line.worth)));
  expect((await shop.categories.report()).totals.valueMinor).toBe(worth);
  expect(value).toBe(worth * 10n ** BigInt((await shop.statements.get()).extraDecimals));
  return shop;
}
