import { randomUUID } from "node:crypto";

import { connectTo, openMemoryFile, selectAll } from "@/scripts/memoryConnection";
import { createRepository } from "@/src/services/repository/repository";

export const SEED = 20270106;

export const productInput = (categoryId, changes = {}) => ({
  name: "Hammer",
  categoryId,
  sku: null,
  quantity: 4,
  unitPriceMinor: 1250,
  lowStockLevel: null,
  supplierId: null,
  description: null,
  ...changes,
});

export const contactInput = (changes = {}) => ({
  name: "Acme",
  company: null,
  phone: null,
  email: null,
  address: null,
  notes: null,
  ...changes,
});

export const noteInput = (changes = {}) => ({
  id: randomUUID(),
  title: "",
  body: "",
  pinned: false,
  ...changes,
});

/** The real repository over SQLite in memory. `hooks.before` sees every statement first. */
export async function openShop(bytes = undefined) {
  const file = await openMemoryFile(bytes);
  const hooks = { before: undefined };
  const connection = connectTo(file, (source, params) => hooks.before?.(source, params));
  const repository = createRepository(async () => connection, randomUUID);
  return {
    ...repository,
    file,
    hooks,
    select: (source, params = []) => selectAll(file, source, params),
  };
}

/** A shop with the category Tools, and a quick way to add products to it. */
export async function openToolShop() {
  const shop = await openShop();
  const tools = await shop.categories.insert("Tools");
  return {
    ...shop,
    tools,
    add: (changes = {}) => shop.products.insert(productInput(tools.id, changes)),
  };
}

export async function allRows(list, filter) {
  const rows = [];
  let cursor = null;
  do {
    const page = await list(filter, { after: cursor });
    rows.push(...page.rows);
    cursor = page.next;
  } while (cursor !== null);
  return rows;
}

export function everyRow(shop) {
  const tables = shop.select("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(tables.map(({ name }) => [name, shop.select(`SELECT * FROM ${name}`)]));
}

export async function openFullShop() {
  const shop = await openToolShop();
  const spare = await shop.categories.insert("Spare");
  const supplier = await shop.contacts.insert("supplier", contactInput());
  const product = await shop.add({ supplierId: supplier.id, sku: "H-1" });
  await shop.products.adjustStock(product.id, 1);
  const note = await shop.notes.save(noteInput({ title: "Bills" }));
  return { ...shop, spare, supplier, product, note };
}
