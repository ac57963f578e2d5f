import type { UseQueryResult } from "@tanstack/react-query";

import { repository } from "@/src/services/repository";
import { markSaved } from "@/src/stores/justSaved";
import type {
  Movement,
  Product,
  ProductFilter,
  ProductSave,
  ProductSummary,
} from "@/src/types/product";

import { recordKey } from "./cache";
import { usePagedRows, type PagedRows } from "./usePagedRows";
import { useOpeningQuery, useShownQuery } from "./useReads";
import { useTapWrite, useWrite, type Write } from "./useWrite";

const { products } = repository;

type Adjustment = Pick<Movement, "delta" | "reason">;

export function useProductList(filter: ProductFilter): PagedRows<ProductSummary, ProductFilter> {
  return usePagedRows("products", filter, products.list);
}

export function useProduct(id: string): UseQueryResult<Product | null> {
  return useShownQuery(recordKey("products", id), () => products.get(id));
}

export function useProductForForm(id: string): UseQueryResult<Product | null> {
  return useOpeningQuery(recordKey("products", id), () => products.get(id));
}

export function useProductSave(): Write<ProductSave, Product> {
  return useWrite(products.save, (product, { id }) => {
    if (!id) markSaved("products", product);
  });
}

export function useAdjustment(id: string): Write<Adjustment> {
  return useWrite(({ delta, reason }: Adjustment) => products.adjustStock(id, delta, reason));
}

export function useQuantityStep(id: string): (delta: 1 | -1) => void {
  return useTapWrite((delta: 1 | -1) => products.adjustStock(id, delta));
}

export function useProductDeletion(id: string): Write {
  return useWrite(() => products.delete(id));
}
