import { useState, type ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppDialog, ButtonRow, DialogBody } from "@/src/components/ui/dialogs/AppDialog";
import { Problem } from "@/src/components/ui/feedback/Problem";
import { TextField } from "@/src/components/ui/fields/TextField";
import { OptionList, type Choice, type Option } from "@/src/components/ui/lists/OptionList";
import { addCategory, useCategoryList } from "@/src/hooks/data/categories";
import { useAction } from "@/src/hooks/data/useAction";
import { useSubmit } from "@/src/hooks/data/useSubmit";
import { t } from "@/src/utils/i18n";

import { useCategoryForm } from "./CategoryForm";

interface CategoryPickerProps extends Omit<Choice, "onChoose"> {
  title?: string;
  exceptId?: string;
  canCreate?: boolean;
  /** If it rejects, the picker stays and says why. */
  onChoose(category: Option | null): Promise<void> | void;
  onClose(): void;
}

interface NewCategoryProps {
  name: string;
  onCreated(category: Option): void;
  onCancel(): void;
}

function NewCategory({ name, onCreated, onCancel }: NewCategoryProps): ReactElement {
  const form = useCategoryForm(name);
  const { submit, failure } = useSubmit(form, async (input) =>
    onCreated(await addCategory(input.name)),
  );
  return (
    <>
      <DialogBody>
        <TextField
          autoFocus
          control={form.control}
          name="name"
          label={t("common.name")}
          onSubmit={submit}
        />
      </DialogBody>
      <Problem message={failure} />
      <ButtonRow>
        <AppButton grow look="plain" label={t("common.cancel")} onPress={onCancel} />
        <AppButton grow label={t("common.save")} onPress={submit} />
      </ButtonRow>
    </>
  );
}

export function CategoryPicker(props: CategoryPickerProps): ReactElement {
  const {
    title = t("categories.choose"),
    exceptId,
    canCreate,
    onChoose,
    onClose,
    ...choice
  } = props;
  const [search, setSearch] = useState("");
  const [newName, setNewName] = useState<string | null>(null);
  const list = useCategoryList(search);
  const { run: choose, failure } = useAction(onChoose);

  if (newName !== null) {
    const created = (category: Option): void => {
      setNewName(null);
      void choose(category);
    };
    return (
      <AppDialog holdsInput title={t("categories.newTitle")} onDismiss={onClose}>
        <NewCategory name={newName} onCreated={created} onCancel={() => setNewName(null)} />
      </AppDialog>
    );
  }

  function startCreating(): void {
    setNewName(search);
    setSearch("");
  }

  return (
    <AppDialog title={title} onDismiss={onClose}>
      <OptionList
        {...choice}
        list={{ ...list, rows: list.rows?.filter(({ id }) => id !== exceptId) }}
        isSearching={search !== "" || list.filter !== ""}
        emptyHint={t(exceptId ? "categories.noOthers" : "categories.empty")}
        onSearch={setSearch}
        onChoose={choose}
      />
      <Problem message={failure} />
      <ButtonRow>
        <AppButton grow look="plain" label={t("common.cancel")} onPress={onClose} />
        {canCreate && <AppButton grow label={t("categories.create")} onPress={startCreating} />}
      </ButtonRow>
    </AppDialog>
  );
}
