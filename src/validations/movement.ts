import * as z from "zod/mini";

import { MOVEMENT_KINDS } from "@/src/types/ledger";
import { plainNumberText } from "@/src/utils/characters";
import { t } from "@/src/utils/i18n";

import { optionalText, textInput, type Checked } from "./fields";
import { MAX_QUANTITY, readCount } from "./product";

export const DIRECTIONS = ["add", "remove"] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** The kinds that Adjust offers. It starts at the first. */
export const KINDS_BY_DIRECTION = {
  add: ["received", "returned", "counted", "other"],
  remove: ["sold", "damaged", "returned", "counted", "other"],
} as const;

export const reasonSchema = optionalText(100);
const kind = z.enum(MOVEMENT_KINDS);
const delta = z.int({ error: () => t("invalid.count.tooManyDecimals") });
const SIGN_SPAN = 8;

/** The direction that a typed +, - or − asks for, and the amount without that sign. */
export function splitSign(typed: string): { direction?: Direction; amount: string } {
  const start = typed.slice(0, SIGN_SPAN).split("").map(plainNumberText);
  const at = start.findIndex((character) => character !== "");
  if (start[at] !== "+" && start[at] !== "-") return { amount: typed };
  return { direction: start[at] === "+" ? "add" : "remove", amount: typed.slice(at + 1) };
}

export function readAmount(typed: string): Checked<number> {
  const checked = readCount(splitSign(typed).amount);
  return "value" in checked && checked.value === 0 ? { message: t("invalid.zeroAmount") } : checked;
}

export function signed(direction: Direction, amount: number): number {
  return direction === "add" ? amount : -amount;
}

export function quantityProblem(quantityAfter: number): string | null {
  if (quantityAfter < 0) return t("refusal.belowZero");
  return quantityAfter > MAX_QUANTITY ? t("refusal.aboveMax", { max: MAX_QUANTITY }) : null;
}

export const movementSchema = z.object({
  delta: delta.check(z.refine((units) => units !== 0, { error: () => t("invalid.zeroAmount") })),
  kind,
  reason: reasonSchema,
});

export const entrySchema = z.object({
  kind,
  lines: z.array(z.object({ productId: z.string(), delta, kind: z.optional(kind) })),
  contactId: z.nullish(z.string()),
  reason: z.optional(reasonSchema),
});

export const adjustmentFormSchema = z.object({
  direction: z.enum(DIRECTIONS),
  kind,
  amount: textInput(readAmount),
  reason: reasonSchema,
});
