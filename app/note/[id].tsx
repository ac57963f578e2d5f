import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NoteEditor } from "@/src/components/notes/NoteEditor";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { useNote } from "@/src/hooks/data/notes";
import { t } from "@/src/utils/i18n";

export default function EditNote(): ReactElement {
  const { id, new: isNew } = useLocalSearchParams<{ id: string; new?: string }>();
  const query = useNote(id);
  if (isNew && query.data === null) return <NoteEditor key={id} id={id} opened={null} />;
  return (
    <Loaded query={query} missing={t("missing.note")}>
      {(note) => <NoteEditor key={id} id={id} opened={note} />}
    </Loaded>
  );
}
