import { useState, type ReactElement } from "react";

import { DeletedNotesButton } from "@/src/components/notes/DeletedNotesButton";
import { NoteList } from "@/src/components/notes/NoteList";
import { SearchField } from "@/src/components/ui/fields/SearchField";
import { Segments } from "@/src/components/ui/fields/Segments";
import { Screen } from "@/src/components/ui/screens/Screen";
import { newNoteId } from "@/src/hooks/data/notes";
import { useOpen } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";

const VIEWS = ["all", "pinned"] as const;

export default function NotesTab(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>("all");
  const [search, setSearch] = useState("");
  const open = useOpen();
  return (
    <Screen
      isTabRoot
      title={t("tabs.notes")}
      actions={<DeletedNotesButton onPress={() => open("/deleted-notes")} />}
      controls={
        <>
          <SearchField hint={t("notes.searchHint")} search={search} onSearch={setSearch} />
          <Segments
            values={VIEWS}
            labelOf={(value) => t(`notes.${value}`)}
            selected={view}
            onSelect={setView}
          />
        </>
      }
      // The id is in the route from the start, so a remount reopens this note and makes no second one.
      add={{ label: t("notes.add"), onPress: () => open(`/note/${newNoteId()}?new=1`) }}
    >
      <NoteList
        filter={{ pinnedOnly: view === "pinned", search }}
        onSavedHidden={() => {
          setView("all");
          setSearch("");
        }}
      />
    </Screen>
  );
}
