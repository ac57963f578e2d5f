import { useLocalSearchParams } from "expo-router";
import { useLayoutEffect, type ReactElement } from "react";

import { NoteEditor } from "@/src/components/notes/NoteEditor";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { useNote } from "@/src/hooks/data/notes";
import { withdrawUndo } from "@/src/stores/toast";
import { t } from "@/src/utils/i18n";

export default function EditNote(): ReactElement {
  const params = useLocalSearchParams<{ id: string; new?: string; search?: string }>();
  const query = useNote(params.id, params.new !== undefined);
  // Over an editor, Undo would seem to be about the typing.
  useLayoutEffect(withdrawUndo, []);
  return (
    <Loaded query={query} missing={t("missing.note")}>
      {(note) => <NoteEditor key={note.id} opened={note} search={params.search ?? ""} />}
    </Loaded>
  );
}
