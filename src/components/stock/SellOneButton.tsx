import type { ReactElement } from "react";
import { Keyboard, Pressable } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { t } from "@/src/utils/i18n";

export function SellOneButton({ name, onSell }: { name: string; onSell(): void }): ReactElement {
  function sell(): void {
    // Keys on the screen would hide the toast and its Undo. A scanner has none, and keeps the focus.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    onSell();
  }
  return (
    <Pressable
      role="button"
      aria-label={t("products.sellOne", { name })}
      onPress={sell}
      className="min-h-12 min-w-12 items-center justify-center rounded-control bg-panel px-2 active:bg-edge"
    >
      <AppText size="strong" weight="semibold">
        −1
      </AppText>
    </Pressable>
  );
}
