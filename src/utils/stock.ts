import type { ProductSummary } from "@/src/types/product";

export function lineValue(line: Pick<ProductSummary, "quantity" | "unitPriceMinor">): bigint {
  return BigInt(line.quantity) * BigInt(line.unitPriceMinor);
}

export function isLow({ quantity, lowStockLevel }: ProductSummary): boolean {
  return lowStockLevel !== null && quantity <= lowStockLevel;
}
