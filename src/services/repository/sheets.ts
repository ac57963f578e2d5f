import type { OrderBoard, OrderStart } from "@/src/types/order";
import type { Product, ProductSave } from "@/src/types/product";
import {
  SHEET_KINDS,
  type Sheet,
  type SheetHead,
  type SheetKind,
  type SheetLine,
  type SheetOutcome,
  type SheetReview,
  type ShortfallKind,
} from "@/src/types/sheet";
import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";

import type { Sql } from "../database/connection";
import { reviewLines, type PricedLine } from "../sheetReview";

import { recordEntry } from "./entries";
import { bookDelivery, listOpenOrders, placeOrder } from "./orders";
import { saveProduct } from "./products";
import { selectRecords } from "./records";
import { suggestLines, suppliersRunningLow } from "./reordering";
import { deleteRow } from "./rows";
import {
  BY_NAME,
  countProducts,
  listSheetRows,
  named,
  PRODUCT_FIELDS,
  productByCode,
} from "./sheetProducts";

const ENTRY_KINDS = { sell: "sold", receive: "received", count: "counted" } as const;
const BLANK_HEAD: SheetHead = { contact: null, category: null, orderId: null, reference: "" };

const HEAD = {
  contact: named("contacts", "s.contact_id"),
  category: named("categories", "s.category_id"),
  orderId: "s.order_id",
  reference: "s.reference",
};
const LINE = {
  id: "p.id",
  categoryId: "p.category_id",
  typed: "l.typed",
  stockThen: "l.stock_then",
};
const LINES_OF_SHEET = `FROM sheet_lines l CROSS JOIN products p ON p.id = l.product_id
  WHERE l.sheet_id = ? ORDER BY ${BY_NAME}`;
// A sheet that holds nothing is as good as none. An order's own supplier is nothing to hold.
const UNFINISHED = `FROM sheets s WHERE (s.contact_id <> s.id OR s.category_id NOT NULL
  OR s.reference <> '' OR EXISTS (SELECT 1 FROM sheet_lines WHERE sheet_id = s.id))`;

function kindOf(sheetId: string): SheetKind {
  return SHEET_KINDS.find((kind) => kind === sheetId) ?? "order";
}

async function storedHead(sql: Sql, id: string): Promise<SheetHead | undefined> {
  return (await selectRecords<SheetHead>(sql, HEAD, [`${UNFINISHED} AND s.id = ?`, id]))[0];
}

/** The sheet as it was left, or a new one. Null for a new order from a supplier that has gone. */
async function openSheet(sql: Sql, id: string): Promise<Sheet | null> {
  const [kind, stored] = [kindOf(id), await storedHead(sql, id)];
  if (stored) {
    const lines = await selectRecords<SheetLine>(sql, LINE, [LINES_OF_SHEET, id]);
    return { id, kind, head: stored, lines, isStored: true };
  }
  const contact = await sql.getFirstAsync<SheetHead["contact"]>(
    "SELECT id, name FROM contacts WHERE id = ? AND kind = 'supplier'",
    [id],
  );
  if (!contact && id !== kind) return null;
  const head = { ...BLANK_HEAD, contact };
  const lines = kind === "order" ? await suggestLines(sql, contact?.id ?? null) : [];
  return { id, kind, head, lines, isStored: false };
}

async function unfinishedIds(sql: Sql): Promise<string[]> {
  const found = await sql.getAllAsync<{ id: string }>(`SELECT id ${UNFINISHED} ORDER BY rowid`, []);
  return found.map(({ id }) => id);
}

/** Null while the shop has no product to put on a sheet. */
async function unfinishedKinds(sql: Sql): Promise<SheetKind[] | null> {
  if ((await countProducts(sql, null)) === 0) return null;
  return (await unfinishedIds(sql)).map(kindOf);
}

async function readOrderBoard(sql: Sql): Promise<OrderBoard> {
  const begun = new Set((await unfinishedIds(sql)).filter((id) => kindOf(id) === "order"));
  const unfinished: OrderStart[] = [];
  for (const sheetId of begun) {
    const { head, totals } = await reviewSheet(sql, sheetId);
    unfinished.push({ sheetId, supplier: head.contact, products: totals.products });
  }
  const runningLow = (await suppliersRunningLow(sql)).filter(({ sheetId }) => !begun.has(sheetId));
  return { unfinished, runningLow, open: await listOpenOrders(sql) };
}

/** Lines that are left out stay as they are stored. Whatever has been deleted drops out. */
async function saveSheet(sql: Sql, id: string, head: SheetHead, lines: SheetLine[]): Promise<void> {
  await sql.runAsync(
    `INSERT INTO sheets (id, contact_id, category_id, order_id, reference)
     VALUES (?, (SELECT id FROM contacts WHERE id = ?), (SELECT id FROM categories WHERE id = ?), ?, ?)
     ON CONFLICT DO UPDATE SET contact_id = excluded.contact_id, category_id = excluded.category_id,
       order_id = excluded.order_id, reference = excluded.reference`,
    [id, head.contact?.id ?? null, head.category?.id ?? null, head.orderId, head.reference],
  );
  await sql.runAsync(
    `INSERT INTO sheet_lines (sheet_id, product_id, stock_then, typed, entry_seq_then)
     SELECT ?, p.id, value->>1, value->>2,
       (SELECT max(entry_seq) FROM movements WHERE product_seq = p.seq)
     FROM json_each(?) CROSS JOIN products p WHERE p.id = value->>0
     ON CONFLICT DO UPDATE SET stock_then = excluded.stock_then, typed = excluded.typed,
       entry_seq_then = excluded.entry_seq_then`,
    [id, JSON.stringify(lines.map((line) => [line.id, line.stockThen, line.typed.trim()]))],
  );
  await sql.runAsync("DELETE FROM sheet_lines WHERE sheet_id = ? AND typed = ''", [id]);
}

/** A product that a delivery brings starts with no stock. Its quantity becomes its line. */
async function addDelivered(sql: Sql, save: ProductSave): Promise<Product> {
  const product = await saveProduct(sql, { ...save, fields: { ...save.fields, quantity: 0 } });
  const line = { ...product, typed: String(save.fields.quantity || ""), stockThen: 0 };
  await saveSheet(sql, "receive", (await storedHead(sql, "receive")) ?? BLANK_HEAD, [line]);
  return product;
}

async function reviewSheet(sql: Sql, id: string): Promise<SheetReview> {
  const [kind, head] = [kindOf(id), (await storedHead(sql, id)) ?? BLANK_HEAD];
  const fields = { ...PRODUCT_FIELDS, ...LINE, unitPriceMinor: "p.unit_price_minor" };
  const review = reviewLines(
    kind,
    await selectRecords<PricedLine>(sql, fields, [LINES_OF_SHEET, id]),
  );
  const chosen = await sql.getFirstAsync<Pick<SheetReview, "shortfallKind">>(
    "SELECT shortfall_kind AS shortfallKind FROM sheets WHERE id = ?",
    [id],
  );
  return { id, kind, head, shortfallKind: chosen?.shortfallKind ?? "counted", ...review };
}

async function setShortfallKind(sql: Sql, id: string, kind: ShortfallKind): Promise<void> {
  await sql.runAsync("UPDATE sheets SET shortfall_kind = ? WHERE id = ?", [kind, id]);
}

/** The foreign key deletes its lines. */
function discardSheet(sql: Sql, id: string): Promise<void> {
  return deleteRow(sql, "sheets", id);
}

/** The sheet ends with what it writes, so it cannot be written twice. */
async function confirmSheet(sql: Sql, id: string): Promise<SheetOutcome> {
  const { kind, head, lines, totals, shortfallKind } = await reviewSheet(sql, id);
  if (lines.length === 0) throw new Refusal("missing", t("sheets.nothingFilled"));
  const bad = lines.find(({ problem }) => problem);
  if (bad) throw new Refusal("invalid", t("sheets.badLine", { ...bad }));
  await discardSheet(sql, id);
  if (kind === "order") return { id: await placeOrder(sql, head, lines), totals };

  const entryId = await recordEntry(sql, {
    kind: ENTRY_KINDS[kind],
    contactId: head.contact?.id,
    reason: head.reference,
    lines: lines.map(({ id: productId, delta }) => ({
      productId,
      delta,
      kind: kind === "count" && delta < 0 ? shortfallKind : undefined,
    })),
  });
  if (entryId && kind === "receive") await bookDelivery(sql, entryId, head, lines);
  return { id: entryId, totals };
}

export const sheetSteps = {
  reads: {
    open: openSheet,
    rows: listSheetRows,
    review: reviewSheet,
    orderBoard: readOrderBoard,
    unfinishedKinds,
    productByCode,
    countProducts,
  },
  writes: {
    save: saveSheet,
    addDelivered,
    setShortfallKind,
    discard: discardSheet,
    confirm: confirmSheet,
  },
};
