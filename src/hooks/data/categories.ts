import type { UseQueryResult } from "@tanstack/react-query";

import { repository } from "@/src/services/repository";
import type { Category, Report } from "@/src/types/category";

import { cacheKeys, dropRow, expireRecord, patchRow, refresh, setRecord } from "./cache";
import { usePagedRows, useShownQuery, type PagedRows } from "./useReads";

export function useCategoryList(search = ""): PagedRows<Category, string> {
  return usePagedRows(cacheKeys.categoryLists, search, repository.categories.list);
}

export function useCategory(id: string): UseQueryResult<Category | null> {
  return useShownQuery([...cacheKeys.category, id], () => repository.categories.get(id));
}

export function useReport(): UseQueryResult<Report> {
  return useShownQuery(cacheKeys.report, repository.categories.report);
}

export function refreshTotals(): void {
  refresh(cacheKeys.categoryLists, cacheKeys.category, cacheKeys.report);
}

export async function addCategory(name: string): Promise<Category> {
  const category = await repository.categories.insert(name);
  refresh(cacheKeys.categoryLists, cacheKeys.report);
  return category;
}

export async function renameCategory(id: string, name: string): Promise<void> {
  const category = await repository.categories.update(id, name);
  setRecord(cacheKeys.category, category);
  patchRow(cacheKeys.categoryLists, category);
  refresh(cacheKeys.report, cacheKeys.productLists, cacheKeys.product);
}

export async function moveAllProducts(fromId: string, toId: string): Promise<void> {
  await repository.categories.moveProducts(fromId, toId);
  refreshTotals();
  refresh(cacheKeys.productLists, cacheKeys.product);
}

export async function deleteCategory(id: string): Promise<void> {
  await repository.categories.delete(id);
  dropRow(cacheKeys.categoryLists, id);
  expireRecord(cacheKeys.category, id);
  refresh(cacheKeys.report);
}
