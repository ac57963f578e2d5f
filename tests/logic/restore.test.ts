import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import { device } from "../support/device";
import {
  listCopies,
  newPhone,
  openFile,
  repository,
  restoreCopy,
  restoreFile,
  savedBackup,
  select,
  storedRows,
} from "../support/deviceShop";
import { cachedFiles, disk, shopBytes } from "../support/disk";
import { confirmSheet, fillSheet } from "../support/sheets";
import {
  contactInput,
  everyRow,
  noteInput,
  openFullShop,
  openShop,
  productInput,
  SEED,
} from "../support/shop";
import { addBulk, afterSql, PAGE, withBrokenRoot } from "../support/spoil";

const text = fc.string({ unit: "grapheme", minLength: 1, maxLength: 12 });
const money = fc.oneof(fc.nat(5000), fc.constant(99_999_999_999));
const anyShop = fc.record({
  currency: fc.record({
    currencySymbol: fc.constantFrom("$", "¥", "", "د.إ"),
    decimals: fc.nat(3),
  }),
  categories: fc.array(text, { maxLength: 3 }),
  contacts: fc.array(fc.record({ name: text, notes: fc.option(text) }), { maxLength: 3 }),
  notes: fc.array(fc.record({ title: text, body: text, pinned: fc.boolean() }), { maxLength: 4 }),
  products: fc.array(
    fc.record({
      name: text,
      sku: fc.option(text),
      quantity: fc.oneof(fc.nat(9), fc.constant(9_999_999)),
      unitPriceMinor: money,
      costMinor: fc.option(money),
      deltas: fc.array(fc.integer({ min: -3, max: 3 }), { maxLength: 4 }),
    }),
  ),
  sheets: fc.array(
    fc.record({
      kind: fc.constantFrom("sell", "receive", "count", "order"),
      amounts: fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 3 }),
      isConfirmed: fc.boolean(),
    }),
    { minLength: 4 },
  ),
});

/** Input that breaks a rule is refused, which leaves a valid shop too. */
const accepted = async (writes) =>
  (await Promise.allSettled(writes)).flatMap((write) => write.value ?? []);

async function stock({ currency, categories, contacts, notes, products, sheets }) {
  await repository.settings.update(currency);
  const groups = await accepted(categories.map((name) => repository.categories.insert(name)));
  const suppliers = await accepted(
    contacts.map((each) => repository.contacts.insert("supplier", contactInput(each))),
  );
  const saved = await accepted(notes.map((each) => repository.notes.save(noteInput(each))));
  await accepted(saved.slice(2).map(({ id }) => repository.notes.delete(id)));
  await accepted(
    products.map(async ({ deltas, ...fields }, index) => {
      const input = productInput(groups[index % groups.length].id, {
        ...fields,
        supplierId: suppliers[index]?.id ?? null,
      });
      const { id } = await repository.products.insert(input);
      const [entry] = await accepted(
        deltas.map((delta) => repository.products.adjustStock(id, delta)),
      );
      if (index % 3 === 0) await repository.entries.undo(entry.entryId);
    }),
  );
  for (const { kind, amounts, isConfirmed } of sheets) {
    const lines = select(`SELECT id FROM products ORDER BY seq LIMIT ${amounts.length}`).map(
      (product, index) => [product, amounts[index]],
    );
    const [order] = kind === "receive" ? await repository.orders.open() : [];
    const write = isConfirmed ? confirmSheet : fillSheet;
    await accepted([write(repository, kind, lines, order && { orderId: order.id })]);
  }
}

let good;
beforeAll(async () => {
  good = (await openFullShop()).file.export();
});

test("any shop comes back record for record on another phone, twice as once, and can be undone", async () => {
  const filled = new Set();
  await fc.assert(
    fc.asyncProperty(anyShop, anyShop, async (mine, other) => {
      await newPhone();
      await stock(mine);
      const [rows, bytes] = [storedRows(), await savedBackup()];
      for (const table in rows) if (rows[table].length > 0) filled.add(table);

      await newPhone();
      await stock(other);
      const replaced = storedRows();
      await restoreFile(bytes);
      expect(storedRows()).toEqual(rows);
      await restoreFile(bytes);
      expect(storedRows()).toEqual(rows);
      await restoreCopy((await listCopies()).at(-1));
      expect(storedRows()).toEqual(replaced);
    }),
    { seed: SEED, numRuns: 15 },
  );
  expect([...filled]).toEqual(
    expect.arrayContaining(["movements", "sheet_lines", "order_lines", "deliveries", "kept_notes"]),
  );
});

test("a backup holds a write that was still queued, and says when it was made", async () => {
  await newPhone(good);
  const madeAfter = new Date().toISOString();
  const [, bytes] = await Promise.all([
    repository.notes.delete(select("SELECT id FROM notes")[0].id),
    savedBackup(),
  ]);
  const { summary, madeAt } = await openFile(bytes);
  expect(summary).toMatchObject({ products: 1, valueMinor: "6250", contacts: 1, notes: 0 });
  expect(madeAt >= madeAfter).toBe(true);
});

test("the first release's database restores through the migrations, with its currency", async () => {
  const released = readFileSync("tests/fixtures/release-1.0.0.db");
  const upgraded = await openShop(released);
  await upgraded.settings.get();
  await restoreFile(released);
  expect(storedRows()).toEqual(everyRow(upgraded));
  expect(await repository.settings.get()).toMatchObject({ currencySymbol: "€", decimals: 3 });
});

const sql = (source) => (bytes) => afterSql(bytes, source);
const firstOf = (type) =>
  select(`SELECT name FROM sqlite_schema WHERE type = '${type}' AND sql NOT NULL`)[0].name;

test.each([
  ["nothing", /is empty/, () => ""],
  ["a CSV", /spreadsheet/, () => "\ufeffCategory;Product\r\nTools;Hammer"],
  ["a workbook", /spreadsheet/, () => "PK\x03\x04\0\0"],
  ["a picture", /not a Stock Manager backup/, () => [0xff, 0xd8, 0xff, 0xe0, 0, 44]],
  [
    "another program's database",
    /not a Stock Manager backup/,
    () => afterSql([], "CREATE TABLE products (id); PRAGMA user_version = 1"),
  ],
  [
    "another program's version 99",
    /not a Stock Manager backup/,
    () => afterSql([], "PRAGMA user_version = 99"),
  ],
  ["part of a header", /incomplete/, (bytes) => bytes.slice(0, 9)],
  ["all but one byte", /incomplete/, (bytes) => bytes.slice(0, -1)],
  ["five pages", /incomplete/, (bytes) => bytes.slice(0, 5 * PAGE)],
  ["a broken table", /is damaged/, (bytes) => withBrokenRoot(bytes, "notes")],
  ["a broken index", /is damaged/, (bytes) => withBrokenRoot(bytes, firstOf("index"))],
  ["a wrong total", /is damaged/, sql("UPDATE categories SET units = 6")],
  ["a row that refers to nothing", /is damaged/, sql("DELETE FROM contacts")],
  ["no settings", /is damaged/, sql("DELETE FROM settings")],
  ["a later version", /newer version/, sql("PRAGMA user_version = 99")],
  ["one table more", /other tables or triggers/, sql("CREATE TABLE extra (id)")],
  [
    "one trigger more",
    /other tables or triggers/,
    sql("CREATE TRIGGER extra AFTER INSERT ON notes BEGIN DELETE FROM products; END"),
  ],
  [
    "one trigger less",
    /other tables or triggers/,
    (bytes) => afterSql(bytes, `DROP TRIGGER ${firstOf("trigger")}`),
  ],
])(
  "a file that holds %s is refused with its cause, and nothing changes",
  async (_name, cause, make) => {
    await repository.categories.insert("Mine");
    const before = storedRows();
    await expect(restoreFile(await make(good))).rejects.toThrow(cause);
    expect([storedRows(), await listCopies(), cachedFiles()]).toEqual([before, [], []]);
  },
);

test("a file over 2 GB is refused before it is copied, and one with no room to open after", async () => {
  device.isDiskFull = true;
  await expect(openFile(good, 2_200_000_000)).rejects.toThrow(/over 2 GB/);
  await expect(openFile(good)).rejects.toThrow(/no room to open/);
  expect(cachedFiles()).toEqual([]);
});

test("a disk that fills up at any step of a restore leaves the old shop and no stray file", async () => {
  await repository.categories.insert("Mine");
  const before = storedRows();
  let failing = 0;
  for (; ; failing++) {
    let step = 0;
    disk.beforeChange = () => step++ >= failing && Promise.reject(new Error("No space left"));
    if (
      await restoreFile(good).then(
        () => true,
        () => false,
      )
    )
      break;
    expect([storedRows(), await listCopies(), device.files.size]).toEqual([before, [], 1]);
  }
  expect(failing).toBeGreaterThan(4);
  expect(storedRows().products).toHaveLength(1);
});

test("SQLite running out of pages in mid-restore leaves the old shop, which takes writes", async () => {
  const large = await openFullShop();
  await addBulk(large);
  await repository.categories.insert("Mine");
  const before = storedRows();
  select("PRAGMA max_page_count = 100");
  await expect(restoreFile(large.file.export())).rejects.toMatchObject({ fault: "failed" });
  expect(storedRows()).toEqual(before);
  await repository.categories.insert("More");
  expect(select("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
});

test("killed at any step of a restore, the app starts with the old shop and only good copies", async () => {
  await repository.categories.insert("Mine");
  const [before, kills] = [storedRows(), []];
  disk.beforeChange = () => void kills.push([shopBytes(), new Map(device.files)]);
  await restoreFile(good);
  const after = storedRows();
  expect(kills.length).toBeGreaterThan(4);
  for (const [bytes, files] of kills) {
    await newPhone(bytes, files);
    await repository.settings.get();
    expect(storedRows()).toEqual(before);
    await restoreFile(good);
    expect(storedRows()).toEqual(after);
    for (const copy of await listCopies()) {
      await restoreCopy(copy);
      expect(storedRows()).toEqual(before);
    }
  }
});
