import type { ExportFile, ExportOutcome } from "@/src/types/export";

import { FILE_TYPES } from "./fileTypes";

const DOWNLOAD_START_MS = 60_000;

/** A browser cannot attach a file to a mail, so the file is downloaded. */
export async function deliverExport({ name, format, bytes }: ExportFile): Promise<ExportOutcome> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: FILE_TYPES[format].mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return "downloaded";
}

/** Downloads belong to the browser; the app keeps no copy. */
export async function clearOldExports(): Promise<void> {}
