import type { ReactElement } from "react";
import { FlatList, View, type ListRenderItem } from "react-native";

import { StorageProblem } from "@/src/components/ui/feedback/EmptyState";
import type { PagedRows } from "@/src/hooks/data/useReads";
import { useBarClearance } from "@/src/hooks/ui/useBarClearance";

interface PagedListProps<Row> {
  list: PagedRows<Row>;
  /** Keep it stable between renders, or every row is drawn again. */
  renderItem: ListRenderItem<Row>;
  empty: ReactElement;
  header?: ReactElement;
  /** In a dialog there is no tab bar to scroll clear of. */
  inDialog?: boolean;
}

/** Enough rows for a screenful at once, and small batches after that, to keep each frame short. */
export const WINDOWING = {
  initialNumToRender: 10,
  maxToRenderPerBatch: 8,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
  strictMode: true,
};

const keyOf = ({ id }: { id: string }): string => id;

export function PagedList<Row extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
  inDialog,
}: PagedListProps<Row>): ReactElement {
  const clearance = useBarClearance();
  const problem = list.error ? (
    <StorageProblem error={list.error} onRetry={list.retry} />
  ) : undefined;
  if (!list.rows) return problem ?? <View className="flex-1" />;
  return (
    <FlatList
      // Another filter is another list: it starts at the top and draws one screenful first.
      key={JSON.stringify(list.filter)}
      {...WINDOWING}
      data={list.rows}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={problem}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={
        inDialog ? undefined : { flexGrow: 1, paddingHorizontal: 12, paddingBottom: clearance }
      }
    />
  );
}
