import {
  notifyManager,
  QueryClient,
  type InfiniteData,
  type QueryKey,
} from "@tanstack/react-query";

import type { Page } from "@/src/types/paging";

/** A list's key is its prefix followed by its filter; a record's, by its id. */
export const cacheKeys = {
  settings: ["settings"],
  report: ["report"],
  categoryLists: ["categoryLists"],
  category: ["category"],
  productLists: ["productLists"],
  product: ["product"],
  contactLists: ["contactLists"],
  contact: ["contact"],
  noteLists: ["noteLists"],
  note: ["note"],
} as const;

// The default, a timer, would put every result a task later.
notifyManager.setScheduler(queueMicrotask);

export const cache = new QueryClient({
  defaultOptions: {
    // Data only changes through our own writes, and is held only while a screen has it.
    queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 },
  },
});

/** After a write: the screen in front reads again now, and a covered one when it is shown. */
export function refresh(...keys: QueryKey[]): void {
  for (const queryKey of keys) {
    // A read that began before the write must not finish after it and count as fresh.
    void cache.cancelQueries({ queryKey });
    void cache.invalidateQueries({ queryKey });
  }
}

export function setRecord(prefix: QueryKey, record: { id: string }): void {
  cache.setQueryData([...prefix, record.id], record);
}

/** Marks a deleted record for other screens, while the one that deleted it leaves undisturbed. */
export function expireRecord(prefix: QueryKey, id: string): void {
  void cache.invalidateQueries({ queryKey: [...prefix, id], refetchType: "none" });
}

interface ListPage<Row, Filter> extends Page<Row> {
  filter: Filter;
}

/** Changes the cached rows, so that a list is right at once, and then has it read again. */
export function patchLists<Row, Filter>(
  queryKey: QueryKey,
  patch: (rows: Row[], filter: Filter, isFirstPage: boolean) => Row[],
): void {
  void cache.cancelQueries({ queryKey });
  cache.setQueriesData<InfiniteData<ListPage<Row, Filter>>>({ queryKey }, (data) => {
    const pages = data?.pages.map((page, index) => ({
      ...page,
      rows: patch(page.rows, page.filter, index === 0),
    }));
    return data && pages && { ...data, pages };
  });
  refresh(queryKey);
}

export function patchRow<Row extends { id: string }>(queryKey: QueryKey, row: Row): void {
  patchLists<Row, unknown>(queryKey, (rows) =>
    rows.some(({ id }) => id === row.id)
      ? rows.map((old) => (old.id === row.id ? row : old))
      : rows,
  );
}

export function dropRow(queryKey: QueryKey, id: string): void {
  patchLists<{ id: string }, unknown>(queryKey, (rows) => rows.filter((row) => row.id !== id));
}
