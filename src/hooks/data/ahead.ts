// Reads what a screen is about to ask for, so that it is drawn once, with its data.
// That is worth a tenth of the time to start, or to open one of these screens.
import type { Destination } from "@/src/hooks/ui/navigation";
import { usePreferences } from "@/src/stores/preferences";

import { cache } from "./cache";
import { categoryRead, FIRST_CATEGORIES } from "./categories";
import { FIRST_NOTES } from "./notes";
import { firstProducts, productRead } from "./products";
import { SETTINGS } from "./settings";
import { UNFINISHED_KINDS } from "./sheets";
import { reportRead, statementRead } from "./statements";
import type { Read } from "./useReads";

const KEPT_FOR_ITS_SCREEN_MS = 1000;

function readAhead(...reads: Read<unknown>[]): Promise<unknown> {
  return Promise.all(
    reads.map(([queryKey, read]) =>
      cache.prefetchQuery({ queryKey, queryFn: () => read(), gcTime: KEPT_FOR_ITS_SCREEN_MS }),
    ),
  );
}

/** The first read opens the database. Settings come last, since the app is drawn once it has them. */
export function readStockAhead(): Promise<unknown> {
  return readAhead(FIRST_CATEGORIES, UNFINISHED_KINDS, SETTINGS);
}

export function readReportAhead(): Promise<unknown> {
  return readAhead(reportRead(Date.now()));
}

export function readNotesAhead(): Promise<unknown> {
  return readAhead(FIRST_NOTES);
}

export function toCategory(categoryId: string): Destination {
  const sort = usePreferences.getState().productSort;
  const products = firstProducts({ kind: "category", categoryId, sort, search: "" });
  return [`/category/${categoryId}`, readAhead(products, categoryRead(categoryId))];
}

export function toProduct(id: string): Destination {
  return [`/product/${id}`, readAhead(productRead(id))];
}

export function toStatement(): Destination {
  return ["/report/statement", readAhead(statementRead(Date.now()))];
}
