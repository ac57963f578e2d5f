import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ContactForm } from "@/src/components/contacts/ContactForm";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { useContactForForm } from "@/src/hooks/data/contacts";
import { t } from "@/src/utils/i18n";

export default function EditContact(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useContactForForm(id)} missing={t("missing.contact")}>
      {(contact) => <ContactForm kind={contact.kind} contact={contact} />}
    </Loaded>
  );
}
