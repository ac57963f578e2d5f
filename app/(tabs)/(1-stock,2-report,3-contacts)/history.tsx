import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { EntryList } from "@/src/components/history/EntryList";
import { KindFilter } from "@/src/components/history/KindFilter";
import { SearchField } from "@/src/components/ui/fields/SearchField";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useSubjectName } from "@/src/hooks/data/entries";
import type { HistorySubject, MovementKind } from "@/src/types/ledger";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";

/** The entries of the whole shop, of one product or of one contact. */
export default function History(): ReactElement {
  const { productId, contactId } = useLocalSearchParams<HistorySubject>();
  const name = useSubjectName({ productId, contactId }).data;
  const [search, setSearch] = useState("");
  const [kind, setKind] = useState<MovementKind>();
  return (
    <Screen
      title={dotted(t("history.title"), name)}
      controls={
        <>
          <SearchField hint={t("history.searchHint")} onSearch={setSearch} />
          <KindFilter kind={kind} onChoose={setKind} />
        </>
      }
    >
      <EntryList filter={{ search, kind, productId, contactId }} />
    </Screen>
  );
}
