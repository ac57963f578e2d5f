import type { ExportCell } from "@/src/types/export";
import { formatDecimal } from "@/src/utils/money";

/** A number has every digit, a point and an ASCII minus. */
export function cellText(cell: ExportCell, decimals: number): string {
  if (cell === null || typeof cell !== "object") return String(cell ?? "");
  return formatDecimal(cell.minor, decimals);
}
