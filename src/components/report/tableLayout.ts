import { fontSizeOf } from "@/src/theme/tokens";
import type { Category, Report } from "@/src/types/category";
import type { Currency } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";
import { formatMoney, formatShare, groupDigits } from "@/src/utils/money";

import { useReportWidths } from "./useReportWidths";

export const COLUMNS = ["products", "units", "value", "share"] as const;
const GAP = 8;
const NARROWEST_NAME = 80;
// Lower-case letters are narrower than digits.
const HEADING_LETTER_WIDTH = 0.57 * fontSizeOf("small");

export interface TableLayout {
  /** Null where the figures do not fit side by side, and each takes a labelled line. */
  widths: number[] | null;
  /** The name takes a line of its own. */
  isStacked: boolean;
}

export function figuresOf(category: Category, share: string, currency: Currency): string[] {
  const { productCount, units, valueMinor } = category;
  return [groupDigits(productCount), groupDigits(units), formatMoney(valueMinor, currency), share];
}

/** Each column's widest figure in noughts, a line each. So a sale rarely changes the layout. */
export function widestFigures({ categories, totals }: Report, currency: Currency): string {
  const most = (field: "productCount" | "units"): number =>
    categories.reduce((max, category) => Math.max(max, category[field]), 0);
  const widest = {
    ...(categories[0] as Category),
    productCount: most("productCount"),
    units: most("units"),
  };
  const share = formatShare(widest.valueMinor, totals.valueMinor);
  return figuresOf(widest, share, currency).join("\n").replace(/\d/g, "0");
}

export function useTableLayout(widest: string): TableLayout {
  const { page, scale, widthOf } = useReportWidths();
  const figures = widest.split("\n");
  const widths = COLUMNS.map((column, index) => {
    const heading = t(`report.${column}`).length * HEADING_LETTER_WIDTH * scale;
    return Math.max(widthOf(figures.slice(index, index + 1)), Math.ceil(heading));
  });
  const spare = page - widths.reduce((sum, width) => sum + width + GAP, 0);
  return { widths: spare < -GAP ? null : widths, isStacked: spare < NARROWEST_NAME * scale };
}
