import type {
  DecimalMark,
  FieldColumns,
  FileRow,
  FileTable,
  MarkQuestion,
} from "@/src/types/import";
import { NUMBER_FIELDS } from "@/src/utils/importFields";
import { inSlices, stageOf, type Pace } from "@/src/utils/pacing";
import type { Digits } from "@/src/utils/typedNumber";

import { stockHeader } from "../../export/stockTable";
import { isNumeral, readNumeral } from "../numerals";

interface Evidence {
  /** How many numbers can be read with that mark alone. */
  votes: Record<DecimalMark, number>;
  /** The first number that can be read with both. */
  doubt: MarkQuestion | null;
}

const written = ({ whole, fraction }: Digits): string => String(Number(`${whole}.${fraction}`));

async function gather(rows: FileRow[], columns: number[], pace: Pace): Promise<Evidence> {
  const evidence: Evidence = { votes: { ".": 0, ",": 0 }, doubt: null };
  function weigh(said: string, row: number): void {
    const numeral = readNumeral(said);
    if (!numeral) return;
    const { ".": byPoint, ",": byComma } = numeral.readings;
    if (!byPoint || !byComma) evidence.votes[byPoint ? "." : ","]++;
    else if (byPoint.whole !== byComma.whole) {
      evidence.doubt ??= {
        row,
        said: said.trim(),
        readings: { ".": written(byPoint), ",": written(byComma) },
      };
    }
  }
  await inSlices(rows, pace, (slice) => {
    for (const { number, cells } of slice) {
      for (const column of columns) {
        const cell = cells[column];
        if (typeof cell === "string" && /\D/.test(cell)) weigh(cell, number);
      }
    }
  });
  return evidence;
}

/** The file's decimal mark, or a question if some number depends on it and nothing settles it. */
export async function settleMark(
  table: FileTable,
  columns: FieldColumns,
  decimals: number,
  pace: Pace,
): Promise<{ mark: DecimalMark; question: MarkQuestion | null }> {
  const numbers = NUMBER_FIELDS.flatMap((field) => columns[field] ?? []);
  const { doubt, ...found } = await gather(table.rows, numbers, pace);
  let { votes } = found;
  if (doubt && votes["."] + votes[","] === 0) {
    const isOwnFile =
      String(table.columns.map(({ title }) => title)) === String(stockHeader("csv"));
    // With three decimals, every price in the app's own file looks like thousands.
    if (decimals === 3 && doubt.said.includes(".") && isOwnFile)
      return { mark: ".", question: null };
    const taken = Object.values(columns);
    const others = table.columns
      .filter(({ index, samples }) => !taken.includes(index) && samples.every(isNumeral))
      .map(({ index }) => index);
    ({ votes } = await gather(table.rows, others, stageOf(pace, 1, 1)));
  }
  const isSettled = votes["."] > 0 !== votes[","] > 0;
  return { mark: votes[","] > votes["."] ? "," : ".", question: isSettled ? null : doubt };
}
