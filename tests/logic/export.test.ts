import { read, utils } from "@e965/xlsx";
import { parse } from "csv-parse/sync";
import * as fc from "fast-check";

import { stockTable } from "@/src/services/export/stockTable";
import { tableToFile } from "@/src/services/export/tableFile";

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
  costMinor: null,
  description: null,
  ...changes,
});
const bytesOf = async (table, format) => Buffer.from((await tableToFile(table, format)).bytes);
const csvOf = async (lines, decimals = 2) =>
  String(await bytesOf(stockTable(lines, decimals, new Date(), "csv"), "csv"));
const sheetOf = async (table) => read(await bytesOf(table, "xlsx")).Sheets[table.sheet];
const valuesOf = (sheet) => utils.sheet_to_json(sheet, { header: 1, defval: null });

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

test("a workbook types text as text and numbers as numbers, and adds Cost and Description", async () => {
  const saw = line({ name: "=1+1", sku: "007", costMinor: 123450, description: "a <b> & c\nd" });
  const sheet = await sheetOf(stockTable([saw], 2, new Date(), "xlsx"));
  expect(valuesOf(sheet)).toEqual([
    [...HEADER.trim().split(","), "Cost", "Description"],
    ["Tools", "=1+1", "007", 2, 1.5, 3, null, null, 1234.5, "a <b> & c\nd"],
  ]);
  expect([sheet.B2.f, sheet.I2.w]).toEqual([undefined, "1,234.50"]);
});

test("no number loses a digit or its sign, in either format", async () => {
  const row = [
    -3,
    { minor: -5 },
    { minor: 999_999_999_999_999n },
    { minor: 10n ** 15n + 1n },
    "-3",
  ];
  const table = { sheet: "Statement", decimals: 2, rows: [row] };
  expect(String(await bytesOf(table, "csv"))).toBe(
    `\ufeff-3,-0.05,9999999999999.99,10000000000000.01,"'-3"\r\n`,
  );
  expect(valuesOf(await sheetOf(table))).toEqual([
    [-3, -0.05, 9999999999999.99, "10000000000000.01", "-3"],
  ]);
});

test("another reader gets any text back from a workbook", async () => {
  const unit = fc.constantFrom(..."a<>&\"'\t\n\x01 绿😀", "_x0041_", "_x0041", "&amp;");
  const texts = fc.sample(fc.string({ unit, minLength: 1 }), { seed: SEED, numRuns: 600 });
  const rows = texts.map((text) => [text]);
  expect(valuesOf(await sheetOf({ sheet: "Stock", decimals: 0, rows }))).toEqual(rows);
});
