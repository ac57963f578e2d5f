import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import { createNoteDraft, type NoteDraft } from "@/src/services/noteDraft";
import { showToast } from "@/src/stores/toast";
import type { Note } from "@/src/types/note";
import { inBackground } from "@/src/utils/logger";

import { noteWriter } from "./notes";

export type { NoteDraft } from "@/src/services/noteDraft";

// These leave the write itself time to finish within 250 ms of a pause, and within each second.
const PAUSE_MS = 120;
const LONGEST_WAIT_MS = 700;
const RETRY_MS = 2000;

/** The editor can go without asking (a swipe that beat the guard, a crash), so this outlives it. */
async function finishInBackground(draft: NoteDraft, isFirstTry = true): Promise<void> {
  if (await draft.finish()) return;
  if (isFirstTry) showToast(draft.state.getState().failure ?? "");
  setTimeout(() => inBackground("task", finishInBackground(draft, false)), RETRY_MS);
}

/** Saves after a pause, during typing, on leaving the foreground, and again after a failure. */
export function useNoteDraft(id: string, opened: Note | null): NoteDraft {
  const [draft] = useState(() => createNoteDraft(id, opened, noteWriter));
  const afterPause = useDebouncedCallback((act: () => void) => act(), PAUSE_MS, {
    maxWait: LONGEST_WAIT_MS,
  });

  useEffect(() => {
    const flush = (): void => inBackground("task", draft.flush());
    let retry: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = draft.state.subscribe((now, before) => {
      const isEdit = now.title !== before.title || now.body !== before.body;
      // Android stops timers in the background, so nothing may be left waiting for one there.
      const isUrgent = isEdit
        ? AppState.currentState === "background"
        : now.pinned !== before.pinned;
      if (isUrgent) flush();
      else if (isEdit) afterPause(flush);
      clearTimeout(retry);
      if (now.failure) retry = setTimeout(flush, RETRY_MS);
    });
    const appState = AppState.addEventListener("change", (state) => {
      if (state !== "active") flush();
    });
    return () => {
      unsubscribe();
      appState.remove();
      clearTimeout(retry);
      inBackground("task", finishInBackground(draft));
    };
  }, [draft, afterPause]);

  return draft;
}
