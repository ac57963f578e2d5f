import type { ReactElement } from "react";
import { useStore } from "zustand";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { useTextShare } from "@/src/hooks/data/handOff";
import type { NoteDraft } from "@/src/hooks/data/notes";
import { t } from "@/src/utils/i18n";
import { isBlankNote, joinedText, leadingLines } from "@/src/utils/noteText";

import { SaveStatus } from "./EditorNotices";
import { PinButton } from "./PinButton";
import { WaysOut } from "./WaysOut";

/** The right side of the editor's header. */
export function EditorActions({ draft }: { draft: NoteDraft }): ReactElement {
  const pinned = useStore(draft.state, (state) => state.pinned);
  const hasText = useStore(draft.state, (state) => !isBlankNote(state.shown));
  const sharing = useTextShare();

  // What is shown and not what is stored, so that words which cannot be saved still have a way out.
  function share(): void {
    const { shown } = draft.state.getState();
    sharing.run({ subject: leadingLines(shown).heading, body: joinedText(shown) });
  }

  return (
    <>
      <SaveStatus draft={draft} />
      {hasText && <GlyphButton glyph="export-variant" label={t("notes.share")} onPress={share} />}
      <PinButton pinned={pinned} onPress={draft.togglePin} />
      <WaysOut draft={draft} />
    </>
  );
}
