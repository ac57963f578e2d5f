import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { useLocked } from "@/src/hooks/ui/useLocked";
import type { MovementKind } from "@/src/types/ledger";
import { t } from "@/src/utils/i18n";

interface KindChipsProps<Kind> {
  kinds: readonly Kind[];
  chosen: Kind;
  onChoose(kind: Kind): void;
}

export function KindChips<Kind extends MovementKind | "all">({
  kinds,
  chosen,
  onChoose,
}: KindChipsProps<Kind>): ReactElement {
  const isLocked = useLocked();
  return (
    <View className="flex-row flex-wrap gap-2">
      {kinds.map((kind) => {
        const isChosen = kind === chosen;
        return (
          <Pressable
            key={kind}
            role="button"
            // A phone follows the first of these, and a browser the second.
            accessibilityState={{ selected: isChosen }}
            aria-pressed={isChosen}
            disabled={isLocked}
            onPress={() => onChoose(kind)}
            className={`min-h-target justify-center rounded-full px-4 active:opacity-60 ${isChosen ? "bg-accent-tint" : "bg-panel"}`}
          >
            <AppText
              size="caption"
              weight={isChosen ? "semibold" : "medium"}
              tone={isChosen ? "danger" : "ink"}
            >
              {t(`kinds.${kind as MovementKind | "all"}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
