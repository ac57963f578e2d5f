import { useScrollToTop } from "expo-router";
import { useRef, type ReactElement } from "react";
import { FlatList } from "react-native";

import { WINDOWING } from "@/src/components/ui/lists/PagedList";
import { toCategory } from "@/src/hooks/data/ahead";
import { useOpen } from "@/src/hooks/ui/navigation";
import { useBarClearance } from "@/src/hooks/ui/useBarClearance";
import type { Category, Report } from "@/src/types/category";
import type { Currency } from "@/src/types/settings";
import { formatShare } from "@/src/utils/money";

import { useTableLayout, widestFigures } from "./tableLayout";
import { CategoryRow, HeadingRow } from "./TableRows";

interface CategoryTableProps {
  report: Report;
  currency: Currency;
  /** Scrolls with the table, above it. */
  children: ReactElement;
}

export function CategoryTable({ report, currency, children }: CategoryTableProps): ReactElement {
  const layout = useTableLayout(widestFigures(report, currency));
  const open = useOpen();
  const openCategory = (id: string): void => open(...toCategory(id));
  const view = useRef<FlatList<Category | null>>(null);
  useScrollToTop(view);
  return (
    <FlatList
      ref={view}
      {...WINDOWING}
      initialNumToRender={5}
      // The headings are the first row. The list's own header is counted before it.
      data={[null, ...report.categories]}
      stickyHeaderIndices={[1]}
      keyExtractor={(item) => item?.id ?? "headings"}
      contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: useBarClearance() }}
      ListHeaderComponent={children}
      renderItem={({ item }) =>
        item === null ? (
          <HeadingRow layout={layout} />
        ) : (
          <CategoryRow
            category={item}
            share={formatShare(item.valueMinor, report.totals.valueMinor)}
            currency={currency}
            layout={layout}
            onOpen={openCategory}
          />
        )
      }
    />
  );
}
