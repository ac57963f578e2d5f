import { useEffect } from "react";
import { usePanGesture } from "react-native-gesture-handler";

import { movementSchema } from "@/src/validations/movement";

const PAUSE_MS = 150;
// Metro evaluates a module when one of its exports is first read. These take the longest.
const SLOW_TO_LOAD = [() => movementSchema, () => usePanGesture];

/** Loading them just after the start takes over a tenth off the first sale and the opening of Notes. */
export function useWarmUp(hasStarted: boolean): void {
  useEffect(() => {
    if (!hasStarted) return;
    const timers = SLOW_TO_LOAD.map((load, index) => setTimeout(load, PAUSE_MS * (index + 1)));
    return () => timers.forEach(clearTimeout);
  }, [hasStarted]);
}
