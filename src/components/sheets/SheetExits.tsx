import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { DiscardDialog } from "@/src/components/ui/dialogs/DiscardDialog";
import { useSheetDiscard, type DraftProps } from "@/src/hooks/data/sheets";
import { useLeave } from "@/src/hooks/ui/navigation";
import { useExitGuard, type Exit } from "@/src/hooks/ui/useExitGuard";
import { t } from "@/src/utils/i18n";
import { inBackground } from "@/src/utils/logger";

export function DiscardButton({ draft }: DraftProps): ReactElement | null {
  const isNew = useStore(draft.state, ({ status, filled }) => status === "new" && filled === 0);
  const [linesAtStake, setLinesAtStake] = useState<number | null>(null);
  const discarding = useSheetDiscard(draft);
  const leave = useLeave();

  function ask(): void {
    Keyboard.dismiss();
    discarding.reset();
    setLinesAtStake(draft.state.getState().filled);
  }

  function finish(): void {
    setLinesAtStake(null);
    leave();
  }

  if (isNew) return null;
  return (
    <>
      <GlyphButton glyph="trash-can-outline" label={t("common.discard")} onPress={ask} />
      {linesAtStake !== null && (
        <ConfirmDialog
          title={t("sheets.discardTitle")}
          message={t("sheets.discardMessage", { count: linesAtStake })}
          confirmLabel={t("common.discard")}
          write={discarding}
          onConfirm={() => discarding.run(undefined, finish)}
          onCancel={() => setLinesAtStake(null)}
        />
      )}
    </>
  );
}

/** Holds every way out until the sheet is stored, and asks if it cannot be. */
export function SaveGuard({ draft }: DraftProps): ReactElement | null {
  const isSaving = useStore(draft.state, ({ status }) => status === "saving");
  const [held, setHeld] = useState<Exit | null>(null);
  const guard = useExitGuard(isSaving, (way, go) => {
    const leaving = draft.flush().then((isStored) => (isStored ? go(way) : setHeld(way)));
    inBackground("task", leaving);
  });

  if (!held || guard.isLeaving) return null;
  return (
    <DiscardDialog
      onConfirm={() => {
        draft.abandon();
        guard.go(held);
      }}
      onCancel={() => setHeld(null)}
    />
  );
}
