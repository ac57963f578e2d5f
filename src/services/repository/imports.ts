import type { ImportChanges, ShopContents, Supplier } from "@/src/types/import";
import type { Named } from "@/src/types/named";
import type { ProductInput, StockLine } from "@/src/types/product";
import { t } from "@/src/utils/i18n";
import { namesToCreate } from "@/src/utils/importFields";

import type { Sql } from "../database/connection";

import { insertCategory } from "./categories";
import { insertContact } from "./contacts";
import { INPUT_FIELDS } from "./productInputs";
import { insertProducts, updateProducts } from "./productWrites";
import { selectRecords } from "./records";
import { settingsSteps } from "./settings";

// Few enough for the screen to draw between two statements.
const PRODUCTS_PER_READ = 5000;
const NO_DETAILS = { company: null, phone: null, email: null, address: null, notes: null };

async function readProducts(sql: Sql): Promise<ShopContents["products"]> {
  const { categoryId, supplierId, ...own } = INPUT_FIELDS;
  const fields = {
    seq: "p.seq",
    id: "p.id",
    ...own,
    categoryName: "c.name",
    supplierName: "s.name",
  };
  const products: (ShopContents["products"][number] & { seq: number })[] = [];
  for (;;) {
    const more = await selectRecords<(typeof products)[number]>(sql, fields, [
      `FROM products p CROSS JOIN categories c ON c.id = ${categoryId}
       LEFT JOIN contacts s ON s.id = ${supplierId}
       WHERE p.seq > ? ORDER BY p.seq LIMIT ${PRODUCTS_PER_READ}`,
      products.at(-1)?.seq ?? 0,
    ]);
    products.push(...more);
    if (more.length < PRODUCTS_PER_READ) return products;
  }
}

async function readContents(sql: Sql): Promise<ShopContents> {
  return {
    ...(await settingsSteps.reads.get(sql)),
    products: await readProducts(sql),
    categories: await selectRecords<Named>(sql, { id: "id", name: "name" }, [
      "FROM categories ORDER BY seq",
    ]),
    suppliers: await selectRecords<Supplier>(sql, { id: "id", name: "name", company: "company" }, [
      "FROM contacts WHERE kind = 'supplier' ORDER BY seq",
    ]),
  };
}

export async function applyImport(
  sql: Sql,
  changes: ImportChanges,
  onProgress?: (share: number) => void,
): Promise<void> {
  const { added, changed } = changes;
  const { categories, suppliers } = namesToCreate(changes);
  const [categoryIds, supplierIds] = [new Map(changes.categoryIds), new Map(changes.supplierIds)];
  for (const name of categories) categoryIds.set(name, (await insertCategory(sql, name)).id);
  for (const name of suppliers)
    supplierIds.set(name, (await insertContact(sql, "supplier", { ...NO_DETAILS, name })).id);

  function inputOf({
    categoryName,
    supplierName,
    ...own
  }: Partial<StockLine>): Partial<ProductInput> {
    const input: Partial<ProductInput> = own;
    if (categoryName) input.categoryId = categoryIds.get(categoryName);
    if (supplierName !== undefined)
      input.supplierId = supplierName && supplierIds.get(supplierName);
    return input;
  }
  const onStored = (count: number): void => onProgress?.(count / (changed.length + added.length));
  const edits = changed.map(({ id, fields }) => ({ id, fields: inputOf(fields) }));
  await updateProducts(sql, edits, { reason: t("import.reason"), onStored });
  await insertProducts(sql, added.map(inputOf), (count) => onStored(changed.length + count));
}

export const importSteps = { reads: { contents: readContents }, writes: { apply: applyImport } };
