import type { Connection } from "../../connection";

export async function addBackups(_connection: Connection): Promise<void> {}
