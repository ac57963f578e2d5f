import { useCallback, useState, type ReactElement } from "react";

import { MenuDialog } from "@/src/components/ui/dialogs/MenuDialog";
import type { RowAction } from "@/src/components/ui/lists/RowCard";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { Category } from "@/src/types/category";
import { t } from "@/src/utils/i18n";

import { DeleteCategoryDialog } from "./DeleteCategoryDialog";

export interface CategoryActions {
  actionsFor(category: Category): RowAction[];
  showMenu(category: Category): void;
  dialog: ReactElement | null;
}

/** Rename and Delete, for a category's row and for the header of its product list. */
export function useCategoryActions(onDeleted?: () => void): CategoryActions {
  const open = useOpen();
  const [inMenu, showMenu] = useState<Category | null>(null);
  const [toDelete, setToDelete] = useState<Category | null>(null);

  const actionsFor = useCallback(
    (category: Category): RowAction[] => [
      { label: t("categories.rename"), run: () => open(`/category-form/${category.id}`) },
      { label: t("common.delete"), run: () => setToDelete(category) },
    ],
    [open],
  );

  const dialog = inMenu ? (
    <MenuDialog title={inMenu.name} actions={actionsFor(inMenu)} onClose={() => showMenu(null)} />
  ) : (
    toDelete && (
      <DeleteCategoryDialog
        category={toDelete}
        onClose={() => setToDelete(null)}
        onDeleted={onDeleted}
      />
    )
  );
  return { actionsFor, showMenu, dialog };
}
