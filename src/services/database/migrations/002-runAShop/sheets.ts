import type { Connection } from "../../connection";

export async function addSheets(_connection: Connection): Promise<void> {}
