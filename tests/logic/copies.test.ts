import { readFileSync } from "node:fs";

import { insertCategory } from "@/src/services/repository/categories";

import { device } from "../support/device";
import {
  backups,
  chooseFolder,
  isReminderDue,
  listCopies,
  lookAfterShop,
  newPhone,
  readRecord,
  repository,
  select,
  storedRows,
  updateRecord,
} from "../support/deviceShop";
import { disk, filesIn } from "../support/disk";

const DAY = 86_400_000;
const FOLDER = "content://storage/tree/Shop";

const passDays = (days) => jest.setSystemTime(Date.now() + days * DAY);
const addCategory = () => repository.categories.insert(`Category ${Date.now()}`);
const categoriesInCopies = async () =>
  (await listCopies()).map(({ summary }) => summary.categories);
const tryImport = (name) => backups.importOnTrial((sql) => insertCategory(sql, name));
const importCategory = async (name) => (await tryImport(name)).end();

async function tradeForADay(daysLater = 1) {
  passDays(daysLater);
  await addCategory();
  await lookAfterShop({ mustCheck: false });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2031, 0, 4, 9), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test("one copy is kept for each of the last three days on which something changed", async () => {
  await lookAfterShop({ mustCheck: true });
  expect(await listCopies()).toEqual([]);
  await tradeForADay();
  await tradeForADay(0.01);
  expect(await categoriesInCopies()).toEqual([1]);
  for (const gap of [1, 30, 1]) await tradeForADay(gap);
  passDays(1);
  await lookAfterShop({ mustCheck: true });
  expect(await categoriesInCopies()).toEqual([5, 4, 3]);
  await tradeForADay(-400);
  expect(await categoriesInCopies()).toEqual([6, 5, 4]);
  expect(filesIn("file:///documents/copies")).toHaveLength(6);
});

test("the last five safety copies are kept beside the daily ones, and a refused write adds none", async () => {
  await tradeForADay();
  for (const name of "ABCDEF") await importCategory(name);
  await expect(importCategory("A")).rejects.toThrow("A category with this name exists");
  expect(await categoriesInCopies()).toEqual([6, 5, 4, 3, 2, 1]);
});

test("nothing runs between a safety copy and its write", async () => {
  const [, trial] = await Promise.all([
    repository.categories.insert("Before"),
    tryImport("Imported"),
    repository.categories.insert("After"),
  ]);
  const names = () => select("SELECT name FROM categories ORDER BY seq").map(({ name }) => name);
  expect(names()).toEqual(["Before", "Imported", "After"]);
  await trial.undo();
  expect(names()).toEqual(["Before"]);
});

test("a write whose statements have run is rolled back when its safety copy then fails", async () => {
  await addCategory();
  const before = storedRows();
  let onWritten;
  const written = new Promise((resolve) => (onWritten = resolve));
  disk.beforeChange = async (_change, uri) => {
    if (!uri.includes("/copies/")) return;
    await written;
    // Long enough for a write that did not wait to commit.
    await new Promise((resume) => setTimeout(resume, 50));
    disk.beforeChange = null;
    throw new Error("No space left");
  };
  const writing = backups.writeAfterCopy("repricing", (sql) =>
    insertCategory(sql, "A").then(onWritten),
  );
  await expect(writing).rejects.toThrow(/no room for a safety copy/);
  expect([storedRows(), await listCopies()]).toEqual([before, []]);
});

test("an import's copy outlives a failed Undo, and what was written since is kept in another", async () => {
  await addCategory();
  const before = storedRows();
  const trial = await tryImport("Imported");
  await repository.categories.insert("Since");
  device.isDiskFull = true;
  await expect(trial.undo()).rejects.toThrow(/no room/);
  device.isDiskFull = false;
  expect(await categoriesInCopies()).toEqual([1]);
  await trial.undo();
  expect([storedRows(), await categoriesInCopies()]).toEqual([before, [3]]);
});

test("a write does not wait for the daily copy, which is then made again", async () => {
  await addCategory();
  disk.beforeChange = () => {
    disk.beforeChange = null;
    return repository.categories.insert("Tapped meanwhile");
  };
  await lookAfterShop({ mustCheck: true });
  expect(await categoriesInCopies()).toEqual([2]);
});

test("with no room, a migration and a day go on without their copy, and an import is refused", async () => {
  await newPhone(readFileSync("tests/fixtures/release-1.0.0.db"));
  device.isDiskFull = true;
  await expect(lookAfterShop({ mustCheck: true })).rejects.toThrow("No space");
  await addCategory();
  const before = storedRows();
  await expect(importCategory("A")).rejects.toThrow(/no room for a safety copy/);
  expect([storedRows(), device.files.size]).toEqual([before, 0]);
});

test.each([
  ["daily copy", () => tradeForADay()],
  ["safety copy", () => importCategory("A")],
])("a %s that fails its check pushes out no good one", async (_name, copy) => {
  for (let day = 0; day < 3; day++) await tradeForADay();
  const good = await listCopies();
  select("UPDATE categories SET units = 1");
  await expect(copy()).rejects.toMatchObject({ fault: "damaged" });
  expect(await listCopies()).toEqual(good);
});

test("the folder gets each daily copy, keeps three, and catches up after a failure", async () => {
  device.files.set(`${FOLDER}/holiday.jpg`, Buffer.from("the owner's own"));
  disk.offeredFolder = FOLDER;
  await chooseFolder();
  for (let day = 0; day < 3; day++) await tradeForADay();
  const { savedAt } = await readRecord();
  disk.beforeChange = (_change, uri) => uri.startsWith(FOLDER) && Promise.reject(new Error("Gone"));
  await tradeForADay();
  expect(await readRecord()).toMatchObject({ savedAt, folder: { isFailing: true } });

  disk.beforeChange = null;
  await lookAfterShop({ mustCheck: true });
  expect((await readRecord()).folder.isFailing).toBe(false);
  expect(filesIn(FOLDER).map((uri) => uri.slice(FOLDER.length + 1))).toEqual([
    "holiday.jpg",
    "stock-backup-20310106-0900.db",
    "stock-backup-20310107-0900.db",
    "stock-backup-20310108-0900.db",
  ]);
});

test("an old backup is no cause for a reminder until something changes", async () => {
  await addCategory();
  passDays(1);
  await updateRecord({ savedAt: new Date().toISOString() });
  passDays(20);
  expect(await isReminderDue()).toBe(false);
  await addCategory();
  expect(await isReminderDue()).toBe(true);
  await updateRecord({ savedAt: new Date(Date.now() - 13 * DAY).toISOString() });
  expect(await isReminderDue()).toBe(false);
});
