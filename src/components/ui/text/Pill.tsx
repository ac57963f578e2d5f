import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

const TINTS = { caution: "bg-caution-pill", danger: "bg-accent-tint", quiet: "bg-panel" };

export function Pill({
  tone,
  children,
}: {
  tone: keyof typeof TINTS;
  children: string;
}): ReactElement {
  return (
    <View className={`rounded-full px-2 py-0.5 ${TINTS[tone]}`}>
      <AppText size="small" weight="semibold" tone={tone}>
        {children}
      </AppText>
    </View>
  );
}
