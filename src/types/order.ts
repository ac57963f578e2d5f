import type { Named } from "./named";
import type { SheetProduct } from "./sheet";

export interface OrderSummary {
  id: string;
  supplier: Named | null;
  createdAt: string;
  ordered: number;
  /** Units that have neither arrived nor been cancelled. */
  due: number;
}

export interface OrderLine extends SheetProduct {
  ordered: number;
  received: number;
  due: number;
}

export interface Order extends OrderSummary {
  email: string | null;
  lines: OrderLine[];
}

/** An order sheet that is waiting: one that was begun, or one that low stock calls for. */
export interface OrderStart {
  sheetId: string;
  supplier: Named | null;
  products: number;
}

export interface OrderBoard {
  unfinished: OrderStart[];
  runningLow: OrderStart[];
  open: OrderSummary[];
}
