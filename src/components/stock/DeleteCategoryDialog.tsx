import { useState, type ReactElement } from "react";

import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { useCategoryDeletion, useProductsMove } from "@/src/hooks/data/categories";
import { showToast } from "@/src/stores/toast";
import type { Category, CategoryChoice } from "@/src/types/category";
import { t } from "@/src/utils/i18n";

import { CategoryPicker } from "./CategoryPicker";

interface DeleteCategoryDialogProps {
  category: Category;
  onClose(): void;
  onDeleted?(): void;
}

type Stage =
  | { at: "guard" | "picker" }
  | { at: "move"; target: CategoryChoice }
  | { at: "delete"; movedTo?: string };

/** Deletes a category, after moving out any products that it has. */
export function DeleteCategoryDialog({
  category,
  onClose,
  onDeleted,
}: DeleteCategoryDialogProps): ReactElement {
  const { id, name, productCount: count } = category;
  const [stage, setStage] = useState<Stage>({ at: count > 0 ? "guard" : "delete" });
  const move = useProductsMove(id);
  const deletion = useCategoryDeletion(id);

  function finish(): void {
    showToast(t("categories.deleted"));
    onClose();
    onDeleted?.();
  }

  // Each question has a key, so that it opens as a new dialog and a double tap cannot answer two.
  switch (stage.at) {
    case "guard":
      return (
        <ConfirmDialog
          key="guard"
          title={t("common.deleteTitle", { name })}
          message={t("refusal.categoryNotEmpty", { count })}
          confirmLabel={t("categories.moveAll")}
          onConfirm={() => setStage({ at: "picker" })}
          onCancel={onClose}
        />
      );
    case "picker":
      return (
        <CategoryPicker
          canCreate
          title={t("categories.moveAll")}
          exceptId={id}
          onChoose={(target) => target && setStage({ at: "move", target })}
          onClose={onClose}
        />
      );
    case "move": {
      const to = stage.target.name;
      return (
        <ConfirmDialog
          key="move"
          title={t("categories.moveTitle", { count, to })}
          message={t("categories.moveMessage", { name })}
          confirmLabel={t("categories.move")}
          write={move}
          onConfirm={() => move.run(stage.target, () => setStage({ at: "delete", movedTo: to }))}
          onCancel={onClose}
        />
      );
    }
    case "delete": {
      const to = stage.movedTo;
      return (
        <ConfirmDialog
          key="delete"
          title={t("common.deleteTitle", { name })}
          message={to ? t("categories.moved", { count, to }) : t("categories.deleteMessage")}
          confirmLabel={t("common.delete")}
          cancelLabel={to && t("categories.keep")}
          write={deletion}
          onConfirm={() => deletion.run(undefined, finish)}
          onCancel={onClose}
        />
      );
    }
  }
}
