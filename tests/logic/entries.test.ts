import { insertProducts, updateProducts } from "@/src/services/repository/productWrites";

import { expectAllOrNothing } from "../support/faults";
import { allRows, contactInput, everyRow, openToolShop, productInput } from "../support/shop";

async function openWithDelivery() {
  const shop = await openToolShop();
  const [hammer, saw] = [
    await shop.add({ quantity: 0 }),
    await shop.add({ name: "Saw", sku: "S-1", quantity: 0 }),
  ];
  const supplier = await shop.contacts.insert("supplier", contactInput());
  const lines = [hammer, saw].map(({ id }) => ({ productId: id, delta: 5 }));
  const input = { kind: "received", lines, contactId: supplier.id, reason: "Réf 77" };
  return { ...shop, hammer, saw, supplier, input, delivery: await shop.entries.record(input) };
}

const quantities = (shop) =>
  shop.select("SELECT quantity FROM products ORDER BY name").map(({ quantity }) => quantity);
const unitsListed = async (shop, filter) =>
  (await allRows(shop.entries.list, { search: "", ...filter })).map(({ units }) => units);

test("an entry is refused whole, with the cause", async () => {
  const shop = await openWithDelivery();
  const before = everyRow(shop);
  for (const [productId, message] of [
    [shop.saw.id, "Quantity cannot go below 0"],
    ["gone", "This product no longer exists"],
  ]) {
    const lines = [
      { productId: shop.hammer.id, delta: -1 },
      { productId, delta: -6 },
    ];
    await expect(shop.entries.record({ kind: "sold", lines })).rejects.toThrow(message);
  }
  await expect(shop.entries.record({ ...shop.input, contactId: "gone" })).rejects.toThrow(
    "This contact no longer exists",
  );
  expect(everyRow(shop)).toEqual(before);
  await expectAllOrNothing(shop, () => shop.entries.record(shop.input));
});

test("an undo works once, and can itself be undone once", async () => {
  const shop = await openWithDelivery();
  for (const expected of [
    [0, 0],
    [5, 5],
  ]) {
    const [{ id }] = (await shop.entries.list({ search: "" })).rows;
    const results = await Promise.allSettled([id, id, shop.delivery].map(shop.entries.undo));
    expect(results.map(({ reason }) => reason?.message)).toEqual([
      undefined,
      ...Array(2).fill("This entry has been undone already"),
    ]);
    expect(quantities(shop)).toEqual(expected);
  }
});

test("an undo that would go below 0 names the product, and works once that is deleted", async () => {
  const shop = await openWithDelivery();
  const sale = await shop.products.adjustStock(shop.saw.id, -1);
  await expect(shop.entries.undo(shop.delivery)).rejects.toThrow(/Saw: Quantity cannot go below 0/);
  expect(quantities(shop)).toEqual([5, 4]);
  await shop.products.delete(shop.saw.id);
  await expect(shop.entries.undo(sale.entryId)).rejects.toThrow("This entry no longer exists");
  await shop.entries.undo(shop.delivery);
  expect([quantities(shop), await unitsListed(shop)]).toEqual([[0], [-5, 5]]);
});

test("History is narrowed by kind, product, contact and words", async () => {
  const shop = await openWithDelivery();
  await shop.products.adjustStock(shop.hammer.id, -1, "50% off");
  const lines = [
    { productId: shop.hammer.id, delta: -3, kind: "sold" },
    { productId: shop.saw.id, delta: 1 },
  ];
  await shop.entries.record({ kind: "counted", lines });
  for (const [filter, units] of [
    [{}, [-2, -1, 10]],
    [{ kind: "sold" }, [-2, -1]],
    [{ kind: "counted" }, [-2]],
    [{ productId: shop.saw.id }, [1, 5]],
    [{ productId: shop.saw.id, kind: "sold" }, []],
    [{ contactId: shop.supplier.id }, [10]],
    [{ search: "s-1" }, [-2, 10]],
    [{ search: "%" }, [-1]],
    [{ search: "ACME saw ref" }, [10]],
    [{ search: "sold ham" }, [-2, -1]],
    [{ search: "saw off" }, []],
  ]) {
    expect([filter, await unitsListed(shop, filter)]).toEqual([filter, units]);
  }
  await shop.contacts.delete(shop.supplier.id);
  expect(await shop.entries.get(shop.delivery)).toMatchObject({
    contactName: null,
    valueMinor: 12_500n,
  });
});

test("thousands of lines form one entry, and a word with that many hits is still found", async () => {
  const shop = await openWithDelivery();
  const inputs = Array.from({ length: 4100 }, (_, index) =>
    productInput(shop.tools.id, { name: `Bolt ${index} ACME`, sku: `B${index}`, quantity: 0 }),
  );
  const insert = (more) => shop.write((sql) => insertProducts(sql, [...inputs, ...more]));
  await expect(insert([{ ...inputs[0], name: "Twin" }])).rejects.toThrow("used by Bolt 0");
  const ids = await insert([]);
  for (const quantity of [1, 3]) {
    const edits = ids.map((id) => ({ id, fields: { quantity } }));
    await shop.write((sql) => updateProducts(sql, edits));
  }
  await shop.products.adjustStock(shop.hammer.id, -1);
  expect(await unitsListed(shop, { search: "bolt" })).toEqual([8200, 4100]);
  expect(await unitsListed(shop, { search: "acme" })).toEqual([8200, 4100, 10]);
});

test("in one batch, each edit changes its own fields, and two rows cannot share a SKU", async () => {
  const { hammer, saw, ...shop } = await openWithDelivery();
  const edit = (first, second) =>
    shop.write((sql) =>
      updateProducts(sql, [
        { id: hammer.id, fields: first },
        { id: saw.id, fields: second },
      ]),
    );
  await expect(edit({ sku: "x" }, { sku: "X" })).rejects.toThrow("SKU already used by Hammer");
  expect(await edit({ name: "123", costMinor: 0 }, { sku: null })).toBeNull();
  expect(shop.select("SELECT name, sku, cost_minor FROM products").map(Object.values)).toEqual([
    ["123", null, 0],
    ["Saw", null, null],
  ]);
});
