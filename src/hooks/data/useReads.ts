import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useId } from "react";

/** A read that follows every commit, and waits while its screen is covered. */
export function useShownQuery<Data>(
  queryKey: QueryKey,
  read: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({ queryKey, queryFn: () => read(), enabled: useIsFocused() });
}

/** What a form or an editor starts from. It is read once, so no later read can unsettle typing. */
export function useOpeningQuery<Data>(
  key: QueryKey,
  read: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [...key, useId()],
    queryFn: () => read(),
    enabled: (query) => query.state.data === undefined,
  });
}
