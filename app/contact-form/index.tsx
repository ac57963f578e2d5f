import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ContactForm } from "@/src/components/contacts/ContactForm";

export default function NewContact(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <ContactForm kind={kind === "customer" ? "customer" : "supplier"} />;
}
