import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { Problem } from "@/src/components/ui/feedback/Problem";
import type { DraftProps } from "@/src/hooks/data/sheets";
import { t } from "@/src/utils/i18n";

const MOST_SHOWN = 2;

export function ScanMisses({ draft }: DraftProps): ReactElement | null {
  const misses = useStore(draft.state, (state) => state.misses);
  if (misses.length === 0) return null;
  const count = Math.max(0, misses.length - MOST_SHOWN);
  return (
    <View className="flex-row items-center rounded-control bg-accent-tint pl-4">
      <View className="flex-1 py-2">
        {misses.slice(count).map(({ message }, index) => (
          <Problem key={count + index} message={message} />
        ))}
        {count > 0 && <Problem message={t("sheets.earlierMisses", { count })} />}
      </View>
      <GlyphButton glyph="close" label={t("sheets.dismiss")} onPress={draft.forgetMisses} />
    </View>
  );
}
