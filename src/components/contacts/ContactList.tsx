import { useCallback, type ReactElement } from "react";
import type { ListRenderItem } from "react-native";

import { EmptyState, NoMatches } from "@/src/components/ui/feedback/EmptyState";
import { PagedList } from "@/src/components/ui/lists/PagedList";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { useContactList } from "@/src/hooks/data/contacts";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { ContactFilter, ContactSummary } from "@/src/types/contact";
import { t } from "@/src/utils/i18n";

export function ContactList({ filter }: { filter: ContactFilter }): ReactElement {
  const list = useContactList(filter);
  const open = useOpen();
  const renderItem = useCallback<ListRenderItem<ContactSummary>>(
    ({ item: { id, name, company, phone } }) => (
      <RowCard
        title={name}
        detail={[company, phone].filter(Boolean).join(" · ")}
        onPress={() => open(`/contacts/${id}`)}
      />
    ),
    [open],
  );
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
  return <PagedList list={list} renderItem={renderItem} empty={empty} />;
}
