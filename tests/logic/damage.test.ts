import { noteInput, openFullShop, openShop } from "../support/shop";

const PAGE = 4096;
const withVersion = (bytes, version) => bytes.fill(version, 63, 64);

test.each([
  ["a broken header", "damaged", (bytes) => bytes.fill(7, 0, 50)],
  ["a broken page", "damaged", (bytes) => bytes.fill(7, 9 * PAGE, 10 * PAGE)],
  ["its end cut off", "damaged", (bytes) => bytes.slice(0, 5 * PAGE)],
  ["another program's tables", "damaged", (bytes) => withVersion(bytes, 0)],
  ["a later schema version", "newer", (bytes) => withVersion(bytes, 99)],
])("a file with %s is reported as %s and never written to", async (_name, fault, spoil) => {
  const bytes = spoil((await openFullShop()).file.export());
  const shop = await openShop(bytes);
  shop.hooks.before = jest.fn();
  await expect(shop.settings.get()).rejects.toMatchObject({ fault });
  await expect(shop.categories.insert("New")).rejects.toMatchObject({ fault });
  expect(shop.hooks.before.mock.calls.join()).not.toMatch(/BEGIN|journal_mode/);
});

test("damage found later in a large file stops writes, and leaves the rest readable", async () => {
  const healthy = await openFullShop();
  for (let count = 0; count < 60; count++)
    await healthy.notes.save(noteInput({ body: "x".repeat(20_000) }));
  const [{ rootpage }] = healthy.select("SELECT rootpage FROM sqlite_schema WHERE name = 'notes'");
  const bytes = healthy.file.export().fill(7, (rootpage - 1) * PAGE, rootpage * PAGE);
  const shop = await openShop(bytes);
  await expect(shop.notes.list({ pinnedOnly: false, search: "" })).rejects.toMatchObject({
    fault: "damaged",
  });
  await expect(shop.categories.insert("New")).rejects.toMatchObject({ fault: "damaged" });
  expect(await shop.products.stockLines(null)).toHaveLength(1);
  expect(Buffer.from(shop.file.export()).equals(bytes)).toBe(true);
});
