import type { UseQueryResult } from "@tanstack/react-query";

import { repository } from "@/src/services/repository";
import type {
  Product,
  ProductEdit,
  ProductFilter,
  ProductInput,
  ProductSummary,
} from "@/src/types/product";

import { cacheKeys, dropRow, expireRecord, patchRow, refresh, setRecord } from "./cache";
import { refreshTotals } from "./categories";
import { usePagedRows, useShownQuery, type PagedRows } from "./useReads";

export function useProductList(filter: ProductFilter): PagedRows<ProductSummary, ProductFilter> {
  return usePagedRows(cacheKeys.productLists, filter, repository.products.list);
}

export function useProduct(id: string): UseQueryResult<Product | null> {
  return useShownQuery([...cacheKeys.product, id], () => repository.products.get(id));
}

function showStored(product: Product): void {
  const { id, name, categoryName, quantity, unitPriceMinor, lowStockLevel } = product;
  setRecord(cacheKeys.product, product);
  patchRow<ProductSummary>(cacheKeys.productLists, {
    id,
    name,
    categoryName,
    quantity,
    unitPriceMinor,
    lowStockLevel,
  });
  refreshTotals();
}

export async function addProduct(input: ProductInput): Promise<void> {
  showStored(await repository.products.insert(input));
  refresh(cacheKeys.contact);
}

export async function editProduct(id: string, edit: ProductEdit): Promise<void> {
  showStored(await repository.products.update(id, edit));
  refresh(cacheKeys.contact);
}

export async function adjustStock(
  id: string,
  delta: number,
  reason?: string | null,
): Promise<void> {
  showStored(await repository.products.adjustStock(id, delta, reason));
}

export async function deleteProduct(id: string): Promise<void> {
  await repository.products.delete(id);
  dropRow(cacheKeys.productLists, id);
  expireRecord(cacheKeys.product, id);
  refreshTotals();
  refresh(cacheKeys.contact);
}
