import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

// Too soon for anyone to have aimed at what has just appeared.
const SHIELD_MS = 250;
let raisedAt = -Infinity;

/** Call when a screen or dialog comes or goes. */
export function raiseTapShield(): void {
  raisedAt = performance.now();
}

/** Keeps the second half of a double tap from landing on whatever the first half opened. */
export function TapShield({ children }: PropsWithChildren): ReactElement {
  return (
    <View
      className="flex-1"
      onStartShouldSetResponderCapture={() => performance.now() - raisedAt < SHIELD_MS}
    >
      {children}
    </View>
  );
}
