import type { Page, PageRange } from "@/src/types/paging";
import type {
  Product,
  ProductFilter,
  ProductInput,
  ProductSave,
  ProductSummary,
} from "@/src/types/product";
import { Refusal } from "@/src/utils/errors";
import { sortKey, uniqueKey } from "@/src/utils/fold";
import { t } from "@/src/utils/i18n";
import { searchText } from "@/src/utils/search";
import { accept } from "@/src/validations/fields";
import { movementSchema } from "@/src/validations/movement";
import { productEditSchema, productSchema } from "@/src/validations/product";

import type { Sql } from "../database/connection";

import { insertCategory, requireCategory } from "./categories";
import { recordMovement } from "./movements";
import { readPage } from "./paging";
import { findProduct, productListQuery, readStockLines } from "./productQueries";
import {
  creationStamps,
  deleteRow,
  insertRow,
  mustExist,
  timestamp,
  updateRow,
  type Columns,
} from "./rows";

type PriceExample = Pick<Product, "name" | "unitPriceMinor">;

async function requireProduct(sql: Sql, id: string): Promise<Product> {
  return mustExist(await findProduct(sql, id), "product");
}

async function storedQuantity(sql: Sql, id: string): Promise<number> {
  const row = await sql.getFirstAsync<{ quantity: number }>(
    "SELECT quantity FROM products WHERE id = ?",
    [id],
  );
  return mustExist(row, "product").quantity;
}

async function unusedSkuKey(sql: Sql, id: string, sku: string): Promise<string> {
  const key = uniqueKey(sku);
  const owner = await sql.getFirstAsync<{ name: string }>(
    "SELECT name FROM products WHERE sku_key = ? AND id <> ?",
    [key, id],
  );
  if (owner) throw new Refusal("duplicateSku", t("refusal.duplicateSku", owner), "sku");
  return key;
}

/** The columns of the fields given, once their links and SKU have been checked. */
async function checkedColumns(sql: Sql, id: string, edit: Partial<ProductInput>): Promise<Columns> {
  if (edit.categoryId) await requireCategory(sql, edit.categoryId);
  if (edit.supplierId) {
    const source = "SELECT 1 FROM contacts WHERE id = ? AND kind = 'supplier'";
    mustExist(await sql.getFirstAsync(source, [edit.supplierId]), "supplier");
  }
  const columns = {
    category_id: edit.categoryId,
    name: edit.name,
    sku: edit.sku,
    sku_key: edit.sku && (await unusedSkuKey(sql, id, edit.sku)),
    unit_price_minor: edit.unitPriceMinor,
    low_stock_level: edit.lowStockLevel,
    supplier_id: edit.supplierId,
    description: edit.description,
  };
  const given = Object.entries(columns).filter(([, value]) => value !== undefined);
  return Object.fromEntries(given) as Columns;
}

function keyColumns(name: string, sku: string | null): Columns {
  return { sort_key: sortKey(name), search_text: searchText(name, sku) };
}

function listProducts(
  sql: Sql,
  filter: ProductFilter,
  range?: PageRange,
): Promise<Page<ProductSummary>> {
  return readPage(sql, productListQuery(filter), range);
}

/** One of the owner's own prices, not zero if there is another. */
function priceExample(sql: Sql): Promise<PriceExample | null> {
  return sql.getFirstAsync(
    `SELECT name, unit_price_minor AS unitPriceMinor FROM products
     ORDER BY unit_price_minor = 0, seq LIMIT 1`,
    [],
  );
}

async function insertProduct(sql: Sql, input: Partial<ProductInput>): Promise<Product> {
  const id = sql.newId();
  const product = accept(productSchema, input);
  await insertRow(sql, "products", {
    id,
    quantity: product.quantity,
    ...(await checkedColumns(sql, id, product)),
    ...keyColumns(product.name, product.sku),
    ...creationStamps(),
  });
  return requireProduct(sql, id);
}

/** A field that is left out stays as it is stored. */
async function updateProduct(sql: Sql, id: string, input: Partial<ProductInput>): Promise<Product> {
  const edit = accept(productEditSchema, input);
  const stored = await requireProduct(sql, id);
  const { name = stored.name, sku = stored.sku, quantity = stored.quantity } = edit;
  await updateRow(sql, "products", id, {
    ...(await checkedColumns(sql, id, edit)),
    ...keyColumns(name, sku),
    updated_at: timestamp(),
  });
  if (quantity !== stored.quantity) await adjustStock(sql, id, quantity - stored.quantity);
  return requireProduct(sql, id);
}

/** A category that was made in the form's picker is stored with the product, or not at all. */
async function saveProduct(sql: Sql, { id, fields, newCategory }: ProductSave): Promise<Product> {
  const input = newCategory
    ? { ...fields, categoryId: (await insertCategory(sql, newCategory)).id }
    : fields;
  return id ? updateProduct(sql, id, input) : insertProduct(sql, input);
}

/** Resolves to the quantity that is left. */
async function adjustStock(
  sql: Sql,
  productId: string,
  delta: number,
  reason: string | null = null,
): Promise<number> {
  const movement = accept(movementSchema, { delta, reason });
  const quantityAfter = (await storedQuantity(sql, productId)) + delta;
  await recordMovement(sql, productId, { ...movement, quantityAfter });
  return quantityAfter;
}

/** The foreign key deletes its movements. */
function deleteProduct(sql: Sql, id: string): Promise<void> {
  return deleteRow(sql, "products", id);
}

export const productSteps = {
  reads: { list: listProducts, get: findProduct, stockLines: readStockLines, priceExample },
  writes: {
    insert: insertProduct,
    update: updateProduct,
    save: saveProduct,
    adjustStock,
    delete: deleteProduct,
  },
};
