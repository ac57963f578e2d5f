import * as fc from "fast-check";

import { findNotes } from "@/src/services/notes/search";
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
  [{ title: "\u200b", body: "\u2060\nrent\n\u200b\ufe0f\nwater" }, ["rent", "water"]],
  [{ title: "Bills\ndue", body: "rent" }, ["Bills due", "rent"]],
])("the row of %j reads %j", async (note, expected) => {
  expect(await rowFor(note)).toEqual(expected);
});

test.each([
  ["cafe", "first\nLe Café\nlast", "Le Café"],
  ["счет", "first\nСЧЁТ", "СЧЁТ"],
  ["占位", "first\n测试搜索占位符", "测试搜索占位符"],
  ["456", "first\n123456", "123456"],
  ["0012", "first\n0012345678905", "0012345678905"],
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

  await shop.notes.delete(b.id);
  await shop.notes.save({ ...a, body: "more" });
  await shop.notes.restore(b.id);
  expect(await headings()).toBe("ACB");
  expect(await shop.notes.get(b.id)).toEqual({ ...b, pinned: true, whole: null });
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

test("an untitled note's result shows a late match under its heading, and an early one only once", async () => {
  const body = `Order ${"more ".repeat(50)}milk\nsecond`;
  expect((await rowFor({ body }, "milk"))[1]).toBe("…more more more milk");
  expect((await rowFor({ body }, "more"))[1]).toBe("second");
});

describe("a search through 1,200 notes", () => {
  let shop;
  beforeAll(async () => {
    shop = await openShop();
    for (let index = 0; index < 1200; index++) {
      // Those at each end of a turn are the ones that a search could miss or repeat.
      const body = `<${index}> ${index % 100 === 0 || index % 100 === 99 ? "rare" : "common"}`;
      await shop.notes.save(noteInput({ body, pinned: index % 3 === 0 }));
    }
  });
  afterEach(() => (shop.hooks.before = undefined));

  test.each([
    [{ ...ALL, search: "rare" }, 24],
    [{ ...ALL, search: "7>" }, 120],
    [{ pinnedOnly: true, search: "<" }, 400],
    [{ ...ALL, search: "zzq" }, 0],
  ])("finds each note of %j once, in order and in full pages", async (filter, count) => {
    const found = await allRows((asked, range) => findNotes(shop, asked, range), filter);
    expect(found).toHaveLength(count);
    expect(found).toEqual(await allRows(shop.notes.list, filter));
    expect((await findNotes(shop, filter)).rows).toEqual(found.slice(0, 40));
  });

  test("lets a later read go first", async () => {
    const finished = [];
    await Promise.all([
      findNotes(shop, { ...ALL, search: "zzq" }).then(() => finished.push("search")),
      shop.settings.get().then(() => finished.push("read")),
    ]);
    expect(finished).toEqual(["read", "search"]);
  });

  test("stops once it is overtaken", async () => {
    const overtaking = new AbortController();
    let scans = 0;
    shop.hooks.before = (source) => {
      if (source.includes("instr") && ++scans === 1) overtaking.abort();
    };
    await findNotes(shop, { ...ALL, search: "zzq" }, { signal: overtaking.signal });
    expect(scans).toBe(1);
  });
});
