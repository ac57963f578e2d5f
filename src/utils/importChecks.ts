import type { ImportField, ImportPlan, RowCheck, RowNote } from "@/src/types/import";
import type { StockLine } from "@/src/types/product";
import type { Currency } from "@/src/types/settings";

import { t } from "./i18n";
import { IMPORT_FIELDS, isMoneyField, isNumberField } from "./importFields";
import { formatMoney, groupDigits } from "./money";

// Enough for a whole name. Of a longer text, both ends show where it was cut.
const LONGEST_QUOTE = 120;
const END_LENGTH = 40;

export function excerpt(text: string): string {
  const line = text.replace(/\s+/g, " ");
  if (line.length <= LONGEST_QUOTE) return line;
  const characters = Array.from(line);
  return [...characters.slice(0, END_LENGTH), " … ", ...characters.slice(-END_LENGTH)].join("");
}

function storedText(line: StockLine | null, field: ImportField, currency: Currency): string {
  const value = line?.[field] ?? t("import.checks.none");
  if (typeof value === "string") return excerpt(value);
  return isMoneyField(field) ? formatMoney(value, currency) : groupDigits(value);
}

/** Which row it is, and what it says beside what will be stored. */
export function describeCheck(
  { row, notes, stored }: RowCheck,
  currency: Currency,
): Record<"row" | "notes", string> {
  function describe(note: RowNote): string {
    const said = excerpt(note.said);
    if (!("field" in note)) return t(`import.checks.${note.problem}`, { said });
    return t(`import.checks.${note.problem}`, {
      field: t(`import.fieldWords.${note.field}`),
      said: isNumberField(note.field) ? said.replace(/^'?-/, "−") : said,
      stored: storedText(stored, note.field, currency),
    });
  }
  return {
    row: stored
      ? t("import.checks.product", { row, name: stored.name })
      : t("import.checks.row", { row }),
    notes: notes.map(describe).join("; "),
  };
}

export function undecidedFields({ undecided }: ImportPlan): string {
  const fields = IMPORT_FIELDS.filter((field) => undecided[field]);
  return fields.map((field) => t(`import.fieldWords.${field}`)).join(", ");
}
