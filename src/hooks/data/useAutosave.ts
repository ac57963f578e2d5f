import { useEffect } from "react";
import { AppState } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import type { StoreApi } from "zustand/vanilla";

import { showToast } from "@/src/stores/toast";
import { inBackground } from "@/src/utils/logger";

// These leave the write itself time to finish within 250 ms of a pause, and within each second.
const PAUSE_MS = 120;
const LONGEST_WAIT_MS = 700;
const RETRY_MS = 2000;

interface SaveState {
  /** Rises with every edit. */
  edits: number;
  /** Why the last write failed, until one succeeds. */
  failure: string | null;
}

/** Work in progress that knows what to write. Both methods resolve to whether all is stored. */
interface Draft {
  state: Pick<StoreApi<SaveState>, "getState" | "subscribe">;
  flush(): Promise<boolean>;
  /** The last write, once the screen has gone. */
  finish(): Promise<boolean>;
}

/** A screen can go without asking (a swipe that beat its guard, a crash), so this outlives it. */
async function finishInBackground(draft: Draft, isFirstTry = true): Promise<void> {
  if (await draft.finish()) return;
  if (isFirstTry) showToast(draft.state.getState().failure ?? "");
  setTimeout(() => inBackground("task", finishInBackground(draft, false)), RETRY_MS);
}

/** Saves after a pause, during typing, on leaving the foreground or the screen, and after a failure. */
export function useAutosave(draft: Draft): void {
  const afterPause = useDebouncedCallback((act: () => void) => act(), PAUSE_MS, {
    maxWait: LONGEST_WAIT_MS,
  });

  useEffect(() => {
    const flush = (): void => inBackground("task", draft.flush());
    let retry: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = draft.state.subscribe((now, before) => {
      clearTimeout(retry);
      if (now.failure) retry = setTimeout(flush, RETRY_MS);
      if (now.edits === before.edits) return;
      // Android stops timers in the background, so nothing may be left waiting for one there.
      if (AppState.currentState === "background") flush();
      else afterPause(flush);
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
}
