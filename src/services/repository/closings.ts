import type { ClosingCategory, ClosingProduct, Worth } from "@/src/types/statement";
import { powerOfTen } from "@/src/utils/pastMoney";

import type { Sql } from "../database/connection";

import { NO_WORTH, WORTH_FIELDS, worthAt, type StoredWorth } from "./amounts";
import { closingMonthOf, type Books } from "./months";
import { selectRecords } from "./records";

// The open month closes at the totals that the Report shows.
const CATEGORIES = `(
  SELECT month, scale, id, name, value_high, value_low, cost_high, cost_low, without_cost
  FROM closed_categories JOIN months USING (month)
  UNION ALL
  SELECT month, scale, id, name, value_high, value_low, cost_high, cost_low,
    product_count - costed_count
  FROM open_month, categories WHERE product_count > 0
) closing`;
const NAME_TODAY = "coalesce((SELECT name FROM categories WHERE id = closing.id), closing.name)";
const STOCK = "quantity, unit_price_minor, cost_minor";

/** Resolves to a function that gives the closing value of any month from `from` to `to`. */
export async function readClosings(
  sql: Sql,
  books: Books,
  from: string,
  to: string,
): Promise<(month: string) => Worth> {
  const totals = await selectRecords<StoredWorth & { month: string }>(
    sql,
    { month: "month", ...WORTH_FIELDS },
    [
      `FROM ${CATEGORIES} WHERE month BETWEEN ? AND ? GROUP BY month`,
      closingMonthOf(books, from).month,
      to,
    ],
  );
  return (month) => {
    const total = totals.find((each) => each.month === closingMonthOf(books, month).month);
    return total ? worthAt(books.scale, total) : NO_WORTH;
  };
}

/** Those that held products, in the order of their names. */
export async function readClosingCategories(
  sql: Sql,
  books: Books,
  month: string,
): Promise<ClosingCategory[]> {
  const rows = await selectRecords<StoredWorth & Omit<ClosingCategory, "worth">>(
    sql,
    { id: "id", name: NAME_TODAY, withoutCost: "without_cost", ...WORTH_FIELDS },
    [`FROM ${CATEGORIES} WHERE month = ? GROUP BY name, id`, closingMonthOf(books, month).month],
  );
  return rows.map(({ id, name, withoutCost, ...stored }) => ({
    id,
    name,
    withoutCost,
    worth: worthAt(books.scale, stored),
  }));
}

interface StockRow extends Pick<ClosingProduct, "name" | "sku" | "quantity"> {
  categoryId: string;
  price: number;
  cost: number | null;
}

/** Every product that the shop had at the month's close, in the order of `categories` and by name. */
export async function readClosingProducts(
  sql: Sql,
  books: Books,
  month: string,
  categories: ClosingCategory[],
): Promise<ClosingProduct[]> {
  const closed = closingMonthOf(books, month);
  const fields = {
    categoryId: "stock.category_id",
    name: "p.name",
    sku: "p.sku",
    quantity: "stock.quantity",
    price: "stock.unit_price_minor",
    cost: "stock.cost_minor",
  };
  const rows = await selectRecords<StockRow>(sql, fields, [
    `FROM (SELECT product_seq, c.id AS category_id, ${STOCK}
       FROM closed_products CROSS JOIN closed_categories c ON c.month = ? AND c.seq = category_seq
       WHERE since_month <= ? AND until_month > ?
       UNION ALL SELECT seq, category_id, ${STOCK} FROM products WHERE since_month <= ?) stock
     LEFT JOIN products p ON p.seq = product_seq ORDER BY p.sort_key NULLS LAST, p.seq`,
    ...Array<string>(4).fill(closed.month),
  ]);

  const factor = powerOfTen(books.scale - closed.scale);
  const groups = new Map(categories.map(({ id }) => [id, [] as StockRow[]]));
  for (const row of rows) groups.get(row.categoryId)?.push(row);
  return categories.flatMap(({ id, name: categoryName }) =>
    (groups.get(id) ?? []).map(({ name, sku, quantity, price, cost }) => {
      const valueAt = (minor: number): bigint => BigInt(quantity) * BigInt(minor) * factor;
      const costValue = cost === null ? null : valueAt(cost);
      return { categoryName, name, sku, quantity, value: valueAt(price), costValue };
    }),
  );
}
