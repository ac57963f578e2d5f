import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import { colors, type ColorName } from "@/src/theme/tokens";

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;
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
