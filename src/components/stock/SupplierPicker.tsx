import type { ReactElement } from "react";

import { ContactPicker, type ContactPickerProps } from "@/src/components/contacts/ContactPicker";

export function SupplierPicker(props: Omit<ContactPickerProps, "kind">): ReactElement {
  return <ContactPicker kind="supplier" {...props} />;
}
