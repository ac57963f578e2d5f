import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { TextField } from "@/src/components/ui/fields/TextField";
import { FormScreen } from "@/src/components/ui/screens/FormScreen";
import { useContactSave } from "@/src/hooks/data/contacts";
import type { Contact, ContactKind } from "@/src/types/contact";
import { t } from "@/src/utils/i18n";
import { contactSchema } from "@/src/validations/contact";

export function ContactForm({
  kind,
  contact,
}: {
  kind: ContactKind;
  contact?: Contact;
}): ReactElement {
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: {
      name: contact?.name ?? "",
      company: contact?.company ?? "",
      phone: contact?.phone ?? "",
      email: contact?.email ?? "",
      address: contact?.address ?? "",
      notes: contact?.notes ?? "",
    },
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(`contacts.${kind}.${contact ? "editTitle" : "newTitle"}`)}
      form={form}
      write={useContactSave(kind, contact?.id)}
      inputOf={(all, edited) => (contact ? edited : all)}
    >
      <TextField
        autoFocus={!contact}
        control={control}
        name="name"
        kind="name"
        label={t("common.name")}
      />
      <TextField
        optional
        control={control}
        name="company"
        kind="name"
        label={t("contacts.company")}
      />
      <TextField optional control={control} name="phone" kind="phone" label={t("contacts.phone")} />
      <TextField optional control={control} name="email" kind="email" label={t("contacts.email")} />
      <TextField
        optional
        control={control}
        name="address"
        kind="paragraph"
        label={t("contacts.address")}
      />
      <TextField
        optional
        control={control}
        name="notes"
        kind="paragraph"
        label={t("contacts.notes")}
      />
    </FormScreen>
  );
}
