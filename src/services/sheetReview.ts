import type {
  ReviewLine,
  SheetKind,
  SheetLine,
  SheetProduct,
  SheetReview,
} from "@/src/types/sheet";
import { lineValue } from "@/src/utils/stock";
import { changeOf, stockBefore } from "@/src/validations/sheet";

export interface PricedLine extends SheetLine, SheetProduct {
  unitPriceMinor: number;
}

function rank({ problem, delta }: ReviewLine): number {
  if (problem) return 0;
  return delta === 0 ? 2 : 1;
}

/** What Review shows, which is also what Confirm writes. */
export function reviewLines(
  kind: SheetKind,
  stored: PricedLine[],
): Pick<SheetReview, "lines" | "totals"> {
  const lines = stored.flatMap((line): ReviewLine[] => {
    const change = changeOf(kind, line, line);
    if (!change) return [];
    const { id, name, onOrder, unitPriceMinor } = line;
    const valueMinor = lineValue({ quantity: change.delta, unitPriceMinor });
    return [{ id, name, onOrder, ...change, before: stockBefore(kind, line), valueMinor }];
  });
  const totals = {
    products: lines.length,
    differing: lines.filter(({ delta }) => delta !== 0).length,
    units: lines.reduce((sum, { delta }) => sum + Math.abs(delta), 0),
    valueMinor: lines.reduce((sum, { valueMinor }) => sum + valueMinor, 0n),
  };
  return { lines: lines.sort((one, other) => rank(one) - rank(other)), totals };
}
