import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Glyph, type GlyphName } from "@/src/components/ui/text/Glyph";
import { useLocked } from "@/src/hooks/ui/useLocked";
import type { ColorName } from "@/src/theme/tokens";

interface GlyphButtonProps {
  glyph: GlyphName;
  label: string;
  color?: ColorName;
  onPress(): void;
}

export function GlyphButton({ glyph, label, color, onPress }: GlyphButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={useLocked()}
      onPress={() => onPress()}
      className="h-target w-target items-center justify-center rounded-full active:bg-edge"
    >
      <Glyph name={glyph} color={color} />
    </Pressable>
  );
}
