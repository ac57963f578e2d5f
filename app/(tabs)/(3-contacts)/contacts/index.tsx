import { useState, type ReactElement } from "react";

import { ContactList } from "@/src/components/contacts/ContactList";
import { SearchField } from "@/src/components/ui/fields/SearchField";
import { Segments } from "@/src/components/ui/fields/Segments";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useOpen } from "@/src/hooks/ui/navigation";
import { CONTACT_KINDS, type ContactKind } from "@/src/types/contact";
import { t } from "@/src/utils/i18n";

export default function ContactsTab(): ReactElement {
  const [kind, setKind] = useState<ContactKind>("supplier");
  const [search, setSearch] = useState("");
  const open = useOpen();
  return (
    <Screen
      isTabRoot
      title={t("tabs.contacts")}
      controls={
        <>
          <SearchField hint={t("contacts.searchHint")} search={search} onSearch={setSearch} />
          <Segments
            values={CONTACT_KINDS}
            labelOf={(value) => t(`contacts.${value}.plural`)}
            selected={kind}
            onSelect={setKind}
          />
        </>
      }
      add={{ label: t("contacts.add"), onPress: () => open(`/contact-form?kind=${kind}`) }}
    >
      <ContactList
        filter={{ kind, search }}
        onSavedHidden={(saved) => {
          setKind(saved.kind as ContactKind);
          setSearch("");
        }}
      />
    </Screen>
  );
}
