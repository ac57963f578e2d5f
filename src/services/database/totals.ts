import { readPragma, type Connection } from "./connection";
import { findsRow } from "./findsRow";

/** Each total that a category stores in that version, and what the product `p` adds to it. */
export function totalsOf(version: number, p: string): [column: string, share: string][] {
  const byMigration: Record<string, string>[] = [
    {
      product_count: "1",
      units: `${p}.quantity`,
      low_count: `coalesce(${p}.quantity <= ${p}.low_stock_level, 0)`,
      value_high: `${p}.quantity * ${p}.unit_price_minor / 1000000000`,
      value_low: `${p}.quantity * ${p}.unit_price_minor % 1000000000`,
    },
    {
      costed_count: `${p}.cost_minor NOT NULL`,
      cost_high: `${p}.quantity * coalesce(${p}.cost_minor, 0) / 1000000000`,
      cost_low: `${p}.quantity * coalesce(${p}.cost_minor, 0) % 1000000000`,
    },
  ];
  return byMigration.slice(0, version).flatMap((added) => Object.entries(added));
}

/** Whether each category's stored totals are those of its products. No index is trusted. */
export async function totalsAgree(connection: Connection): Promise<boolean> {
  const totals = totalsOf(await readPragma<number>(connection, "user_version"), "products");
  const anyDisagrees = await findsRow(
    connection,
    `SELECT 1 FROM (
       SELECT id, ${totals.map(([column]) => column)} FROM categories NOT INDEXED
       UNION ALL
       SELECT category_id, ${totals.map(([, share]) => `-(${share})`)} FROM products NOT INDEXED
     ) GROUP BY id HAVING ${totals.map(([column]) => `total(${column}) <> 0`).join(" OR ")}`,
  );
  return !anyDisagrees;
}
