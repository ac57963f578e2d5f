import type { Connection } from "./connection";

// Each stored total of a category, and what one product adds to it.
const TOTALS = {
  product_count: "1",
  units: "quantity",
  low_count: "coalesce(quantity <= low_stock_level, 0)",
  value_high: "quantity * unit_price_minor / 1000000000",
  value_low: "quantity * unit_price_minor % 1000000000",
};

/** Whether each category's stored totals are those of its products. No index is trusted. */
export async function totalsAgree(connection: Connection): Promise<boolean> {
  const columns = Object.keys(TOTALS);
  const disagreeing = await connection.getFirstAsync(
    `SELECT 1 FROM (
       SELECT id, ${columns} FROM categories NOT INDEXED
       UNION ALL
       SELECT category_id, ${Object.values(TOTALS).map((share) => `-(${share})`)}
       FROM products NOT INDEXED
     ) GROUP BY id HAVING ${columns.map((column) => `total(${column}) <> 0`).join(" OR ")}`,
    [],
  );
  return disagreeing === null;
}
