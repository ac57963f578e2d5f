import { useWindowDimensions } from "react-native";

import { figureWidth } from "@/src/components/ui/text/FitText";
import { useTextScale } from "@/src/theme/textScale";
import { fontSizeOf, sizes } from "@/src/theme/tokens";

const PAGE_MARGINS = 32;

interface ReportWidths {
  page: number;
  scale: number;
  /** The width of a column of small text that fits each of these figures. */
  widthOf(figures: string[]): number;
}

/** Columns are worked out, not measured: a virtualised table never has all of its rows drawn. */
export function useReportWidths(): ReportWidths {
  const scale = useTextScale();
  const { width } = useWindowDimensions();
  const widthOf = (figures: string[]): number => {
    const ems = figures.reduce((most, figure) => Math.max(most, figureWidth(figure)), 0);
    return Math.ceil(ems * fontSizeOf("small") * scale);
  };
  return { page: Math.min(width, sizes.page) - PAGE_MARGINS, scale, widthOf };
}
