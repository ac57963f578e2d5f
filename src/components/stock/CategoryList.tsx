import { memo, useCallback, type ReactElement } from "react";
import type { ListRenderItem } from "react-native";

import { EmptyState } from "@/src/components/ui/feedback/EmptyState";
import { PagedList } from "@/src/components/ui/lists/PagedList";
import { RowCard, screenReaderActions } from "@/src/components/ui/lists/RowCard";
import { useCategoryList } from "@/src/hooks/data/categories";
import { useOpenInTab } from "@/src/hooks/ui/navigation";
import type { Category } from "@/src/types/category";
import { t } from "@/src/utils/i18n";

import { useCategoryActions, type CategoryActions } from "./useCategoryActions";

interface CategoryRowProps extends Omit<CategoryActions, "dialog"> {
  category: Category;
  onOpen(id: string): void;
}

const CategoryRow = memo(function CategoryRow({
  category,
  onOpen,
  showMenu,
  actionsFor,
}: CategoryRowProps): ReactElement {
  const products = t("counts.products", { count: category.productCount });
  return (
    <RowCard
      title={category.name}
      detail={`${products} · ${t("counts.units", { count: category.units })}`}
      onPress={() => onOpen(category.id)}
      onLongPress={() => showMenu(category)}
      {...screenReaderActions(actionsFor(category))}
    />
  );
});

export function CategoryList({ onCreate }: { onCreate(): void }): ReactElement {
  const list = useCategoryList();
  const open = useOpenInTab("category");
  const { dialog, showMenu, actionsFor } = useCategoryActions();
  const renderItem = useCallback<ListRenderItem<Category>>(
    ({ item }) => (
      <CategoryRow category={item} onOpen={open} showMenu={showMenu} actionsFor={actionsFor} />
    ),
    [open, showMenu, actionsFor],
  );
  return (
    <>
      <PagedList
        list={list}
        renderItem={renderItem}
        empty={
          <EmptyState
            glyph="package-variant-closed"
            title={t("categories.empty")}
            hint={t("categories.emptyHint")}
            action={{ label: t("categories.create"), onPress: onCreate }}
          />
        }
      />
      {dialog}
    </>
  );
}
