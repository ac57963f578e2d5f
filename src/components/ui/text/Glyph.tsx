import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import type glyphs from "@/src/theme/glyphs.json";
import { colors, type ColorName } from "@/src/theme/tokens";

/** Only these icons are bundled. To use another, copy its entry from the library's glyph map. */
export type GlyphName = keyof typeof glyphs;
export const glyphFont = MaterialCommunityIcons.font;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

/** Decoration: the control around it carries the accessible name. */
export function Glyph({ name, size = 22, color = "ink" }: GlyphProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
