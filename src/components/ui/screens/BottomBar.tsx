import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OnKeyboard } from "./keyboard";

/** Holds the main button of a screen that has no tab bar, and rides on the keyboard. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <OnKeyboard>
      <View
        className="gap-2 border-t border-edge bg-canvas px-4 pt-3"
        style={{ paddingBottom: bottom + 12 }}
      >
        {children}
      </View>
    </OnKeyboard>
  );
}
