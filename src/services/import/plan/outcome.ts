import type { ImportField, ImportPlan } from "@/src/types/import";
import type { StockLine } from "@/src/types/product";
import { t } from "@/src/utils/i18n";
import { IMPORT_FIELDS, namesToCreate } from "@/src/utils/importFields";
import { inSlices, type Pace } from "@/src/utils/pacing";
import { lineValue } from "@/src/utils/stock";

import type { Draft } from "./drafts";
import type { KnownShop } from "./knownShop";
import type { EditOf } from "./matchByName";
import { describeWithName } from "./texts";

type Outcome = Pick<ImportPlan, "changes" | "checks" | "tally" | "quantityQuestion">;

function newLine({ fields, fullName }: Draft, uncategorised: string): StockLine {
  return {
    name: fields.name as string,
    categoryName: fields.categoryName ?? uncategorised,
    sku: fields.sku ?? null,
    quantity: fields.quantity ?? 0,
    unitPriceMinor: fields.unitPriceMinor ?? 0,
    costMinor: fields.costMinor ?? null,
    lowStockLevel: fields.lowStockLevel ?? null,
    supplierName: fields.supplierName ?? null,
    description: fields.description ?? (fullName && describeWithName("", fullName).value) ?? null,
  };
}

function changedFields(
  edit: Partial<StockLine>,
  line: StockLine,
  fullName?: string,
): Partial<StockLine> {
  const differing = IMPORT_FIELDS.filter(
    (field) => edit[field] !== undefined && edit[field] !== line[field],
  );
  const fields: Partial<StockLine> = Object.fromEntries(
    differing.map((field) => [field, edit[field]]),
  );
  if (fullName && fields.name && !edit.description) {
    // The owner's own description is never cut to make room.
    const { value, problem } = describeWithName(line.description ?? "", fullName);
    if (!problem) fields.description = value;
  }
  return fields;
}

/** What the matched rows add and change, and what the shop then holds. */
export async function workOutOutcome(
  drafts: Draft[],
  shop: KnownShop,
  editOf: EditOf,
  pace: Pace,
): Promise<Outcome> {
  const outcome: Outcome = {
    changes: {
      added: [],
      changed: [],
      categoryIds: shop.categories.ids,
      supplierIds: shop.suppliers.ids,
    },
    checks: [],
    tally: {
      added: 0,
      changed: 0,
      unchanged: 0,
      skipped: 0,
      changedFields: {},
      newCategories: 0,
      newSuppliers: 0,
      units: 0,
      valueMinor: 0n,
    },
    quantityQuestion: null,
  };
  const { changes, checks, tally } = outcome;
  const uncategorised = shop.categories.spell(t("import.uncategorised"));

  function count(line: StockLine, sign: 1 | -1 = 1): StockLine {
    tally.units += sign * line.quantity;
    tally.valueMinor += BigInt(sign) * lineValue(line);
    return line;
  }
  /** Returns the product as it will be stored. */
  function apply(draft: Draft): StockLine | null {
    if (!draft.product) {
      if (!draft.fields.name) return null;
      const line = newLine(draft, uncategorised);
      tally.added = changes.added.push(line);
      return count(line);
    }
    const { id, line } = draft.product;
    const { quantity = line.quantity } = draft.fields;
    if (quantity !== line.quantity) {
      const example = { name: line.name, file: quantity, shop: line.quantity };
      (outcome.quantityQuestion ??= { count: 0, example }).count++;
    }
    const fields = changedFields(editOf(draft), line, draft.fullName);
    const differing = Object.keys(fields) as ImportField[];
    for (const field of differing)
      tally.changedFields[field] = (tally.changedFields[field] ?? 0) + 1;
    if (differing.length === 0) tally.unchanged++;
    else tally.changed = changes.changed.push({ id, fields });
    return count({ ...count(line, -1), ...fields });
  }

  for (const { line } of shop.products) count(line);
  await inSlices(drafts, pace, (slice) => {
    for (const draft of slice) {
      const stored = apply(draft);
      if (!stored) tally.skipped++;
      if (draft.notes.length > 0) checks.push({ row: draft.row, notes: draft.notes, stored });
    }
  });
  const { categories, suppliers } = namesToCreate(changes);
  tally.newCategories = categories.size;
  tally.newSuppliers = suppliers.size;
  return outcome;
}
