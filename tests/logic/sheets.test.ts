import * as fc from "fast-check";

import { expectAllOrNothing } from "../support/faults";
import { confirmSheet, fillSheet, stockGrocer } from "../support/sheets";
import { everyRow, openShop, SEED } from "../support/shop";

let shop;
beforeEach(async () => {
  const empty = await openShop();
  shop = { ...empty, ...(await stockGrocer(empty)) };
});

const stockOf = async ({ id }) => (await shop.products.get(id)).quantity;
const typedOn = async (id) => (await shop.sheets.open(id)).lines.map(({ typed }) => typed);
const movements = () =>
  shop.select("SELECT kind, delta FROM movements ORDER BY seq").map(Object.values);

test("a sale is one entry that names its customer, and is written once", async () => {
  await fillSheet(
    shop,
    "sell",
    [
      [shop.cola, 2],
      [shop.tea, "３"],
      [shop.cider, 0],
    ],
    { contact: shop.cafe },
  );
  const [first, second] = await Promise.allSettled([1, 2].map(() => shop.sheets.confirm("sell")));
  expect(first.value.totals).toEqual({ products: 2, differing: 2, units: 5, valueMinor: -920n });
  expect(second.reason.code).toBe("missing");
  expect(movements()).toEqual([
    ["sold", -2],
    ["sold", -3],
  ]);
  expect(shop.select("SELECT id, contact_id FROM entries")).toEqual([
    { id: first.value.id, contact_id: shop.cafe.id },
  ]);
  expect(await shop.sheets.unfinishedKinds()).toEqual([]);
});

test.each([
  ["sell", "40", "Quantity cannot go below 0"],
  ["receive", "9999999", "Quantity cannot go above 9,999,999"],
  ["count", "1.5", "Enter a whole number, without a fraction"],
  ["order", "-2", "This cannot be negative"],
  ["sell", "1\0", "That is not a number. Use digits, like 12 or 1,200."],
])(
  "%s %j: the bad line is named and listed first, and the sheet is kept",
  async (id, text, problem) => {
    await fillSheet(shop, id, [
      [shop.cola, 1],
      [shop.tea, text],
    ]);
    const before = everyRow(shop);
    expect((await shop.sheets.review(id)).lines[0]).toMatchObject({ name: "Tea", problem });
    await expect(shop.sheets.confirm(id)).rejects.toThrow(`Tea: ${problem}`);
    expect(everyRow(shop)).toEqual(before);
  },
);

describe("a count", () => {
  test("keeps a sale that was made after its line was typed", async () => {
    await fillSheet(shop, "count", [[shop.cider, 8]]);
    await shop.products.adjustStock(shop.cider.id, -1);
    await confirmSheet(shop, "count", [[shop.tea, 39]]);
    expect(await stockOf(shop.cider)).toBe(7);
  });

  test("does not repeat a correction that was made after its line was typed", async () => {
    await fillSheet(shop, "count", [[shop.cider, 8]]);
    await shop.products.update(shop.cider.id, { quantity: 8 });
    await shop.sheets.confirm("count");
    expect(await stockOf(shop.cider)).toBe(8);
  });

  test.each([
    ["before", 1, 10],
    ["before", 2, 10],
    ["after", 1, 10],
    ["after", 2, 9],
  ])("of 10, with a sale %s it that is reversed %i times, leaves %i", async (when, undos, left) => {
    await fillSheet(shop, "count", [[shop.cider, 10]]);
    await shop.products.adjustStock(shop.cider.id, -1);
    if (when === "before") await fillSheet(shop, "count", [[shop.cider, 10]]);
    for (let done = 0; done < undos; done++)
      await shop.entries.undo((await shop.products.get(shop.cider.id)).movements[0].entryId);
    await shop.sheets.confirm("count");
    expect(await stockOf(shop.cider)).toBe(left);
  });

  test("starts anew from the stock when a line is typed again", async () => {
    await fillSheet(shop, "count", [[shop.cider, 2]]);
    await shop.products.adjustStock(shop.cider.id, -5);
    await expect(shop.sheets.confirm("count")).rejects.toThrow("Cider: Quantity cannot go below 0");
    await confirmSheet(shop, "count", [[shop.cider, 3]]);
    expect(await stockOf(shop.cider)).toBe(3);
  });

  test.each(["counted", "sold"])(
    "takes 0 as none and a blank as nothing, with shortfalls %s",
    async (kind) => {
      await fillSheet(shop, "count", [
        [shop.cider, 10],
        [shop.cola, 0],
        [shop.mustard, " "],
        [shop.tea, 40],
      ]);
      const { lines, totals } = await shop.sheets.review("count");
      expect(lines.map(({ name }) => name)).toEqual(["Cola", "Tea", "Cider"]);
      expect(totals).toMatchObject({ products: 3, differing: 2, valueMinor: -3050n });
      await shop.sheets.setShortfallKind("count", kind);
      await shop.sheets.confirm("count");
      expect(movements()).toEqual([
        [kind, -17],
        ["counted", 1],
      ]);
    },
  );

  test("that finds no difference ends without an entry", async () => {
    expect(await confirmSheet(shop, "count", [[shop.cider, 10]])).toBeNull();
    expect(shop.select("SELECT * FROM entries")).toEqual([]);
    expect(await shop.sheets.unfinishedKinds()).toEqual([]);
  });
});

test("what is deleted drops out of a sheet, even of one that is open", async () => {
  const draft = await fillSheet(
    shop,
    "sell",
    [
      [shop.cola, 1],
      [shop.tea, 2],
    ],
    { contact: shop.cafe },
  );
  await shop.products.delete(shop.cola.id);
  await shop.contacts.delete(shop.cafe.id);
  draft.type(shop.cola, "5");
  expect(await draft.flush()).toBe(true);
  expect(await typedOn("sell")).toEqual(["2"]);
  await shop.products.delete(shop.tea.id);
  expect(await shop.sheets.unfinishedKinds()).toEqual([]);
});

test.each([
  ["sell", "contact", () => shop.cafe, null],
  ["count", "category", () => shop.drinks, null],
  ["receive", "reference", () => "Note 7", ""],
])("%s is unfinished for as long as it holds a %s or a line", async (id, name, value, none) => {
  await fillSheet(shop, id, [], { [name]: value() });
  expect(await shop.sheets.unfinishedKinds()).toEqual([id]);
  await fillSheet(shop, id, [[shop.tea, 1]], { [name]: none });
  expect(await shop.sheets.unfinishedKinds()).toEqual([id]);
  await fillSheet(shop, id, [[shop.tea, ""]]);
  expect(await shop.sheets.unfinishedKinds()).toEqual([]);
});

test("scans that nobody waits for all count, and those that add nothing are all told", async () => {
  const draft = await fillSheet(shop, "receive", [
    [shop.cola, "1,000"],
    [shop.tea, "x"],
  ]);
  for (const code of ["d-2", "nope", "0036000291452", "D-3", "D-2"]) void draft.scan(code);
  await draft.flush();
  expect(await typedOn("receive")).toEqual(["1002", "1", "x"]);
  shop.hooks.before = () => {
    throw new Error("disk I/O error");
  };
  await draft.scan("D-1");
  expect(draft.state.getState().misses.map(({ message }) => message)).toEqual([
    "No product has the SKU nope",
    "Tea: That is not a number. Use digits, like 12 or 1,200.",
    "Could not look up D-1. Scan it again.",
  ]);
});

test("a key that arrives during a write is stored by the next one", async () => {
  const draft = await fillSheet(shop, "sell");
  draft.type(shop.cola, "1");
  shop.hooks.before = (source) => source === "COMMIT" && draft.type(shop.cola, "12");
  await draft.flush();
  shop.hooks.before = undefined;
  expect(draft.state.getState().status).toBe("saving");
  await draft.flush();
  expect(await typedOn("sell")).toEqual(["12"]);
});

test("an exact SKU leads a search, and then the supplier's products", async () => {
  const names = async (filter) =>
    (await shop.sheets.rows(filter, [shop.salt.id])).rows.map(({ name }) => name);
  await shop.products.update(shop.cider.id, { sku: "D-22" });
  expect(await names({ search: "d-2" })).toEqual(["Cola", "Cider", "Tonic"]);
  expect(await names({ search: "d-", supplierId: shop.acme.id })).toEqual([
    "Cola",
    "Tea",
    "Cider",
    "Tonic",
  ]);
  expect(await names({ search: "t", categoryId: shop.pantry.id })).toEqual(["Mustard", "Salt"]);
});

test("pages of any size list each product once: lifted, the supplier's, then the rest", async () => {
  const all = [shop.cider, shop.cola, shop.mustard, shop.salt, shop.tea, shop.tonic];
  const lists = fc.asyncProperty(
    fc.shuffledSubarray(all),
    fc.constantFrom(undefined, shop.acme.id, shop.brine.id),
    fc.integer({ min: 1, max: 7 }),
    async (lifted, supplierId, size) => {
      const listed = [];
      let after = null;
      do {
        const page = await shop.sheets.rows(
          { search: "", supplierId },
          lifted.map(({ id }) => id),
          { after, size },
        );
        listed.push(...page.rows.map(({ name, part }) => [name, part]));
        after = page.next;
      } while (after);
      const leading = new Set([
        ...lifted,
        ...all.filter((product) => product.supplierId === supplierId),
      ]);
      expect(listed).toEqual(
        [...new Set([...leading, ...all])].map((product) => [
          product.name,
          leading.has(product) ? "leading" : "rest",
        ]),
      );
    },
  );
  await fc.assert(lists, { seed: SEED });
});

test.each([
  [
    "saving a sheet",
    () =>
      shop.sheets.save("sell", { reference: "", orderId: null }, [
        { id: shop.tea.id, typed: "1", stockThen: 0 },
      ]),
  ],
  ["choosing how to log shortfalls", () => shop.sheets.setShortfallKind("receive", "sold")],
  ["discarding it", () => shop.sheets.discard("receive")],
  ["confirming a delivery", () => shop.sheets.confirm("receive")],
  ["placing an order", () => shop.sheets.confirm("order")],
  ["cancelling one", (orderId) => shop.orders.setCancelled(orderId, true)],
])("%s: whichever statement fails, nothing is written", async (_name, write) => {
  const orderId = await confirmSheet(shop, shop.acme.id);
  await fillSheet(
    shop,
    "receive",
    [
      [shop.cola, 5],
      [shop.tea, 1],
    ],
    { orderId },
  );
  await fillSheet(shop, "order");
  await expectAllOrNothing(shop, () => write(orderId));
});
