import type { Connection } from "../database/connection";
import { createDatabase } from "../database/database";

import { createCategoryRepository, type CategoryRepository } from "./categories";
import { createContactRepository, type ContactRepository } from "./contacts";
import { createNoteRepository, type NoteRepository } from "./notes";
import { createProductRepository, type ProductRepository } from "./products";
import { createSettingsRepository, type SettingsRepository } from "./settings";

/** Calls run in the order made. Each resolves once stored, or rejects with a Refusal or StorageError. */
export interface Repository {
  categories: CategoryRepository;
  products: ProductRepository;
  contacts: ContactRepository;
  notes: NoteRepository;
  settings: SettingsRepository;
  close(): Promise<void>;
}

export function createRepository(
  connect: () => Promise<Connection>,
  newId: () => string,
): Repository {
  const context = { database: createDatabase(connect), newId };
  return {
    categories: createCategoryRepository(context),
    products: createProductRepository(context),
    contacts: createContactRepository(context),
    notes: createNoteRepository(context),
    settings: createSettingsRepository(context),
    close: context.database.close,
  };
}
