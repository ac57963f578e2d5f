import type { Connection } from "../../connection";

export async function rebuildKeys(_connection: Connection): Promise<void> {}
