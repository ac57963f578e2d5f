import { useLayoutEffect, type ReactElement } from "react";

import { DeletedNoteList } from "@/src/components/notes/DeletedNoteList";
import { Screen } from "@/src/components/ui/screens/Screen";
import { withdrawUndo } from "@/src/stores/toast";
import { t } from "@/src/utils/i18n";

export default function DeletedNotes(): ReactElement {
  // Here each note has its own Restore, and may be gone for good before Undo is tapped.
  useLayoutEffect(withdrawUndo, []);
  return (
    <Screen title={t("deletedNotes.title")}>
      <DeletedNoteList />
    </Screen>
  );
}
