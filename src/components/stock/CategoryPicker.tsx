import { useState, type ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppDialog, ButtonRow } from "@/src/components/ui/dialogs/AppDialog";
import { DialogForm } from "@/src/components/ui/dialogs/DialogForm";
import { TextField } from "@/src/components/ui/fields/TextField";
import { OptionList, type Choice } from "@/src/components/ui/lists/OptionList";
import { useCategoryList, useNewCategoryCheck } from "@/src/hooks/data/categories";
import type { Write } from "@/src/hooks/data/useWrite";
import type { CategoryChoice } from "@/src/types/category";
import { t } from "@/src/utils/i18n";

import { useCategoryForm } from "./CategoryForm";

interface CategoryPickerProps extends Omit<Choice, "onChoose"> {
  title?: string;
  exceptId?: string;
  /** Offers a new category. The picker only names it; the write that uses it creates it. */
  canCreate?: boolean;
  onChoose(category: CategoryChoice | null): void;
  onClose(): void;
}

interface NewCategoryProps {
  name: string;
  write: Write<string, CategoryChoice>;
  onSaved(category: CategoryChoice): void;
  onCancel(): void;
}

function NewCategory({ name, ...saving }: NewCategoryProps): ReactElement {
  const form = useCategoryForm(name);
  return (
    <DialogForm {...saving} form={form} inputOf={(output) => output.name}>
      {(submit) => (
        <TextField
          autoFocus
          control={form.control}
          name="name"
          label={t("common.name")}
          onSubmit={submit}
        />
      )}
    </DialogForm>
  );
}

export function CategoryPicker(props: CategoryPickerProps): ReactElement {
  const { title, exceptId, canCreate, onClose, ...choice } = props;
  const [search, setSearch] = useState("");
  const [newName, setNewName] = useState<string | null>(null);
  const list = useCategoryList(search);
  const check = useNewCategoryCheck();

  if (newName !== null) {
    return (
      <AppDialog
        key="new"
        holdsInput
        title={t("categories.newTitle")}
        isBusy={check.isBusy}
        onDismiss={onClose}
      >
        <NewCategory
          name={newName}
          write={check}
          onSaved={choice.onChoose}
          onCancel={() => setNewName(null)}
        />
      </AppDialog>
    );
  }

  function startCreating(): void {
    check.reset();
    setNewName(search);
    setSearch("");
  }

  return (
    <AppDialog title={title ?? t("categories.choose")} onDismiss={onClose}>
      <OptionList
        {...choice}
        list={{ ...list, rows: list.rows?.filter(({ id }) => id !== exceptId) }}
        isSearching={search !== "" || list.filter !== ""}
        emptyHint={t(exceptId ? "categories.noOthers" : "categories.empty")}
        onSearch={setSearch}
      />
      <ButtonRow>
        <AppButton grow look="plain" label={t("common.cancel")} onPress={onClose} />
        {canCreate && <AppButton grow label={t("categories.create")} onPress={startCreating} />}
      </ButtonRow>
    </AppDialog>
  );
}
