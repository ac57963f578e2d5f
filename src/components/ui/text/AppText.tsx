import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import type { FontWeight, TextSize } from "@/src/theme/tokens";

const SIZES: Record<TextSize, string> = {
  small: "text-small",
  caption: "text-caption",
  body: "text-body",
  strong: "text-strong",
  heading: "text-heading",
  display: "text-display",
};

const WEIGHTS: Record<FontWeight, string> = {
  regular: "font-regular",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

const TONES = {
  ink: "text-ink",
  quiet: "text-quiet",
  accent: "text-accent",
  danger: "text-accent-deep",
  gain: "text-gain",
  info: "text-info",
  caution: "text-caution",
  inverse: "text-canvas",
};

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

type Tone = keyof typeof TONES;

export interface AppTextProps extends TextProps {
  size?: TextSize;
  weight?: FontWeight;
  tone?: Tone;
  /** Digits of equal width. */
  figures?: boolean;
}

export function AppText({
  size = "body",
  weight = "regular",
  tone = "ink",
  figures,
  className = "",
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      className={`min-w-0 ${SIZES[size]} ${WEIGHTS[weight]} ${TONES[tone]} ${className}`}
      style={figures ? [TABULAR, style] : style}
      {...props}
    />
  );
}
