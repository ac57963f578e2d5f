import type { FileTable, ImportChoices, ImportPlan, ShopContents } from "@/src/types/import";
import { stageOf, type Pace } from "@/src/utils/pacing";

import { chooseColumns } from "./columns/chooseColumns";
import { settleMark } from "./plan/decimalMark";
import { readDrafts } from "./plan/drafts";
import { knowShop } from "./plan/knownShop";
import { matchByName, type EditOf } from "./plan/matchByName";
import { workOutOutcome } from "./plan/outcome";

/** Everything that the preview shows and the import writes. It changes nothing itself. */
export async function planImport(
  table: FileTable,
  contents: ShopContents,
  choices: ImportChoices,
  pace: Pace,
): Promise<ImportPlan> {
  const layout = chooseColumns(table.columns, choices.columns);
  const { columns, undecided } = layout;
  const shop = await knowShop(contents, stageOf(pace, 0, 0.15));
  const settled = await settleMark(table, columns, contents.decimals, stageOf(pace, 0.15, 0.25));
  const mark = (settled.question && choices.mark) ?? settled.mark;
  const drafts = await readDrafts(
    { table, layout, shop, currency: contents, mark },
    stageOf(pace, 0.25, 0.75),
  );

  const editOf: EditOf = ({ fields }) =>
    choices.quantities === "shop" ? { ...fields, quantity: undefined } : fields;
  await matchByName(drafts, shop.products, editOf, stageOf(pace, 0.75, 0.9));
  const outcome = await workOutOutcome(drafts, shop, editOf, stageOf(pace, 0.9, 1));

  const open = [
    Object.keys(undecided).length > 0 && "columns",
    settled.question && !choices.mark && "mark",
    outcome.quantityQuestion && !choices.quantities && "quantities",
  ] as const;
  return {
    ...outcome,
    columns,
    undecided,
    markQuestion: settled.question,
    awaits: open.find(Boolean) || null,
  };
}
