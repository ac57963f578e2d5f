import type { Connection } from "../../connection";

export async function openLedger(_connection: Connection): Promise<void> {}
