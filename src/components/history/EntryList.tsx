import type { ReactElement } from "react";
import { View } from "react-native";

import { EmptyState, NoMatches } from "@/src/components/ui/feedback/EmptyState";
import { PagedList } from "@/src/components/ui/lists/PagedList";
import { Heading } from "@/src/components/ui/text/Heading";
import { useEntryList } from "@/src/hooks/data/entries";
import { useOpen } from "@/src/hooks/ui/navigation";
import { useToday } from "@/src/hooks/ui/useToday";
import type { EntryFilter } from "@/src/types/ledger";
import { formatTime, nameDay } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";

import { EntryRow } from "./EntryRow";

function NoEntries({ search, kind }: EntryFilter): ReactElement {
  if (search) return <NoMatches />;
  const cause = kind ? "noneOfKind" : "none";
  return (
    <EmptyState glyph="history" title={t(`history.${cause}`)} hint={t(`history.${cause}Hint`)} />
  );
}

export function EntryList({ filter }: { filter: EntryFilter }): ReactElement {
  const list = useEntryList(filter);
  const open = useOpen();
  const today = useToday();
  return (
    <PagedList
      list={list}
      empty={<NoEntries {...list.filter} />}
      renderItem={({ item, index }) => {
        const day = nameDay(item.createdAt, today);
        const above = list.rows?.[index - 1];
        return (
          <>
            {(!above || nameDay(above.createdAt, today) !== day) && (
              <View className="px-1 pb-2">
                <Heading>{day}</Heading>
              </View>
            )}
            <EntryRow entry={item} when={formatTime(item.createdAt)} open={open} />
          </>
        );
      }}
    />
  );
}
