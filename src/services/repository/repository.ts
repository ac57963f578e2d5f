import type { Connection } from "../database/connection";
import { createDatabase, type Database } from "../database/database";

import { categorySteps } from "./categories";
import { contactSteps } from "./contacts";
import { noteSteps } from "./notes";
import { productSteps } from "./products";
import { settingsSteps } from "./settings";
import { callsOf, type EntityCalls } from "./steps";

const ENTITIES = {
  categories: categorySteps,
  products: productSteps,
  contacts: contactSteps,
  notes: noteSteps,
  settings: settingsSteps,
};

/** Calls run in the order made. Each resolves once stored, or rejects with a Refusal or StorageError. */
export type Repository = Database & {
  [Name in keyof typeof ENTITIES]: EntityCalls<(typeof ENTITIES)[Name]>;
};

export function createRepository(
  connect: () => Promise<Connection>,
  newId: () => string,
): Repository {
  const database = createDatabase(connect, newId);
  const calls = Object.entries(ENTITIES).map(([name, steps]) => [name, callsOf(database, steps)]);
  return { ...database, ...Object.fromEntries(calls) };
}
