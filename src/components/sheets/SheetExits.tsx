import { usePreventRemove } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { useSheetDiscard, type SheetDraft } from "@/src/hooks/data/sheets";
import { useLeave } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";
import { inBackground } from "@/src/utils/logger";

interface DraftProps {
  draft: SheetDraft;
}

interface Exit {
  repeat(): void;
}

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
  const [exit, setExit] = useState<Exit | null>(null);

  async function saveAndGo(way: Exit): Promise<void> {
    if (await draft.flush()) setExit((first) => first ?? way);
    else setHeld(way);
  }

  usePreventRemove(isSaving && !exit, (way) => inBackground("task", saveAndGo(way)));
  useEffect(() => exit?.repeat(), [exit]);

  if (!held || exit) return null;
  return (
    <ConfirmDialog
      title={t("common.discardTitle")}
      message={t("common.discardMessage")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      onConfirm={() => {
        draft.abandon();
        setExit(held);
      }}
      onCancel={() => setHeld(null)}
    />
  );
}
