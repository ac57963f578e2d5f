import type { ReactElement } from "react";
import { View } from "react-native";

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

function ContactFacts({ contact }: { contact: Contact }): ReactElement {
  const { phone, email } = contact;
  const [dialer, mail] = [useDialer(), useMail()];
  const none = t("common.none");
  return (
    <View className="gap-2">
      <DetailPanel
        facts={[
          longName(contact.name),
          [t("contacts.company"), contact.company ?? none],
          [t("contacts.phone"), phone ?? none],
          [t("contacts.email"), email ?? none],
          [t("contacts.address"), contact.address],
          [t("contacts.notes"), contact.notes],
        ]}
      />
      <ButtonRow>
        {phone !== null && (
          <AppButton grow label={t("contacts.call")} onPress={() => dialer.run(phone)} />
        )}
        {email !== null && (
          <AppButton
            grow
            label={t("contacts.email")}
            onPress={() => mail.run({ address: email })}
          />
        )}
      </ButtonRow>
    </View>
  );
}

export function ContactDetail({ contact }: { contact: Contact }): ReactElement {
  const { id, name, productCount: count } = contact;
  const isSupplier = contact.kind === "supplier";
  const actions = (
    <RecordActions
      name={name}
      consequence={isSupplier ? t("contacts.linked", { count }) : t("contacts.deleteMessage")}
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
