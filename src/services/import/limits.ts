import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";

const MEGABYTE = 2 ** 20;
export const LIMITS = { megabytes: 50, unpackedMegabytes: 250, rows: 200_000 };

/** How far down the header is looked for. */
export const TOP_ROWS = 50;

type FileProblem =
  keyof typeof LIMITS | "empty" | "encoding" | "oldExcel" | "other" | "damaged" | "quote";

export function fileRefusal(problem: FileProblem, figure = 0): Refusal {
  return new Refusal("invalid", t(`import.refusal.${problem}`, { figure }));
}

function checkLimit(limit: keyof typeof LIMITS, amount: number): void {
  if (amount > LIMITS[limit]) throw fileRefusal(limit, LIMITS[limit]);
}

export const checkFileSize = (bytes: number): void => checkLimit("megabytes", bytes / MEGABYTE);
export const checkUnpackedSize = (bytes: number): void =>
  checkLimit("unpackedMegabytes", bytes / MEGABYTE);
export const checkRowCount = (count: number): void => checkLimit("rows", count);
