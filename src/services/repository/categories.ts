import type { Category, Report, Totals } from "@/src/types/category";
import type { Cursor, Page } from "@/src/types/paging";
import { Refusal } from "@/src/utils/errors";
import { sortKey, uniqueKey } from "@/src/utils/fold";
import { t } from "@/src/utils/i18n";
import { searchText } from "@/src/utils/search";
import { categorySchema } from "@/src/validations/category";
import { accept } from "@/src/validations/fields";

import type { Sql } from "../database/connection";

import { matching, readPage } from "./paging";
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

export interface CategoryRepository {
  list(search: string, cursor: Cursor | null): Promise<Page<Category>>;
  get(id: string): Promise<Category | null>;
  report(): Promise<Report>;
  insert(name: string): Promise<Category>;
  update(id: string, name: string): Promise<Category>;
  moveProducts(fromId: string, toId: string): Promise<void>;
  delete(id: string): Promise<void>;
}

type CategoryRow = Omit<Category, "valueMinor"> & { high: string; low: string };

const COLUMNS = `id, name, product_count AS productCount, units, low_count AS lowCount,
  CAST(value_high AS TEXT) AS high, CAST(value_low AS TEXT) AS low`;
const NAME_ORDER = ["sort_key", "name_key"];
const NO_STOCK: Totals = { productCount: 0, units: 0, lowCount: 0, valueMinor: 0n };

function toCategory({ high, low, ...category }: CategoryRow): Category {
  return { ...category, valueMinor: BigInt(high) * 1_000_000_000n + BigInt(low) };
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
  const row = await sql.getFirstAsync<CategoryRow>(
    `SELECT ${COLUMNS} FROM categories WHERE id = ?`,
    [id],
  );
  return row && toCategory(row);
}

export async function requireCategory(sql: Sql, id: string): Promise<Category> {
  return mustExist(await findCategory(sql, id), "category");
}

async function nameColumns(sql: Sql, id: string, typedName: string): Promise<Columns> {
  const { name } = accept(categorySchema, { name: typedName });
  const key = uniqueKey(name);
  if (
    await sql.getFirstAsync("SELECT 1 FROM categories WHERE name_key = ? AND id <> ?", [key, id])
  ) {
    throw new Refusal("duplicateCategory", t("refusal.duplicateCategory"), "name");
  }
  return { name, name_key: key, sort_key: sortKey(name), search_text: searchText(name) };
}

export function createCategoryRepository({
  database,
  newId,
}: RepositoryContext): CategoryRepository {
  return {
    list: (search, cursor) =>
      database.read(async (sql) => {
        const where = matching("search_text", search);
        const page = await readPage<CategoryRow>(
          sql,
          { select: [COLUMNS], from: "categories", where, order: NAME_ORDER },
          cursor,
        );
        return { ...page, rows: page.rows.map(toCategory) };
      }),

    get: (id) => database.read((sql) => findCategory(sql, id)),

    report: () =>
      database.read(async (sql) => {
        const rows = await sql.getAllAsync<CategoryRow>(
          `SELECT ${COLUMNS} FROM categories
           ORDER BY value_high + value_low / 1000000000 DESC, value_low % 1000000000 DESC, ${NAME_ORDER}`,
          [],
        );
        const categories = rows.map(toCategory);
        return { categories, totals: categories.reduce(addTotals, NO_STOCK) };
      }),

    insert: (name) =>
      database.write(async (sql) => {
        const id = newId();
        const columns = await nameColumns(sql, id, name);
        await insertRow(sql, "categories", { id, ...columns, ...creationStamps() });
        return requireCategory(sql, id);
      }),

    update: (id, name) =>
      database.write(async (sql) => {
        const columns = await nameColumns(sql, id, name);
        await updateRow(sql, "categories", id, { ...columns, updated_at: timestamp() });
        return requireCategory(sql, id);
      }),

    moveProducts: (fromId, toId) =>
      database.write(async (sql) => {
        await requireCategory(sql, toId);
        await sql.runAsync(
          "UPDATE products SET category_id = ?, updated_at = ? WHERE category_id = ?",
          [toId, timestamp(), fromId],
        );
      }),

    delete: (id) =>
      database.write(async (sql) => {
        const count = (await findCategory(sql, id))?.productCount;
        if (count) throw new Refusal("categoryNotEmpty", t("refusal.categoryNotEmpty", { count }));
        await deleteRow(sql, "categories", id);
      }),
  };
}
