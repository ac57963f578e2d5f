import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { DetailPanel } from "@/src/components/ui/cards/DetailPanel";
import { NoMatches } from "@/src/components/ui/feedback/EmptyState";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { SearchField } from "@/src/components/ui/fields/SearchField";
import { PagedList } from "@/src/components/ui/lists/PagedList";
import { Screen } from "@/src/components/ui/screens/Screen";
import { raiseTapShield } from "@/src/components/ui/screens/TapShield";
import { useEntryLines, useUndoEntry } from "@/src/hooks/data/entries";
import { useCurrency } from "@/src/hooks/data/settings";
import { useOpen } from "@/src/hooks/ui/navigation";
import { showToast } from "@/src/stores/toast";
import type { Entry } from "@/src/types/ledger";
import { formatDate, formatTime } from "@/src/utils/dates";
import { describeKinds, describeUnits } from "@/src/utils/entryText";
import { t } from "@/src/utils/i18n";
import { groupDigits } from "@/src/utils/money";
import { formatPastMoney } from "@/src/utils/pastMoney";

import { UndonePill } from "./changeLook";
import { LineRow } from "./LineRow";

const MOST_LINES_WITHOUT_SEARCH = 8;

function EntryFacts({ entry }: { entry: Entry }): ReactElement {
  const { createdAt, lineCount, valueMinor, placesMoved } = entry;
  const currency = useCurrency();
  const open = useOpen();
  return (
    <DetailPanel
      facts={[
        [t("entries.when"), `${formatDate(createdAt)}, ${formatTime(createdAt)}`],
        [
          t("entries.contact"),
          entry.contactName,
          { onPress: () => open(`/contacts/${entry.contactId}`) },
        ],
        [
          t(entry.kinds.includes("received") ? "entries.reference" : "movements.reason"),
          entry.reason,
        ],
        [t("report.products"), lineCount > 1 ? groupDigits(lineCount) : null],
        [t("report.units"), lineCount > 1 ? describeUnits(entry) : null],
        [
          t("report.value"),
          valueMinor === null ? null : formatPastMoney(valueMinor, placesMoved, currency),
        ],
      ]}
    />
  );
}

export function EntryDetail({ entry }: { entry: Entry }): ReactElement {
  const [search, setSearch] = useState("");
  const lines = useEntryLines({ entryId: entry.id, search });
  const undoing = useUndoEntry();
  const currency = useCurrency();
  const open = useOpen();

  function undo(): void {
    // The button goes, and a line takes its place.
    raiseTapShield();
    undoing.run(entry.id, () => showToast(t("entries.undoDone")));
  }

  return (
    <Screen
      title={describeKinds(entry.kinds, entry.undoDepth)}
      actions={<View className="pr-3">{entry.isUndone && <UndonePill />}</View>}
      controls={
        entry.lineCount > MOST_LINES_WITHOUT_SEARCH || search ? (
          <SearchField hint={t("entries.searchHint")} onSearch={setSearch} />
        ) : undefined
      }
    >
      <PagedList
        list={lines}
        header={
          lines.filter.search ? undefined : (
            <View className="gap-2 pb-2">
              <EntryFacts entry={entry} />
              {!entry.isUndone && (
                <>
                  <AppButton
                    look="danger"
                    label={t("common.undo")}
                    isBusy={undoing.isBusy}
                    onPress={undo}
                  />
                  <Failure error={undoing.error} />
                </>
              )}
            </View>
          )
        }
        empty={<NoMatches />}
        renderItem={({ item }) => (
          <LineRow line={item} entry={entry} currency={currency} open={open} />
        )}
      />
    </Screen>
  );
}
