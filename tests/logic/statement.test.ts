import { readFileSync } from "node:fs";

import { openMemoryFile } from "@/scripts/memoryConnection";
import { statementTable } from "@/src/services/export/statementTable";
import { tableToFile } from "@/src/services/export/tableFile";
import { rescalePrices } from "@/src/services/repository/repricing";
import { statementMoney } from "@/src/utils/statement";

import { expectAllOrNothing } from "../support/faults";
import { allRows, everyRow, openShop, openToolShop } from "../support/shop";

const at = (localTime) => jest.setSystemTime(new Date(localTime));
const keepPrices = (shop, from, to) => shop.write((sql) => rescalePrices(sql, from, to));
const dollars = (decimals) => ({ currencySymbol: "$", decimals });

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function tradeHammers(name = "Hammer") {
  at("2026-11-30T12:00");
  const shop = await openToolShop();
  const { id } = await shop.add({ name, quantity: 10, costMinor: 700 });
  at("2026-12-01T00:00");
  const sale = await shop.products.adjustStock(id, -4);
  await shop.products.adjustStock(id, 20);
  await shop.products.update(id, { unitPriceMinor: 1300 });
  await shop.products.adjustStock(id, -1, null, "damaged");
  at("2026-12-31T23:30");
  await shop.products.adjustStock(id, -2);
  at("2027-01-05T09:00");
  return { ...shop, id, sale };
}

async function reading(shop, month, decimals = 2) {
  const statement = await shop.statements.get(month);
  const { opening, lines, closing } = statement;
  const { format } = statementMoney(statement, dollars(decimals));
  return Object.entries({ opening, ...lines, closing })
    .flatMap(([line, { price }]) => (price === 0n ? [] : `${line} ${format(price)}`))
    .join(", ");
}

const DECEMBER =
  "opening $125.00, received $250.00, sold −$76.00, damaged −$13.00, repriced $13.00, closing $299.00";

test("a month adds up, and stays as it is when its product is deleted", async () => {
  const shop = await tradeHammers();
  for (const name of ["Hammer", null]) {
    expect(await reading(shop, "2026-12")).toBe(DECEMBER);
    expect(await shop.statements.get("2026-12")).toMatchObject({
      closing: { cost: 16_100n },
      profit: 3400n,
      bestSellers: [{ name, units: 6, value: 7600n }],
    });
    await shop.products.delete(shop.id);
  }
  expect(await reading(shop)).toBe("opening $299.00, deleted −$299.00");
  expect(JSON.stringify(everyRow(shop))).not.toMatch(/hammer/i);
});

test("an undo counts on its own day at the old price, and the rest is a price change", async () => {
  const shop = await tradeHammers();
  await shop.entries.undo(shop.sale.entryId);
  expect(await reading(shop, "2026-12")).toBe(DECEMBER);
  expect(await reading(shop)).toBe("opening $299.00, sold $50.00, repriced $2.00, closing $351.00");
  expect(await shop.statements.get()).toMatchObject({ profit: -2200n, bestSellers: [] });
});

test("after Keep prices, a month has the old decimals only if it needs them", async () => {
  const shop = await tradeHammers();
  await shop.products.update(shop.id, { unitPriceMinor: 1350 });
  at("2027-02-05T09:00");
  await keepPrices(shop, 2, 0);
  at("2027-03-05T09:00");
  expect(await reading(shop, "2026-12", 0)).toBe(DECEMBER.replaceAll(".00", ""));
  expect(await reading(shop, "2027-01", 0)).toBe(
    "opening $299.00, repriced $11.50, closing $310.50",
  );
  expect(await reading(shop, "2027-02", 0)).toBe(
    "opening $310.50, repriced $11.50, closing $322.00",
  );
  expect(await reading(shop, "2027-03", 0)).toBe("opening $322, closing $322");
  await keepPrices(shop, 0, 3);
  expect(await reading(shop, "2026-12", 3)).toBe(DECEMBER.replaceAll(".00", ".000"));
});

test("a sale under a clock ten years ahead returns to this month, all or nothing", async () => {
  const shop = await tradeHammers();
  at("2037-01-05T09:00");
  await shop.products.adjustStock(shop.id, -1);
  at("2036-12-05T09:00");
  await expectAllOrNothing(shop, shop.statements.mergeLaterMonths);
  at("2027-01-05T09:00");
  await shop.statements.mergeLaterMonths();
  at("2027-02-05T09:00");
  await shop.products.adjustStock(shop.id, -2);
  expect(await reading(shop, "2026-12")).toBe(DECEMBER);
  expect(await reading(shop, "2027-01")).toBe("opening $299.00, sold −$13.00, closing $286.00");
  expect(await reading(shop)).toBe("opening $286.00, sold −$26.00, closing $260.00");
});

test("an upgrade under a clock set ahead is then dated today", async () => {
  at("2028-03-20T10:00");
  const shop = await openShop(readFileSync("tests/fixtures/release-1.0.0.db"));
  const { opening } = await shop.statements.get();
  at("2027-03-21T10:00");
  await shop.statements.mergeLaterMonths();
  expect(await shop.statements.get()).toMatchObject({ upgradeDay: "2027-03-21", opening });
});

test("Keep prices is refused, by name, if a cost would pass the limit", async () => {
  const shop = await openToolShop();
  await shop.add({ name: "Crown", costMinor: 10_000_000_000 });
  await expect(keepPrices(shop, 2, 3)).rejects.toThrow("cost of Crown would be too large");
});

test.each(
  Object.entries({
    "a sale": (shop) => shop.products.adjustStock(shop.id, -1),
    "an undo": (shop) => shop.entries.undo(shop.sale.entryId),
    "an edit": (shop) => shop.products.update(shop.id, { costMinor: 1, quantity: 1 }),
    "a deletion": (shop) => shop.products.delete(shop.id),
    "Keep prices": (shop) => keepPrices(shop, 2, 0),
  }),
)("%s that closes a month is all or nothing", async (_name, write) => {
  await expectAllOrNothing(await tradeHammers(), write);
});

test("the export has both readings and each product's closing stock, with text kept as text", async () => {
  const shop = await tradeHammers('=Hammer, "big"');
  await shop.products.update(shop.id, { quantity: 1, unitPriceMinor: 1 });
  await shop.add({ name: "Saw" });
  const table = statementTable(...(await shop.statements.withProducts("2026-12")), dollars(2));
  const { name, subject, bytes } = await tableToFile(table, "csv");
  expect([name, subject]).toEqual(["statement-2026-12.csv", "Stock statement December 2026"]);
  expect(
    Buffer.from(bytes)
      .toString()
      .trimEnd()
      .split("\r\n")
      .map((row) => row.replace(/,*$/, "")),
  ).toEqual([
    "\ufeffStock statement December 2026,At price,At cost",
    "Opening value,125.00,70.00",
    "Received,250.00,140.00",
    "Sold,-76.00,-42.00",
    "Damaged,-13.00,-7.00",
    "Price changes,13.00,0.00",
    "Closing value,299.00,161.00",
    "",
    "Gross profit on sales,34.00",
    "Sales whose cost is not known,0.00",
    "",
    "Best seller,Units sold,Sales",
    `"'=Hammer, ""big""",6,76.00`,
    "",
    "Category,Closing value,Closing value at cost",
    "Tools,299.00,161.00",
    "",
    "Product,SKU,Category,Closing quantity,Closing value,Closing value at cost",
    `"'=Hammer, ""big""",,Tools,23,299.00,161.00`,
  ]);
});

test("a 1.0 shop's statements begin at the upgrade, and its movements get their kinds", async () => {
  const old = await openMemoryFile(readFileSync("tests/fixtures/release-1.0.0.db"));
  for (const reason of ["Damaged", "sold", "Sold to Zoë"]) {
    old.run(
      `INSERT INTO movements (id, product_id, delta, reason, quantity_after, created_at)
       SELECT ?1, product_id, -1, ?1, 4, created_at FROM movements LIMIT 1`,
      [reason],
    );
  }
  at("2027-03-20T10:00");
  const shop = await openShop(old.export());
  const entries = await allRows(shop.entries.list, { search: "" });
  expect(entries.flatMap(({ kinds }) => kinds)).toEqual([
    "other",
    "other",
    "damaged",
    "other",
    "received",
  ]);
  expect(await allRows(shop.entries.list, { search: "ZOE" })).toMatchObject([
    { reason: "Sold to Zoë" },
  ]);
  expect(await shop.entries.get("Damaged")).toMatchObject({ valueMinor: null });

  await shop.entries.undo("Damaged");
  at("2027-04-02T10:00");
  const march = await shop.statements.get("2027-03");
  expect(march).toMatchObject({
    first: "2027-03",
    upgradeDay: "2027-03-20",
    opening: { price: 999_999_899_990_059_001n },
    lines: { new: { price: 0n }, damaged: { price: 14_750n }, repriced: { price: 0n } },
  });
  expect(march.year.filter(({ closing }) => closing)).toHaveLength(1);
  expect(await shop.statements.get()).toMatchObject({ upgradeDay: null, opening: march.closing });
});

test("a new product and category do not inherit the past of the last ones, once those are deleted", async () => {
  at("2027-01-10T10:00");
  const shop = await openToolShop();
  const hammer = await shop.add();
  await shop.products.adjustStock(hammer.id, -1);
  at("2027-02-10T10:00");
  await shop.products.delete(hammer.id);
  await shop.categories.delete(shop.tools.id);
  await shop.add({ name: "Fig", categoryId: (await shop.categories.insert("Fruit")).id });
  expect(await shop.statements.withProducts("2027-01")).toMatchObject([
    { bestSellers: [{ id: hammer.id, name: null }] },
    [{ name: null, categoryName: "Tools", quantity: 3 }],
  ]);
});
