import type { UseQueryResult } from "@tanstack/react-query";

import { repository } from "@/src/services/repository";
import { markSaved } from "@/src/stores/justSaved";
import type { Category, CategoryChoice } from "@/src/types/category";

import { recordKey } from "./cache";
import { firstPage, usePagedRows, type PagedRows } from "./usePagedRows";
import { useOpeningQuery, useShownQuery, type Read } from "./useReads";
import { useWrite, type Write } from "./useWrite";

const { categories } = repository;

export const FIRST_CATEGORIES = firstPage("categories", "", categories.list);

export function categoryRead(id: string): Read<Category | null> {
  return [recordKey("categories", id), () => categories.get(id)];
}

export function useCategoryList(search = ""): PagedRows<Category, string> {
  return usePagedRows("categories", search, categories.list);
}

export function useCategory(id: string): UseQueryResult<Category | null> {
  return useShownQuery(...categoryRead(id));
}

export function useCategoryForForm(id: string): UseQueryResult<Category | null> {
  return useOpeningQuery(...categoryRead(id));
}

/** Renames the category with this id or, without one, adds a category. */
export function useCategorySave(id?: string): Write<string> {
  return useWrite(
    (name: string) => (id ? categories.update(id, name) : categories.insert(name)),
    (category) => markSaved("categories", category),
  );
}

/** Checks a name for a category that a later write will create. */
export function useNewCategoryCheck(): Write<string, CategoryChoice> {
  return useWrite((name: string) => categories.checkName(name).then(() => ({ name })));
}

export function useProductsMove(fromId: string): Write<CategoryChoice> {
  return useWrite((to: CategoryChoice) => categories.moveProducts(fromId, to));
}

export function useCategoryDeletion(id: string): Write {
  return useWrite(() => categories.delete(id));
}
