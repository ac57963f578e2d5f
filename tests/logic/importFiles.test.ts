import * as fc from "fast-check";
import { zipSync } from "fflate";

import { readTable } from "@/src/services/import/readTable";
import { Refusal } from "@/src/utils/errors";
import { Cancelled, createPace } from "@/src/utils/pacing";

import {
  addedBy,
  importInto,
  listed,
  planOf,
  sample,
  tableOf,
  workbookOf,
} from "../support/imports";
import { openShop, SEED } from "../support/shop";

const HEADER = "Product,Category,SKU,Quantity,Price";
const [FIRST, SECOND] = ["Crème fraîche,Dairy,007,12,1.50", '"Mug, ""Harbour""",Gifts,M-1,1200,6'];
const CLEAN = `${HEADER}\n${FIRST}\n${SECOND}\n`;
const separated = (by) => CLEAN.replace(/,(?! )/g, by);
const ROWS = [
  HEADER.split(","),
  ["Crème fraîche", "Dairy", "007", 12, 1.5],
  ['Mug, "Harbour"', "Gifts", "M-1", 1200, 6],
];

/** A workbook whose XML is spelt out, as programs other than spreadsheets write it. */
function rawWorkbook(rows, parts = {}) {
  const files = {
    "xl/workbook.xml":
      '<x:workbook><x:sheets><x:sheet name="A &amp; B" r:id="s"/></x:sheets></x:workbook>',
    "xl/_rels/workbook.xml.rels":
      '<Relationships><Relationship Id="s" Target="/xl/data.xml"/></Relationships>',
    "xl/data.xml": `<x:worksheet><x:sheetData>${rows}</x:sheetData></x:worksheet>`,
    ...parts,
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, xml]) => [path, new Uint8Array(Buffer.from(xml))]),
    ),
    { level: 0 },
  );
}
const words = (...texts) =>
  texts.map((text) => `<x:c t="inlineStr"><x:is><x:t>${text}</x:t></x:is></x:c>`).join("");

test("a clean file is read as it is", async () => {
  expect(await addedBy(CLEAN)).toMatchObject([
    { name: "Crème fraîche", categoryName: "Dairy", sku: "007", quantity: 12, unitPriceMinor: 150 },
    {
      name: 'Mug, "Harbour"',
      categoryName: "Gifts",
      sku: "M-1",
      quantity: 1200,
      unitPriceMinor: 600,
    },
  ]);
});

test.each(
  Object.entries({
    semicolons: separated(";"),
    tabs: separated("\t"),
    bars: separated("|"),
    "a space after each separator": separated(", "),
    "a sep= line": `sep=^\r\n${separated("^")}`,
    "mixed line ends": `${HEADER}\r${FIRST}\r\n${SECOND}`,
    "UTF-16, big end first": Buffer.from(`\ufeff${CLEAN}`, "utf16le").swap16(),
    "titles full of commas over semicolons": `${"Stock, January, main shop\n".repeat(12)}${separated(";")}`,
    "export details": `Name:,Corner shop\nSupplier:,All\n\n${CLEAN}`,
    "a row of groups above": `Item,,,Stock,\n${CLEAN}`,
    "a header split over two rows": `Product,Category,SKU,Stock,Unit\n,,,on hand,price\n${FIRST}\n${SECOND}`,
    "a second header below": `${HEADER}\nname,categ_id,default_code,qty_available,list_price\n${FIRST}\n${SECOND}`,
    "empty, remark and total rows": `${HEADER}\n,,,pcs,$\n${FIRST}\nSubtotal,Dairy,,12,\n , ,,,\nGIFTS\n${SECOND}\nTotal gifts,,,1200,\nGrand total:,,,1212,7.50\nPrices include VAT,,,,\n* ask Sam\n`,
    "other and reordered columns":
      'Stock value, PRICE ,Shelf,qty,sku,item_name,category\n18,1.50,A,12,007,Crème fraîche,Dairy\n7200,6,B,1200,M-1,"Mug, ""Harbour""",Gifts',
    "stray spaces and decomposed accents": CLEAN.replace("Crème f", "\u200b Crème \u00a0f")
      .replace("Dairy", "Dairy\0")
      .normalize("NFD"),
    "currencies, units, points and exponents": CLEAN.replace(
      "12,1.50",
      "12.0 pcs,USD 1.50",
    ).replace("1200,6", "1.2E+3,6\u00a0€"),
    "an apostrophe before a SKU": CLEAN.replace("007", "'007"),
    "a SKU as a formula": CLEAN.replace("007", '"=""007"""'),
    "a workbook": workbookOf({ Stock: ROWS }),
    "a workbook without shared strings": workbookOf({ Stock: ROWS }, undefined, { bookSST: false }),
    "a workbook's float noise and padded codes": workbookOf({
      Stock: [
        ROWS[0],
        [
          "Crème fraîche",
          "Dairy",
          { t: "n", v: 7, z: "000" },
          11.999999999999998,
          1.4999999999999858,
        ],
        ROWS[2],
      ],
    }),
  }),
)("%s: the same as a clean file", async (_, file) => {
  const plan = await planOf(file);
  expect(plan.changes.added).toEqual(await addedBy(CLEAN));
  expect([plan.awaits, plan.checks.filter(({ stored }) => stored)]).toEqual([null, []]);
});

test("a product that only looks like a total or a remark comes in, and every skipped row is listed", async () => {
  const plan = await planOf(
    "Name,Category,Qty,Price\nTotal,Dairy,3,1.20\nTotal Greek yoghurt,,4,2\nWidget,,,\nMug,Gifts,1,200,6.50\nTotal,,7,",
  );
  expect(plan.changes.added.map(({ name }) => name)).toEqual([
    "Total",
    "Total Greek yoghurt",
    "Widget",
  ]);
  expect(listed(plan)).toEqual([
    "Row 4, Widget: has only a name, and is taken for a product",
    "Row 5: “Mug, Gifts, 1, 200, 6.50” has more cells than the header and is skipped",
    "Row 6: “Total, 7” is a total and is skipped",
  ]);
});

test("a priced row called Total is a total only if its quantity is a sum", async () => {
  const plan = await planOf(
    "Name,Qty,Price\nOats,4,2\nTotal,5,3\nSubtotal,9,5\nTea,2,1\nSubtotal,2,1\nTotal,11,6",
  );
  expect(plan.tally).toMatchObject({ added: 3, units: 11, skipped: 3 });
  expect(listed(plan)[0]).toMatch(/^Row 3, Total: is named like a total/);
});

const GROUPED = [
  ["Name", "Sales Price", "Quantity On Hand"],
  ["Goods (3)", 16.6, 7.5],
  ["    All / Food (1)", 3.1, 6],
  ["Eggs (2)", 3.1, 6],
  ["    All / Office (2)", 13.5, 1.5],
  ["Desk pad", 12.3, 4.5],
  ["Pen", 1.2, -3],
  ["Services (1)", 30, 0],
  ["Repair", 30, 0],
];

test.each([
  ["a workbook", () => workbookOf({ Sheet1: GROUPED })],
  ["decimal commas", () => GROUPED.map((row) => row.join(";").replaceAll(".", ",")).join("\n")],
])("the headings of Odoo's groups are totals, in %s", async (_, file) => {
  const plan = await planOf(file());
  const names = plan.changes.added.map(({ name }) => name);
  expect(names).toEqual(["Eggs (2)", "Desk pad", "Pen", "Repair"]);
  expect(plan.tally).toMatchObject({ units: 10, skipped: 4 });
  expect(listed(plan)[0]).toMatch(/^Row 2: “Goods \(3\), .*” is a total and is skipped$/);
});

test.each([
  "Eggs (1),3,5\nMilk,3,4",
  "Eggs (1),0,0\nMilk,0,0",
  "Eggs (2),3,5\nMilk,3,5",
  "Bow (1),2,2\nRibbon (1),1,3\nRibbon (2),1,3",
])("a number in brackets alone makes no heading: %j", async (rows) => {
  expect(await addedBy(`Name,Price,Qty\n${rows}`)).toHaveLength(rows.split("\n").length);
});

test.each(["\t", ",", ";"])("a cell may open with a quotation, between %j", async (separator) => {
  const cells = ['"Best Dad" mug', '"A" and "B" cups', '"Rule, 12"" long"', '"Two\n""big"" lines"'];
  const file = ["Name", ...cells].map((name, row) => name + separator + (row || "Qty")).join("\n");
  expect((await addedBy(file)).map(({ name, quantity }) => [name, quantity])).toEqual([
    ['"Best Dad" mug', 1],
    ['"A" and "B" cups', 2],
    ['Rule, 12" long', 3],
    ['Two "big" lines', 4],
  ]);
});

test("quoted line breaks survive the slices that a long file is read in", async () => {
  const rows = Array.from({ length: 6000 }, (_, index) => [
    `P${index}`,
    `a "b",\n${"c".repeat(index % 70)}`,
  ]);
  const text = rows
    .map(([name, about]) => `${name},"${about.replaceAll('"', '""')}"`.padEnd(200))
    .join("\r\n");
  const table = await tableOf(`Name,Description\r\n${text}\r\n`);
  expect(table.rows).toEqual(rows.map((cells, index) => ({ number: index + 2, cells })));
});

test("a workbook opens on its first visible list of stock, and any sheet can be chosen", async () => {
  const file = workbookOf(
    {
      Old: ROWS.slice(0, 2),
      Help: [["Fill in the next sheet"]],
      Suppliers: [
        ["Name", "Phone"],
        ["Acme", "555"],
      ],
      Stock: ROWS,
    },
    (book) => (book.Workbook = { Sheets: [{ Hidden: 1 }] }),
  );
  expect(await tableOf(file)).toMatchObject({
    sheets: ["Help", "Suppliers", "Stock", "Old"],
    sheet: 2,
  });
  expect(await addedBy(file, { sheet: 3 })).toHaveLength(1);
});

test("merged words go to each row and a merged amount to one; dates and errors are no numbers", async () => {
  const rows = [
    ["Category", "Name", "Qty", "Price"],
    ["Tea", "Green", 5, { t: "n", v: 45413, z: "d.mmm" }],
    [null, "Black", null, { t: "e", v: 0x2a }],
  ];
  const down = (c) => ({ s: { r: 1, c }, e: { r: 2, c } });
  const plan = await planOf(
    workbookOf({ S: rows }, ({ Sheets }) => (Sheets.S["!merges"] = [down(0), down(2)])),
  );
  expect(plan.changes.added).toMatchObject([{ quantity: 5 }, { categoryName: "Tea", quantity: 0 }]);
  expect(listed(plan)).toEqual([
    "Row 2, Green: price “2024-05-01” cannot be read, so it will be $0.00",
    "Row 3, Black: price “#N/A” cannot be read, so it will be $0.00",
  ]);
});

test("a program's workbook: prefixes, no addresses, text in runs, long digits and a stray cell", async () => {
  const name =
    '<x:c t="inlineStr"><x:is><x:r><x:t>Tea </x:t></x:r><x:r><x:t>&#127861;</x:t></x:r><x:rPh><x:t>ti</x:t></x:rPh></x:is></x:c>';
  const file = rawWorkbook(`<x:row>${words("Name", "SKU", "Qty", "Price")}</x:row>
    <x:row>${name}<x:c><x:v>12345678901234567890</x:v></x:c><x:c><x:f>1+1</x:f><x:v/></x:c><x:c><x:f>1+2</x:f><x:v>3</x:v></x:c></x:row>
    <x:row r="1048576"><x:c r="Z1048576"><x:v>1</x:v></x:c></x:row>`);
  const [table, plan] = [await tableOf(file), await planOf(file)];
  expect([table.sheets, table.rows.length, table.columns.length]).toEqual([["A & B"], 2, 5]);
  expect(plan.changes.added).toMatchObject([
    { name: "Tea 🍵", sku: "12345678901234567890", unitPriceMinor: 300 },
  ]);
  expect(listed(plan)).toEqual([
    "Row 2, Tea 🍵: quantity “=1+1” cannot be read, so it will be 0",
    "Row 1048576: “1” has no name and is skipped",
  ]);
});

const longWorkbook = (row, count) =>
  rawWorkbook(
    `<row>${words("Name")}</row>${`<row>${words("Tea")}</row>`.repeat(100)}${row.repeat(count - 100)}`,
    {
      "xl/_rels/workbook.xml.rels":
        '<Relationships><Relationship Id="s" Target="data.xml"/><Relationship Type="/sharedStrings" Target="words.xml"/></Relationships>',
      "xl/words.xml": "<sst><si><t> </t></si><si><t>Mug</t></si></sst>",
    },
  );

test.each(['<c t="s"><v>1</v></c>', "<c><v>0</v></c>", words("Mug")])(
  "a workbook with one row too many of %s is refused before they are parsed",
  async (cell) => {
    // Parsing any of these rows would find the workbook damaged.
    const file = longWorkbook(`<row>${cell}</stray></row>`, 200_001);
    await expect(tableOf(file)).rejects.toThrow(/over 200,000 rows/);
  },
);

test.each([
  ["<c><v>1</v></c>", 200_000, 200_000],
  ['<c t="s"><v>0</v></c>', 200_100, 100],
])("only filled rows count towards the limit: %s in %d", async (cell, count, filled) => {
  expect((await tableOf(longWorkbook(`<row>${cell}</row>`, count))).rows.length).toBe(filled);
});

function claimingToUnpackTo(size) {
  const zip = Buffer.from(rawWorkbook(""));
  zip.writeUInt32LE(size, zip.indexOf("PK\x01\x02") + 24);
  return zip;
}

test.each([
  [
    "an old code page",
    () => sample("old-code-page.csv"),
    /old encoding.*“CSV UTF-8” or as an Excel workbook/,
  ],
  [
    "an old .xls",
    () => workbookOf({ S: ROWS }, undefined, { bookType: "xls" }),
    /old \.xls.*CSV UTF-8/,
  ],
  [
    "an OpenDocument sheet",
    () => workbookOf({ S: ROWS }, undefined, { bookType: "ods" }),
    /neither.*CSV UTF-8/,
  ],
  ["unmarked UTF-16", () => Buffer.from("Name,Qty\nTea,1", "utf16le"), /CSV UTF-8/],
  ["a web page", () => "<html><table><tr><td>Name,Qty\nTea,1", /neither/],
  ["JSON", () => '[{"name":"Tea",\n"qty":1}]', /neither/],
  ["half a workbook", () => workbookOf({ S: ROWS }).subarray(0, 3000), /damaged or incomplete/],
  [
    "a sheet that breaks off",
    () =>
      rawWorkbook("", {
        "xl/data.xml": `<s><row>${words("Name")}</row><row>${words("Tea")}</row>`,
      }),
    /damaged/,
  ],
  ["an open quote before another", () => 'Name,Qty\n"Mug,2\n"Cup" set,3', /^Row 2 has a quotation/],
  ["quotes within quotes", () => 'Name,Qty\n"The "Best" mug",2', /^Row 2 has a quotation mark/],
  ["an open quote", () => 'Name,Qty\nTea,1\n"Best mug,2\nCup,3', /^Row 3 has a quotation mark/],
  ["an empty file", () => "", /no rows/],
  ["a header alone", () => HEADER, /no rows/],
  ["too many rows", () => `Name\n${"a\n".repeat(200_001)}`, /over 200,000 rows/],
  ["too many bytes", () => Buffer.alloc(50 * 2 ** 20 + 1), /over 50 MB/],
  ["too many bytes unpacked", () => claimingToUnpackTo(251 * 2 ** 20), /over 250 MB/],
])("%s is refused with its cause", async (_, file, message) => {
  await expect(tableOf(file())).rejects.toThrow(message);
});

test.each([
  ["CSV", CLEAN],
  ["a workbook", workbookOf({ S: ROWS })],
])("the reading of %s can be cancelled", async (_, file) => {
  const reading = readTable(
    new Uint8Array(Buffer.from(file)),
    createPace(undefined, AbortSignal.abort()),
  );
  await expect(reading).rejects.toBeInstanceOf(Cancelled);
});

test("a damaged file is refused, or else stored as its preview says, once", async () => {
  const files = [
    ...["own-sheet", "repeats", "semicolons", "till-export", "web-shop"].map((name) =>
      sample(`${name}.csv`),
    ),
    workbookOf({ S: ROWS }, undefined, { compression: false }),
  ];
  const byte = fc.constantFrom(...Buffer.from(",;\"'\n\r\t .-0159eE=<>/&\0a"));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      fc.array(fc.tuple(fc.noBias(fc.nat()), byte), { maxLength: 6 }),
      async (whole, slips) => {
        const file = Buffer.from(whole);
        for (const [place, value] of slips) file[place % file.length] = value;
        const first = await planOf(file).catch(
          (error) => void expect(error).toBeInstanceOf(Refusal),
        );
        if (!first || first.awaits === "columns") return;
        const shop = await openShop();
        const { tally } = await importInto(shop, file, { mark: "." });
        const { totals } = await shop.categories.report();
        expect(totals).toMatchObject({
          productCount: tally.added,
          units: tally.units,
          valueMinor: tally.valueMinor,
        });
        expect((await planOf(file, { shop, mark: "." })).tally).toMatchObject({
          added: 0,
          changed: 0,
        });
      },
    ),
    { seed: SEED, numRuns: 150 },
  );
});
