import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EntryDetail } from "@/src/components/history/EntryDetail";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { useEntry } from "@/src/hooks/data/entries";
import { t } from "@/src/utils/i18n";

export default function ShowEntry(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useEntry(id)} missing={t("entries.missing")}>
      {(entry) => <EntryDetail entry={entry} />}
    </Loaded>
  );
}
