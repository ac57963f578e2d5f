import type { ImportField, NumberField } from "@/src/types/import";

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
