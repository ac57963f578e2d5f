import { uuid } from "expo";
import { openDatabaseAsync } from "expo-sqlite";

import { createRepository, type Repository } from "./repository";

export function newId(): string {
  return uuid.v4();
}

/** The shop on this device. */
export const repository: Repository = createRepository(() => openDatabaseAsync("stock.db"), newId);
