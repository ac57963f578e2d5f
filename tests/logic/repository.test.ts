import { formatMoney } from "@/src/utils/money";

import {
  allRows,
  contactInput,
  noteInput,
  openShop,
  openToolShop,
  productInput,
} from "../support/shop";

const names = (rows) => rows.map(({ name }) => name);

test("the largest totals are exact", async () => {
  const shop = await openToolShop();
  const total = async () =>
    formatMoney((await shop.categories.report()).totals.valueMinor, await shop.settings.get());
  const addLargest = () => shop.add({ quantity: 9_999_999, unitPriceMinor: 99_999_999_999 });
  await addLargest();
  expect(await total()).toBe("$9,999,998,999,900,000.01");
  await Promise.all(Array.from({ length: 9 }, addLargest));
  expect(await total()).toBe("$99,999,989,999,000,000.10");
});

test("a SKU is unique in any case, a blank one is none, and a product may keep its own", async () => {
  const shop = await openToolShop();
  const name = "Saw {{name}} $t(tabs.stock) $&";
  const saw = await shop.add({ name, sku: "Ж-1" });
  await expect(shop.add({ sku: " ж-1 " })).rejects.toMatchObject({
    code: "duplicateSku",
    field: "sku",
    message: `SKU already used by ${name}`,
  });
  expect([(await shop.add({ sku: " " })).sku, (await shop.add({ sku: "" })).sku]).toEqual([
    null,
    null,
  ]);
  expect((await shop.products.update(saw.id, { ...saw, sku: "ж-1" })).sku).toBe("ж-1");
});

test("a customer cannot be a product's supplier", async () => {
  const shop = await openToolShop();
  const customer = await shop.contacts.insert("customer", contactInput());
  await expect(shop.add({ supplierId: customer.id })).rejects.toMatchObject({ code: "missing" });
});

test("movements keep their order when the clock goes back, and go with their product", async () => {
  const shop = await openToolShop();
  const { id } = await shop.add({ quantity: 0 });
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  for (let step = 1; step <= 25; step++) {
    jest.setSystemTime(1e12 - step * 1000);
    await shop.products.adjustStock(id, 1);
  }
  jest.useRealTimers();
  const { movements } = await shop.products.get(id);
  expect(movements.map((movement) => movement.quantityAfter)).toEqual(
    Array.from({ length: 20 }, (_, back) => 25 - back),
  );
  await shop.products.delete(id);
  expect(shop.select("SELECT * FROM movements")).toEqual([]);
});

test.each([0, 1.5, NaN, 9_999_996, -5])(
  "an adjustment of 4 by %d writes nothing",
  async (delta) => {
    const shop = await openToolShop();
    const { id } = await shop.add();
    await expect(shop.products.adjustStock(id, delta)).rejects.toHaveProperty("code");
    expect(await shop.products.get(id)).toMatchObject({ quantity: 4, movements: [] });
  },
);

test.each(["name", "quantity", "value"])(
  "pages by %s repeat and miss no row when values tie",
  async (sort) => {
    const shop = await openToolShop();
    const added = [];
    for (let index = 0; index < 130; index++) {
      // These values differ by less than a double can tell.
      const changes = {
        name: index % 3 ? "100" : "20",
        quantity: 9_999_999 - (index % 2),
        unitPriceMinor: 99_999_999_999 - (index % 4),
        lowStockLevel: 9_999_999,
      };
      added.push(await shop.add(changes));
    }
    const value = (product) => BigInt(product.quantity) * BigInt(product.unitPriceMinor);
    const first = {
      name: () => 0,
      quantity: (a, b) => a.quantity - b.quantity,
      value: (a, b) => Number(value(b) - value(a)),
    }[sort];
    const expected = added.sort((a, b) => first(a, b) || a.name - b.name).map(({ id }) => id);
    for (const filter of [
      { kind: "category", categoryId: shop.tools.id, sort },
      { kind: "low", sort },
    ]) {
      expect((await allRows(shop.products.list, filter)).map(({ id }) => id)).toEqual(expected);
    }
  },
);

test("search takes words in any order, over name and SKU, with % and _ as characters", async () => {
  const shop = await openToolShop();
  await shop.add({ name: "Crème 50% off", sku: "A_1" });
  await shop.add({ name: "Cream 500", sku: "AB1" });
  const found = async (search) =>
    names(await allRows(shop.products.list, { kind: "search", search }));
  for (const search of ["OFF creme", "50%", "a_1", "_ creme"])
    expect(await found(search)).toEqual(["Crème 50% off"]);
  for (const search of ["offa", "' OR 1=1 --", "cream\0zzz"])
    expect(await found(search)).toEqual([]);
});

test("contacts are found by name, company and phone, within their kind", async () => {
  const shop = await openShop();
  await shop.contacts.insert(
    "supplier",
    contactInput({ name: "Mill", company: "Blé d’Or", phone: "(555) 010-99" }),
  );
  await shop.contacts.insert("customer", contactInput({ name: "Mill Lane" }));
  for (const search of ["mill", "ble d'or", "010-99", "55501099"]) {
    expect(names(await allRows(shop.contacts.list, { kind: "supplier", search }))).toEqual([
      "Mill",
    ]);
  }
});

test("every page of every list is read in the order of an index, seeking to its cursor", async () => {
  const shop = await openToolShop();
  const supplier = await shop.contacts.insert("supplier", contactInput());
  for (let index = 0; index < 41; index++) {
    await shop.add({ lowStockLevel: 9, supplierId: supplier.id });
    await shop.categories.insert(`Category ${index}`);
    await shop.contacts.insert("customer", contactInput());
    await shop.notes.save(noteInput({ body: "a", pinned: true }));
  }
  const lists = [
    ...["name", "quantity", "value"].flatMap((sort) => [
      [
        shop.products.list,
        { kind: "category", categoryId: shop.tools.id, sort },
        `INDEX products_by_${sort}`,
      ],
      [shop.products.list, { kind: "low", sort }, `INDEX low_products_by_${sort}`],
    ]),
    [
      shop.products.list,
      { kind: "supplier", supplierId: supplier.id },
      "INDEX products_by_supplier",
    ],
    [shop.products.list, { kind: "search", search: "ham er" }, "INDEX products_for_search"],
    [shop.categories.list, "", "INDEX categories_by_name"],
    [shop.contacts.list, { kind: "customer", search: "a" }, "INDEX contacts_by_name"],
    [shop.notes.list, { pinnedOnly: false, search: "a" }, "INDEX notes_by_edit"],
    [shop.notes.list, { pinnedOnly: true, search: "" }, "INDEX pinned_notes_by_edit"],
  ];
  for (const [list, filter, index] of lists) {
    const plans = [];
    shop.hooks.before = (source, params) => {
      plans.push(
        shop
          .select(`EXPLAIN QUERY PLAN ${source}`, params)
          .map((step) => step.detail)
          .join("\n"),
      );
    };
    await allRows(list, filter);
    expect(plans).toEqual([
      expect.stringContaining(index),
      expect.stringMatching(`SEARCH .*${index} \\(.*[<>]`),
    ]);
    expect(plans.join()).not.toContain("TEMP B-TREE");
  }
});

describe("awkward text in every field is stored exactly, or refused with the cause", () => {
  const field = (insert, name) => [
    name,
    async (shop, text) => (await insert(shop, { [name]: text }))[name],
  ];
  const product = (shop, changes) => shop.products.insert(productInput(shop.tools.id, changes));
  const contact = (shop, changes) => shop.contacts.insert("supplier", contactInput(changes));
  const note = async (shop, changes) =>
    shop.notes.get((await shop.notes.save(noteInput(changes))).id);
  const fields = [
    ...["name", "sku", "description"].map((name) => field(product, name)),
    ...["name", "company", "address", "notes"].map((name) => field(contact, name)),
    ...["title", "body"].map((name) => field(note, name)),
    ["category", async (shop, text) => (await shop.categories.insert(text)).name],
    [
      "reason",
      async (shop, text) => {
        const { id } = await shop.add();
        await shop.products.adjustStock(id, 1, text);
        return (await shop.products.get(id)).movements[0].reason;
      },
    ],
  ];

  test.each(fields)("%s", async (_name, store) => {
    const shop = await openToolShop();
    for (const text of [`'"; DROP TABLE products; --`, "👩‍👩‍👧 שלום ?1 $x \\ %_", "007", "null"]) {
      expect(await store(shop, text)).toBe(text);
    }
    await expect(store(shop, "😀b\0c")).rejects.toThrow("Character 3 is an invisible NUL");
    await expect(store(shop, "a\ud83d")).rejects.toThrow("Character 2 is broken");
    await expect(store(shop, "😀a\ude00")).rejects.toThrow("Character 3 is broken");
    await expect(store(shop, "x".repeat(5_000_000))).rejects.toThrow(
      /4,9\d\d,\d+ characters over the limit/,
    );
  });
});
