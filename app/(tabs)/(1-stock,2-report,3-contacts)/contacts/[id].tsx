import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ContactDetail } from "@/src/components/contacts/ContactDetail";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { useContact } from "@/src/hooks/data/contacts";
import { t } from "@/src/utils/i18n";

export default function ShowContact(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useContact(id)} missing={t("missing.contact")}>
      {(contact) => <ContactDetail contact={contact} />}
    </Loaded>
  );
}
