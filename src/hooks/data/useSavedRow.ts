import { hashKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { markSaved, useJustSaved, type SavedRecord } from "@/src/stores/justSaved";
import { inBackground } from "@/src/utils/logger";

import { listKey } from "./cache";
import type { PagedRows } from "./usePagedRows";
import { useShownQuery } from "./useReads";

interface Revealing {
  isOn?: boolean;
  /** Lifts whatever search or filter hides the record. */
  widen?(saved: SavedRecord): void;
  /** A null index is the top of the list. */
  scrollTo(index: number | null): void;
}

/**
 * Brings the record that was just saved into view. Where it lies beyond the rows that are held,
 * scrolling could take thousands of rows, so it is returned, to be shown above the list.
 */
export function useSavedRow<Row extends { id: string }>(
  list: PagedRows<Row>,
  { isOn, widen, scrollTo }: Revealing,
): Row | null {
  const saved = useJustSaved((records) => (isOn ? records[list.entity] : undefined));
  const queryKey = listKey(list.entity, list.filter);
  const shownList = hashKey(queryKey);
  const [far, setFar] = useState<{ id: string; list: string } | null>(null);
  const widenedFor = useRef<SavedRecord>(null);
  if (far && far.list !== shownList) setFar(null);

  const reveal = useEffectEvent(async (record: SavedRecord): Promise<void> => {
    const index = list.rows?.findIndex(({ id }) => id === record.id) ?? -1;
    const isListed = index >= 0 || (await list.find(record.id)) !== null;
    if (!isListed && widenedFor.current !== record) {
      widenedFor.current = record;
      return widen?.(record);
    }
    markSaved(list.entity, undefined);
    setFar(index < 0 ? { id: record.id, list: shownList } : null);
    if (isListed) scrollTo(index < 0 ? null : index);
  });
  useEffect(() => {
    if (saved && list.isCurrent) inBackground("task", reveal(saved));
  }, [saved, list.isCurrent, shownList]);

  return useShownQuery([...queryKey, far?.id], async () => far && list.find(far.id)).data ?? null;
}
