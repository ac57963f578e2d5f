import type { ImportChanges, ImportField, NumberField } from "@/src/types/import";

/** In the order of the preview. */
export const IMPORT_FIELDS: ImportField[] = [
  "name",
  "quantity",
  "unitPriceMinor",
  "costMinor",
  "categoryName",
  "sku",
  "lowStockLevel",
  "supplierName",
  "description",
];

export const NUMBER_FIELDS: NumberField[] = [
  "quantity",
  "unitPriceMinor",
  "costMinor",
  "lowStockLevel",
];

export const isNumberField = (field: string): field is NumberField =>
  NUMBER_FIELDS.includes(field as NumberField);

export const isMoneyField = (field: ImportField): boolean =>
  field === "unitPriceMinor" || field === "costMinor";

/** The names of the categories and suppliers that an import has to create. */
export function namesToCreate({
  added,
  changed,
  categoryIds,
  supplierIds,
}: ImportChanges): Record<"categories" | "suppliers", Set<string>> {
  const [categories, suppliers] = [new Set<string>(), new Set<string>()];
  for (const { categoryName, supplierName } of [...changed.map(({ fields }) => fields), ...added]) {
    if (categoryName && !categoryIds.has(categoryName)) categories.add(categoryName);
    if (supplierName && !supplierIds.has(supplierName)) suppliers.add(supplierName);
  }
  return { categories, suppliers };
}
