import type { ReactElement } from "react";

import { EmptyState, NoMatches } from "@/src/components/ui/feedback/EmptyState";
import { PagedList } from "@/src/components/ui/lists/PagedList";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { useContactList } from "@/src/hooks/data/contacts";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { SavedRecord } from "@/src/stores/justSaved";
import type { ContactFilter } from "@/src/types/contact";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";

interface ContactListProps {
  filter: ContactFilter;
  onSavedHidden(saved: SavedRecord): void;
}

export function ContactList({ filter, onSavedHidden }: ContactListProps): ReactElement {
  const list = useContactList(filter);
  const open = useOpen();
  const { kind, search } = list.filter;
  const empty = search ? (
    <NoMatches />
  ) : (
    <EmptyState
      glyph="account-group"
      title={t(`contacts.${kind}.empty`)}
      hint={t("common.addFirst")}
    />
  );
  return (
    <PagedList
      showsSaved
      list={list}
      empty={empty}
      onSavedHidden={onSavedHidden}
      renderItem={({ item: { id, name, company, phone } }) => (
        <RowCard
          title={name}
          detail={dotted(company, phone)}
          onPress={() => open(`/contacts/${id}`)}
        />
      )}
    />
  );
}
