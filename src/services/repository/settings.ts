import type { Currency, Settings } from "@/src/types/settings";
import { accept } from "@/src/validations/fields";
import { currencySchema } from "@/src/validations/settings";

import type { Sql } from "../database/connection";

import { timestamp, type RepositoryContext } from "./rows";

export interface SettingsRepository {
  get(): Promise<Settings>;
  update(currency: Currency): Promise<Settings>;
  recordExport(): Promise<Settings>;
}

async function readSettings(sql: Sql): Promise<Settings> {
  const settings = await sql.getFirstAsync<Settings>(
    `SELECT currency_symbol AS currencySymbol, decimals, last_export_at AS lastExportAt
     FROM settings`,
    [],
  );
  return settings as Settings;
}

export function createSettingsRepository({ database }: RepositoryContext): SettingsRepository {
  return {
    get: () => database.read(readSettings),

    update: (currency) =>
      database.write(async (sql) => {
        const { currencySymbol, decimals } = accept(currencySchema, currency);
        await sql.runAsync("UPDATE settings SET currency_symbol = ?, decimals = ?", [
          currencySymbol,
          decimals,
        ]);
        return readSettings(sql);
      }),

    recordExport: () =>
      database.write(async (sql) => {
        await sql.runAsync("UPDATE settings SET last_export_at = ?", [timestamp()]);
        return readSettings(sql);
      }),
  };
}
