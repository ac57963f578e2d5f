import type { Currency, DecimalsQuestion, Settings } from "@/src/types/settings";
import { accept } from "@/src/validations/fields";
import { currencySchema } from "@/src/validations/settings";

import type { Sql } from "../database/connection";

import { previewRescale, rescalePrices } from "./repricing";
import { timestamp } from "./rows";

async function readSettings(sql: Sql): Promise<Settings> {
  const settings = await sql.getFirstAsync<Settings>(
    `SELECT currency_symbol AS currencySymbol, decimals, last_export_at AS lastExportAt
     FROM settings`,
    [],
  );
  return settings as Settings;
}

/** Converts nothing: with other decimals, every price reads differently. */
async function updateCurrency(sql: Sql, currency: Currency): Promise<void> {
  const { currencySymbol, decimals } = accept(currencySchema, currency);
  await sql.runAsync("UPDATE settings SET currency_symbol = ?, decimals = ?", [
    currencySymbol,
    decimals,
  ]);
}

/** Changes the currency, and reprices everything so that it reads as before. */
export async function keepPrices(sql: Sql, currency: Currency): Promise<void> {
  const { decimals } = await readSettings(sql);
  await updateCurrency(sql, currency);
  if (decimals !== currency.decimals) await rescalePrices(sql, decimals, currency.decimals);
}

/** Null where the change touches no price. */
async function decimalsQuestion(sql: Sql, after: Currency): Promise<DecimalsQuestion | null> {
  const before = await readSettings(sql);
  if (before.decimals === after.decimals) return null;
  const { example, ...effects } = await previewRescale(sql, before.decimals, after.decimals);
  return example && { before, after, example, ...effects };
}

async function recordExport(sql: Sql): Promise<void> {
  await sql.runAsync("UPDATE settings SET last_export_at = ?", [timestamp()]);
}

export const settingsSteps = {
  reads: { get: readSettings, decimalsQuestion },
  writes: { update: updateCurrency, keepPrices, recordExport },
};
