import { openDatabaseAsync } from "expo-sqlite";

import type { Connection } from "../database/connection";

export const SHOP_FILE = "stock.db";

export function connectToShop(): Promise<Connection> {
  return openDatabaseAsync(SHOP_FILE);
}

export function connectToMemory(): Promise<Connection> {
  return openDatabaseAsync(":memory:", { useNewConnection: true });
}
