import { useSyncExternalStore } from "react";
import { AppState, type NativeEventSubscription } from "react-native";

const CHECK_MS = 60_000;

const readers = new Set<() => void>();
let watch: { timer: ReturnType<typeof setInterval>; appState: NativeEventSubscription } | undefined;

function startOfToday(): number {
  return new Date().setHours(0, 0, 0, 0);
}

/** One timer serves every row that shows a date. */
function subscribe(reader: () => void): () => void {
  const tell = (): void => readers.forEach((each) => each());
  watch ??= {
    timer: setInterval(tell, CHECK_MS),
    appState: AppState.addEventListener("change", tell),
  };
  readers.add(reader);
  return () => {
    readers.delete(reader);
    if (readers.size > 0 || !watch) return;
    clearInterval(watch.timer);
    watch.appState.remove();
    watch = undefined;
  };
}

/** The last local midnight. It moves on, so an app left open overnight stops saying "Today". */
export function useToday(): number {
  return useSyncExternalStore(subscribe, startOfToday);
}
