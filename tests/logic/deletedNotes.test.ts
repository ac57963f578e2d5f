import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import { openMemoryFile, selectAll } from "@/scripts/memoryConnection";
import { addNotes } from "@/scripts/shop";

import { expectAllOrNothing } from "../support/faults";
import { allRows, noteInput, openShop, SEED } from "../support/shop";

const ALL = { pinnedOnly: false, search: "" };
const HOUR_MS = 60 * 60 * 1000;
const RELEASE = readFileSync("tests/fixtures/release-1.0.0.db");

const deletedRows = (shop) => allRows((_, range) => shop.notes.listDeleted(range));
const fileText = (shop) => Buffer.from(shop.file.export()).toString().toLowerCase();

function backdate(shop, id, hours) {
  const when = new Date(Date.now() - hours * HOUR_MS).toISOString();
  shop.select("UPDATE kept_notes SET deleted_at = ? WHERE id = ?", [when, id]);
}

/** One note is being erased, and one is in Recently deleted. */
async function openNoteShop() {
  const shop = await openShop();
  await shop.notes.save(noteInput({ id: "erasing", title: "Pl" }), { title: "Plans", body: "" });
  await shop.notes.save(noteInput({ id: "gone", title: "Bills", body: "rent", pinned: true }));
  await shop.notes.delete("gone");
  return shop;
}

test.each(
  Object.entries({
    "save with the whole text": ({ notes }) =>
      notes.save(noteInput({ id: "erasing", title: "P" }), { title: "Plans", body: "" }),
    "write in an emptied note": ({ notes }) => notes.save(noteInput({ id: "gone", title: "New" })),
    delete: ({ notes }) => notes.delete("erasing"),
    "delete with the last text": ({ notes }) =>
      notes.deleteAs(noteInput({ id: "erasing", title: "Last" })),
    restore: ({ notes }) => notes.restore("gone"),
    "delete forever": ({ notes }) => notes.deleteForever("gone"),
    "delete what has expired": ({ notes }) => notes.deleteExpired(),
  }),
)("%s: whichever statement fails, nothing is written", async (_name, write) => {
  const shop = await openNoteShop();
  backdate(shop, "gone", 31 * 24);
  await expectAllOrNothing(shop, write);
});

test("a deleted note is in no list but its own, and one that is being erased is not in that", async () => {
  const shop = await openNoteShop();
  const ids = async (filter) => (await allRows(shop.notes.list, filter)).map(({ id }) => id);
  expect(await ids(ALL)).toEqual(["erasing"]);
  expect([await ids({ ...ALL, search: "rent" }), await ids({ ...ALL, pinnedOnly: true })]).toEqual([
    [],
    [],
  ]);
  expect(await deletedRows(shop)).toMatchObject([
    { heading: "Bills", preview: "rent", pinned: true },
  ]);

  await shop.notes.deleteForever("erasing");
  await shop.notes.restore("erasing");
  expect(await shop.notes.get("erasing")).toMatchObject({ title: "Pl", whole: { title: "Plans" } });
  await shop.notes.deleteForever("gone");
  await expect(shop.notes.restore("gone")).rejects.toThrow("This note no longer exists");
});

test("a deleted note is kept for 30 days and no longer", async () => {
  const shop = await openNoteShop();
  backdate(shop, "gone", 30 * 24 - 2);
  await shop.notes.deleteExpired();
  expect([await shop.notes.hasExpired(), (await deletedRows(shop)).length]).toEqual([false, 1]);
  backdate(shop, "gone", 30 * 24 + 2);
  expect([await shop.notes.hasExpired(), await deletedRows(shop)]).toEqual([true, []]);
  await shop.notes.deleteExpired();
  expect(shop.select("SELECT id FROM kept_notes")).toEqual([{ id: "erasing" }]);
});

test("Delete forever and the 30 days leave no version of a note's text in the file", async () => {
  const save = fc.record({
    note: fc.nat(39),
    words: fc.oneof(fc.nat(12), fc.nat(60), fc.nat(900)),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(save, { minLength: 200, maxLength: 200 }), async (saves) => {
      const shop = await openShop();
      const secrets = new Set();
      for (const { note, words } of saves) {
        const word = note % 3 === 0 ? "Secret " : "Stays ";
        const input = noteInput({ id: String(note), title: word, body: word.repeat(words) });
        await shop.notes.save(input, words % 2 ? { title: word, body: `${input.body}more` } : null);
        if (words % 5 === 0) await shop.notes.delete(input.id);
        if (note % 3 === 0) secrets.add(input.id);
      }
      for (const id of secrets) {
        await shop.notes.delete(id);
        if (id % 2) await shop.notes.deleteForever(id);
        else backdate(shop, id, 31 * 24);
      }
      await shop.notes.deleteExpired();
      const text = fileText(shop);
      expect([text.includes("secret"), text.includes("stays")]).toEqual([false, true]);
    }),
    { seed: SEED, numRuns: 10, endOnFailure: true },
  );
});

test("among very many notes, the 30 days overwrite the note without rewriting the others", async () => {
  const shop = await openNoteShop();
  await addNotes(shop, 110, SEED, 1);
  backdate(shop, "gone", 31 * 24);
  const rowsWritten = () => shop.select("SELECT total_changes() AS rows")[0].rows;
  const before = rowsWritten();
  await shop.notes.deleteExpired();
  expect(rowsWritten() - before).toBeLessThan(10);
  expect(fileText(shop)).not.toContain("bills");
});

describe("a file of release 1.0.0", () => {
  const NOTES = "SELECT id, title, body, pinned, created_at, updated_at, edit_order FROM notes";

  /** The fixture after 1.0 has run these statements on it. */
  async function releaseAfter(statements) {
    const file = await openMemoryFile(RELEASE);
    file.exec(statements);
    const shop = await openShop(file.export());
    await shop.settings.get();
    return shop;
  }
  const insert = (id, body) =>
    `INSERT INTO notes VALUES (NULL, '${id}', 0, 1, '2026-12-01', '2026-12-01', '', '${body.slice(0, 9)}', '', '', '[]', '${body}');`;

  test("keeps its notes whole, and drops one of only invisible characters", async () => {
    const shop = await releaseAfter(insert("unseen", "\u200b\n\u2060"));
    expect(shop.select(NOTES)).toEqual(selectAll(await openMemoryFile(RELEASE), NOTES));
    expect(await deletedRows(shop)).toEqual([]);
  });

  test("gets today's headings and search", async () => {
    const shop = await releaseAfter(insert("old", "\u200b\nMo’s order"));
    expect(await allRows(shop.notes.list, { ...ALL, search: "mos" })).toMatchObject([
      { heading: "Mo’s order" },
    ]);
  });

  test("holds none of the versions that 1.0 saved, once their note is deleted forever", async () => {
    const autosave = `${insert("old", "secret ".repeat(2800))} ${insert("older", "secret ".repeat(2800))}`;
    const shop = await releaseAfter(
      `${autosave} UPDATE notes SET search_text = replace(body, ' ', ' secret secret secret secret ') WHERE id LIKE 'old%';
       DELETE FROM notes WHERE id LIKE 'old%'; ${insert("old", "secret")}`,
    );
    await shop.notes.delete("old");
    await shop.notes.deleteForever("old");
    expect(fileText(shop).includes("secret")).toBe(false);
  });
});
