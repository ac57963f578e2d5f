export interface ExportFile {
  name: string;
  subject: string;
  content: string;
}

/** No more than the platform reports: only the iOS mail composer tells what became of a mail. */
export type ExportOutcome = "sent" | "saved" | "cancelled" | "mailOpened" | "shared" | "downloaded";
