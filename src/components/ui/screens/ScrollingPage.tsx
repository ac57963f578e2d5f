import { useScrollToTop } from "expo-router";
import { useRef, type ComponentRef, type PropsWithChildren, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { useBarClearance } from "@/src/hooks/ui/useBarClearance";

/** A tab screen's content, which scrolls clear of the tab bar. */
export function ScrollingPage({ children }: PropsWithChildren): ReactElement {
  const view = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(view);
  return (
    <ScrollView ref={view} keyboardShouldPersistTaps="handled">
      <View className="gap-2 px-3" style={{ paddingBottom: useBarClearance() }}>
        {children}
      </View>
    </ScrollView>
  );
}
