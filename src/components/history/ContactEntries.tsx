import type { ReactElement } from "react";
import { View } from "react-native";

import { Heading } from "@/src/components/ui/text/Heading";
import { useEntryList } from "@/src/hooks/data/entries";
import { useOpen } from "@/src/hooks/ui/navigation";
import { useToday } from "@/src/hooks/ui/useToday";
import { formatMoment } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";

import { EntryRow } from "./EntryRow";
import { HistoryLink } from "./HistoryLink";

const ENTRIES_SHOWN = 3;

/** A contact's latest entries, and the way to all of them. */
export function ContactEntries({ contactId }: { contactId: string }): ReactElement | null {
  const { rows = [] } = useEntryList({ search: "", contactId });
  const open = useOpen();
  const today = useToday();
  if (rows.length === 0) return null;
  return (
    <View className="gap-2">
      <Heading>{t("history.latest")}</Heading>
      <View>
        {rows.slice(0, ENTRIES_SHOWN).map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            when={formatMoment(entry.createdAt, today)}
            open={open}
          />
        ))}
        <HistoryLink detail={t("history.ofContact")} params={{ contactId }} />
      </View>
    </View>
  );
}
