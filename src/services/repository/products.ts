import type { Product, ProductInput, ProductSave } from "@/src/types/product";

import type { Sql } from "../database/connection";

import { insertCategory } from "./categories";
import { adjustStock } from "./entries";
import { openMonth } from "./months";
import { findProduct, listProducts, readStockLines } from "./productQueries";
import { insertProducts, updateProducts } from "./productWrites";
import { previewRescale } from "./repricing";
import { deleteRow, mustExist } from "./rows";

type PriceExample = Pick<Product, "name" | "unitPriceMinor">;

async function requireProduct(sql: Sql, id: string): Promise<Product> {
  return mustExist(await findProduct(sql, id), "product");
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
  const [id] = await insertProducts(sql, [input]);
  return requireProduct(sql, id as string);
}

/** A field that is left out stays as it is stored. */
async function updateProduct(
  sql: Sql,
  id: string,
  fields: Partial<ProductInput>,
): Promise<Product> {
  await updateProducts(sql, [{ id, fields }]);
  return requireProduct(sql, id);
}

/** A category that was made in the form's picker is stored with the product, or not at all. */
async function saveProduct(sql: Sql, { id, fields, newCategory }: ProductSave): Promise<Product> {
  const input = newCategory
    ? { ...fields, categoryId: (await insertCategory(sql, newCategory)).id }
    : fields;
  return id ? updateProduct(sql, id, input) : insertProduct(sql, input);
}

/** The foreign key deletes its movements. Its figures stay in the statements. */
async function deleteProduct(sql: Sql, id: string): Promise<void> {
  await openMonth(sql);
  await deleteRow(sql, "products", id);
}

export const productSteps = {
  reads: {
    list: listProducts,
    get: findProduct,
    stockLines: readStockLines,
    priceExample,
    previewRescale,
  },
  writes: {
    insert: insertProduct,
    update: updateProduct,
    save: saveProduct,
    adjustStock,
    delete: deleteProduct,
  },
};
