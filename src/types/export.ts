export type TableFormat = "csv" | "xlsx";

/** Text, a whole number, an amount of money in minor units, or nothing. Numbers may be negative. */
export type ExportCell = string | number | bigint | { minor: number | bigint } | null;

export interface ExportTable {
  /** The file's name without its ending. */
  name: string;
  subject: string;
  /** The name of the workbook's one sheet. */
  sheet: string;
  /** The decimal places of its amounts. */
  decimals: number;
  /** The first is the header. */
  rows: ExportCell[][];
}

export interface ExportFile {
  name: string;
  subject: string;
  format: TableFormat | "database";
  bytes: Uint8Array<ArrayBuffer>;
}

/** No more than the platform reports: only the iOS mail composer tells what became of a mail. */
export type ExportOutcome = "sent" | "saved" | "cancelled" | "mailOpened" | "shared" | "downloaded";
