import * as z from "zod/mini";

/** The most that SQLite can take in one piece. */
export const LARGEST_BACKUP_BYTES = 2_000_000_000;

const summarySchema = z.object({
  currencySymbol: z.string(),
  decimals: z.number(),
  categories: z.number(),
  products: z.number(),
  valueMinor: z.string().check(z.regex(/^\d+$/)),
  contacts: z.number(),
  notes: z.number(),
});

export const keptCopySchema = z.object({
  id: z.number(),
  reason: z.enum(["daily", "migration", "restore", "import", "repricing", "damaged"]),
  madeAt: z.string(),
  changedAt: z.number(),
  summary: z.nullable(summarySchema),
});

const folderSchema = z.object({
  uri: z.string(),
  name: z.string(),
  files: z.array(z.object({ copyId: z.number(), uri: z.string() })),
  isFailing: z.boolean(),
});

export const backupRecordSchema = z.object({
  savedAt: z.nullable(z.string()),
  quietedAt: z.nullable(z.string()),
  folder: z.nullable(folderSchema),
});
