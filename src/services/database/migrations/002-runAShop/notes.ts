import type { Connection } from "../../connection";

export async function migrateNotes(_connection: Connection): Promise<void> {}
