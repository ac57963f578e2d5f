import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

/** A fact without a value is left out. */
export type Fact = [label: string, value: string | null];

export function DetailPanel({ facts }: { facts: Fact[] }): ReactElement {
  const known = facts.filter(([, value]) => value !== null);
  return (
    <View className="gap-2 rounded-control bg-panel px-4 py-3">
      {known.map(([label, value]) => (
        <View key={label} className="flex-row flex-wrap justify-between gap-x-4">
          <AppText tone="quiet">{label}</AppText>
          <AppText selectable weight="medium" className="shrink">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
