import type { StockLine } from "./product";
import type { Currency } from "./settings";

/** What tells one shop from another at a glance. */
export interface ShopSummary extends Currency {
  categories: number;
  products: number;
  /** Digits, since it can pass 2^53 and is kept as JSON. */
  valueMinor: string;
  contacts: number;
  notes: number;
}

/** The last is a file that was set aside. The others are checked, and can be restored. */
export type CopyReason = "daily" | "migration" | "restore" | "import" | "repricing" | "damaged";

export interface KeptCopy {
  /** Counts up, so that a clock set back cannot make a new copy the oldest. */
  id: number;
  reason: CopyReason;
  madeAt: string;
  /** When the shop's file had last been written, in milliseconds. */
  changedAt: number;
  summary: ShopSummary | null;
}

/** The folder that an Android owner picked for the daily copy. */
export interface CopyFolder {
  uri: string;
  name: string;
  /** What the app has put there, newest first. */
  files: { copyId: number; uri: string }[];
  isFailing: boolean;
}

/** What this device remembers about backups. A restore does not change it. */
export interface BackupRecord {
  /** When a backup last left the app. */
  savedAt: string | null;
  /** When the reminder was last put off. */
  quietedAt: string | null;
  folder: CopyFolder | null;
}

/** The stock that could be read out of a damaged file. */
export interface Salvage {
  lines: StockLine[];
  decimals: number;
  areDecimalsGuessed: boolean;
  /** By category, how many products could not be read. */
  missing: { name: string; count: number }[];
  /** How many of the lines have lost their category, and how many their supplier. */
  withoutCategory: number;
  withoutSupplier: number;
}

export type OpeningJob = "checking" | "upgrading";
