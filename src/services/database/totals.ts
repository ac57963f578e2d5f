import { readPragma, type Connection } from "./connection";

// By migration: each total that a category stores, and what one product adds to it.
const TOTALS: Record<string, string>[] = [
  {
    product_count: "1",
    units: "quantity",
    low_count: "coalesce(quantity <= low_stock_level, 0)",
    value_high: "quantity * unit_price_minor / 1000000000",
    value_low: "quantity * unit_price_minor % 1000000000",
  },
  {
    costed_count: "cost_minor NOT NULL",
    cost_high: "quantity * cost_minor / 1000000000",
    cost_low: "quantity * cost_minor % 1000000000",
  },
];

/** Whether each category's stored totals are those of its products. No index is trusted. */
export async function totalsAgree(connection: Connection): Promise<boolean> {
  const version = await readPragma<number>(connection, "user_version");
  const totals = TOTALS.slice(0, version).flatMap((added) => Object.entries(added));
  const disagreeing = await connection.getFirstAsync(
    `SELECT 1 FROM (
       SELECT id, ${totals.map(([column]) => column)} FROM categories NOT INDEXED
       UNION ALL
       SELECT category_id, ${totals.map(([, share]) => `-(${share})`)} FROM products NOT INDEXED
     ) GROUP BY id HAVING ${totals.map(([column]) => `total(${column}) <> 0`).join(" OR ")}`,
    [],
  );
  return disagreeing === null;
}
