import { useNavigation, usePreventRemove } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

export interface Exit {
  repeat(): void;
}

interface ExitGuard {
  isLeaving: boolean;
  /** Lowers the guard and takes this way out. Only the first call counts. */
  go(way: Exit): void;
}

/** While `isUp`, every way out of the screen is held, and handed to `onHeld`. */
export function useExitGuard(
  isUp: boolean,
  onHeld?: (way: Exit, go: ExitGuard["go"]) => void,
): ExitGuard {
  const [exit, setExit] = useState<Exit | null>(null);
  const go = (way: Exit): void => setExit((first) => first ?? way);
  const hold = useEffectEvent((way: Exit) => onHeld?.(way, go));
  const navigation = useNavigation();
  usePreventRemove(isUp && !exit);
  // The guard's own callback drops a way out if the guard falls before it has been reported.
  useEffect(
    () =>
      navigation.addListener("removePrevented", ({ data }) =>
        hold({ repeat: () => navigation.dispatch(data.action) }),
      ),
    [navigation],
  );
  // In an effect, so that the guard is down by the time the screen goes.
  useEffect(() => exit?.repeat(), [exit]);
  return { isLeaving: exit !== null, go };
}
