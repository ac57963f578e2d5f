import { describeFailure } from "@/src/utils/errors";

import { expectAllOrNothing } from "../support/faults";
import { contactInput, everyRow, noteInput, openFullShop, productInput } from "../support/shop";

const WRITES = {
  "add a category": (shop) => shop.categories.insert("New"),
  "rename a category": (shop) => shop.categories.update(shop.tools.id, "New"),
  "move products": (shop) => shop.categories.moveProducts(shop.tools.id, { name: "New" }),
  "delete a category": (shop) => shop.categories.delete(shop.spare.id),
  "add a product": (shop) => shop.add({ sku: "N-1", supplierId: shop.supplier.id }),
  "add a product in a new category": (shop) =>
    shop.products.save({ fields: productInput(""), newCategory: "New" }),
  "add a product to a delivery": (shop) =>
    shop.sheets.addDelivered({ fields: productInput(shop.tools.id) }),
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
  "change settings": (shop) => shop.settings.update({ currencySymbol: "€", decimals: 3 }),
  "record an export": (shop) => shop.settings.recordExport(),
};

test.each(Object.entries(WRITES))(
  "%s: whichever statement fails, nothing is written",
  async (_name, write) => {
    await expectAllOrNothing(await openFullShop(), write);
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
