import { usePreventRemove } from "expo-router";
import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { useStore } from "zustand";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { AppDialog, ButtonRow, DialogBody } from "@/src/components/ui/dialogs/AppDialog";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { Screen } from "@/src/components/ui/screens/Screen";
import { AppText } from "@/src/components/ui/text/AppText";
import type { NoteDraft } from "@/src/hooks/data/useNoteDraft";
import { useLeave } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";
import { inBackground } from "@/src/utils/logger";

import { SaveStatus } from "./EditorNotices";
import { PinButton } from "./PinButton";

interface Exit {
  repeat(): void;
}

/** The editor's header, and the guard that holds every way out until the text is safe. */
export function EditorScreen({
  draft,
  children,
}: PropsWithChildren<{ draft: NoteDraft }>): ReactElement {
  const pinned = useStore(draft.state, (state) => state.pinned);
  const isSettled = useStore(
    draft.state,
    ({ status, updatedAt }) => status === "saved" || (status === "blank" && !updatedAt),
  );
  const leave = useLeave();
  const [held, setHeld] = useState<{ reason: "unfit" | "failed"; way: Exit } | null>(null);
  const [exit, setExit] = useState<Exit | null>(null);
  const go = (way: Exit): void => setExit((first) => first ?? way);
  const stay = (): void => setHeld(null);

  async function finishAndGo(way: Exit): Promise<void> {
    if (await draft.finish()) go(way);
    else setHeld({ reason: "failed", way });
  }

  async function deleteAndGo(): Promise<void> {
    if (await draft.delete()) go({ repeat: leave });
  }

  function abandonAndGo(way: Exit): void {
    draft.abandon();
    go(way);
  }

  usePreventRemove(!isSettled && !exit, (way) => {
    if (draft.state.getState().status === "unfit") setHeld({ reason: "unfit", way });
    else inBackground("task", finishAndGo(way));
  });
  useEffect(() => exit?.repeat(), [exit]);

  const asking = exit ? null : held;
  return (
    <Screen
      actions={
        <>
          <SaveStatus draft={draft} />
          <PinButton pinned={pinned} onPress={draft.togglePin} />
          <GlyphButton glyph="trash-can-outline" label={t("common.delete")} onPress={deleteAndGo} />
        </>
      }
    >
      {children}
      {asking?.reason === "unfit" && (
        <ConfirmDialog
          title={t("notes.unfitTitle")}
          message={t("notes.unfitMessage")}
          confirmLabel={t("common.discard")}
          cancelLabel={t("common.keepEditing")}
          onConfirm={() => finishAndGo(asking.way)}
          onCancel={stay}
        />
      )}
      {asking?.reason === "failed" && (
        <AppDialog title={t("notes.failedTitle")} onDismiss={stay}>
          <DialogBody>
            <AppText tone="quiet">{t("notes.failedMessage")}</AppText>
            <AppButton label={t("common.retry")} onPress={() => finishAndGo(asking.way)} />
            <ButtonRow>
              <AppButton grow look="plain" label={t("common.keepEditing")} onPress={stay} />
              <AppButton
                grow
                look="danger"
                label={t("common.discard")}
                onPress={() => abandonAndGo(asking.way)}
              />
            </ButtonRow>
          </DialogBody>
        </AppDialog>
      )}
    </Screen>
  );
}
