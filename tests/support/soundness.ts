// With Node's assertions, since both Jest and Playwright use it.
import assert from "node:assert/strict";

import { addMonths } from "@/src/utils/dates";
import { powerOfTen } from "@/src/utils/pastMoney";

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0n);

/** Checks the file, its movements and every statement. */
export async function expectSound(shop) {
  const valuesOf = (source) => shop.select(source).flatMap(Object.values);
  assert.deepEqual(valuesOf("PRAGMA integrity_check"), ["ok"]);
  assert.deepEqual(valuesOf("PRAGMA foreign_key_check"), []);
  const unlogged = valuesOf(`SELECT name FROM products p WHERE quantity <>
    (SELECT quantity_after FROM movements WHERE product_seq = p.seq ORDER BY seq DESC)`);
  assert.deepEqual(unlogged, []);

  const { first, latest, extraDecimals } = await shop.statements.get();
  let { price: value } = (await shop.statements.get(first)).opening;
  for (let month = first; month <= latest; month = addMonths(month, 1)) {
    const [{ lines }, products] = await shop.statements.withProducts(month);
    value += sum(Object.values(lines).map(({ price }) => price));
    assert.equal(sum(products.map((product) => product.value)), value, month);
  }
  const worth = sum(
    valuesOf("SELECT CAST(quantity * unit_price_minor AS TEXT) FROM products").map(BigInt),
  );
  assert.equal((await shop.categories.report()).totals.valueMinor, worth);
  assert.equal(value, worth * powerOfTen(extraDecimals));
}
