import { readFileSync } from "node:fs";

import { openMemoryFile } from "@/scripts/memoryConnection";
import { findIdBySku } from "@/src/services/repository/skus";

import { allRows, openShop, openToolShop, productInput } from "../support/shop";

const namesFound = async (shop, search) =>
  (await allRows(shop.products.list, { kind: "search", search })).map(({ name }) => name);
const scan = (shop, code) => shop.read((sql) => findIdBySku(sql, code));

test.each([
  ["AB\u2011100", "ab-100"],
  ["0109501101530003\u001d10AB", "010950110153000310AB"],
  ["012345678905", "0012345678905"],
  ["0012345678905", "012345678905"],
  ["4006381333931", "04006381333931"],
  ["AB-12", "ＡＢ－１２"],
])("the SKU %j is the code %j, to a search, a scan and a second product", async (sku, typed) => {
  const shop = await openToolShop();
  const [{ id }] = await Promise.all([shop.add({ sku }), shop.add({ name: "Saw", sku: "S" })]);
  expect(await namesFound(shop, typed)).toEqual(["Hammer"]);
  expect(await namesFound(shop, `ham ${typed}`)).toEqual(["Hammer"]);
  expect(await scan(shop, ` ${typed}\r`)).toBe(id);
  await expect(shop.add({ sku: typed })).rejects.toThrow("SKU already used by Hammer");
  expect((await shop.products.get(id)).sku).toBe(sku);
});

test("zeros matter in a code that is no barcode", async () => {
  const shop = await openToolShop();
  for (const sku of ["12", "012", "0012", "12345678905", "012345678905", "000012345678905"]) {
    const { id } = await shop.add({ sku });
    expect(await scan(shop, sku)).toBe(id);
  }
});

test("the product whose SKU was typed comes first, and on no later page", async () => {
  const shop = await openToolShop();
  const boxes = Array.from({ length: 90 }, (_, number) => `Box ${1200 + number}`);
  await Promise.all(boxes.map((name) => shop.add({ name })));
  await shop.add({ name: "Zinc", sku: "12" });
  expect(await namesFound(shop, "12")).toEqual(["Zinc", ...boxes]);
});

describe("a shop from release 1.0", () => {
  const STAMPS = { created_at: "2027-01-06T09:00:00Z", updated_at: "2027-01-06T09:00:00Z" };
  const SKUS = { ean: "0036000291452", upc: "036000291452", dash: "A\u20131", hyphen: "A\u20111" };
  const CATEGORIES = { curly: "Men’s", straight: "Men's" };

  /** That release's keys of these were their lower case. Its other derived columns must all go. */
  async function upgrade(skus = SKUS) {
    const file = await openMemoryFile(readFileSync("tests/fixtures/release-1.0.0.db"));
    function insert(table, fields) {
      const row = { ...fields, sort_key: "", search_text: "", ...STAMPS };
      const [names, values] = [Object.keys(row), Object.values<string>(row)];
      file.run(`INSERT INTO ${table} (${names}) VALUES (${names.map(() => "?")})`, values);
    }
    file.run("BEGIN");
    for (const [id, name] of Object.entries(CATEGORIES))
      insert("categories", { id, name, name_key: name.toLowerCase() });
    const stock = { category_id: "curly", quantity: 1, unit_price_minor: 5 };
    for (const [id, sku] of Object.entries(skus))
      insert("products", { id, name: id, sku, sku_key: sku.toLowerCase(), ...stock });
    file.run("COMMIT");
    return openShop(file.export());
  }

  test("is searched and sorted by today's rules, to its last row", async () => {
    const many = Array.from({ length: 5100 }, (_, number) => [
      `Cola ${number / 100}`,
      `C${number}`,
    ]);
    const shop = await upgrade(Object.fromEntries([...many].reverse()));
    expect(await namesFound(shop, "cola")).toEqual(many.map(([name]) => name));
    expect(await allRows(shop.categories.list, "mens")).toHaveLength(2);
    const supplier = { kind: "supplier", search: "dor 0199001234" };
    expect(await allRows(shop.contacts.list, supplier)).toHaveLength(1);
  });

  test("keeps SKUs that are now equal, and each is found by its own spelling", async () => {
    const shop = await upgrade();
    for (const [id, sku] of Object.entries(SKUS)) {
      expect(await scan(shop, sku)).toBe(id);
      const edit = { sku, name: "Edited", quantity: 7 };
      expect(await shop.products.update(id, edit)).toMatchObject(edit);
    }
    expect(await namesFound(shop, "a-1")).toHaveLength(2);
  });

  test("keeps categories that are now equal, and either can be saved or renamed", async () => {
    const shop = await upgrade();
    for (const [id, name] of Object.entries(CATEGORIES))
      expect(await shop.categories.update(id, name)).toMatchObject({ name });
    await shop.categories.update("straight", "Gents");
    await expect(shop.categories.insert("MEN'S")).rejects.toThrow("name exists");
    await shop.categories.update("curly", "Boys");
    expect(await shop.categories.insert("MEN'S")).toMatchObject({ name: "MEN'S" });
  });

  test.each(["ean", "upc"])("still guards an equal SKU once %s is deleted", async (deleted) => {
    const shop = await upgrade();
    await shop.products.delete(deleted);
    const kept = deleted === "ean" ? "upc" : "ean";
    expect(await scan(shop, SKUS[deleted])).toBe(kept);
    const third = productInput("curly", { sku: SKUS[kept] });
    await expect(shop.products.insert(third)).rejects.toThrow(`SKU already used by ${kept}`);
  });
});
