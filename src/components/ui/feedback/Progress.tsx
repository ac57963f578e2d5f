import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { AppText } from "@/src/components/ui/text/AppText";

/** For work that can pass half a second. Without a `share` from 0 to 1, the bar just keeps moving. */
export function Progress({ label, share }: { label: string; share?: number }): ReactElement {
  return (
    <View className="gap-2 self-stretch py-2">
      <AppText aria-hidden size="caption" weight="medium" tone="quiet">
        {label}
      </AppText>
      {/* In a browser, Paper's bar takes all of its parent's height. */}
      <View className="h-1.5">
        <ProgressBar
          accessibilityLabel={label}
          indeterminate={share === undefined}
          progress={share}
          style={styles.track}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
});
