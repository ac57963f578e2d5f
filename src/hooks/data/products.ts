import type { UseQueryResult } from "@tanstack/react-query";

import { repository } from "@/src/services/repository";
import { markSaved } from "@/src/stores/justSaved";
import { withdrawUndo } from "@/src/stores/toast";
import type { Named } from "@/src/types/named";
import type {
  Movement,
  Product,
  ProductFilter,
  ProductSave,
  ProductSummary,
} from "@/src/types/product";
import { describeMovement } from "@/src/utils/entryText";
import { usualKind } from "@/src/utils/stock";

import { recordKey } from "./cache";
import { offerEntryUndo } from "./entries";
import { firstPage, usePagedRows, type PagedRows } from "./usePagedRows";
import { useOpeningQuery, useShownQuery, type Read } from "./useReads";
import { useTapWrite, useWrite, type Write } from "./useWrite";

const { products } = repository;

type Adjustment = Pick<Movement, "delta" | "kind" | "reason">;

async function adjust({ id, name }: Named, { delta, kind, reason }: Adjustment): Promise<void> {
  const { entryId, quantityAfter } = await products.adjustStock(id, delta, reason, kind);
  offerEntryUndo(describeMovement(name, { kind, delta, quantityAfter }), entryId);
}

export function productRead(id: string): Read<Product | null> {
  return [recordKey("products", id), () => products.get(id)];
}

export function firstProducts(filter: ProductFilter): Read<unknown> {
  return firstPage("products", filter, products.list);
}

export function useProductList(filter: ProductFilter): PagedRows<ProductSummary, ProductFilter> {
  return usePagedRows("products", filter, products.list);
}

export function useProduct(id: string): UseQueryResult<Product | null> {
  return useShownQuery(...productRead(id));
}

export function useProductForForm(id: string): UseQueryResult<Product | null> {
  return useOpeningQuery(...productRead(id));
}

/** An edited quantity is an entry like any other, so its Undo is offered. */
export function useProductSave(before: Partial<Product>): Write<ProductSave, Product> {
  return useWrite(products.save, (product, { id }) => {
    if (!id) markSaved("products", product);
    const [latest] = product.movements;
    if (latest && latest.id !== before.movements?.[0]?.id) {
      offerEntryUndo(describeMovement(product.name, latest), latest.entryId);
    }
  });
}

export function useAdjustment(product: Named): Write<Adjustment> {
  return useWrite((adjustment: Adjustment) => adjust(product, adjustment));
}

export function useQuantityStep(delta: 1 | -1): (product: Named) => void {
  return useTapWrite((product: Named) =>
    adjust(product, { delta, kind: usualKind(delta), reason: null }),
  );
}

export function useProductDeletion(id: string): Write {
  return useWrite(() => products.delete(id), withdrawUndo);
}
