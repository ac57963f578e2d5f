import { openDatabaseAsync } from "expo-sqlite";

import type { Connection, ShopConnection } from "../database/connection";

export const SHOP_FILE = "stock.db";

export function connectToShop(): Promise<ShopConnection> {
  return openDatabaseAsync(SHOP_FILE);
}

export function connectToMemory(): Promise<Connection> {
  return openDatabaseAsync(":memory:", { useNewConnection: true });
}
