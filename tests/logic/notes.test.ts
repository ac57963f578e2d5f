import * as fc from "fast-check";

import { fold } from "@/src/utils/fold";

import { allRows, noteInput, openShop, SEED } from "../support/shop";

const ALL = { pinnedOnly: false, search: "" };

async function rowFor(note, search = "") {
  const shop = await openShop();
  await shop.notes.save(noteInput(note));
  const [row] = await allRows(shop.notes.list, { ...ALL, search });
  return row && [row.heading, row.preview];
}

test.each([
  [{ title: " Bills ", body: "\n \n  rent\nwater" }, ["Bills", "rent"]],
  [{ title: " ", body: "\r\n rent \r\n\r\nwater\ngas" }, ["rent", "water"]],
  [{ body: "rent" }, ["rent", ""]],
])("the row of %j reads %j", async (note, expected) => {
  expect(await rowFor(note)).toEqual(expected);
});

test.each([
  ["cafe", "first\nLe Café\nlast", "Le Café"],
  ["счет", "first\nСЧЁТ", "СЧЁТ"],
  ["占位", "first\n测试搜索占位符", "测试搜索占位符"],
  ["456", "first\n123456", "123456"],
  ["50%", "500 off\n50% off", "50% off"],
  ["bills", "first\nsecond", "first"],
  ["rent bills", "first\nthe rent", "the rent"],
  ["order", "Do not forget to pay the January order by the 15th", "…the January order by the 15th"],
  [
    "needle",
    `${"ß".repeat(9000)}${"e\u0301😀".repeat(3000)}\nthe needle is here`,
    "the needle is here",
  ],
])("a search for %s shows its passage", async (search, body, passage) => {
  expect(await rowFor({ title: "Bills", body }, search)).toEqual(["Bills", passage]);
});

test("a row shows the match wherever it is, and never holds a whole body", async () => {
  const shop = await openShop();
  const filler = fc.string({
    unit: fc.constantFrom("ß", "e\u0301", "😀", "ﬁ", "\u200b", " ", "\n", "x", "㎏"),
    maxLength: 1500,
    size: "max",
  });
  await fc.assert(
    fc.asyncProperty(
      filler,
      filler,
      fc.constantFrom("Café", "СЧЁТ", "占位", "Q".repeat(120)),
      async (before, after, word) => {
        await shop.notes.save(
          noteInput({ id: "one", title: "Title", body: before + word + after }),
        );
        const filter = { ...ALL, search: fold(word) };
        const [row] = await allRows(shop.notes.list, filter);
        expect(row.preview).toContain(word);
        expect(JSON.stringify(row).length).toBeLessThan(600);
      },
    ),
    { seed: SEED, numRuns: 150 },
  );
});

test("pinning keeps date and place, an edit moves to the top, and Undo restores the place", async () => {
  const shop = await openShop();
  const headings = async (filter = ALL) =>
    (await allRows(shop.notes.list, filter)).map((row) => row.heading).join("");
  const [a, b] = await Promise.all(
    [..."ABC"].map((title) => shop.notes.save(noteInput({ title }))),
  );
  expect(await shop.notes.setPinned(a.id, true)).toEqual({ ...a, pinned: true });
  expect(await shop.notes.save({ ...b, pinned: true })).toEqual({ ...b, pinned: true });
  expect([await headings(), await headings({ ...ALL, pinnedOnly: true })]).toEqual(["CBA", "BA"]);

  const deleted = await shop.notes.delete(b.id);
  await shop.notes.save({ ...a, body: "more" });
  await shop.notes.restore(deleted);
  expect(await headings()).toBe("ACB");
  expect(await shop.notes.get(b.id)).toEqual({ ...b, pinned: true });
});

test("pages of notes saved in one instant repeat and miss none", async () => {
  const shop = await openShop();
  const saved = await Promise.all(
    Array.from({ length: 90 }, () => shop.notes.save(noteInput({ title: "Same" }))),
  );
  expect((await allRows(shop.notes.list, ALL)).map(({ id }) => id)).toEqual(
    saved.reverse().map(({ id }) => id),
  );
});
