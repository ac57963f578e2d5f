import { useState, type ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppDialog } from "@/src/components/ui/dialogs/AppDialog";
import { OptionList, type Choice } from "@/src/components/ui/lists/OptionList";
import { useContactList } from "@/src/hooks/data/contacts";
import type { ContactKind } from "@/src/types/contact";
import { t } from "@/src/utils/i18n";

export interface ContactPickerProps extends Choice {
  kind: ContactKind;
  onClose(): void;
}

export function ContactPicker({ kind, onClose, ...choice }: ContactPickerProps): ReactElement {
  const [search, setSearch] = useState("");
  const list = useContactList({ kind, search });
  return (
    <AppDialog title={t(`sheets.${kind}.choose`)} onDismiss={onClose}>
      <OptionList
        noneLabel={t("common.none")}
        {...choice}
        list={list}
        emptyHint={t(`sheets.${kind}.none`)}
        isSearching={search !== "" || list.filter.search !== ""}
        onSearch={setSearch}
      />
      <AppButton look="plain" label={t("common.cancel")} onPress={onClose} />
    </AppDialog>
  );
}
