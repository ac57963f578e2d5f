export interface ExportFile {
  name: string;
  subject: string;
  format: "csv" | "xlsx" | "database";
  bytes: Uint8Array<ArrayBuffer>;
}

/** No more than the platform reports: only the iOS mail composer tells what became of a mail. */
export type ExportOutcome = "sent" | "saved" | "cancelled" | "mailOpened" | "shared" | "downloaded";
