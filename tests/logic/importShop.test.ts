import * as fc from "fast-check";

import { addCatalogue } from "@/scripts/catalogue";
import { stockTable } from "@/src/services/export/stockTable";
import { tableToFile } from "@/src/services/export/tableFile";

import { expectAllOrNothing } from "../support/faults";
import { importInto, listed, planOf, sample } from "../support/imports";
import {
  contactInput,
  openFullShop,
  openShop,
  openToolShop,
  productInput,
  SEED,
} from "../support/shop";

const NO_CHANGE = { awaits: null, tally: { added: 0, changed: 0 } };
const linesOf = (shop) => shop.products.stockLines(null);

test.each([
  ["own-sheet.csv", {}, 4, 1233, 897780n, ["Row 9: “Total, 1,233” is a total and is skipped"]],
  [
    "semicolons.csv",
    {},
    3,
    1264,
    531730n,
    ["Row 2, Müsli: cost 1,2049 becomes $1.20", "Row 3, Öl, nativ: cost 4,505 becomes $4.51"],
  ],
  [
    "unicode-text.txt",
    { columns: { name: 0, categoryName: 1, quantity: 2, unitPriceMinor: 3 } },
    2,
    14,
    4000n,
    [],
  ],
  [
    "till-export.csv",
    {},
    4,
    43,
    3060n,
    [
      "Row 3, Glue: quantity −3.000 becomes 0",
      "Row 4, Rice: quantity 7.500 becomes 7",
      "Row 5, Gift wrapping: price “variable” cannot be read, so it will be $0.00",
    ],
  ],
  ["web-shop.csv", {}, 3, 10, 13800n, []],
  [
    "repeats.csv",
    {},
    6,
    163,
    3360n,
    [
      /^Row 5, Bolt M5: SKU “b-4” is used/,
      /^Row 6: .* has no name/,
      /^Row 7, .* 60 mm” is shortened/,
    ].map((line) => expect.stringMatching(line)),
  ],
  ["two-locations.csv", { columns: { quantity: 4 } }, 2, 5, 2300n, []],
  ["two-locations.csv", { columns: { quantity: 6 } }, 2, 11, 5100n, []],
])(
  "%s with %j is previewed and stored alike, and only once",
  async (name, choices, added, units, valueMinor, rows) => {
    const shop = await openShop();
    const plan = await importInto(shop, sample(name), choices);
    expect(plan.tally).toMatchObject({ added, units, valueMinor });
    expect(listed(plan)).toEqual(rows);
    expect((await shop.categories.report()).totals).toMatchObject({
      productCount: added,
      units,
      valueMinor,
    });
    expect(shop.select("SELECT * FROM movements")).toEqual([]);
    expect(await planOf(sample(name), { shop, ...choices })).toMatchObject(NO_CHANGE);
  },
);

test("variants take their name, category and supplier from the first row of their handle", async () => {
  const shop = await openShop();
  await importInto(shop, sample("web-shop.csv"));
  await importInto(shop, sample("two-locations.csv"), { columns: { quantity: 4 } });
  const clothes = { categoryName: "Clothes", supplierName: "Loom Co" };
  expect(await linesOf(shop)).toMatchObject([
    { ...clothes, name: "Cap", sku: null, costMinor: null },
    { ...clothes, name: "T-shirt – M", sku: "008" },
    { ...clothes, name: "T-shirt – S", sku: "007", costMinor: 600, description: "Soft\ncotton" },
    { categoryName: "Uncategorised", name: "Candle" },
    { name: "Soap – Rose" },
  ]);
  expect(shop.select("SELECT name FROM contacts")).toHaveLength(1);
});

test("the rows of one product at several locations are summed, and listed", async () => {
  const shop = await openShop();
  const file = `Handle,Title,Option1 Value,SKU,Location,On hand (current),On hand (new)
tee,Tee,S,T-1,North,not stocked,
tee,Tee,M,,North,1,
Tee.,,S,T-1,South,20,
tee,,M,,South,300,
tee,,M,,West,4000,`;
  const plan = await importInto(shop, file);
  expect(await linesOf(shop)).toMatchObject([
    { name: "Tee – M", quantity: 4301 },
    { name: "Tee – S", sku: "T-1", quantity: 20 },
  ]);
  expect(listed(plan).filter((line) => line.includes("another location"))).toHaveLength(3);
  expect(await planOf(file, { shop })).toMatchObject(NO_CHANGE);
});

test.each([
  ["no SKU", "Nut,,A,1\nNut,,B,2"],
  ["two names", "Nut,N,A,1\nBolt,N,B,2"],
  ["one location", "Nut,N,A,1\nNut,N,A,2"],
  ["too many units for one product", "Nut,N,A,1\nNut,N,B,9999999"],
])("two rows with %s stay two products", async (_, rows) => {
  expect((await planOf(`Name,SKU,Location,Qty\n${rows}`)).tally.added).toBe(2);
});

test("a SKU is enough to update, a blank changes nothing, and quantities wait for the owner", async () => {
  const shop = await openShop();
  await importInto(shop, sample("own-sheet.csv"));
  expect(shop.select("SELECT name FROM categories ORDER BY name").map(({ name }) => name)).toEqual([
    "Dairy",
    "Gifts",
    "Uncategorised",
  ]);
  const file = sample("prices-only.csv");
  expect(await planOf(file, { shop })).toMatchObject({
    awaits: "quantities",
    quantityQuestion: { count: 1, example: { name: "Espresso machine", file: 0, shop: 1 } },
  });
  expect((await importInto(shop, file, { quantities: "shop" })).tally).toMatchObject({
    changed: 1,
    unchanged: 1,
    units: 1233,
  });
  expect((await shop.categories.report()).totals).toMatchObject({
    units: 1233,
    valueMinor: 957780n,
  });
  const after = { units: 1232, valueMinor: 847880n };
  expect((await importInto(shop, file, { quantities: "file" })).tally).toMatchObject(after);
  expect((await shop.categories.report()).totals).toMatchObject({ ...after, productCount: 4 });
});

test("changed quantities form one entry, which History can undo", async () => {
  const shop = await openShop();
  await importInto(shop, "Name,Qty,Price\nTea,5,1\nMug,5,1\nCup,5,1");
  await importInto(shop, "Name,Qty,Price\nTea,7,2\nMug,1,2\nCup,5,2", { quantities: "file" });
  const entries = shop.select("SELECT id FROM entries");
  expect([entries.length, shop.select("SELECT delta FROM movements")]).toEqual([
    1,
    [{ delta: 2 }, { delta: -4 }],
  ]);
  await shop.entries.undo(entries[0].id);
  expect((await shop.categories.report()).totals).toMatchObject({ units: 15, valueMinor: 3000n });
});

test.each([
  ["by SKU, whatever the name", "Name,SKU\nMallet,h-1", [{ name: "Mallet" }], 0],
  ["by name, without a category column", "Name,Price\nHammer,1", [{ unitPriceMinor: 100 }], 0],
  ["by name and category", "Name,Category,Price\nHammer,TOOLS,1", [{ unitPriceMinor: 100 }], 0],
  ["by name, gaining a SKU", "Name,SKU\nSaw,S-1", [{ sku: "S-1" }], 0],
  ["not in another category", "Name,Category\nHammer,Toys", [], 1],
  ["not with another SKU", "Name,SKU\nHammer,H-2", [], 1],
  [
    "not if a later row has its SKU",
    "Name,SKU,Price\nHammer,,1\nHammer,H-1,2",
    [{ unitPriceMinor: 200 }],
    1,
  ],
])("a row matches a product %s", async (_, file, edits, added) => {
  const shop = await openToolShop();
  await shop.add({ sku: "H-1" });
  await shop.add({ name: "Saw" });
  const { changes } = await planOf(file, { shop });
  expect([changes.changed.map(({ fields }) => fields), changes.added.length]).toEqual([
    edits,
    added,
  ]);
});

test("a supplier is found by name or firm, and never among the customers", async () => {
  const shop = await openShop();
  await shop.contacts.insert(
    "supplier",
    contactInput({ name: "Orders desk", company: "Acme Ltd." }),
  );
  await shop.contacts.insert("customer", contactInput({ name: "Loom Co" }));
  await importInto(shop, "Name,Supplier\nA,acme ltd\nB,ORDERS DESK\nC,Loom Co");
  expect((await linesOf(shop)).map(({ supplierName }) => supplierName)).toEqual([
    "Orders desk",
    "Orders desk",
    "Loom Co",
  ]);
  expect(shop.select("SELECT 1 FROM contacts WHERE kind = 'supplier'")).toHaveLength(2);
});

test("a longer name joins the owner's description, and never pushes it out", async () => {
  const [shop, name, full] = [await openToolShop(), "n".repeat(81), "d".repeat(500)];
  await shop.add({ sku: "A", description: "Mine" });
  await shop.add({ sku: "B", description: full });
  await importInto(shop, `SKU,Name\nA,${name}\nB,${name}`);
  expect(await linesOf(shop)).toMatchObject([
    { description: `${name}\nMine` },
    { description: full },
  ]);
});

test("an import is stored whole or not at all", async () => {
  const shop = await openFullShop();
  const file =
    "Name,SKU,Qty,Price,Category,Supplier\nMallet,H-1,9,3,Wood,Mill\nNail,N-1,5,1,Fixings,Forge";
  const { changes } = await planOf(file, { shop, quantities: "file" });
  await expectAllOrNothing(shop, () => shop.imports.apply(changes));
});

test("the seed script's catalogue is imported, unless it leaves a question open", async () => {
  const shop = await openShop();
  await expect(addCatalogue(shop, sample("two-locations.csv"))).rejects.toThrow(
    "which column has the quantity",
  );
  expect(await addCatalogue(shop, sample("till-export.csv"))).toHaveLength(3);
  expect(await linesOf(shop)).toHaveLength(4);
});

test("a second import changes nothing, whatever the shop held and however names repeat", async () => {
  const cells = [
    ["Nut", "nut", "Bolt", "", `${"x".repeat(80)}1`, `${"x".repeat(80)}2`],
    ["", "A", "B", "Uncategorised"],
    ["", "", "", "1", "2", "'2"],
    ["", "1", "2", "-1"],
    ["", "1", "2.5555", "?"],
    ["", "", "<p>d</p>"],
  ];
  const files = fc
    .array(fc.tuple(...cells.map((values) => fc.constantFrom(...values))), {
      maxLength: 14,
      size: "max",
    })
    .map((rows) => ["Name,Category,SKU,Qty,Price,Description", "Pin,A,9,1,1,", ...rows].join("\n"));
  await fc.assert(
    fc.asyncProperty(
      files,
      files,
      fc.constantFrom("file", "shop"),
      async (earlier, file, quantities) => {
        const shop = await openShop();
        await importInto(shop, earlier);
        const before = (await linesOf(shop)).length;
        const { added, units, valueMinor } = (await importInto(shop, file, { quantities })).tally;
        expect((await shop.categories.report()).totals).toMatchObject({
          productCount: before + added,
          units,
          valueMinor,
        });
        expect(await planOf(file, { shop, quantities })).toMatchObject(NO_CHANGE);
        shop.file.close();
      },
    ),
    { seed: SEED, numRuns: 100 },
  );
});

test.each(["csv", "xlsx"])(
  "the app's own %s changes nothing, in any order, and rebuilds the shop",
  async (format) => {
    const unit = fc.constantFrom(...'aB7é绿😀=+-@,;". \u00a0', "e\u0301", "<b>x</b>", "_x0041_");
    const text = fc.oneof(
      fc.constantFrom("Nut", "Total", "Product", "007", "'007", "1.0", "4.00638E+12"),
      fc.string({ unit, maxLength: 4 }).filter((each) => each.trim()),
    );
    const [count, money] = [fc.nat(9_999_999), fc.integer({ min: 0, max: 99_999_999_999 })];
    const product = fc.record({
      category: fc.constantFrom("Tools", "=Sale", "Total"),
      hasSupplier: fc.boolean(),
      name: text,
      sku: fc.option(text, { freq: 2 }),
      quantity: count,
      unitPriceMinor: money,
      costMinor: fc.option(money),
      lowStockLevel: fc.option(count),
      description: fc.option(text),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(product, { minLength: 1 }),
        fc.nat(3),
        async (products, decimals) => {
          const [shop, other] = [await openShop(), await openShop()];
          for (const each of [shop, other])
            await each.settings.update({ currencySymbol: "$", decimals });
          const supplier = await shop.contacts.insert("supplier", contactInput({ name: "@Acme" }));
          const categories = {};
          for (const { category, hasSupplier, ...fields } of products) {
            categories[category] ??= (await shop.categories.insert(category)).id;
            const input = productInput(categories[category], {
              ...fields,
              supplierId: hasSupplier ? supplier.id : null,
            });
            await shop.products
              .insert(input)
              .catch(({ code }) => expect(code).toBe("duplicateSku"));
          }
          const lines = (await linesOf(shop)).reverse();
          const { bytes } = await tableToFile(
            stockTable(lines, decimals, new Date(), format),
            format,
          );
          expect(await planOf(bytes, { shop })).toMatchObject({
            awaits: null,
            checks: [],
            tally: { unchanged: lines.length },
          });

          await importInto(other, bytes);
          const { productCount, units, valueMinor, lowCount } = (await shop.categories.report())
            .totals;
          expect((await other.categories.report()).totals).toMatchObject({
            productCount,
            units,
            valueMinor,
            lowCount,
          });
          for (const each of [shop, other]) each.file.close();
        },
      ),
      { seed: SEED, numRuns: 40 },
    );
  },
);

test("with three decimals, the app's own prices need no question", async () => {
  const file =
    "Category,Product,SKU,Quantity,Unit price,Stock value,Low stock level,Supplier\nTools,Saw,,2,1.250,2.500,,";
  expect(await planOf(file, { decimals: 3 })).toMatchObject({
    awaits: null,
    tally: { valueMinor: 2500n },
  });
});
