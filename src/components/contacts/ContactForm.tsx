import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";

import { Segments } from "@/src/components/ui/fields/Segments";
import { TextField } from "@/src/components/ui/fields/TextField";
import { FormScreen } from "@/src/components/ui/screens/FormScreen";
import { AppText } from "@/src/components/ui/text/AppText";
import { useContactSave } from "@/src/hooks/data/contacts";
import { CONTACT_KINDS, type Contact, type ContactKind } from "@/src/types/contact";
import { t } from "@/src/utils/i18n";
import { contactSchema, kindChangeProblem } from "@/src/validations/contact";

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
      kind,
      name: contact?.name ?? "",
      company: contact?.company ?? "",
      phone: contact?.phone ?? "",
      email: contact?.email ?? "",
      address: contact?.address ?? "",
      notes: contact?.notes ?? "",
    },
  });
  const { control } = form;
  const { field: kindField } = useController({ control, name: "kind" });
  const kindProblem = contact ? kindChangeProblem(contact) : null;
  return (
    <FormScreen
      title={t(`contacts.${kind}.${contact ? "editTitle" : "newTitle"}`)}
      form={form}
      write={useContactSave(kind, contact?.id)}
      inputOf={(all, edited) => (contact ? edited : all)}
    >
      {contact && kindProblem === null && (
        <Segments
          values={CONTACT_KINDS}
          labelOf={(value) => t(`contacts.${value}.singular`)}
          selected={kindField.value}
          onSelect={kindField.onChange}
        />
      )}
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
      {kindProblem !== null && (
        <AppText size="caption" tone="quiet">
          {kindProblem}
        </AppText>
      )}
    </FormScreen>
  );
}
