import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useId } from "react";

export type Read<Data> = [queryKey: QueryKey, read: () => Promise<Data>];

/** Every screen reads once, even a tab that is drawn ahead. Only one that is shown reads again. */
export function mayRead(isShown: boolean): (query: { state: { data: unknown } }) => boolean {
  return ({ state }) => isShown || state.data === undefined;
}

/** A read that follows every commit, and waits while its screen is covered. */
export function useShownQuery<Data>(...[queryKey, read]: Read<Data>): UseQueryResult<Data> {
  return useQuery({ queryKey, queryFn: () => read(), enabled: mayRead(useIsFocused()) });
}

/** What a form or an editor starts from. It is read once, so no later read can unsettle typing. */
export function useOpeningQuery<Data>(
  key: QueryKey,
  read: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [...key, useId()],
    queryFn: () => read(),
    enabled: mayRead(false),
  });
}
