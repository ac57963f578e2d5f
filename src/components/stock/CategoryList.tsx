import type { ReactElement } from "react";

import { BackupReminder } from "@/src/components/backup/BackupReminder";
import { RestoreButton } from "@/src/components/backup/RestoreButton";
import { ImportButton } from "@/src/components/import/ImportEntrances";
import { EmptyState } from "@/src/components/ui/feedback/EmptyState";
import { PagedList } from "@/src/components/ui/lists/PagedList";
import { screenReaderActions } from "@/src/components/ui/lists/rowActions";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { toCategory } from "@/src/hooks/data/ahead";
import { useCategoryList } from "@/src/hooks/data/categories";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { Category } from "@/src/types/category";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";

import { useCategoryActions } from "./useCategoryActions";

function countsOf({ productCount, units }: Category): string {
  return dotted(t("counts.products", { count: productCount }), t("counts.units", { count: units }));
}

interface CategoryRowProps extends Omit<ReturnType<typeof useCategoryActions>, "dialog"> {
  category: Category;
  onOpen(id: string): void;
}

/** A component of its own, so that a sale redraws only its category's row. */
function CategoryRow({ category, onOpen, showMenu, actionsFor }: CategoryRowProps): ReactElement {
  return (
    <RowCard
      title={category.name}
      detail={countsOf(category)}
      onPress={() => onOpen(category.id)}
      onLongPress={() => showMenu(category)}
      {...screenReaderActions(actionsFor(category))}
    />
  );
}

export function CategoryList({ onCreate }: { onCreate(): void }): ReactElement {
  const list = useCategoryList();
  const open = useOpen();
  const openCategory = (id: string): void => open(...toCategory(id));
  const { dialog, showMenu, actionsFor } = useCategoryActions();
  return (
    <>
      <PagedList
        showsSaved
        list={list}
        header={<BackupReminder />}
        renderItem={({ item }) => (
          <CategoryRow
            category={item}
            onOpen={openCategory}
            showMenu={showMenu}
            actionsFor={actionsFor}
          />
        )}
        empty={
          <EmptyState
            glyph="package-variant-closed"
            title={t("categories.empty")}
            hint={t("categories.emptyHint")}
            action={{ label: t("categories.create"), onPress: onCreate }}
          >
            <ImportButton />
            <RestoreButton />
          </EmptyState>
        }
      />
      {dialog}
    </>
  );
}
