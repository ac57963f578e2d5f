import type { Category, CategoryChoice, Report, Totals } from "@/src/types/category";
import type { Page, PageRange } from "@/src/types/paging";
import { Refusal } from "@/src/utils/errors";
import { sortKey, uniqueKey } from "@/src/utils/fold";
import { t } from "@/src/utils/i18n";
import { searchText } from "@/src/utils/search";
import { categorySchema } from "@/src/validations/category";
import { accept } from "@/src/validations/fields";

import type { Sql } from "../database/connection";

import { joinHalves } from "./amounts";
import { openMonth } from "./months";
import { matching, readPage } from "./paging";
import { selectRecords } from "./records";
import {
  creationStamps,
  deleteRow,
  insertRow,
  mustExist,
  timestamp,
  updateRow,
  type Columns,
} from "./rows";

type CategoryRow = Omit<Category, "valueMinor"> & { high: string; low: string };

const FIELDS = {
  id: "id",
  name: "name",
  productCount: "product_count",
  units: "units",
  lowCount: "low_count",
  high: "CAST(value_high AS TEXT)",
  low: "CAST(value_low AS TEXT)",
};
const NAME_ORDER = ["sort_key", "name_key"];
const NO_STOCK: Totals = { productCount: 0, units: 0, lowCount: 0, valueMinor: 0n };

function toCategory({ high, low, ...category }: CategoryRow): Category {
  return { ...category, valueMinor: joinHalves([high, low]) };
}

function addTotals(sum: Totals, more: Totals): Totals {
  return {
    productCount: sum.productCount + more.productCount,
    units: sum.units + more.units,
    lowCount: sum.lowCount + more.lowCount,
    valueMinor: sum.valueMinor + more.valueMinor,
  };
}

async function findCategory(sql: Sql, id: string): Promise<Category | null> {
  const [row] = await selectRecords<CategoryRow>(sql, FIELDS, ["FROM categories WHERE id = ?", id]);
  return row ? toCategory(row) : null;
}

async function requireCategory(sql: Sql, id: string): Promise<Category> {
  return mustExist(await findCategory(sql, id), "category");
}

async function listCategories(
  sql: Sql,
  search: string,
  range?: PageRange,
): Promise<Page<Category>> {
  const where = matching("search_text", search);
  const query = { fields: FIELDS, from: "categories", where, order: NAME_ORDER };
  const page = await readPage<CategoryRow>(sql, query, range);
  return { ...page, rows: page.rows.map(toCategory) };
}

async function readReport(sql: Sql): Promise<Report> {
  const rows = await selectRecords<CategoryRow>(sql, FIELDS, [
    `FROM categories
     ORDER BY value_high + value_low / 1000000000 DESC, value_low % 1000000000 DESC, ${NAME_ORDER}`,
  ]);
  const categories = rows.map(toCategory);
  return { categories, totals: categories.reduce(addTotals, NO_STOCK) };
}

/** Refuses a name that a category has, other than the one with this id. */
async function checkName(sql: Sql, name: string, id = ""): Promise<void> {
  const source = "SELECT 1 FROM categories WHERE name_key = ? AND id <> ?";
  if (await sql.getFirstAsync(source, [uniqueKey(name), id])) {
    throw new Refusal("duplicateCategory", t("refusal.duplicateCategory"), "name");
  }
}

async function nameColumns(sql: Sql, id: string, typedName: string): Promise<Columns> {
  const { name } = accept(categorySchema, { name: typedName });
  await checkName(sql, name, id);
  return {
    name,
    name_key: uniqueKey(name),
    sort_key: sortKey(name),
    search_text: searchText(name),
  };
}

export async function insertCategory(sql: Sql, name: string): Promise<Category> {
  const id = sql.newId();
  const columns = await nameColumns(sql, id, name);
  await insertRow(sql, "categories", { id, ...columns, ...creationStamps() });
  return requireCategory(sql, id);
}

async function renameCategory(sql: Sql, id: string, name: string): Promise<Category> {
  const stored = await requireCategory(sql, id);
  // An upgraded shop can hold two names that now count as one. Each may stay as it is.
  if (name === stored.name) return stored;
  const columns = await nameColumns(sql, id, name);
  await updateRow(sql, "categories", id, { ...columns, updated_at: timestamp() });
  return requireCategory(sql, id);
}

async function moveProducts(sql: Sql, fromId: string, to: CategoryChoice): Promise<void> {
  const target = await (to.id ? requireCategory(sql, to.id) : insertCategory(sql, to.name));
  await openMonth(sql);
  await sql.runAsync("UPDATE products SET category_id = ?, updated_at = ? WHERE category_id = ?", [
    target.id,
    timestamp(),
    fromId,
  ]);
}

async function deleteCategory(sql: Sql, id: string): Promise<void> {
  const count = (await findCategory(sql, id))?.productCount;
  if (count) throw new Refusal("categoryNotEmpty", t("refusal.categoryNotEmpty", { count }));
  await deleteRow(sql, "categories", id);
}

export const categorySteps = {
  reads: { list: listCategories, get: findCategory, report: readReport, checkName },
  writes: { insert: insertCategory, update: renameCategory, moveProducts, delete: deleteCategory },
};
