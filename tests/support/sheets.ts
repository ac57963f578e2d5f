import { createSheetDraft } from "../../src/services/sheetDraft";

import { contactInput, productInput } from "./shop";

/** Two suppliers, a customer and six products, of which Cola, Mustard, Salt and Tonic run low. */
export async function stockGrocer(repository) {
  const { categories, contacts, products } = repository;
  const [drinks, pantry] = [await categories.insert("Drinks"), await categories.insert("Pantry")];
  const acme = await contacts.insert("supplier", contactInput({ email: "orders@acme.example" }));
  const brine = await contacts.insert("supplier", contactInput({ name: "Brine" }));
  const cafe = await contacts.insert("customer", contactInput({ name: "Corner Café" }));
  const add = (category, supplier, name, sku, quantity, lowStockLevel, unitPriceMinor) =>
    products.insert(
      productInput(category.id, {
        name,
        sku,
        quantity,
        lowStockLevel,
        unitPriceMinor,
        supplierId: supplier?.id ?? null,
      }),
    );
  return {
    ...{ drinks, pantry, acme, brine, cafe },
    cider: await add(drinks, brine, "Cider", "D-1", 10, null, 300),
    cola: await add(drinks, acme, "Cola", "D-2", 17, 25, 190),
    mustard: await add(pantry, acme, "Mustard", "036000291452", 13, 25, 100),
    salt: await add(pantry, brine, "Salt", null, 0, 0, 50),
    tea: await add(drinks, acme, "Tea", "D-3", 39, 10, 180),
    tonic: await add(drinks, null, "Tonic", "D-21", 2, 5, 120),
  };
}

/** Opens a sheet, types `[product, text]` pairs into it, and stores it. */
export async function fillSheet({ sheets }, id, lines = [], head = undefined) {
  const draft = createSheetDraft(await sheets.open(id), sheets);
  if (head) draft.changeHead(head);
  for (const [product, text] of lines) {
    const { rows } = await sheets.rows({ search: "" }, [], { id: product.id });
    draft.type(rows[0], String(text));
  }
  await draft.keep();
  return draft;
}

/** Resolves to the id of the entry or order that the sheet wrote. */
export async function confirmSheet(repository, id, lines = [], head = undefined) {
  await fillSheet(repository, id, lines, head);
  return (await repository.sheets.confirm(id)).id;
}
