import { parse } from "csv-parse/sync";
import * as fc from "fast-check";

import { buildStockCsv } from "@/src/services/export/stockCsv";

import { contactInput, openToolShop, productInput, SEED } from "../support/shop";

const HEADER =
  "\ufeffCategory,Product,SKU,Quantity,Unit price,Stock value,Low stock level,Supplier\r\n";
const line = (changes = {}) => ({
  categoryName: "Tools",
  name: "Saw",
  sku: null,
  quantity: 2,
  unitPriceMinor: 150,
  lowStockLevel: null,
  supplierName: null,
  ...changes,
});
const csvOf = async (lines, decimals = 2) =>
  Buffer.from((await buildStockCsv(lines, decimals, new Date())).bytes).toString();

test.each([
  [{ name: 'Shirt, "Blue"' }, 'Tools,"Shirt, ""Blue""",,2,1.50,3.00,,'],
  [{ name: 'a\\",b' }, 'Tools,"a\\"",b",,2,1.50,3.00,,'],
  [
    { name: "绿茶", sku: "0012345678905", lowStockLevel: 0 },
    "Tools,绿茶,0012345678905,2,1.50,3.00,0,",
  ],
  [{ name: "=1+1\n2", sku: "-5", supplierName: "@x" }, `Tools,"'=1+1\n2","'-5",2,1.50,3.00,,"'@x"`],
  [
    { quantity: 9_999_999, unitPriceMinor: 99_999_999_999 },
    "Tools,Saw,,9999999,999999999.99,9999998999900000.01,,",
  ],
])("%j is written exactly", async (changes, expected) => {
  expect(await csvOf([line(changes)])).toBe(`${HEADER}${expected}\r\n`);
});

test("another parser reads any name back, and none can start a formula", async () => {
  const names = fc.string({ unit: fc.constantFrom(...'a,"\\\r\n\t=+-@ 绿😀'), minLength: 1 });
  await fc.assert(
    fc.asyncProperty(names, async (name) => {
      const [, row] = parse(await csvOf([line({ name })]), { bom: true });
      expect(row[1]).toBe("=+-@\t\r".includes(name[0]) ? `'${name}` : name);
    }),
    { seed: SEED, numRuns: 300 },
  );
});

test("batches join into one file with every line", async () => {
  const lines = Array.from({ length: 4001 }, (_, quantity) => line({ quantity }));
  const rows = parse(await csvOf(lines, 0), { bom: true, from_line: 2 });
  expect(rows.map((row) => Number(row[3]))).toEqual(lines.map(({ quantity }) => quantity));
  expect(rows[2].slice(4, 6)).toEqual(["150", "300"]);
});

test("lines come in category and name order, for all categories or one", async () => {
  const shop = await openToolShop();
  const supplier = await shop.contacts.insert("supplier", contactInput());
  const bakery = await shop.categories.insert("bakery");
  await shop.add({ name: "Nail 10", unitPriceMinor: 99_999_999_999 });
  await shop.add({ name: "nail 2", supplierId: supplier.id });
  await shop.products.insert(productInput(bakery.id, { name: "Rye" }));
  expect(await shop.products.stockLines(null)).toMatchObject([
    { categoryName: "bakery", name: "Rye", supplierName: null },
    { categoryName: "Tools", name: "nail 2", supplierName: "Acme" },
    { categoryName: "Tools", name: "Nail 10", unitPriceMinor: 99_999_999_999 },
  ]);
  expect(await shop.products.stockLines(bakery.id)).toHaveLength(1);
});
