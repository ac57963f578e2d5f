import type { MovementKind } from "@/src/types/ledger";
import type { ProductSummary } from "@/src/types/product";

import { Refusal } from "./errors";

/** The refusal of a whole entry, because of what one line would leave in stock. */
export class QuantityRefusal extends Refusal {
  constructor(
    message: string,
    readonly productName: string,
  ) {
    super("quantityOutOfRange", message, "amount");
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
