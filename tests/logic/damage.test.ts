import { readFileSync } from "node:fs";

import { device } from "../support/device";
import {
  listCopies,
  lookAfterShop,
  newPhone,
  openFile,
  openSource,
  readWhatIsLeft,
  recoverFrom,
  repository,
  select,
  startEmpty,
  storedRows,
} from "../support/deviceShop";
import { disk, installShop, shopBytes } from "../support/disk";
import { allRows, everyRow, openFullShop } from "../support/shop";
import {
  addBulk,
  afterSql,
  PAGE,
  pageHolding,
  withBrokenRoot,
  withPageFilled,
} from "../support/spoil";

const DAMAGED = { fault: "damaged" };
const withVersion = (bytes, version) => bytes.fill(version, 63, 64);
const start = () => lookAfterShop({ mustCheck: true });
const isKept = (bytes) => [...device.files.values()].some((file) => file.equals(bytes));

let shop, small, large;
beforeAll(async () => {
  shop = await openFullShop();
  for (let count = 0; count < 120; count++) {
    await shop.add({
      name: `Nail ${count}`,
      sku: `N-${count}`,
      quantity: count,
      costMinor: 7,
      description: `Item ${count}.`.padEnd(500, "x"),
    });
  }
  small = shop.file.export();
  await newPhone(small);
  await addBulk(repository);
  large = shopBytes();
});

async function figuresOf({ categories, products }) {
  return [
    await categories.report(),
    await products.stockLines(null),
    await allRows(products.list, { kind: "search", search: "nail" }),
  ];
}

test.each([
  ["a broken header", "damaged", (bytes) => bytes.fill(7, 0, 50)],
  ["a broken page", "damaged", (bytes) => withBrokenRoot(bytes, "products")],
  ["its end cut off", "damaged", (bytes) => bytes.slice(0, 5 * PAGE)],
  ["another program's tables", "damaged", (bytes) => withVersion(bytes, 0)],
  ["a later schema version", "newer", (bytes) => withVersion(bytes, 99)],
])("a file with %s is reported as %s and never written to", async (_name, fault, spoil) => {
  await newPhone(await spoil(small.slice()));
  device.beforeStatement = jest.fn();
  await expect(repository.settings.get()).rejects.toMatchObject({ fault });
  await expect(repository.categories.insert("New")).rejects.toMatchObject({ fault });
  expect(device.beforeStatement.mock.calls.join()).not.toMatch(/BEGIN|journal_mode/);
});

function withLastRowLost(bytes, page) {
  const spoiled = Buffer.from(bytes);
  const cellCount = (page - 1) * PAGE + (page === 1 ? 103 : 3);
  spoiled.writeUInt16BE(Math.max(spoiled.readUInt16BE(cellCount) - 1, 0), cellCount);
  return spoiled;
}

test.each([
  ["overwritten", withPageFilled],
  ["half zeroed", (bytes, page) => bytes.slice().fill(0, (page - 0.5) * PAGE, page * PAGE)],
  ["short of a row", withLastRowLost],
])("each page %s in turn gives every right figure, or no figure at all", async (_name, spoil) => {
  const truth = [await figuresOf(shop), everyRow(shop)];
  const outcomes = { right: 0, stopped: 0 };
  for (let page = 1; page <= small.length / PAGE; page++) {
    await newPhone(spoil(small, page));
    const error = await start().catch((reason) => reason);
    outcomes[error ? "stopped" : "right"]++;
    if (error) expect([page, error.fault]).toEqual([page, "damaged"]);
    else expect([page, await figuresOf(repository), storedRows()]).toEqual([page, ...truth]);
  }
  expect(Math.min(outcomes.right, outcomes.stopped)).toBeGreaterThan(10);
});

test("every index is rebuilt when its page is broken", async () => {
  for (const { name } of shop.select("SELECT name FROM sqlite_schema WHERE type = 'index'")) {
    await newPhone(await withBrokenRoot(small, name));
    await repository.categories.insert("New");
    expect([name, select("PRAGMA integrity_check")]).toEqual([name, [{ integrity_check: "ok" }]]);
  }
});

test("a read that meets a broken index before the check does still gets its answer", async () => {
  await newPhone(await withBrokenRoot(large, "products_for_search"));
  expect(await figuresOf(repository)).toEqual(await figuresOf(shop));
});

test("no total that disagrees is mended, and no index beside it", async () => {
  const totals = shop.select(
    "SELECT name FROM pragma_table_info('categories') WHERE dflt_value = '0'",
  );
  expect(totals.length).toBeGreaterThan(7);
  for (const { name } of totals) {
    const wrong = await afterSql(
      small,
      `UPDATE categories SET ${name} = ${name} + 1 WHERE seq = 1`,
    );
    await newPhone(await withBrokenRoot(wrong, "products_for_search"));
    const before = shopBytes();
    await expect(start()).rejects.toMatchObject(DAMAGED);
    expect(shopBytes().equals(before)).toBe(true);
  }
});

test.each([null, "Tools"])(
  "an export of %s that would lack rows is refused, and writes stop",
  async (only) => {
    await newPhone(await afterSql(large, "UPDATE categories SET value_low = value_low + 1"));
    await expect(repository.products.stockLines(only && shop.tools.id)).rejects.toMatchObject(
      DAMAGED,
    );
    await expect(repository.categories.insert("New")).rejects.toMatchObject(DAMAGED);
  },
);

test("a large file is checked with no room for a snapshot too", async () => {
  await newPhone(await withBrokenRoot(large, "movements"));
  device.isDiskFull = true;
  await expect(start()).rejects.toMatchObject(DAMAGED);
});

test("a large 1.0 file with damage is not migrated", async () => {
  const bulk = "CREATE TABLE bulk AS SELECT zeroblob(3000000); DROP TABLE bulk";
  const released = readFileSync("tests/fixtures/release-1.0.0.db");
  await newPhone(await afterSql(released, `${bulk}; UPDATE categories SET units = 1`));
  await expect(repository.settings.get()).rejects.toMatchObject(DAMAGED);
  expect([select("PRAGMA user_version"), await listCopies()]).toEqual([[{ user_version: 1 }], []]);
  expect((await readWhatIsLeft()).lines).toHaveLength(select("SELECT 1 FROM products").length);
});

test("an ordinary failed write scans nothing", async () => {
  await repository.settings.get();
  device.beforeStatement = jest.fn(
    (source) => source === "COMMIT" && Promise.reject(new Error("database or disk is full")),
  );
  await expect(repository.categories.insert("New")).rejects.toMatchObject({ fault: "failed" });
  expect(device.beforeStatement.mock.calls.join()).not.toMatch(/_check/);
});

test.each([
  ["a page of products", (bytes) => withPageFilled(bytes, pageHolding(bytes, "Item 60."))],
  ["its end", (bytes) => bytes.slice(0, (pageHolding(bytes, "Item 110.") - 1) * PAGE)],
])(
  "from a file that lost %s, every other product is read, and the rest counted",
  async (_name, spoil) => {
    await newPhone(spoil(small));
    const { lines, missing } = await readWhatIsLeft();
    expect(await shop.products.stockLines(null)).toEqual(expect.arrayContaining(lines));
    expect(missing).toEqual([{ name: "Tools", count: 121 - lines.length }]);
    expect(lines.length).toBeGreaterThan(90);
  },
);

test.each([
  ["categories", { withoutCategory: 121 }],
  ["contacts", { withoutSupplier: 1 }],
  ["settings", { areDecimalsGuessed: true }],
])("with the %s lost, the products are read and the loss is named", async (table, loss) => {
  await newPhone(await withBrokenRoot(small, table));
  expect(await readWhatIsLeft()).toMatchObject({ lines: { length: 121 }, ...loss });
});

test("an emptied file is no first launch, and the newest copy that is still good is offered", async () => {
  await newPhone(small);
  await start();
  await repository.close();
  await installShop();
  await expect(repository.settings.get()).rejects.toMatchObject(DAMAGED);
  const [good] = await listCopies();
  device.files.set("file:///documents/copies/2.db", Buffer.from(withPageFilled(small, 2)));
  await recoverFrom(await openSource({ copies: [{ ...good, id: 2 }, good] }));
  expect(await figuresOf(repository)).toEqual(await figuresOf(shop));
});

test("the damaged file outlasts a kill at any step of a recovery, and a full disk", async () => {
  const damaged = Buffer.from(small).fill(7, 0, 50);
  await newPhone(damaged);
  await expect(start()).rejects.toMatchObject(DAMAGED);
  device.isDiskFull = true;
  await expect(startEmpty()).rejects.toThrow(/no room to set the damaged file aside/);
  device.isDiskFull = false;

  const kills = [];
  disk.beforeChange = () => void kills.push([shopBytes(), new Map(device.files)]);
  await recoverFrom(await openFile(small));
  expect(kills.some(([bytes]) => bytes.length === 0)).toBe(true);
  for (const [bytes, files] of kills) {
    await newPhone(bytes, files);
    await expect(start()).rejects.toMatchObject(DAMAGED);
    await startEmpty();
    expect([isKept(damaged), (await repository.backups.summary()).products]).toEqual([true, 0]);
  }
});
