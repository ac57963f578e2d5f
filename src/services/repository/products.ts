import type { Product, ProductInput, ProductSave } from "@/src/types/product";

import type { Sql } from "../database/connection";

import { insertCategory } from "./categories";
import { adjustStock } from "./entries";
import { openMonth } from "./months";
import { findProduct, listProducts, readStockLines } from "./productQueries";
import { insertProducts, updateProducts } from "./productWrites";
import { deleteRow, mustExist } from "./rows";

async function requireProduct(sql: Sql, id: string): Promise<Product> {
  return mustExist(await findProduct(sql, id), "product");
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
export async function saveProduct(
  sql: Sql,
  { id, fields, newCategory }: ProductSave,
): Promise<Product> {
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
  },
  writes: {
    insert: insertProduct,
    update: updateProduct,
    save: saveProduct,
    adjustStock,
    delete: deleteProduct,
  },
};
