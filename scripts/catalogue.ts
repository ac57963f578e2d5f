import { planImport } from "@/src/services/import/planImport";
import { readTable } from "@/src/services/import/readTable";
import type { Repository } from "@/src/services/repository/repository";
import type { ImportPlan } from "@/src/types/import";
import { t } from "@/src/utils/i18n";
import { describeCheck, undecidedFields } from "@/src/utils/importChecks";
import { createPace } from "@/src/utils/pacing";

function openQuestion(plan: ImportPlan): string {
  const { awaits, markQuestion } = plan;
  if (awaits === "columns") return `which column has the ${undecidedFields(plan)}`;
  if (awaits === "mark") return `what ${markQuestion?.said} in row ${markQuestion?.row} means`;
  return "which quantities to keep";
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
