import type { Currency, Settings } from "@/src/types/settings";
import { accept } from "@/src/validations/fields";
import { currencySchema } from "@/src/validations/settings";

import type { Sql } from "../database/connection";

import { timestamp } from "./rows";

async function readSettings(sql: Sql): Promise<Settings> {
  const settings = await sql.getFirstAsync<Settings>(
    `SELECT currency_symbol AS currencySymbol, decimals, last_export_at AS lastExportAt
     FROM settings`,
    [],
  );
  return settings as Settings;
}

async function updateCurrency(sql: Sql, currency: Currency): Promise<void> {
  const { currencySymbol, decimals } = accept(currencySchema, currency);
  await sql.runAsync("UPDATE settings SET currency_symbol = ?, decimals = ?", [
    currencySymbol,
    decimals,
  ]);
}

async function recordExport(sql: Sql): Promise<void> {
  await sql.runAsync("UPDATE settings SET last_export_at = ?", [timestamp()]);
}

export const settingsSteps = {
  reads: { get: readSettings },
  writes: { update: updateCurrency, recordExport },
};
