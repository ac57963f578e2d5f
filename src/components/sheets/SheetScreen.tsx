import { useRef, useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { PasteGuard } from "@/src/components/ui/fields/PasteGuard";
import { SearchField } from "@/src/components/ui/fields/SearchField";
import { AwayWhileTyping } from "@/src/components/ui/screens/keyboard";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useSheetDraft } from "@/src/hooks/data/sheets";
import type { Sheet } from "@/src/types/sheet";
import { t } from "@/src/utils/i18n";
import { inBackground } from "@/src/utils/logger";

import { ScanMisses } from "./ScanMisses";
import { SheetBar } from "./SheetBar";
import { DiscardButton, SaveGuard } from "./SheetExits";
import { KINDS } from "./sheetKinds";
import { SheetList } from "./SheetList";

function titleOf({ kind, head: { contact } }: Sheet): string {
  return kind === "order" && contact
    ? t("orders.from", { name: contact.name })
    : t(`sheets.${kind}.title`);
}

/** The one sheet. Only the small parts that read the draft are drawn again while typing. */
export function SheetScreen({ opened }: { opened: Sheet }): ReactElement {
  const draft = useSheetDraft(opened);
  const { Picker, Action } = KINDS[draft.kind];
  const [search, setSearch] = useState("");
  const searchBox = useRef<{ focus(): void }>(null);

  /** After the last result comes the next search, which then takes no tap. */
  function goPastEnd(): void {
    if (!search) return Keyboard.dismiss();
    setSearch("");
    searchBox.current?.focus();
  }

  return (
    <Screen
      title={titleOf(opened)}
      actions={
        <>
          <DiscardButton draft={draft} />
          {Action && <Action draft={draft} />}
        </>
      }
      controls={
        <>
          {Picker && (
            <AwayWhileTyping>
              <Picker draft={draft} />
            </AwayWhileTyping>
          )}
          <SearchField
            ref={searchBox}
            hint={t("sheets.searchHint")}
            search={search}
            onSearch={setSearch}
            onScan={(code) => inBackground("task", draft.scan(code))}
          />
          <ScanMisses draft={draft} />
        </>
      }
    >
      <PasteGuard>
        <SheetList
          draft={draft}
          search={search}
          onClearSearch={() => setSearch("")}
          onEnd={goPastEnd}
        />
      </PasteGuard>
      <SheetBar draft={draft} />
      <SaveGuard draft={draft} />
    </Screen>
  );
}
