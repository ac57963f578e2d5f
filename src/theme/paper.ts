import type { TextStyle } from "react-native";
import { configureFonts, DefaultTheme } from "react-native-paper";
// On a line of its own, or Paper's Babel plugin keeps the import of the whole library.
import type { MD3Theme } from "react-native-paper";

import { scaledFontSize } from "./textScale";
import { colors, fonts, fontSizeOf, radii, type FontWeight, type TextSize } from "./tokens";

/** A text style for Paper's parts, which take no class names. */
export function paperText(size: TextSize, weight: FontWeight): TextStyle {
  const fontSize = scaledFontSize(fontSizeOf(size));
  return { fontFamily: fonts[weight], fontSize, lineHeight: Math.round(fontSize * 1.35) };
}

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  roundness: radii.control,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: "400", letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.canvas,
    secondaryContainer: colors["accent-tint"],
    onSecondaryContainer: colors["accent-deep"],
    error: colors["accent-deep"],
    background: colors.canvas,
    surface: colors.canvas,
    surfaceVariant: colors.edge,
    onSurface: colors.ink,
    onSurfaceVariant: colors.quiet,
    surfaceDisabled: colors.panel,
    onSurfaceDisabled: colors.faint,
    outline: colors.edge,
    backdrop: colors.scrim,
    elevation: { ...DefaultTheme.colors.elevation, level1: colors.canvas, level3: colors.canvas },
  },
};
