import { useState, type ReactElement } from "react";

import { MenuDialog } from "@/src/components/ui/dialogs/MenuDialog";
import type { RowAction } from "@/src/components/ui/lists/rowActions";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { Category } from "@/src/types/category";
import { t } from "@/src/utils/i18n";

import { DeleteCategoryDialog } from "./DeleteCategoryDialog";

interface CategoryActions {
  actionsFor(category: Category): RowAction[];
  showMenu(category: Category): void;
  dialog: ReactElement | null;
}

/** Rename and Delete, for a category's row and for the header of its product list. */
export function useCategoryActions(onDeleted?: () => void): CategoryActions {
  const open = useOpen();
  const [inMenu, showMenu] = useState<Category | null>(null);
  const [toDelete, setToDelete] = useState<Category | null>(null);

  const actionsFor = (category: Category): RowAction[] => [
    {
      name: "rename",
      label: t("categories.rename"),
      run: () => open(`/category-form/${category.id}`),
    },
    {
      name: "delete",
      label: t("common.delete"),
      isDestructive: true,
      run: () => setToDelete(category),
    },
  ];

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
