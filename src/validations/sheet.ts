import * as z from "zod/mini";

import type { LineChange, SheetHead, SheetKind, SheetLine, SheetProduct } from "@/src/types/sheet";
import { t } from "@/src/utils/i18n";

import type { Checked } from "./fields";
import { quantityProblem, reasonSchema } from "./movement";
import { readCount } from "./product";

const DELTAS: Record<SheetKind, (units: number, stockThen: number) => number> = {
  sell: (units) => -units,
  receive: (units) => units,
  // A difference rather than a new total, so that whatever moved since the typing is kept.
  count: (units, stockThen) => units - stockThen,
  order: (units) => units,
};

/** Null for a line that is not filled. Only in a count does 0 say something. */
export function readUnits(kind: SheetKind, typed: string): Checked<number> | null {
  if (typed.trim() === "") return null;
  const units = readCount(typed);
  return "value" in units && units.value === 0 && kind !== "count" ? null : units;
}

/** What a line starts from. An order adds to the stock and to what is coming already. */
export function stockBefore(kind: SheetKind, { quantity, onOrder }: SheetProduct): number {
  return kind === "order" ? quantity + onOrder : quantity;
}

/** What a filled line would do to its product, and why it cannot, if there is a reason. */
export function changeOf(
  kind: SheetKind,
  line: SheetLine,
  product: SheetProduct,
): LineChange | null {
  const units = readUnits(kind, line.typed);
  if (!units) return null;
  if ("message" in units) return { delta: 0, problem: units.message };
  const delta = DELTAS[kind](units.value, line.stockThen);
  return { delta, problem: quantityProblem(stockBefore(kind, product) + delta) };
}

/** A delivery's reference becomes the reason of its entry. */
export const referenceSchema = z.object({ reference: reasonSchema });

/** Why a sheet is not ready for Review, if there is a reason. Bad lines are shown there. */
export function reviewProblem(filled: number, head: SheetHead): string | null {
  if (filled === 0) return t("sheets.nothingFilled");
  const problem = referenceSchema.safeParse(head).error?.issues[0]?.message;
  return problem ? t("sheets.badLine", { name: t("sheets.reference"), problem }) : null;
}
