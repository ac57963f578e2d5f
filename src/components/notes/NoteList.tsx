import { useCallback, useMemo, useState, type ReactElement } from "react";
import type { ListRenderItem } from "react-native";

import { MenuDialog } from "@/src/components/ui/dialogs/MenuDialog";
import { EmptyState, NoMatches } from "@/src/components/ui/feedback/EmptyState";
import { PagedList } from "@/src/components/ui/lists/PagedList";
import { useNoteList } from "@/src/hooks/data/notes";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { NoteFilter, NoteSummary } from "@/src/types/note";
import { t } from "@/src/utils/i18n";
import { searchWords } from "@/src/utils/search";

import { noteActions, NoteRow } from "./NoteRow";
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

export function NoteList({ filter }: { filter: NoteFilter }): ReactElement {
  const list = useNoteList(filter);
  const open = useOpen();
  const [inMenu, showMenu] = useState<NoteSummary | null>(null);
  const { search } = list.filter;
  const words = useMemo(() => searchWords(search), [search]);
  const openNote = useCallback((id: string) => open(`/note/${id}`), [open]);
  const renderItem = useCallback<ListRenderItem<NoteSummary>>(
    ({ item }) => <NoteRow note={item} words={words} onOpen={openNote} onMenu={showMenu} />,
    [words, openNote],
  );
  return (
    <SwipeArea>
      <PagedList list={list} renderItem={renderItem} empty={<NoNotes {...list.filter} />} />
      {inMenu && (
        <MenuDialog
          title={inMenu.heading}
          actions={noteActions(inMenu)}
          onClose={() => showMenu(null)}
        />
      )}
    </SwipeArea>
  );
}
