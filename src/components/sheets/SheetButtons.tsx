import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph } from "@/src/components/ui/text/Glyph";
import { useUnfinishedKinds } from "@/src/hooks/data/sheets";
import { useOpen } from "@/src/hooks/ui/navigation";
import { useTextScale } from "@/src/theme/textScale";
import { SHEET_KINDS, type SheetKind } from "@/src/types/sheet";
import { t } from "@/src/utils/i18n";

import { KINDS } from "./sheetKinds";

// At the designed text size. With less room, the buttons stand two by two.
const WIDTH_FOR_FOUR = 280;

interface SheetButtonProps {
  kind: SheetKind;
  isUnfinished: boolean;
  onPress(): void;
}

function SheetButton({ kind, isUnfinished, onPress }: SheetButtonProps): ReactElement {
  const label = t(`sheets.${kind}.title`);
  const fitsFour = useWindowDimensions().width >= WIDTH_FOR_FOUR * useTextScale();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityValue={isUnfinished ? { text: t("sheets.unfinished") } : undefined}
      onPress={onPress}
      className={`grow items-center gap-0.5 rounded-control bg-panel py-2 active:bg-edge ${fitsFour ? "basis-[20%]" : "basis-[40%]"}`}
    >
      <Glyph name={KINDS[kind].glyph} />
      <AppText size="caption" weight="semibold">
        {label}
      </AppText>
      {isUnfinished && (
        <AppText size="display" weight="bold" tone="accent" className="absolute -top-1 right-2">
          •
        </AppText>
      )}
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
