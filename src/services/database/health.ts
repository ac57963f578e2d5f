import { readPragma, type Connection } from "./connection";
import { passes } from "./faults";
import { hasLooseRows } from "./findsRow";
import { LARGE_CACHE } from "./prepare";
import { compareSchema } from "./schema";
import { totalsAgree } from "./totals";

async function checkRecords(connection: Connection): Promise<boolean> {
  if ((await readPragma(connection, "integrity_check(1)")) !== "ok") return false;
  const settings = await connection.getFirstAsync("SELECT 1 FROM settings", []);
  return settings !== null && totalsAgree(connection);
}

async function checkAll(connection: Connection): Promise<boolean> {
  await connection.execAsync(LARGE_CACHE);
  return (await compareSchema(connection)).hasOurs && checkRecords(connection);
}

/** Its schema, every page and index, and the stored totals. Takes time in proportion to the file. */
export function isSound(connection: Connection): Promise<boolean> {
  return passes(checkAll(connection));
}

/** Leaves out the schema, which for a small file takes longest. Any failure is a reason to look. */
export function looksSound(connection: Connection): Promise<boolean> {
  return checkRecords(connection).catch(() => false);
}

/**
 * An index with a broken page is itself the damaged side. One that merely disagrees with its table
 * may be the right side, and only the products have totals to settle that.
 */
async function indexesToRebuild(connection: Connection): Promise<string[]> {
  const findings = await readPragma<string>(connection, "quick_check(100000)");
  const brokenRoots = [...findings.matchAll(/^Tree (\d+)/gm)].map(([, root]) => Number(root));
  const indexes = await connection.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'index'
     AND (tbl_name = 'products' OR rootpage IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(brokenRoots)],
  );
  return indexes.map(({ name }) => name);
}

async function tablesAreIntact(connection: Connection): Promise<boolean> {
  const source = "SELECT name FROM sqlite_schema WHERE type = 'table'";
  for (const { name } of await connection.getAllAsync<{ name: string }>(source, [])) {
    if ((await readPragma(connection, `integrity_check(${name})`)) !== "ok") return false;
  }
  return true;
}

async function rebuild(connection: Connection): Promise<boolean> {
  if (!(await compareSchema(connection)).hasOurs || !(await totalsAgree(connection))) return false;
  for (const index of await indexesToRebuild(connection)) {
    // REINDEX and DROP both trip over broken pages, so the index is first given an empty tree.
    await connection.execAsync(`
      CREATE INDEX spare ON settings (id) WHERE 0;
      PRAGMA writable_schema = ON;
      UPDATE sqlite_schema SET rootpage = (SELECT rootpage FROM sqlite_schema WHERE name = 'spare')
      WHERE name = '${index}';
      DELETE FROM sqlite_schema WHERE name = 'spare';
      PRAGMA writable_schema = RESET;
      REINDEX ${index};
    `);
  }
  // VACUUM frees the old trees' pages. It could also hide that a table has lost rows.
  if (!(await tablesAreIntact(connection))) return false;
  await connection.execAsync("VACUUM");
  return (await checkRecords(connection)) && !(await hasLooseRows(connection));
}

/** Resolves to whether the file is then sound. If not it may be worse, so this is for a copy. */
export function rebuildIndexes(connection: Connection): Promise<boolean> {
  return passes(rebuild(connection));
}
