import { useWindowDimensions } from "react-native";

import { figureWidth } from "@/src/components/ui/text/FitText";
import { useTextScale } from "@/src/theme/textScale";
import { fontSizeOf, sizes } from "@/src/theme/tokens";

const PAGE_MARGINS = 32;

/** About how wide words are, in ems. Lower-case letters are narrower than any others. */
function wordsWidth(words: string): number {
  const wide = words.replace(/[a-z ]/g, "").length;
  return wide + (words.length - wide) * 0.6;
}

interface ReportWidths {
  page: number;
  scale: number;
  /** The width of a column of small text that fits each of these figures. */
  widthOf(figures: string[]): number;
  widthOfWords(labels: string[]): number;
}

/** Columns are worked out, not measured: a virtualised table never has all of its rows drawn. */
export function useReportWidths(): ReportWidths {
  const scale = useTextScale();
  const { width } = useWindowDimensions();
  const widest =
    (emsOf: (text: string) => number) =>
    (texts: string[]): number =>
      Math.ceil(Math.max(0, ...texts.map(emsOf)) * fontSizeOf("small") * scale);
  return {
    page: Math.min(width, sizes.page) - PAGE_MARGINS,
    scale,
    widthOf: widest(figureWidth),
    widthOfWords: widest(wordsWidth),
  };
}
