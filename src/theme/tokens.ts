import tokens from "./tokens.json";

export const { colors, fonts, radii, sizes } = tokens;

export type ColorName = keyof typeof colors;
export type FontWeight = keyof typeof fonts;
export type TextSize = keyof typeof tokens.type;

export function fontSizeOf(size: TextSize): number {
  return tokens.type[size][0] as number;
}
