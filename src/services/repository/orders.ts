import type { Order, OrderLine, OrderSummary } from "@/src/types/order";
import type { ReviewLine, SheetHead } from "@/src/types/sheet";

import type { Sql } from "../database/connection";

import { selectRecords } from "./records";
import { insertRow, timestamp } from "./rows";
import { BY_NAME, named, PRODUCT_FIELDS } from "./sheetProducts";

const sumOfLines = (column: string): string =>
  `(SELECT coalesce(sum(${column}), 0) FROM order_lines WHERE order_id = o.id)`;

const SUMMARY = {
  id: "o.id",
  supplier: named("contacts", "o.supplier_id"),
  createdAt: "o.created_at",
  ordered: sumOfLines("ordered"),
  due: sumOfLines("due"),
};
const LINE = { ...PRODUCT_FIELDS, ordered: "l.ordered", received: "l.received", due: "l.due" };

function unitsByProduct(lines: ReviewLine[]): string {
  return JSON.stringify(Object.fromEntries(lines.map(({ id, delta }) => [id, delta])));
}

/** Newest first. */
export function listOpenOrders(sql: Sql): Promise<OrderSummary[]> {
  return selectRecords<OrderSummary>(sql, SUMMARY, [
    `FROM orders o WHERE o.id IN (SELECT order_id FROM order_lines WHERE due > 0)
     ORDER BY o.seq DESC`,
  ]);
}

async function findOrder(sql: Sql, id: string): Promise<Order | null> {
  const fields = { ...SUMMARY, email: "(SELECT email FROM contacts WHERE id = o.supplier_id)" };
  const [order] = await selectRecords<Omit<Order, "lines">>(sql, fields, [
    "FROM orders o WHERE o.id = ?",
    id,
  ]);
  if (!order) return null;
  const lines = await selectRecords<OrderLine>(sql, LINE, [
    `FROM order_lines l CROSS JOIN products p ON p.id = l.product_id
     WHERE l.order_id = ? ORDER BY ${BY_NAME}`,
    id,
  ]);
  return { ...order, lines };
}

export async function placeOrder(sql: Sql, head: SheetHead, lines: ReviewLine[]): Promise<string> {
  const id = sql.newId();
  const supplierId = head.contact?.id ?? null;
  await insertRow(sql, "orders", { id, supplier_id: supplierId, created_at: timestamp() });
  await sql.runAsync(
    "INSERT INTO order_lines (order_id, product_id, ordered) SELECT ?, key, value FROM json_each(?)",
    [id, unitsByProduct(lines)],
  );
  return id;
}

/**
 * Sets a delivery against the order that it was filled from, then against its supplier's others,
 * oldest first, and never against another supplier's. The last of them takes any surplus, which
 * counts if an earlier delivery is undone.
 */
export async function bookDelivery(
  sql: Sql,
  entryId: string,
  { orderId, contact }: SheetHead,
  lines: ReviewLine[],
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO deliveries (entry_id, line_seq, units)
     SELECT ?, seq, iif(is_last, unbooked, min(due, unbooked)) FROM (
       SELECT l.seq, l.due, lead(l.seq) OVER queue IS NULL AS is_last,
         arrived.value - (sum(l.due) OVER queue - l.due) AS unbooked
       FROM json_each(?) arrived
       CROSS JOIN order_lines l ON l.product_id = arrived.key AND l.due > 0
       CROSS JOIN orders o ON o.id = l.order_id
       WHERE coalesce(o.supplier_id = ?, o.id = ?)
       WINDOW queue AS (PARTITION BY l.product_id ORDER BY o.id IS NOT ?, o.seq)
     ) WHERE unbooked > 0`,
    [entryId, unitsByProduct(lines), contact?.id ?? null, orderId, orderId],
  );
}

/** Takes what the order filled in off an unfinished delivery. What the owner typed stays. */
async function withdrawFromSheet(sql: Sql, id: string): Promise<void> {
  await sql.runAsync(
    `DELETE FROM sheet_lines WHERE (sheet_id, product_id, typed) IN (
       SELECT s.id, l.product_id, CAST(l.due AS TEXT)
       FROM sheets s JOIN order_lines l USING (order_id) WHERE order_id = ?)`,
    [id],
  );
  await sql.runAsync(
    `DELETE FROM sheets WHERE order_id = ? AND reference = ''
       AND NOT EXISTS (SELECT 1 FROM sheet_lines WHERE sheet_id = sheets.id)`,
    [id],
  );
  await sql.runAsync("UPDATE sheets SET order_id = NULL WHERE order_id = ?", [id]);
}

async function setCancelled(sql: Sql, id: string, isCancelled: boolean): Promise<void> {
  if (isCancelled) await withdrawFromSheet(sql, id);
  const source = "UPDATE order_lines SET is_cancelled = ? WHERE order_id = ?";
  await sql.runAsync(source, [Number(isCancelled), id]);
}

export const orderSteps = {
  reads: { open: listOpenOrders, get: findOrder },
  writes: { setCancelled },
};
