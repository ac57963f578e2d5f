import { useState, type ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppDialog } from "@/src/components/ui/dialogs/AppDialog";
import { OptionList, type Choice } from "@/src/components/ui/lists/OptionList";
import { useContactList } from "@/src/hooks/data/contacts";
import { t } from "@/src/utils/i18n";

export function SupplierPicker({ onClose, ...choice }: Choice & { onClose(): void }): ReactElement {
  const [search, setSearch] = useState("");
  const list = useContactList({ kind: "supplier", search });
  return (
    <AppDialog title={t("products.chooseSupplier")} onDismiss={onClose}>
      <OptionList
        {...choice}
        list={list}
        noneLabel={t("common.none")}
        emptyHint={t("products.noSuppliers")}
        isSearching={search !== "" || list.filter.search !== ""}
        onSearch={setSearch}
      />
      <AppButton look="plain" label={t("common.cancel")} onPress={onClose} />
    </AppDialog>
  );
}
