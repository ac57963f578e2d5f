import type { ReactElement } from "react";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { t } from "@/src/utils/i18n";

export function pinLabel(pinned: boolean): string {
  return t(pinned ? "notes.unpin" : "notes.pin");
}

export function PinButton({ pinned, onPress }: { pinned: boolean; onPress(): void }): ReactElement {
  return (
    <GlyphButton
      glyph={pinned ? "pin" : "pin-outline"}
      color={pinned ? "accent" : "quiet"}
      label={pinLabel(pinned)}
      onPress={onPress}
    />
  );
}
