import { describeFailure } from "@/src/utils/errors";

import {
  contactInput,
  everyRow,
  noteInput,
  openShop,
  openToolShop,
  productInput,
} from "../support/shop";

async function openFullShop() {
  const shop = await openToolShop();
  const spare = await shop.categories.insert("Spare");
  const supplier = await shop.contacts.insert("supplier", contactInput());
  const product = await shop.add({ supplierId: supplier.id, sku: "H-1" });
  await shop.products.adjustStock(product.id, 1);
  const note = await shop.notes.save(noteInput({ title: "Bills" }));
  return { ...shop, spare, supplier, product, note };
}

const WRITES = {
  "add a category": (shop) => shop.categories.insert("New"),
  "rename a category": (shop) => shop.categories.update(shop.tools.id, "New"),
  "move products": (shop) => shop.categories.moveProducts(shop.tools.id, { name: "New" }),
  "delete a category": (shop) => shop.categories.delete(shop.spare.id),
  "add a product": (shop) => shop.add({ sku: "N-1", supplierId: shop.supplier.id }),
  "add a product in a new category": (shop) =>
    shop.products.save({ fields: productInput(""), newCategory: "New" }),
  "edit a product": (shop) =>
    shop.products.update(shop.product.id, productInput(shop.spare.id, { quantity: 9 })),
  "adjust stock": (shop) => shop.products.adjustStock(shop.product.id, -2, "Sold"),
  "delete a product": (shop) => shop.products.delete(shop.product.id),
  "add a contact": (shop) => shop.contacts.insert("customer", contactInput()),
  "edit a contact": (shop) => shop.contacts.update(shop.supplier.id, contactInput({ name: "New" })),
  "delete a supplier": (shop) => shop.contacts.delete(shop.supplier.id),
  "add a note": (shop) => shop.notes.save(noteInput({ body: "New" })),
  "edit a note": (shop) => shop.notes.save({ ...shop.note, body: "New" }),
  "pin a note": (shop) => shop.notes.setPinned(shop.note.id, true),
  "delete a note": (shop) => shop.notes.delete(shop.note.id),
  "restore a note": (shop) => shop.notes.restore({ ...shop.note, title: "Earlier" }),
  "change settings": (shop) => shop.settings.update({ currencySymbol: "€", decimals: 3 }),
  "record an export": (shop) => shop.settings.recordExport(),
};

test.each(Object.entries(WRITES))(
  "%s: whichever statement fails, nothing is written",
  async (_name, write) => {
    const shop = await openFullShop();
    const before = everyRow(shop);
    let failing = 0;
    for (; ; failing++) {
      let statement = 0;
      shop.hooks.before = () => {
        if (statement++ === failing) throw new Error("disk I/O error");
      };
      const error = await write(shop).then(
        () => null,
        (reason) => reason,
      );
      if (!error) break;
      expect(describeFailure(error)).toBe("Could not save, try again");
      expect(everyRow(shop)).toEqual(before);
    }
    expect(failing).toBeGreaterThanOrEqual(3);
    expect(everyRow(shop)).not.toEqual(before);
  },
);

test.each([
  ["products", (shop) => shop.add({ description: "x".repeat(500) })],
  ["movements", (shop) => shop.products.adjustStock(shop.product.id, 1, "x".repeat(100))],
  ["notes", (shop) => shop.notes.save({ ...shop.note, body: "x".repeat(20_000) })],
])(
  "a database full of %s refuses whole writes, and works once there is room",
  async (_name, write) => {
    const shop = await openFullShop();
    shop.select("PRAGMA max_page_count = 1");
    let [before, error] = [null, null];
    while (!error) {
      before = everyRow(shop);
      error = await write(shop).then(
        () => null,
        (reason) => reason,
      );
    }
    expect(String(error.cause)).toContain("full");
    expect(describeFailure(error)).toBe("Could not save, try again");
    expect(everyRow(shop)).toEqual(before);
    shop.select("PRAGMA max_page_count = 100000");
    await write(shop);
    expect(everyRow(shop)).not.toEqual(before);
  },
);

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
