import type { ShopConnection } from "../database/connection";
import { createDatabase, type Database, type Keeper } from "../database/database";
import { clearLeftovers } from "../database/leftovers";

import { backupSteps } from "./backups";
import { categorySteps } from "./categories";
import { contactSteps } from "./contacts";
import { entrySteps } from "./entries";
import { importSteps } from "./imports";
import { noteSteps } from "./notes";
import { orderSteps } from "./orders";
import { productSteps } from "./products";
import { settingsSteps } from "./settings";
import { sheetSteps } from "./sheets";
import { statementSteps } from "./statements";
import { callsOf, type EntityCalls } from "./steps";

const ENTITIES = {
  categories: categorySteps,
  products: productSteps,
  contacts: contactSteps,
  notes: noteSteps,
  settings: settingsSteps,
  backups: backupSteps,
  entries: entrySteps,
  statements: statementSteps,
  imports: importSteps,
  sheets: sheetSteps,
  orders: orderSteps,
};

/** Calls run in the order made. Each resolves once stored, or rejects with a Refusal or StorageError. */
export type Repository = Database & {
  [Name in keyof typeof ENTITIES]: EntityCalls<(typeof ENTITIES)[Name]>;
};

export function createRepository(
  connect: () => Promise<ShopConnection>,
  newId: () => string,
  keeper?: Keeper,
): Repository {
  const database = createDatabase(connect, newId, keeper);
  const calls = Object.entries(ENTITIES).map(([name, steps]) => [name, callsOf(database, steps)]);
  const shop: Repository = { ...database, ...Object.fromEntries(calls) };
  // Not part of the step, since VACUUM cannot run in a transaction. If it fails, the next one tries.
  async function clear(): Promise<void> {
    await Promise.allSettled([database.inOneTurn(clearLeftovers)]);
  }
  const notes: Repository["notes"] = {
    ...shop.notes,
    deleteForever: (id) => shop.notes.deleteForever(id).then(clear),
    deleteExpired: () => shop.notes.deleteExpired().then(clear),
  };
  return { ...shop, notes };
}
