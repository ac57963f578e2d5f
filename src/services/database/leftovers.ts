import type { Turn } from "./database";

/**
 * Release 1.0 ran without secure_delete, so the unused space of its files holds old versions of
 * notes. Only VACUUM reaches all of it. That is too slow for the upgrade, and is done once, on demand.
 */
export async function clearLeftovers({ connection, rewrite }: Turn): Promise<void> {
  if (!(await connection.getFirstAsync("SELECT 1 FROM settings WHERE has_leftovers", []))) return;
  await rewrite(() => connection.execAsync("VACUUM; UPDATE settings SET has_leftovers = 0"));
}
