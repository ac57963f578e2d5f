import type { EntryInput } from "@/src/types/ledger";
import type { ProductInput } from "@/src/types/product";
import { Refusal } from "@/src/utils/errors";
import { skuKey, sortKey } from "@/src/utils/fold";
import { t } from "@/src/utils/i18n";
import { searchText } from "@/src/utils/search";
import { accept } from "@/src/validations/fields";
import { productEditSchema, productSchema } from "@/src/validations/product";

import type { Sql } from "../database/connection";

import { batchesOf } from "./batches";
import { recordEntry } from "./entries";
import { openMonth } from "./months";
import { readInputs } from "./productInputs";
import { mustExist, timestamp, type Columns } from "./rows";

const LAST_SEQ = `max((SELECT coalesce(max(seq), 0) FROM products),
  (SELECT coalesce(max(seq), 0) FROM deleted_products))`;

type Fields = Partial<ProductInput>;

interface UpdateOptions {
  /** Of the entry that changed quantities form. */
  reason?: string | null;
  onStored?(count: number): void;
}

/** The columns that differ from what is stored. A stored quantity changes only by a movement. */
function changedColumns(fields: Fields, stored: Fields = {}): Columns {
  const changed: Fields = Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => value !== stored[field as keyof Fields]),
  );
  const { name = stored.name as string, sku = stored.sku ?? null } = changed;
  const isRenamed = changed.name !== undefined || changed.sku !== undefined;
  const columns = {
    category_id: changed.categoryId,
    name: changed.name,
    sort_key: changed.name && sortKey(changed.name),
    sku: changed.sku,
    sku_key: changed.sku && skuKey(changed.sku),
    search_text: isRenamed ? searchText(name, sku) : undefined,
    unit_price_minor: changed.unitPriceMinor,
    cost_minor: changed.costMinor,
    low_stock_level: changed.lowStockLevel,
    supplier_id: changed.supplierId,
    description: changed.description,
  };
  const given = Object.entries(columns).filter(([, value]) => value !== undefined);
  return Object.fromEntries(given) as Columns;
}

async function checkLinks(sql: Sql, rows: Columns[]): Promise<void> {
  const links = [
    ["category", "categories WHERE"],
    ["supplier", "contacts WHERE kind = 'supplier' AND"],
  ] as const;
  for (const [entity, among] of links) {
    const ids = [...new Set(rows.map((row) => row[`${entity}_id`]))].filter(Boolean);
    if (ids.length === 0) continue;
    const unknown = await sql.getFirstAsync(
      `SELECT 1 FROM json_each(?) listed WHERE NOT EXISTS (SELECT 1 FROM ${among} id = listed.value)`,
      [JSON.stringify(ids)],
    );
    if (unknown) throw new Refusal("missing", t(`missing.${entity}`));
  }
}

function duplicateSku(name: string): Refusal {
  return new Refusal("duplicateSku", t("refusal.duplicateSku", { name }), "sku");
}

/** Refuses a new SKU that an earlier row or another stored product has. */
async function checkSkus(sql: Sql, rows: Columns[], names: string[]): Promise<void> {
  const claims = new Map<unknown, number>();
  for (const [index, { sku_key: key }] of rows.entries()) {
    const earlier = claims.get(key);
    if (earlier !== undefined) throw duplicateSku(names[earlier] as string);
    if (key) claims.set(key, index);
  }
  if (claims.size === 0) return;
  const owner = await sql.getFirstAsync<{ name: string }>(
    `SELECT p.name FROM json_each(?) CROSS JOIN products p
     ON p.sku_key = value->>0 AND p.id <> value->>1`,
    [JSON.stringify([...claims].map(([key, index]) => [key, rows[index]?.id]))],
  );
  if (owner) throw duplicateSku(owner.name);
}

/** Resolves to the new products' ids, in order. Creating a product writes no movement. */
export async function insertProducts(
  sql: Sql,
  inputs: Fields[],
  onStored?: UpdateOptions["onStored"],
): Promise<string[]> {
  const ids: string[] = [];
  await openMonth(sql);
  for (const batch of batchesOf(inputs)) {
    const products = batch.map((input) => accept(productSchema, { costMinor: null, ...input }));
    const rows = products.map((product) => ({
      id: sql.newId(),
      quantity: product.quantity,
      ...changedColumns(product),
    }));
    await checkLinks(sql, rows);
    await checkSkus(
      sql,
      rows,
      products.map(({ name }) => name),
    );
    const columns = Object.keys(rows[0] ?? {});
    const now = timestamp();
    await sql.runAsync(
      `INSERT INTO products (${columns}, created_at, updated_at, since_month, seq)
       SELECT ${columns.map((_, index) => `value->>${index}`)}, ?, ?,
         (SELECT month FROM open_month), ${LAST_SEQ} + 1 + key
       FROM json_each(?)`,
      [now, now, JSON.stringify(rows.map(Object.values))],
    );
    ids.push(...rows.map(({ id }) => id));
    onStored?.(ids.length);
  }
  return ids;
}

/** Sets only the columns that some row changes, since SQLite rewrites the indexes of each one set. */
async function updateRows(sql: Sql, rows: Columns[]): Promise<void> {
  const changed = rows.filter((row) => Object.keys(row).length > 1);
  if (changed.length === 0) return;
  const assignments = [...new Set(changed.flatMap(Object.keys))]
    .filter((name) => name !== "id")
    .map((name) => `${name} = iif(value->'${name}' IS NULL, ${name}, value->>'${name}')`);
  await openMonth(sql);
  await sql.runAsync(
    `UPDATE products SET ${assignments}, updated_at = ?
     FROM json_each(?) WHERE products.id = value->>'id'`,
    [timestamp(), JSON.stringify(changed)],
  );
}

/**
 * Takes one edit for each product, in which a field that is left out stays as it is stored.
 * Resolves to the id of the entry that the changed quantities form, if any changed.
 */
export async function updateProducts(
  sql: Sql,
  edits: { id: string; fields: Fields }[],
  { reason, onStored }: UpdateOptions = {},
): Promise<string | null> {
  const lines: EntryInput["lines"] = [];
  for (const batch of batchesOf(edits)) {
    const products = await readInputs(
      sql,
      batch.map(({ id }) => id),
    );
    const [rows, names]: [Columns[], string[]] = [[], []];
    for (const { id, fields } of batch) {
      const edit = accept(productEditSchema, fields);
      const stored = mustExist(products.get(id) ?? null, "product");
      rows.push({ id, ...changedColumns(edit, stored) });
      names.push(edit.name ?? stored.name);
      lines.push({ productId: id, delta: (edit.quantity ?? stored.quantity) - stored.quantity });
    }
    await checkLinks(sql, rows);
    await checkSkus(sql, rows, names);
    await updateRows(sql, rows);
    onStored?.(lines.length);
  }
  return recordEntry(sql, { kind: "counted", lines, reason });
}
