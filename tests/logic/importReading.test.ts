import * as fc from "fast-check";

import { HEADER_WORDS } from "@/src/services/import/columns/headerWords";
import { fitOf } from "@/src/services/import/columns/roles";
import { readAmount } from "@/src/services/import/plan/amounts";

import { addedBy, listed, planOf, sample } from "../support/imports";
import { SEED } from "../support/shop";

const amountOf = (cell, field, mark = ".", decimals = 2) =>
  readAmount(cell, field, mark, { currencySymbol: "Q", decimals });

/** The headers taken for name, quantity, price, cost, category, SKU, level, supplier and description. */
async function takenFrom(header, row = header.replace(/[^,]+/g, "1")) {
  const { columns, undecided } = await planOf(`${header}\n${row}`);
  expect(undecided).toEqual({});
  return Object.values(columns)
    .map((column) => header.split(",")[column] ?? "-")
    .join("|");
}

test.each([
  [
    "Handle,Title,Body (HTML),Vendor,Product Category,Type,Option1 Name,Variant SKU,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Variant Compare At Price,Variant Barcode,SEO Title,Cost per item,Price / France",
    "Title|Variant Inventory Qty|Variant Price|Cost per item|Type|Variant SKU|-|Vendor|Body (HTML)",
  ],
  [
    "Token,Item Name,SKU,Description,Categories,Reporting Category,Price,Online Sale Price,Default Unit Cost,Default Vendor Name,Default Vendor Code,Current Quantity Old Town,Stock Alert Enabled Old Town,Stock Alert Count Old Town",
    "Item Name|Current Quantity Old Town|Price|Default Unit Cost|Reporting Category|SKU|Stock Alert Count Old Town|Default Vendor Name|Description",
  ],
  [
    "SKU,Name,Cost,SKU of included item,Quantity of included item,Supplier,Purchase cost,Price [Low Cost Shop],In stock [Low Cost Shop],Low stock [Low Cost Shop],Optimal stock [Low Cost Shop]",
    "Name|In stock [Low Cost Shop]|Price [Low Cost Shop]|Cost|-|SKU|Low stock [Low Cost Shop]|Supplier|-",
  ],
  [
    "ID,SKU,Name,Short description,Description,Date sale price starts,In stock?,Stock,Low stock amount,Sale price,Regular price,Categories",
    "Name|Stock|Regular price|-|Categories|SKU|Low stock amount|-|Description",
  ],
  [
    "Item ID,Item Name,SKU,Rate,Tax Rate,Purchase Rate,Purchase Account,Reorder Point,Vendor,Opening Stock,Opening Stock Value,Stock On Hand",
    "Item Name|Stock On Hand|Rate|Purchase Rate|-|SKU|Reorder Point|Vendor|-",
  ],
  [
    "Name,Internal Reference,Sales Price,Cost,Product Category,Product Type,Quantity On Hand,Forecasted Quantity",
    "Name|Quantity On Hand|Sales Price|Cost|Product Category|Internal Reference|-|-|-",
  ],
  ["Item #,Description,Qty.,Price (€)", "Description|Qty.|Price (€)|-|-|Item #|-|-|-"],
  ["Item,Description,Qty", "Item|Qty|-|-|-|-|-|-|Description", "Tea,Green,1"],
  ["Item,Description,Qty", "Description|Qty|-|-|-|-|-|-|-", "1,Tea,1\n2,Mug,1"],
  ["Item,Qty", "Item|Qty|-|-|-|-|-|-|-"],
  ["Product,Description,Qty", "Product|Qty|-|-|-|-|-|-|Description"],
  ["Name,Starting Inventory,Qty Purchased,Sold,Remaining", "Name|Remaining|-|-|-|-|-|-|-"],
  [
    "Product/Service Name,Sales Price / Rate,Total sales price,Total stock cost,Supplier price (EUR)",
    "Product/Service Name|-|Sales Price / Rate|Supplier price (EUR)|-|-|-|-|-",
  ],
  ["Produto,Valor de venda (R$),Valor total", "Produto|-|Valor de venda (R$)|-|-|-|-|-|-"],
  [
    "Código,Descrição do Produto,Qtde,Valor Unit.",
    "Descrição do Produto|Qtde|Valor Unit.|-|-|Código|-|-|-",
  ],
  [
    "Código,Descripción del artículo,Uds.,P. Compra,P. Venta",
    "Descripción del artículo|Uds.|P. Venta|P. Compra|-|Código|-|-|-",
  ],
  [
    "Réf.,Libellé article,Stock actuel,Stock de sécurité,PU HT,Total HT",
    "Libellé article|Stock actuel|PU HT|-|-|Réf.|Stock de sécurité|-|-",
  ],
  [
    "Name,Vorrätige Menge,Prognostizierte Menge,Geringe Lagermenge,Nettopreis",
    "Name|Vorrätige Menge|Nettopreis|-|-|-|Geringe Lagermenge|-|-",
  ],
  ["Cod.,Descrizione articolo,Q.tà", "Descrizione articolo|Q.tà|-|-|-|Cod.|-|-|-"],
  [
    "Name,Item code (SKU),Total qty (pcs),Supplier (company),Price (old),Supplier price (total)",
    "Name|Total qty (pcs)|-|-|-|Item code (SKU)|-|Supplier (company)|-",
  ],
  [
    "Name,No. of units,Product Category/Name,Vendors/Vendor,Vendors/Price",
    "Name|No. of units|-|Vendors/Price|Product Category/Name|-|-|Vendors/Vendor|-",
  ],
  [
    "Name,Qty (price),Price (qty),Supplier (code),Item code (stock),Price bought",
    "Name|-|-|Price bought|-|-|-|-|-",
  ],
  ["SKU,Description", "-|-|-|-|-|SKU|-|-|Description"],
  [
    "ProductName,QuantityPerUnit,UnitsInStock,UnitsOnOrder,UnitPrice",
    "ProductName|UnitsInStock|UnitPrice|-|-|-|-|-|-",
  ],
  [
    "Name,Cost price (USD),Compare-at price,Total price,Price (total),Stock value,Qty x Price,Qty sold,Reorder qty",
    "Name|-|-|Cost price (USD)|-|-|-|-|-",
  ],
])("%s", async (header, taken, ...row) => expect(await takenFrom(header, ...row)).toBe(taken));

test.each([
  "Artículo,Existencias,Precio de venta,Precio de compra,Categoría,Código,Stock mínimo,Proveedor,Descripción",
  "Produto,Estoque,Preço,Preço de custo,Categoria,Referência,Estoque mínimo,Fornecedor,Descrição",
  "Désignation,Qté,Prix de vente TTC,Prix d’achat HT,Famille,Réf.,Seuil d'alerte,Fournisseur,Description",
  "Artikel,Menge,VK-Preis,EK-Preis,Kategorie,Art.-Nr.,Mindestbestand,Lieferant,Beschreibung",
  "Prodotto,Giacenza,Prezzo,Prezzo d'acquisto,Reparto,Codice,Scorta minima,Fornitore,Descrizione",
])("every field is found in %s", async (header) =>
  expect(await takenFrom(header)).toBe(header.replaceAll(",", "|")),
);

test("each header word is written so that it can match, and has one meaning", () => {
  for (const [role, groups] of Object.entries(HEADER_WORDS)) {
    groups.forEach((group, rank) => {
      for (const word of group.split(/,\s*/))
        expect({ word, ...fitOf(word) }).toMatchObject({ word, role, rank });
    });
  }
});

test("where columns fit equally the owner must choose, and can also leave the field out", async () => {
  const file = sample("two-locations.csv");
  expect(await planOf(file)).toMatchObject({ awaits: "columns", undecided: { quantity: [4, 6] } });
  expect(await planOf(file, { columns: { quantity: null } })).toMatchObject({
    awaits: null,
    tally: { units: 0 },
  });
  expect((await planOf("Name,Stock,\n,North,South\nTea,1,2")).undecided).toEqual({
    quantity: [1, 2],
  });
});

test("locations above or below the header are not taken for it", async () => {
  expect(await addedBy("Location:,Warehouse\nName,Qty\nTea,1")).toMatchObject([{ quantity: 1 }]);
  expect((await planOf("Name,Stock,,\n,Store,Warehouse,Branch\nTea,1,2,3")).undecided).toEqual({
    quantity: [1, 2, 3],
  });
});

test("a word for no SKU is none, or it would match another product in the next file", async () => {
  const plan = await planOf("Name,SKU\nA,-\nB,N/A\nC,#N/A\nD,none\nE,NA-1");
  expect(plan.changes.added.map(({ sku }) => sku)).toEqual([null, null, null, null, "NA-1"]);
  expect(listed(plan)[1]).toBe("Row 3, B: SKU “N/A” cannot be read, so it will be left empty");
});

test("a file without a header loses no row", async () => {
  const file = "Stock pot,4,25.00\nLadle,9,3.00";
  expect((await planOf(file)).awaits).toBe("columns");
  expect(await addedBy(file, { columns: { name: 0, quantity: 1 } })).toMatchObject([
    { name: "Stock pot", quantity: 4 },
    { name: "Ladle" },
  ]);
});

test.each(["THÉ", "the\u0301", "thé.", "ｔｈé"])("%s is the handle thé", async (handle) => {
  const file = `Handle,Title,Option1 Value,Location,Qty\nthé,Tea,S,A,1\n${handle},,M,A,2\nthé,,M,B,3`;
  expect(await addedBy(file)).toMatchObject([{ quantity: 1 }, { name: "Tea – M", quantity: 5 }]);
});

test("WooCommerce variations take their parent's category, and the parent is no product", async () => {
  const plan =
    await planOf(`ID,Type,SKU,Name,In stock?,Stock,Regular price,Categories,Parent,Attribute 1 value(s)
1,variable,hood,Hoodie,1,,,Tops,,"Red, Blue"
2,variation,hood-r,Hoodie - Red,1,,45,,hood,Red
3,variation,,Hoodie,1,,45,,id:1,Blue
4,simple,cap,Cap,1,,18,Hats (DAC5A7Y2QHF3CRRAJ3IYZKUQ),,Yellow`);
  expect(
    plan.changes.added.map(({ name, categoryName, quantity }) => [name, categoryName, quantity]),
  ).toEqual([
    ["Hoodie - Red", "Tops", 0],
    ["Hoodie – Blue", "Tops", 0],
    ["Cap", "Hats", 0],
  ]);
  expect(listed(plan)).toEqual([
    expect.stringMatching(/^Row 2: .*Hoodie.* only groups its variants/),
  ]);
  expect(await takenFrom("Type,Name", "simple,Cap")).toBe("Name|-|-|-|-|-|-|-|-");
});

test.each([
  ["36.000;0.50;", 36],
  ["1.250;2,49;", 1250],
  ["1,250;2.49;", 1250],
  ["1.250;1.000.000;", 1250],
  ["36.000;2;0.5", 36],
])("the decimal mark of %s is settled by its neighbours", async (cells, quantity) => {
  const plan = await planOf(`Name;Qty;Price;Weight\nTea;${cells}`);
  expect([plan.awaits, plan.tally.units]).toEqual([null, quantity]);
});

test.each(["2", "2.50\nMug;1;2,50"])(
  "where nothing settles the mark, both readings are offered",
  async (rest) => {
    const file = `Name;Qty;Price\nTea;1.250;${rest}`;
    expect(await planOf(file)).toMatchObject({
      awaits: "mark",
      markQuestion: { row: 2, said: "1.250", readings: { ".": "1.25", ",": "1250" } },
    });
    expect((await addedBy(file, { mark: "," }))[0].quantity).toBe(1250);
    expect((await addedBy(file, { mark: "." }))[0].quantity).toBe(1);
  },
);

test.each(
  [
    ["$1,099.00", 109900],
    ["1 099.5 kr", 109950],
    ["CHF 1’099.-", 109900],
    ["Rs.5", 500],
    ["R$ 5", 500],
    ["Q5", 500],
    ["$.99", 99],
    ["₹.5", 50],
    [".5", 50],
    ["₹1,00,000", 10000000],
    ["１２", 1200],
    ["1.5e-1", 15],
    ["+3", 300],
    ["-0.00", 0],
    ["2.500000", 250],
    ["999999999.99", 99999999999],
    ["1.005", 101, "adjusted"],
    ["1.00499", 100, "adjusted"],
    [1.005, 101, "adjusted"],
    [1e-7, 0, "adjusted"],
    ["2,49", 249, "adjusted"],
    ["999999999.995", undefined, "outOfRange"],
    ["-$5", undefined, "outOfRange"],
    ["(5.00)", undefined, "outOfRange"],
    ["1e999", undefined, "outOfRange"],
    ...["99¢", "50p", "5k", "10%", "1/2", "2-3", "1.2.3", "from 5", "0x10", "NaN", "-"].map(
      (cell) => [cell, undefined, "unreadable"],
    ),
  ].map(([cell, value, problem]) => ({ cell, value, problem })),
)("the price $cell is $value", ({ cell, ...expected }) => {
  expect(amountOf(cell, "unitPriceMinor")).toEqual(expected);
});

test.each([
  ["7.9", { value: 7, problem: "adjusted" }],
  ["'-3", { value: 0, problem: "adjusted" }],
  ["−3", { value: 0, problem: "adjusted" }],
  ["3-", { value: 0, problem: "adjusted" }],
  ["9999999", { value: 9999999 }],
  ["10000000", { problem: "outOfRange" }],
  ["3 Stk.", { value: 3 }],
  ["3 BOX", { problem: "unreadable" }],
])("the quantity %s is %j", (cell, expected) =>
  expect(amountOf(cell, "quantity")).toEqual(expected),
);

test("any price, as any region writes it, is read exactly", () => {
  const regions = {
    "en-US": "USD",
    "en-IN": "INR",
    "de-DE": "EUR",
    "de-CH": "CHF",
    "fr-FR": "CAD",
    "pt-BR": "BRL",
    "pl-PL": "PLN",
    "da-DK": "DKK",
    "en-ZA": "ZAR",
  };
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 99_999_999_999 }),
      fc.nat(3),
      fc.constantFrom(...Object.entries(regions)),
      (minor, decimals, [region, currency]) => {
        const style = {
          style: "currency",
          currency,
          minimumFractionDigits: decimals,
          maximumFractionDigits: decimals,
        };
        const cell = (minor / 10 ** decimals).toLocaleString(region, style);
        expect(amountOf(cell, "costMinor", (0.5).toLocaleString(region)[1], decimals)).toEqual({
          value: minor,
        });
      },
    ),
    { seed: SEED, numRuns: 2000 },
  );
});

test("any cell gives a number within the limits, or a reason to list its row", () => {
  const cells = fc.string({
    unit: fc.constantFrom(..."0159.,' -+e$(€)a"),
    minLength: 1,
    maxLength: 14,
  });
  fc.assert(
    fc.property(fc.oneof(cells, fc.double()), fc.constantFrom(".", ","), (cell, mark) => {
      const { value, problem } = amountOf(cell, "quantity", mark);
      return value === undefined
        ? problem !== undefined
        : Number.isInteger(value) && value >= 0 && value <= 9_999_999;
    }),
    { seed: SEED, numRuns: 5000 },
  );
});

test("text over a limit is shortened and listed, and a name's whole text is kept", async () => {
  const long = "😀".repeat(90);
  const plan = await planOf(
    `Name,Variation Name,Category,SKU,Supplier,Description\n${long},Red,${long},${long},${long},${"d".repeat(600)}`,
  );
  expect(plan.changes.added).toMatchObject([
    {
      name: `${"😀".repeat(74)} – Red`,
      categoryName: "😀".repeat(50),
      sku: null,
      supplierName: "😀".repeat(80),
      description: `${long} – Red\n${"d".repeat(403)}`,
    },
  ]);
  expect(plan.checks[0].notes.map(({ field }) => field)).toEqual([
    "name",
    "categoryName",
    "supplierName",
    "description",
    "sku",
  ]);
});

test("a SKU keeps all of its digits, or is left out where a spreadsheet has lost some", async () => {
  const skusOf = async (...codes) =>
    (await addedBy(`Name,SKU\nA,${codes.join("\nA,")}`)).map(({ sku }) => sku);
  expect(await skusOf("4.006381333931E+12", "4.00638E+12", "12E3", "7.0")).toEqual([
    "4006381333931",
    null,
    "12E3",
    "7.0",
  ]);
  expect(await skusOf("100.0", "101.0")).toEqual(["100", "101"]);
});

test("of a description in HTML, the words and lines are kept", async () => {
  const html = "<style>p{}</style><p>Soft &amp; <b>warm</b></p>\\n<ul><li>5&nbsp;&lt; 6</li></ul>";
  expect(await addedBy(`Name,Description\nA,${html}\nB,1 < 2 &amp; 3 > 2`)).toMatchObject([
    { description: "Soft & warm\n5 < 6" },
    { description: "1 < 2 &amp; 3 > 2" },
  ]);
});

test("WooCommerce's \\n is a line break in plain descriptions too, and in no other file", async () => {
  const file = 'Name,Parent,Description\nA,,"Soft.\r\\n\r\\nWash\\ncold."\nB,,C:\\\\new';
  expect(await addedBy(file)).toMatchObject([
    { description: "Soft.\n\nWash\ncold." },
    { description: "C:\\new" },
  ]);
  expect(await addedBy("Name,Description\nA,C:\\new")).toMatchObject([{ description: "C:\\new" }]);
});

test.each(["", ",Category", ",Category,Price"])(
  "a group's total adds no units under Name,Qty%s",
  async (more) => {
    const rest = more && ",Drinks";
    const rows = ["Cola,3", "Tea,5", "Total drinks,8", "Soap,2", "Colgate Total,4", "Care total,6"];
    const plan = await planOf(`Name,Qty${more}\n${rows.map((row) => row + rest).join("\n")}`);
    expect(plan.tally).toMatchObject({ added: 4, units: 14 });
    expect(listed(plan)).toEqual([
      expect.stringMatching(/^Row 4: .* is a total/),
      expect.stringMatching(/^Row 7: .* is a total/),
    ]);
  },
);

test.each(["Nom de la variante", "Nombre de la variante"])("%s joins the name", async (title) =>
  expect(await addedBy(`Name,${title}\nTee,S`)).toMatchObject([{ name: "Tee – S" }]),
);
