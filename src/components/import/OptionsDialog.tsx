import { useState, type ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppDialog } from "@/src/components/ui/dialogs/AppDialog";
import { OptionList, type Choice, type Option } from "@/src/components/ui/lists/OptionList";
import { t } from "@/src/utils/i18n";
import { searchText, searchWords } from "@/src/utils/search";

import { fixedRows } from "./fixedRows";

interface OptionsDialogProps extends Choice {
  title: string;
  options: Option[];
  onClose(): void;
}

/** A picker for a file's columns or sheets. */
export function OptionsDialog({
  title,
  options,
  onChoose,
  onClose,
  ...choice
}: OptionsDialogProps): ReactElement {
  const [search, setSearch] = useState("");
  const words = searchWords(search);
  const found = options.filter(({ name }) =>
    words.every((word) => searchText(name).includes(word)),
  );
  return (
    <AppDialog title={title} onDismiss={onClose}>
      <OptionList
        {...choice}
        list={fixedRows(found, search)}
        isSearching={search !== ""}
        onSearch={setSearch}
        emptyHint={t("import.refusal.empty")}
        onChoose={(option) => {
          onClose();
          onChoose(option);
        }}
      />
      <AppButton look="plain" label={t("common.cancel")} onPress={onClose} />
    </AppDialog>
  );
}
