import { hashKey, keepPreviousData, useQuery, type QueryKey } from "@tanstack/react-query";
import { useIsFocused, useNavigation } from "expo-router";
import { useRef, useState } from "react";

import { PAGE_SIZE, type Page, type PageRange } from "@/src/types/paging";
import { inBackground } from "@/src/utils/logger";

import { cache, listKey } from "./cache";
import { mayRead, type Read } from "./useReads";

type ListRead<Row, Filter> = (filter: Filter, range: PageRange) => Promise<Page<Row>>;

export interface PagedRows<Row, Filter = unknown> {
  entity: string;
  /** Undefined until the first page has been read. */
  rows: Row[] | undefined;
  /** The filter of `rows`, which is the previous one until a new result arrives. */
  filter: Filter;
  /** The list is in front, and `rows` is what is stored for the filter that was asked for. */
  isCurrent: boolean;
  /** The list has been covered, and `rows` may still be from before that. */
  isBehind: boolean;
  error: Error | null;
  retry(): void;
  loadMore(): void;
  /** The row with this id, however far down the list it is. */
  find(id: string): Promise<Row | null>;
}

/** At least the first `size` rows. Those that are held are read again if a commit has come since. */
async function readRows<Row>(
  queryKey: QueryKey,
  size: number,
  read: (range: PageRange) => Promise<Page<Row>>,
): Promise<Page<Row>> {
  const isFresh = (): boolean => !cache.getQueryState(queryKey)?.isInvalidated;
  const held = cache.getQueryData<Page<Row>>(queryKey);
  if (held?.next && held.rows.length < size && isFresh()) {
    const more = await read({ after: held.next, size: size - held.rows.length });
    if (isFresh()) return { rows: [...held.rows, ...more.rows], next: more.next };
  }
  return read({ size: Math.max(size, held?.rows.length ?? 0) });
}

/** What `usePagedRows` reads first. */
export function firstPage<Row, Filter>(
  entity: string,
  filter: Filter,
  read: ListRead<Row, Filter>,
): Read<Page<Row>> {
  const queryKey = listKey(entity, filter);
  const readPage = (): Promise<Page<Row>> =>
    readRows(queryKey, PAGE_SIZE, (range) => read(filter, range));
  return [queryKey, async () => ({ ...(await readPage()), filter })];
}

/** One query holds a whole list, so a commit costs it one statement however far it is scrolled. */
export function usePagedRows<Row, Filter>(
  entity: string,
  filter: Filter,
  read: ListRead<Row, Filter>,
): PagedRows<Row, Filter> {
  const isShown = useIsFocused();
  const navigation = useNavigation();
  const queryKey = listKey(entity, filter);
  const list = hashKey(queryKey);
  const wanted = useRef({ list, size: PAGE_SIZE });
  const { data, error, refetch, isStale, isPlaceholderData } = useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      if (wanted.current.list !== list) wanted.current = { list, size: PAGE_SIZE };
      const { size } = wanted.current;
      const page = await readRows(queryKey, size, (range) => read(filter, { ...range, signal }));
      return { ...page, filter };
    },
    placeholderData: keepPreviousData,
    enabled: mayRead(isShown),
  });
  const retry = (): void => inBackground("task", refetch());
  const [wasBehind, setBehind] = useState(false);
  const isBehind = !isShown || (wasBehind && isStale);
  if (isBehind !== wasBehind) setBehind(isBehind);

  function loadMore(): void {
    // Asked, not captured: a new function would redraw the list each time that it is covered.
    if (!data || isPlaceholderData || !navigation.isFocused()) return;
    const size = data.rows.length + PAGE_SIZE;
    if (size <= wanted.current.size) return;
    // Also at the list's end, which leaves room for rows that are added later.
    wanted.current = { list, size };
    if (data.next) retry();
  }

  return {
    entity,
    rows: data?.rows,
    filter: data?.filter ?? filter,
    isCurrent: isShown && !isStale && !isPlaceholderData,
    isBehind,
    error,
    retry,
    loadMore,
    find: async (id) => (await read(filter, { id })).rows[0] ?? null,
  };
}
