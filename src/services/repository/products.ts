import type { Cursor, Page } from "@/src/types/paging";
import type {
  Product,
  ProductEdit,
  ProductFilter,
  ProductInput,
  ProductSummary,
  StockLine,
} from "@/src/types/product";
import { Refusal } from "@/src/utils/errors";
import { sortKey, uniqueKey } from "@/src/utils/fold";
import { t } from "@/src/utils/i18n";
import { searchText } from "@/src/utils/search";
import { accept } from "@/src/validations/fields";
import { movementSchema } from "@/src/validations/movement";
import { productEditSchema, productSchema } from "@/src/validations/product";

import type { Sql } from "../database/connection";

import { requireCategory } from "./categories";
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
  type RepositoryContext,
} from "./rows";

type PriceExample = Pick<Product, "name" | "unitPriceMinor">;

export interface ProductRepository {
  list(filter: ProductFilter, cursor: Cursor | null): Promise<Page<ProductSummary>>;
  get(id: string): Promise<Product | null>;
  stockLines(categoryId: string | null): Promise<StockLine[]>;
  /** One of the owner's own prices, not zero if there is another. */
  priceExample(): Promise<PriceExample | null>;
  insert(input: ProductInput): Promise<Product>;
  update(id: string, edit: ProductEdit): Promise<Product>;
  adjustStock(productId: string, delta: number, reason?: string | null): Promise<Product>;
  delete(id: string): Promise<void>;
}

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

/** Every column but the quantity, once the links and the SKU have been checked. */
async function detailColumns(sql: Sql, id: string, product: ProductEdit): Promise<Columns> {
  await requireCategory(sql, product.categoryId);
  if (product.supplierId !== null) {
    const source = "SELECT 1 FROM contacts WHERE id = ? AND kind = 'supplier'";
    mustExist(await sql.getFirstAsync(source, [product.supplierId]), "supplier");
  }
  return {
    category_id: product.categoryId,
    name: product.name,
    sku: product.sku,
    sku_key: product.sku === null ? null : await unusedSkuKey(sql, id, product.sku),
    unit_price_minor: product.unitPriceMinor,
    low_stock_level: product.lowStockLevel,
    supplier_id: product.supplierId,
    description: product.description,
    sort_key: sortKey(product.name),
    search_text: searchText(product.name, product.sku),
  };
}

export function createProductRepository({ database, newId }: RepositoryContext): ProductRepository {
  return {
    list: (filter, cursor) =>
      database.read((sql) => readPage(sql, productListQuery(filter), cursor)),

    get: (id) => database.read((sql) => findProduct(sql, id)),

    stockLines: (categoryId) => database.read((sql) => readStockLines(sql, categoryId)),

    priceExample: () =>
      database.read((sql) =>
        sql.getFirstAsync(
          `SELECT name, unit_price_minor AS unitPriceMinor FROM products
           ORDER BY unit_price_minor = 0, seq LIMIT 1`,
          [],
        ),
      ),

    insert: (input) =>
      database.write(async (sql) => {
        const id = newId();
        const product = accept(productSchema, input);
        const columns = await detailColumns(sql, id, product);
        await insertRow(sql, "products", {
          id,
          quantity: product.quantity,
          ...columns,
          ...creationStamps(),
        });
        return requireProduct(sql, id);
      }),

    update: (id, edit) =>
      database.write(async (sql) => {
        const product = accept(productEditSchema, edit);
        const before = await storedQuantity(sql, id);
        const columns = await detailColumns(sql, id, product);
        await updateRow(sql, "products", id, { ...columns, updated_at: timestamp() });
        const quantityAfter = product.quantity ?? before;
        if (quantityAfter !== before) {
          const delta = quantityAfter - before;
          await recordMovement(sql, id, { id: newId(), delta, reason: null, quantityAfter });
        }
        return requireProduct(sql, id);
      }),

    adjustStock: (productId, delta, reason = null) =>
      database.write(async (sql) => {
        const movement = accept(movementSchema, { delta, reason });
        const quantityAfter = (await storedQuantity(sql, productId)) + delta;
        await recordMovement(sql, productId, { id: newId(), ...movement, quantityAfter });
        return requireProduct(sql, productId);
      }),

    delete: (id) => database.write((sql) => deleteRow(sql, "products", id)),
  };
}
