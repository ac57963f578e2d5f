import { LARGEST_BACKUP_BYTES } from "@/src/validations/backup";

/** Why a file cannot be restored. */
export type Flaw =
  | "empty"
  | "tooLarge"
  | "spreadsheet"
  | "foreign"
  | "truncated"
  | "damaged"
  | "newer"
  | "altered"
  | "noRoom"
  | "unreadable";

export const HEADER_BYTES = 100;

const SQLITE = "SQLite format 3\0";
// A zip (xlsx, ods, Numbers), an old Excel file, or a first line with separators in it.
const SPREADSHEET = /^(PK\x03\x04|\xd0\xcf\x11\xe0|\xff\xfe|[^\0-\x08\n{<]*[,;\t][^\0-\x08]*$)/;

/** What the first bytes and the size give away, before anything is copied or opened. */
export function flawInHeader(header: Uint8Array, size: number): Flaw | null {
  if (size > LARGEST_BACKUP_BYTES) return "tooLarge";
  if (header.length === 0) return "empty";
  const start = String.fromCharCode(...header);
  if (!SQLITE.startsWith(start.slice(0, SQLITE.length))) {
    return SPREADSHEET.test(start) ? "spreadsheet" : "foreign";
  }
  if (header.length < HEADER_BYTES) return "truncated";
  const fields = new DataView(header.buffer, header.byteOffset);
  const [pageSize, pageCount] = [fields.getUint16(16), fields.getUint32(28)];
  // Some Android providers give every file a size of 0.
  return size > 0 && size < pageSize * pageCount ? "truncated" : null;
}
