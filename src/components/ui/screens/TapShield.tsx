import { useState, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";

// Too soon for anyone to have aimed at what has just appeared.
const SHIELD_MS = 250;
let raisedAt = -Infinity;

const isRecent = (time: number): boolean => performance.now() - time < SHIELD_MS;

/** Call when what lies under the finger may have changed: a screen, a dialog, a row or a toast. */
export function raiseTapShield(): void {
  raisedAt = performance.now();
}

/** Keeps the second half of a double tap from landing on whatever the first half put there. */
export function TapShield({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={() => isRecent(raisedAt)}>
      {children}
    </View>
  );
}

/** The same for one control that has just appeared, while quick taps elsewhere still count. */
export function ArrivalShield({ children }: PropsWithChildren): ReactElement {
  const [arrivedAt] = useState(() => performance.now());
  return <View onStartShouldSetResponderCapture={() => isRecent(arrivedAt)}>{children}</View>;
}
