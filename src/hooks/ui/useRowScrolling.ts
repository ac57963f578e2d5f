import { useEffect, useRef, type RefObject } from "react";
import type { FlatList } from "react-native";

const DRAWING_MS = 32;
const ROOM_ABOVE = 80;

interface RowScrolling {
  /** A null index is the top of the list. */
  scrollTo(index: number | null): void;
  onScrollToIndexFailed(miss: { index: number; averageItemLength: number }): void;
}

/** Rows differ in height, so a list finds one only once it is drawn: go near it, and ask again. */
export function useRowScrolling<Row>(view: RefObject<FlatList<Row> | null>): RowScrolling {
  const nextTry = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(nextTry.current), []);

  function scrollTo(index: number | null): void {
    clearTimeout(nextTry.current);
    const list = view.current;
    if (index === null) list?.scrollToOffset({ offset: 0, animated: false });
    else if (index < (list?.props.data?.length ?? 0)) {
      list?.scrollToIndex({ index, viewOffset: ROOM_ABOVE, animated: false });
    }
  }

  return {
    scrollTo,
    onScrollToIndexFailed({ index, averageItemLength }) {
      view.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      nextTry.current = setTimeout(() => scrollTo(index), DRAWING_MS);
    },
  };
}
