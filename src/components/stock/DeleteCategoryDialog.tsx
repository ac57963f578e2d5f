import { useState, type ReactElement } from "react";

import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import type { Option } from "@/src/components/ui/lists/OptionList";
import { deleteCategory, moveAllProducts } from "@/src/hooks/data/categories";
import { showToast } from "@/src/stores/toast";
import type { Category } from "@/src/types/category";
import { t } from "@/src/utils/i18n";

import { CategoryPicker } from "./CategoryPicker";

interface DeleteCategoryDialogProps {
  category: Category;
  onClose(): void;
  onDeleted?(): void;
}

/** Deletes an empty category, and offers to move the products out of any other. */
export function DeleteCategoryDialog({
  category,
  onClose,
  onDeleted,
}: DeleteCategoryDialogProps): ReactElement {
  const [isMoving, setMoving] = useState(false);
  const { id, name, productCount: count } = category;

  async function moveTo(target: Option | null): Promise<void> {
    if (!target) return;
    await moveAllProducts(id, target.id);
    showToast(t("categories.moved", { count, name: target.name }));
    onClose();
  }

  async function confirmDelete(): Promise<void> {
    await deleteCategory(id);
    showToast(t("categories.deleted"));
    onClose();
    onDeleted?.();
  }

  if (isMoving) {
    return (
      <CategoryPicker
        canCreate
        title={t("categories.moveAll")}
        exceptId={id}
        onChoose={moveTo}
        onClose={onClose}
      />
    );
  }
  const question =
    count > 0
      ? {
          message: t("refusal.categoryNotEmpty", { count }),
          confirmLabel: t("categories.moveAll"),
          onConfirm: () => setMoving(true),
        }
      : {
          message: t("categories.deleteMessage"),
          confirmLabel: t("common.delete"),
          onConfirm: confirmDelete,
        };
  return (
    <ConfirmDialog title={t("common.deleteTitle", { name })} {...question} onCancel={onClose} />
  );
}
