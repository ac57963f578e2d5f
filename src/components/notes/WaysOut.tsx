import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import type { NoteDraft } from "@/src/hooks/data/notes";
import { useLeave } from "@/src/hooks/ui/navigation";
import { useExitGuard, type Exit } from "@/src/hooks/ui/useExitGuard";
import { t } from "@/src/utils/i18n";
import { inBackground } from "@/src/utils/logger";

import { UnfitDialog, UnsavedDialog } from "./LeavingDialogs";

/** The Delete button, and the guard that holds every other way out until the text is safe. */
export function WaysOut({ draft }: { draft: NoteDraft }): ReactElement {
  const status = useStore(draft.state, (state) => state.status);
  const isStuck = status === "unfit" || status === "failed";
  const [held, setHeld] = useState<Exit | null>(null);
  const { isLeaving, go } = useExitGuard(isStuck || status === "saving", (way) => setHeld(way));
  const leave = useLeave();
  const stay = (): void => setHeld(null);

  const finishAndGo = useEffectEvent(async (way: Exit): Promise<void> => {
    if (await draft.finish()) go(way);
  });
  // A held way goes on as soon as nothing is in it, whoever cleared it: a dialog or a retry.
  useEffect(() => {
    if (held && !isStuck) inBackground("task", finishAndGo(held));
  }, [held, isStuck]);

  async function deleteAndGo(): Promise<void> {
    if (await draft.delete()) go({ repeat: leave });
  }

  function abandonAndGo(way: Exit): void {
    draft.abandon();
    go(way);
  }

  const asking = isLeaving ? null : held;
  return (
    <>
      <GlyphButton glyph="trash-can-outline" label={t("common.delete")} onPress={deleteAndGo} />
      {asking && status === "unfit" && <UnfitDialog draft={draft} onStay={stay} />}
      {asking && status === "failed" && (
        <UnsavedDialog onRetry={draft.flush} onStay={stay} onDiscard={() => abandonAndGo(asking)} />
      )}
    </>
  );
}
