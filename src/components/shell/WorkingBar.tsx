import type { ReactElement } from "react";
import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsHeldUp } from "@/src/hooks/data/useIsHeldUp";

/** Lies over the top edge of any screen, so that no wait for the database goes without a sign. */
export function WorkingBar(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  if (!useIsHeldUp()) return null;
  return (
    <View
      aria-hidden
      testID="working"
      pointerEvents="none"
      className="absolute inset-x-0 h-1"
      style={{ top }}
    >
      <ProgressBar indeterminate />
    </View>
  );
}
