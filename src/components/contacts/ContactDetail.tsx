import type { ReactElement } from "react";
import { View } from "react-native";

import { ContactEntries } from "@/src/components/history/ContactEntries";
import { ProductList } from "@/src/components/stock/ProductList";
import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { DetailPanel, longName } from "@/src/components/ui/cards/DetailPanel";
import { ButtonRow } from "@/src/components/ui/dialogs/AppDialog";
import { RecordActions } from "@/src/components/ui/screens/RecordActions";
import { Screen } from "@/src/components/ui/screens/Screen";
import { ScrollingPage } from "@/src/components/ui/screens/ScrollingPage";
import { AppText } from "@/src/components/ui/text/AppText";
import { Heading } from "@/src/components/ui/text/Heading";
import { useContactDeletion } from "@/src/hooks/data/contacts";
import { useDialer, useMail } from "@/src/hooks/data/handOff";
import type { Contact } from "@/src/types/contact";
import { t } from "@/src/utils/i18n";

function ReachButtons({ phone, email }: Pick<Contact, "phone" | "email">): ReactElement {
  const [dialer, mail] = [useDialer(), useMail()];
  if (phone === null && email === null) {
    return <AppText tone="quiet">{t("contacts.unreachable")}</AppText>;
  }
  return (
    <ButtonRow>
      {phone !== null && (
        <AppButton grow label={t("contacts.call")} onPress={() => dialer.run(phone)} />
      )}
      {email !== null && (
        <AppButton
          grow
          look={phone === null ? "primary" : "plain"}
          label={t("contacts.email")}
          onPress={() => mail.run(email)}
        />
      )}
    </ButtonRow>
  );
}

function ContactFacts({ contact }: { contact: Contact }): ReactElement {
  const { name, company, phone, email, address, notes } = contact;
  return (
    <View className="gap-2">
      <ReachButtons phone={phone} email={email} />
      <DetailPanel
        facts={[
          longName(name),
          [t("contacts.company"), company],
          [t("contacts.phone"), phone],
          [t("contacts.email"), email],
          [t("contacts.address"), address],
          [t("contacts.notes"), notes],
        ]}
      />
      <ContactEntries contactId={contact.id} />
    </View>
  );
}

function consequenceOf({ kind, productCount, openOrderCount: count }: Contact): string {
  if (kind === "customer") return t("contacts.deleteMessage");
  const ofOrders = count ? `\n\n${t("orders.ofDeletedSupplier", { count })}` : "";
  return t("contacts.linked", { count: productCount }) + ofOrders;
}

export function ContactDetail({ contact }: { contact: Contact }): ReactElement {
  const { id, name } = contact;
  const isSupplier = contact.kind === "supplier";
  const actions = (
    <RecordActions
      name={name}
      consequence={consequenceOf(contact)}
      deletedMessage={t("contacts.deleted")}
      form={`/contact-form/${id}`}
      deletion={useContactDeletion(id)}
    />
  );
  return (
    <Screen title={name} actions={actions}>
      {isSupplier ? (
        <ProductList
          filter={{ kind: "supplier", supplierId: id }}
          header={
            <View className="gap-2 pb-2">
              <ContactFacts contact={contact} />
              <Heading>{t("contacts.products")}</Heading>
            </View>
          }
          empty={<AppText tone="quiet">{t("contacts.noProducts")}</AppText>}
        />
      ) : (
        <ScrollingPage>
          <ContactFacts contact={contact} />
        </ScrollingPage>
      )}
    </Screen>
  );
}
