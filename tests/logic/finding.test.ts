import * as fc from "fast-check";

import { fold, foldCluster, sortKey, splitClusters } from "@/src/utils/fold";

import { allRows, contactInput, openShop, openToolShop, SEED } from "../support/shop";

const namesFound = async (shop, search) =>
  (await allRows(shop.products.list, { kind: "search", search })).map(({ name }) => name);

test.each([
  "Cola 0.33|Cola 0.5|Cola 0.75|Cola 1.25|Cola 1.5",
  "Saft 0,2l|Saft 0,25l|Saft 0,330l|Saft 1l|Saft 1,5l|Saft 2 l|Saft 10l",
  "Bit .25|Bit 0.3|Bit .5|Bit 1|Bit 1.05|Bit 1.125|Bit 1.5|Bit no.5|Bit no.10",
  "Pins 500|Pins 1,000|Pins 1200|Pins 2,500.5|Pins 10,000",
  "v1.2.9|v1.2.10|v1.10.1",
  "Size ٢|Size 9|Size ۱۰",
  "Oats|O’Brien|Œuf|Oil",
  "Гуска|Ґава|Диня|Ефір|Євшан|Жито|Зефір|Ирій|Ірис|Їжак|Йогурт|Кава|Яблуко",
  "Ежевика|Ёлка|Ель|Ирис|Йод",
  "Дуња|Ђумбир|Изма|Јабука|Лук|Љуска|Нож|Њоке|Туна|Ћуфте|Чај|Џем|Шећер",
  "برنج|پنیر|تخم|چای|خرما|کره|گردو|لیمو",
])("products are listed as %s", async (order) => {
  const shop = await openToolShop();
  for (const name of order.split("|").reverse()) await shop.add({ name });
  expect((await namesFound(shop, "")).join("|")).toBe(order);
});

test("sizes sort by their worth, whatever their decimal mark and unit", () => {
  const size = fc.record({
    hundredths: fc.nat(200_000),
    mark: fc.constantFrom(".", ","),
    unit: fc.constantFrom("", "l", " kg", "%", "л"),
  });
  const keyOf = ({ hundredths, mark, unit }) =>
    Buffer.from(sortKey(`Cola ${String(hundredths / 100).replace(".", mark)}${unit}`));
  fc.assert(
    fc.property(size, size, fc.integer({ min: 1, max: 150 }), (small, other, more) => {
      const large = { ...other, hundredths: small.hundredths + more };
      expect(Buffer.compare(keyOf(small), keyOf(large))).toBe(-1);
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test.each([
  ["obrien", "O’Brien"],
  ["o'brien", "OBrien"],
  ["мясо", "Мʼясо"],
  ["oeuf", "Œuf"],
  ["احمد", "أحمد"],
  ["محمد", "مُحَمَّـــد"],
  ["كيك", "کیک"],
  ["۱۲۳", "123"],
  ["123", "௧௨௩"],
  ["t-shirt", "T–shirt"],
  ["1/2", "Pipe ½"],
  ["0.5", "عصير ٠٫٥"],
])("the search %s finds %s", async (search, name) => {
  const shop = await openToolShop();
  await Promise.all([shop.add({ name }), shop.add()]);
  expect(await namesFound(shop, search)).toEqual([name]);
});

test("whole text folds as its clusters do, so that the short cut for ASCII changes nothing", () => {
  const unit = fc.oneof(
    fc.string({ unit: "binary-ascii", maxLength: 2 }),
    fc.string({ unit: "binary", maxLength: 1 }),
    fc.constantFrom(..."\u0301\u0338\u0654\ufe0f\u1161Σİ℃"),
  );
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(fold(text)).toBe(splitClusters(text).map(foldCluster).join(""));
    }),
    { seed: SEED, numRuns: 3000 },
  );
});

describe("contacts by phone", () => {
  const PHONES = {
    Bay: "(415) 555-0132",
    Nashville: "615-555-0132",
    Mobile: "+44 7700 900456",
    London: "+44 (0)20 7946 0000",
    Leeds: "0113 496 0999",
    Kyiv: "+380 67 123 45 67",
    "7-Eleven": null,
  };
  let shop;
  beforeAll(async () => {
    shop = await openShop();
    for (const [name, phone] of Object.entries(PHONES))
      await shop.contacts.insert("supplier", contactInput({ name, phone }));
  });

  test.each([
    ["415-555-0132", "Bay"],
    ["415.555", "Bay"],
    ["bay 415-555", "Bay"],
    ["1-415-555-0132", "Bay"],
    ["\u202a+1 (415) 555\u20110132\u202c", "Bay"],
    ["555 0132", "Bay,Nashville"],
    ["07700 900456", "Mobile"],
    ["0770", "Mobile"],
    ["0044 7700 900456", "Mobile"],
    ["+44", "London,Mobile"],
    ["020 7946", "London"],
    ["+442079460000", "London"],
    ["+44 113 496 0999", "Leeds"],
    ["(067) 123-45-67", "Kyiv"],
    ["7-el", "7-Eleven"],
    ["leeds 415-555-0132", ""],
    ["07700 900457", ""],
  ])("%j finds %j", async (search, names) => {
    const rows = await allRows(shop.contacts.list, { kind: "supplier", search });
    expect(rows.map(({ name }) => name).join()).toBe(names);
  });
});
