import { useNavigation, usePreventRemove } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import type { NoteDraft } from "@/src/hooks/data/notes";
import { useLeave } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";
import { inBackground } from "@/src/utils/logger";

import { UnfitDialog, UnsavedDialog } from "./LeavingDialogs";

interface Way {
  take(): void;
}

/** The Delete button, and the guard that holds every other way out until the text is safe. */
export function WaysOut({ draft }: { draft: NoteDraft }): ReactElement {
  const status = useStore(draft.state, (state) => state.status);
  const navigation = useNavigation();
  const leave = useLeave();
  const [held, setHeld] = useState<Way | null>(null);
  const [taken, setTaken] = useState<Way | null>(null);
  const isStuck = status === "unfit" || status === "failed";
  const stay = (): void => setHeld(null);

  usePreventRemove((isStuck || status === "saving") && !taken);
  // The guard's own callback drops a way out if the save ends between its being held and reported.
  useEffect(
    () =>
      navigation.addListener("removePrevented", ({ data }) =>
        setHeld({ take: () => navigation.dispatch(data.action) }),
      ),
    [navigation],
  );
  // A held way goes on as soon as nothing is in it, whoever cleared it: a dialog or a retry.
  useEffect(() => {
    if (!held || isStuck) return;
    const go = (isDone: boolean): void => setTaken((first) => first ?? (isDone ? held : null));
    inBackground("task", draft.finish().then(go));
  }, [draft, held, isStuck]);
  useEffect(() => taken?.take(), [taken]);

  async function deleteAndGo(): Promise<void> {
    if (await draft.delete()) setTaken((first) => first ?? { take: leave });
  }

  function abandonAndGo(): void {
    draft.abandon();
    setTaken(held);
  }

  const asking = held && !taken ? status : null;
  return (
    <>
      <GlyphButton glyph="trash-can-outline" label={t("common.delete")} onPress={deleteAndGo} />
      {asking === "unfit" && <UnfitDialog draft={draft} onStay={stay} />}
      {asking === "failed" && (
        <UnsavedDialog onRetry={draft.flush} onStay={stay} onDiscard={abandonAndGo} />
      )}
    </>
  );
}
