import { connectToMemory } from "../device/shopDatabase";

import { readPragma, type Connection } from "./connection";
import { migrate } from "./migrate";
import { migrations } from "./migrations";

interface SchemaComparison {
  /** Whether it has every table, index and trigger that its version should, each unchanged. */
  hasOurs: boolean;
  hasOthers: boolean;
  /** Whether it has any of ours at all. */
  isRelated: boolean;
}

const ourSchemas = new Map<number, string[]>();

async function readSchema(connection: Connection): Promise<string[]> {
  // SQLite makes indexes (with no SQL) and tables of statistics by itself.
  const objects = await connection.getAllAsync<{ sql: string }>(
    `SELECT sql FROM sqlite_schema
     WHERE sql IS NOT NULL AND sql NOT GLOB 'CREATE TABLE sqlite_stat[14](*'`,
    [],
  );
  return objects.map(({ sql }) => sql);
}

/** What the first `version` migrations make of an empty file. */
async function buildSchema(version: number): Promise<string[]> {
  const connection = await connectToMemory();
  try {
    await migrate(connection, 0, migrations.slice(0, version));
    return await readSchema(connection);
  } finally {
    await connection.closeAsync();
  }
}

export async function compareSchema(connection: Connection): Promise<SchemaComparison> {
  const version = Math.max(await readPragma<number>(connection, "user_version"), 0);
  const ours = ourSchemas.get(version) ?? (await buildSchema(version));
  ourSchemas.set(version, ours);
  const theirs = await readSchema(connection);
  const shared = ours.filter((object) => theirs.includes(object)).length;
  return {
    hasOurs: shared === ours.length,
    hasOthers: shared < theirs.length,
    isRelated: shared > 0,
  };
}
