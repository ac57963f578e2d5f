// Ways to damage or alter the bytes of a database.
import { openMemoryFile, selectAll } from "../../scripts/memoryConnection";

export const PAGE = 16_384;

/** Pages count from 1, as in SQLite. */
export const withPageFilled = (bytes, page, filler = 7) =>
  Uint8Array.from(bytes).fill(filler, (page - 1) * PAGE, page * PAGE);

export async function withBrokenRoot(bytes, tableOrIndex) {
  const file = await openMemoryFile(bytes);
  const [{ rootpage }] = selectAll(file, "SELECT rootpage FROM sqlite_schema WHERE name = ?", [
    tableOrIndex,
  ]);
  file.close();
  return withPageFilled(bytes, rootpage);
}

export async function afterSql(bytes, source) {
  const file = await openMemoryFile(bytes);
  file.exec(source);
  const changed = file.export();
  file.close();
  return changed;
}

export const pageHolding = (bytes, text) =>
  Math.floor(Buffer.from(bytes).lastIndexOf(text) / PAGE) + 1;

/** Notes that make a shop's file too large to be checked before the first screen. */
export async function addBulk(shop) {
  for (let count = 0; count < 60; count++) {
    await shop.notes.save({
      id: `bulk-${count}`,
      title: "",
      body: "x".repeat(20_000),
      pinned: false,
    });
  }
}
