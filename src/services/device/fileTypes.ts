import type { ExportFile } from "@/src/types/export";

/** What Android and a browser call each format, and what iOS does. */
export const FILE_TYPES: Record<ExportFile["format"], { mimeType: string; UTI: string }> = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  xlsx: {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    UTI: "org.openxmlformats.spreadsheetml.sheet",
  },
  database: { mimeType: "application/octet-stream", UTI: "public.data" },
};
