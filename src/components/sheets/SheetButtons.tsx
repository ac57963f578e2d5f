import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph } from "@/src/components/ui/text/Glyph";
import { useUnfinishedKinds } from "@/src/hooks/data/sheets";
import { useOpen } from "@/src/hooks/ui/navigation";
import { SHEET_KINDS, type SheetKind } from "@/src/types/sheet";
import { t } from "@/src/utils/i18n";

import { KINDS } from "./sheetKinds";

interface SheetButtonProps {
  kind: SheetKind;
  isUnfinished: boolean;
  onPress(): void;
}

function SheetButton({ kind, isUnfinished, onPress }: SheetButtonProps): ReactElement {
  const label = t(`sheets.${kind}.title`);
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityValue={isUnfinished ? { text: t("sheets.unfinished") } : undefined}
      onPress={onPress}
      className="min-w-[22%] grow items-center gap-0.5 rounded-control bg-panel px-1 py-2 active:bg-edge"
    >
      <Glyph name={KINDS[kind].glyph} />
      <AppText size="caption" weight="semibold">
        {label}
        {isUnfinished && (
          <AppText size="caption" weight="bold" tone="accent">
            {"\u00a0•"}
          </AppText>
        )}
      </AppText>
    </Pressable>
  );
}

/** Sell, Receive, Count and Order, once the shop has a product. */
export function SheetButtons(): ReactElement | null {
  const { data: unfinished } = useUnfinishedKinds();
  const open = useOpen();
  if (!unfinished) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {SHEET_KINDS.map((kind) => (
        <SheetButton
          key={kind}
          kind={kind}
          isUnfinished={unfinished.includes(kind)}
          onPress={() => open(kind === "order" ? "/orders" : `/sheet/${kind}`)}
        />
      ))}
    </View>
  );
}
