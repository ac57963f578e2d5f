// Each fixture was written by that release. Never regenerate one: migrate it.
import { readFileSync } from "node:fs";

import { allRows, openShop } from "../support/shop";

const openRelease = () => openShop(readFileSync("tests/fixtures/release-1.0.0.db"));
const TIMESTAMP = expect.stringMatching(/^2027-01-06T[\d:.]+Z$/);

test("release 1.0.0: settings, categories, products and movements are all there", async () => {
  const shop = await openRelease();
  expect(await shop.settings.get()).toEqual({
    currencySymbol: "€",
    decimals: 3,
    lastExportAt: TIMESTAMP,
  });
  expect((await shop.categories.report()).categories).toMatchObject([
    {
      name: "Jewels",
      productCount: 1,
      units: 9_999_999,
      lowCount: 0,
      valueMinor: 999_999_899_990_000_001n,
    },
    { name: "Thé 绿茶", productCount: 1, units: 4, lowCount: 1, valueMinor: 59_000n },
    { name: "Empty", productCount: 0 },
  ]);
  const rows = await allRows(shop.products.list, { kind: "search", search: "" });
  expect(await Promise.all(rows.map(({ id }) => shop.products.get(id)))).toMatchObject([
    {
      name: "Crown",
      categoryName: "Jewels",
      sku: null,
      quantity: 9_999_999,
      unitPriceMinor: 99_999_999_999,
      lowStockLevel: null,
      movements: [],
    },
    {
      name: 'Sencha, "first flush"',
      categoryName: "Thé 绿茶",
      sku: "0012345678905",
      quantity: 4,
      unitPriceMinor: 14_750,
      lowStockLevel: 4,
      supplierName: "Moulin d’Or",
      description: "Keep dry",
      movements: [
        { delta: -3, reason: null, quantityAfter: 4, createdAt: TIMESTAMP },
        { delta: 2, reason: "Received", quantityAfter: 7 },
      ],
    },
  ]);
});

test("release 1.0.0: contacts and notes are all there", async () => {
  const shop = await openRelease();
  const wholeRows = async (entity, filter) =>
    Promise.all((await allRows(entity.list, filter)).map(({ id }) => entity.get(id)));
  expect(await wholeRows(shop.contacts, { kind: "supplier", search: "" })).toMatchObject([
    {
      name: "Moulin d’Or",
      company: "Moulin SA",
      phone: "+33 (0)1 99 00-12-34",
      email: "orders@moulin.example",
      address: "1 Rue Haute\nLyon",
      notes: "Closed on Mondays",
      productCount: 1,
    },
  ]);
  expect(await wholeRows(shop.contacts, { kind: "customer", search: "cafe" })).toMatchObject([
    { name: "Corner Café", phone: null },
  ]);
  expect(await wholeRows(shop.notes, { pinnedOnly: false, search: "" })).toMatchObject([
    { title: "", body: "שלום\nsecond line", pinned: false, createdAt: TIMESTAMP },
    {
      title: "Bills",
      body: `${"Große Straße ".repeat(20)}\n\tСЧЁТ 😀\n`,
      pinned: true,
      updatedAt: TIMESTAMP,
    },
  ]);
});

test("release 1.0.0: its stored keys still search and keep names unique", async () => {
  const shop = await openRelease();
  expect(await allRows(shop.notes.list, { pinnedOnly: true, search: "счет" })).toMatchObject([
    { preview: "СЧЁТ 😀" },
  ]);
  await expect(shop.categories.insert("THÉ 绿茶")).rejects.toMatchObject({
    code: "duplicateCategory",
  });
  const [sencha] = await allRows(shop.products.list, { kind: "search", search: "“first 8905" });
  await shop.products.adjustStock(sencha.id, 1);
  expect((await shop.products.get(sencha.id)).movements).toHaveLength(3);
});

test("release 1.1.0: its schema is today's, and its books, orders, sheets and notes are there", async () => {
  const [shop, fresh] = [
    await openShop(readFileSync("tests/fixtures/release-1.1.0.db")),
    await openShop(),
  ];
  await fresh.settings.get();
  expect(await shop.settings.get()).toMatchObject({ currencySymbol: "€", decimals: 3 });
  const SCHEMA = "SELECT sql FROM sqlite_schema ORDER BY name";
  expect(shop.select(SCHEMA)).toEqual(fresh.select(SCHEMA));

  expect(await allRows(shop.products.list, { kind: "search", search: "cola" })).toMatchObject([
    { quantity: 18, unitPriceMinor: 1900, onOrder: 32 },
  ]);
  expect(await shop.statements.get("2026-12")).toMatchObject({
    closing: { price: 146_000n, cost: 9600n },
    profit: 1300n,
  });
  expect(await allRows(shop.entries.list, { search: "" })).toHaveLength(4);
  expect((await shop.sheets.open("count")).lines).toMatchObject([{ typed: "3", stockThen: 18 }]);
  await shop.notes.restore(shop.select("SELECT id FROM kept_notes")[0].id);
  expect(await allRows(shop.notes.list, { pinnedOnly: false, search: "" })).toMatchObject([
    { heading: "Old plan", preview: "Paint the door" },
    { heading: "Bills", pinned: true },
  ]);
});
