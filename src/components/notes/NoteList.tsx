import { useState, type ReactElement } from "react";

import { MenuDialog } from "@/src/components/ui/dialogs/MenuDialog";
import { EmptyState, NoMatches } from "@/src/components/ui/feedback/EmptyState";
import { PagedList } from "@/src/components/ui/lists/PagedList";
import { useNoteList } from "@/src/hooks/data/notes";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { NoteFilter, NoteSummary } from "@/src/types/note";
import { t } from "@/src/utils/i18n";
import { searchWords } from "@/src/utils/search";

import { NoteRow, useNoteActions } from "./NoteRow";
import { SearchProgress } from "./SearchProgress";
import { SwipeArea } from "./swipe";

function NoNotes({ pinnedOnly, search }: NoteFilter): ReactElement {
  if (search) return <NoMatches />;
  if (pinnedOnly)
    return (
      <EmptyState glyph="pin-outline" title={t("notes.noPinned")} hint={t("notes.noPinnedHint")} />
    );
  return (
    <EmptyState glyph="note-text-outline" title={t("notes.empty")} hint={t("notes.emptyHint")} />
  );
}

interface NoteListProps {
  filter: NoteFilter;
  onSavedHidden(): void;
}

export function NoteList({ filter, onSavedHidden }: NoteListProps): ReactElement {
  const list = useNoteList(filter);
  const open = useOpen();
  const actionsFor = useNoteActions();
  const [inMenu, showMenu] = useState<NoteSummary | null>(null);
  const { search } = list.filter;
  const words = searchWords(search);
  const openNote = (id: string): void =>
    open({ pathname: "/note/[id]", params: search ? { id, search } : { id } });
  return (
    <SwipeArea>
      <PagedList
        showsSaved
        list={list}
        onSavedHidden={onSavedHidden}
        renderItem={({ item }) => (
          <NoteRow
            note={item}
            words={words}
            actionsFor={actionsFor}
            onOpen={openNote}
            onMenu={showMenu}
          />
        )}
        empty={<NoNotes {...list.filter} />}
      />
      <SearchProgress isReading={filter.search !== "" && !list.isCurrent && !list.error} />
      {inMenu && (
        <MenuDialog
          title={inMenu.heading}
          actions={actionsFor(inMenu)}
          onClose={() => showMenu(null)}
        />
      )}
    </SwipeArea>
  );
}
