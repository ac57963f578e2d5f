// Reads stock out of a damaged file of any version, table by table, trusting no index.
import type { Salvage } from "@/src/types/backup";
import type { Named } from "@/src/types/named";
import type { StockLine } from "@/src/types/product";

import type { Connection } from "../database/connection";

interface CategoryRow extends Named {
  product_count: number;
}

interface ProductRow extends Pick<StockLine, "name" | "sku" | "quantity" | "description"> {
  category_id: string;
  supplier_id: string | null;
  unit_price_minor: number;
  cost_minor?: number | null;
  low_stock_level: number | null;
}

const ROWS_AT_ONCE = 500;
const WIDEST_GAP = 10_000_000;
const IS_NAMED = "typeof(name) = 'text'";
// A row also stores its value, so a changed quantity or price gives itself away.
const IS_WHOLE_PRODUCT = `${IS_NAMED} AND typeof(quantity * unit_price_minor) = 'integer'
  AND value_rank = -quantity * unit_price_minor`;

async function readAround<Row>(
  connection: Connection,
  table: string,
  test: string,
): Promise<Row[]> {
  const source = `SELECT rowid AS place, * FROM ${table} NOT INDEXED
    WHERE rowid > ? AND ${test} ORDER BY rowid LIMIT ?`;
  const found = new Map<number, Row>();
  let [after, batch, gap] = [0, ROWS_AT_ONCE, 0];
  while (gap < WIDEST_GAP) {
    const rows = await connection
      .getAllAsync<Row & { place: number }>(source, [after, batch])
      .catch(() => null);
    const last = rows?.at(-1)?.place ?? after;
    for (const row of rows ?? []) found.set(row.place, row);
    if (rows?.length === 0) break;
    if (last > after) [after, batch, gap] = [last, Math.min(batch * 2, ROWS_AT_ONCE), 0];
    else if (batch > 1) batch = 1;
    else {
      // Row by row over one lost page, and in longer strides over many.
      const stride = 1 + Math.floor(gap / 64);
      [after, gap] = [after + stride, gap + stride];
    }
  }
  return [...found.values()];
}

const namesOf = (rows: Named[]): Map<string | null, string> =>
  new Map(rows.map(({ id, name }) => [id, name]));

export async function salvageStock(
  connection: Connection,
  likelyDecimals: number,
): Promise<Salvage> {
  // With this on, SQLite opens a file whose end is cut off or whose schema is partly broken.
  await connection.execAsync("PRAGMA writable_schema = ON");
  const products = await readAround<ProductRow>(connection, "products", IS_WHOLE_PRODUCT);
  const categories = await readAround<CategoryRow>(connection, "categories", IS_NAMED);
  const suppliers = namesOf(await readAround<Named>(connection, "contacts", IS_NAMED));
  const [settings] = await readAround<{ decimals: number }>(
    connection,
    "settings",
    "decimals IN (0, 1, 2, 3)",
  );

  const categoryNames = namesOf(categories);
  const counts = new Map<string, number>();
  for (const { category_id: id } of products) counts.set(id, (counts.get(id) ?? 0) + 1);
  const lines = products.map((row) => ({
    name: row.name,
    sku: row.sku,
    quantity: row.quantity,
    description: row.description,
    categoryName: categoryNames.get(row.category_id) ?? "",
    supplierName: suppliers.get(row.supplier_id) ?? null,
    unitPriceMinor: row.unit_price_minor,
    costMinor: Number.isInteger(row.cost_minor) ? (row.cost_minor as number) : null,
    lowStockLevel: row.low_stock_level,
  }));
  return {
    lines,
    decimals: settings?.decimals ?? likelyDecimals,
    areDecimalsGuessed: !settings,
    missing: categories
      .map(({ id, name, product_count }) => ({
        name,
        count: product_count - (counts.get(id) ?? 0),
      }))
      .filter(({ count }) => count > 0),
    withoutCategory: lines.filter((line) => line.categoryName === "").length,
    withoutSupplier: products.filter(({ supplier_id: id }) => id && !suppliers.has(id)).length,
  };
}
