import type { Connection } from "../../connection";

import { addBackups } from "./backups";
import { rebuildKeys } from "./keys";
import { openLedger } from "./ledger";
import { migrateNotes } from "./notes";
import { extendProducts } from "./products";
import { addSheets } from "./sheets";

const PARTS = [rebuildKeys, migrateNotes, extendProducts, openLedger, addSheets, addBackups];

export async function runAShop(connection: Connection): Promise<void> {
  for (const part of PARTS) await part(connection);
}
