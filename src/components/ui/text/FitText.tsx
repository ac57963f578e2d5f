import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { scaledFontSize, useTextScale } from "@/src/theme/textScale";
import { INVISIBLE } from "@/src/utils/characters";

import { AppText, type AppTextProps } from "./AppText";

/** At most how wide a figure is, in ems of Montserrat with tabular digits. */
export function figureWidth(text: string): number {
  const figure = text.replace(INVISIBLE, "");
  const punctuation = figure.replace(/[^.,’\s]/g, "").length;
  const others = figure.replace(/[\d.,’\s$]/g, "").length;
  return punctuation * 0.3 + others * 1.15 + (figure.length - punctuation - others) * 0.71;
}

interface FitTextProps extends Pick<AppTextProps, "tone" | "weight"> {
  children: string;
  fontSize: number;
}

/** A centred figure on one line, shrunk until all of it fits. */
export function FitText({ children, fontSize, tone, weight = "bold" }: FitTextProps): ReactElement {
  const [width, setWidth] = useState(0);
  const scale = useTextScale();
  const fitted = width > 0 ? Math.min(fontSize, width / figureWidth(children) / scale) : fontSize;
  return (
    <View className="self-stretch" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <AppText
        figures
        tone={tone}
        weight={weight}
        numberOfLines={1}
        className="text-center"
        style={{ fontSize: scaledFontSize(fitted), lineHeight: scaledFontSize(fontSize * 1.25) }}
      >
        {children}
      </AppText>
    </View>
  );
}
