import { useScrollToTop } from "expo-router";
import { useRef, type ReactElement } from "react";
import { FlatList, View, type FlatListProps } from "react-native";

import { StorageProblem } from "@/src/components/ui/feedback/EmptyState";
import { AppText } from "@/src/components/ui/text/AppText";
import type { PagedRows } from "@/src/hooks/data/usePagedRows";
import { useSavedRow } from "@/src/hooks/data/useSavedRow";
import { useBarClearance } from "@/src/hooks/ui/useBarClearance";
import { useRowScrolling } from "@/src/hooks/ui/useRowScrolling";
import type { SavedRecord } from "@/src/stores/justSaved";
import { t } from "@/src/utils/i18n";

import { useShieldOnShift } from "./useShieldOnShift";

interface PagedListProps<Row> {
  list: PagedRows<Row>;
  renderItem(place: { item: Row; index: number }): ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  /** In a dialog there is no tab bar to scroll clear of. */
  inDialog?: boolean;
  /** A record that was just saved comes into view. */
  showsSaved?: boolean;
  /** Asks the screen to lift the search or filter that hides it. */
  onSavedHidden?(saved: SavedRecord): void;
  /** How a list whose rows hold fields deals with the keyboard. */
  keyboard?: Pick<
    FlatListProps<Row>,
    "keyboardDismissMode" | "removeClippedSubviews" | "renderScrollComponent"
  >;
}

/** Enough rows for a screenful at once, and small batches after that, to keep each frame short. */
export const WINDOWING = {
  initialNumToRender: 8,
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
  showsSaved,
  onSavedHidden,
  keyboard,
}: PagedListProps<Row>): ReactElement {
  const clearance = useBarClearance();
  const view = useRef<FlatList<Row>>(null);
  const { scrollTo, onScrollToIndexFailed } = useRowScrolling(view);
  const savedRow = useSavedRow(list, { isOn: showsSaved, widen: onSavedHidden, scrollTo });
  useScrollToTop(view);
  useShieldOnShift(list);
  // Rows that could not be read again may no longer be true.
  if (list.error) return <StorageProblem error={list.error} onRetry={list.retry} />;
  if (!list.rows) return <View className="flex-1" />;
  return (
    // A browser has no transition, during which a phone reads the list again unseen.
    <View className={`shrink grow ${list.isBehind ? "web:invisible" : ""}`}>
      <FlatList
        ref={view}
        // Another filter is another list: it starts at the top and draws one screenful first.
        key={JSON.stringify(list.filter)}
        {...WINDOWING}
        data={list.rows}
        keyExtractor={keyOf}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            {header}
            {savedRow && (
              <View className="mb-4 gap-1 border-b border-edge pb-2">
                <AppText size="caption" weight="medium" tone="quiet">
                  {t("common.justSaved")}
                </AppText>
                {renderItem({ item: savedRow, index: -1 })}
              </View>
            )}
          </>
        }
        ListEmptyComponent={empty}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        onScrollToIndexFailed={onScrollToIndexFailed}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...keyboard}
        contentContainerStyle={
          inDialog ? undefined : { flexGrow: 1, paddingHorizontal: 12, paddingBottom: clearance }
        }
      />
    </View>
  );
}
