import type { MovementKind } from "@/src/types/ledger";
import type { ProductSummary } from "@/src/types/product";

import { Refusal, type RefusalCode } from "./errors";

/** The refusal of a whole entry, because of one product's line. */
export class ProductRefusal extends Refusal {
  constructor(
    code: RefusalCode,
    message: string,
    readonly productId: string,
    /** Unless the product no longer exists. */
    readonly productName?: string,
    field?: string,
  ) {
    super(code, message, field);
  }
}

export function usualKind(delta: number): MovementKind {
  return delta < 0 ? "sold" : "received";
}

export function lineValue(line: Pick<ProductSummary, "quantity" | "unitPriceMinor">): bigint {
  return BigInt(line.quantity) * BigInt(line.unitPriceMinor);
}

export function isLow({ quantity, lowStockLevel }: ProductSummary): boolean {
  return lowStockLevel !== null && quantity <= lowStockLevel;
}
