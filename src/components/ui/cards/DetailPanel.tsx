import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { t } from "@/src/utils/i18n";

/** A fact without a value is left out. */
type Fact = [label: string, value: string | null];

// A header has two lines, which on a small phone hold about this much.
const LONGEST_IN_HEADER = 24;

/** A record's name, where the header may have had to cut it short. */
export function longName(name: string): Fact {
  return [t("common.name"), name.length > LONGEST_IN_HEADER ? name : null];
}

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
