import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused, useNavigation } from "expo-router";
import { useDeferredValue, useMemo } from "react";

import type { Cursor, Page } from "@/src/types/paging";

import { cache } from "./cache";

export interface PagedRows<Row, Filter = unknown> {
  /** Undefined until the first page has been read. */
  rows: Row[] | undefined;
  /** The filter of `rows`, which is the previous one until a new result arrives. */
  filter: Filter;
  error: Error | null;
  retry(): void;
  loadMore(): void;
}

/** A read that waits while its screen is covered. */
export function useShownQuery<Data>(
  queryKey: QueryKey,
  read: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({ queryKey, queryFn: read, enabled: useIsFocused() });
}

export function usePagedRows<Row, Filter>(
  prefix: QueryKey,
  filter: Filter,
  read: (filter: Filter, cursor: Cursor | null) => Promise<Page<Row>>,
): PagedRows<Row, Filter> {
  const isShown = useIsFocused();
  const navigation = useNavigation();
  const queryKey = [...prefix, filter];
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam, signal }) => {
      // Using the signal lets a cancelled refresh stop between pages.
      if (signal.aborted) throw signal.reason;
      return { ...(await read(filter, pageParam)), filter };
    },
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    enabled: isShown,
  });
  // A covered list takes its patches only after the screen in front has been drawn.
  const deferred = useDeferredValue(data);
  const pages = (isShown ? data : deferred)?.pages;
  const rows = useMemo(() => pages?.flatMap((page) => page.rows), [pages]);

  async function loadMore(): Promise<void> {
    // Asked, not captured: a new function would redraw the list each time that it is covered.
    if (!navigation.isFocused() || !hasNextPage) return;
    // A refresh has to finish first: it moves the cursor that the next page starts from.
    if (cache.isFetching({ queryKey })) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    rows,
    filter: pages?.[0]?.filter ?? filter,
    error,
    retry: () => void refetch(),
    loadMore,
  };
}
