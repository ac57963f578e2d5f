import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A page that takes the place of the whole app, with no header and no tab bar. */
export function LonePage({ children }: PropsWithChildren): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: top }}>
      <ScrollView contentContainerClassName="grow">
        <View
          className="w-full max-w-page grow gap-2 self-center px-3"
          style={{ paddingBottom: bottom + 12 }}
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
