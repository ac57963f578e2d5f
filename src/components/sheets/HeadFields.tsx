import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ContactPicker } from "@/src/components/contacts/ContactPicker";
import { CategoryPicker } from "@/src/components/stock/CategoryPicker";
import { PickerField } from "@/src/components/ui/fields/PickerField";
import type { DraftProps } from "@/src/hooks/data/sheets";
import type { ContactKind } from "@/src/types/contact";
import { t } from "@/src/utils/i18n";

function ContactField({ draft, kind }: DraftProps & { kind: ContactKind }): ReactElement {
  const chosen = useStore(draft.state, ({ head }) => head.contact);
  return (
    <PickerField
      isInline
      label={t(`sheets.${kind}.label`)}
      chosen={chosen?.name ?? t("common.none")}
    >
      {(close) => (
        <ContactPicker
          kind={kind}
          chosenId={chosen?.id ?? null}
          onClose={close}
          onChoose={(contact) => {
            draft.changeHead({ contact });
            close();
          }}
        />
      )}
    </PickerField>
  );
}

export function CustomerField({ draft }: DraftProps): ReactElement {
  return <ContactField draft={draft} kind="customer" />;
}

export function SupplierField({ draft }: DraftProps): ReactElement {
  return <ContactField draft={draft} kind="supplier" />;
}

export function CategoryField({ draft }: DraftProps): ReactElement {
  const chosen = useStore(draft.state, ({ head }) => head.category);
  return (
    <PickerField
      isInline
      label={t("products.category")}
      chosen={chosen?.name ?? t("sheets.allProducts")}
    >
      {(close) => (
        <CategoryPicker
          chosenId={chosen?.id ?? null}
          noneLabel={t("sheets.allProducts")}
          onClose={close}
          onChoose={(choice) => {
            draft.changeHead({
              category: choice?.id ? { id: choice.id, name: choice.name } : null,
            });
            close();
          }}
        />
      )}
    </PickerField>
  );
}
