import type { ReactElement } from "react";

import { useHasDeletedNotes } from "@/src/hooks/data/deletedNotes";
import { t } from "@/src/utils/i18n";

import { TextButton } from "./TextButton";

/** The way into Recently deleted, while there is something in it. */
export function DeletedNotesButton({ onPress }: { onPress(): void }): ReactElement | null {
  if (!useHasDeletedNotes()) return null;
  return (
    <TextButton
      glyph="delete-restore"
      tone="quiet"
      label={t("deletedNotes.title")}
      onPress={onPress}
    />
  );
}
