import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph, type GlyphName } from "@/src/components/ui/text/Glyph";

const GLYPH_COLORS = { ink: "ink", quiet: "quiet", danger: "accent-deep" } as const;

interface TextButtonProps {
  glyph: GlyphName;
  label: string;
  tone?: keyof typeof GLYPH_COLORS;
  onPress(): void;
}

/** A button with no ground of its own, for where a full one would outweigh what it stands beside. */
export function TextButton({ glyph, label, tone = "ink", onPress }: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-target max-w-full flex-row items-center gap-1.5 rounded-control px-3 active:bg-panel"
    >
      <Glyph name={glyph} size={18} color={GLYPH_COLORS[tone]} />
      <AppText size="caption" weight="semibold" tone={tone} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
