import { planImport } from "@/src/services/import/planImport";
import { readTable } from "@/src/services/import/readTable";
import type { Repository } from "@/src/services/repository/repository";
import type { ImportPlan } from "@/src/types/import";
import { t } from "@/src/utils/i18n";
import { describeCheck } from "@/src/utils/importChecks";
import { IMPORT_FIELDS } from "@/src/utils/importFields";
import { createPace } from "@/src/utils/pacing";

function openQuestion({ awaits, undecided, markQuestion }: ImportPlan): string {
  if (awaits === "mark") return `what ${markQuestion?.said} in row ${markQuestion?.row} means`;
  const fields = IMPORT_FIELDS.filter((field) => undecided[field]).map((field) =>
    t(`import.fieldWords.${field}`),
  );
  return awaits === "columns"
    ? `which column has the ${fields.join(", ")}`
    : "which quantities to keep";
}

/** Imports a file as the app does. Resolves to the rows that its preview would list. */
export async function addCatalogue(repository: Repository, file: Uint8Array): Promise<string[]> {
  const [pace, shop] = [createPace(), await repository.imports.contents()];
  const plan = await planImport(await readTable(file, pace), shop, {}, pace);
  if (plan.awaits)
    throw new Error(
      `The file leaves open ${openQuestion(plan)}. Import it in the app, which asks.`,
    );
  await repository.imports.apply(plan.changes);
  return plan.checks.map((check) => t("import.checks.line", describeCheck(check, shop)));
}
