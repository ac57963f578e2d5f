import { readFileSync } from "node:fs";

import { act, fireEvent } from "expo-router/testing-library";
import { Platform } from "react-native";

import { offerUndo } from "@/src/stores/toast";

import {
  button,
  delayStatements,
  field,
  isShown,
  launch,
  openTab,
  pressHardwareBack,
  quit,
  repository,
  screen,
  stockTools,
  stored,
  tap,
  tapQuickly,
  wait,
} from "../support/app";
import { device } from "../support/device";
import { cachedFiles, disk, filesIn, installShop, offerFile, shopBytes } from "../support/disk";
import { openFullShop } from "../support/shop";
import { addBulk, pageHolding, withBrokenRoot, withPageFilled } from "../support/spoil";

const BACKUP_ROW = /Backup.*saved/;
const DAY = 86_400_000;
const DAMAGED = "The data file is damaged";
const handedOver = () =>
  device.handedOver.map(({ path }) => [path.split("/").at(-1), device.files.get(path)]);

async function otherShop() {
  const shop = await openFullShop();
  await shop.settings.update({ currencySymbol: "€", decimals: 3 });
  return shop.file.export();
}

/** Runs the app for long enough to make a daily copy, and damages its file while it is closed. */
async function launchDamaged(spoil) {
  await launch();
  await wait(1000);
  await quit();
  const bytes = await spoil(shopBytes());
  await installShop(bytes);
  await launch();
  return Buffer.from(bytes);
}

test("Save backup shares one file, which counts only once the owner says that it was saved", async () => {
  await stockTools({});
  await launch("/more");
  jest.setSystemTime(new Date(2031, 0, 4, 9, 5));
  await tap(/Backup.*No backup saved yet/);
  expect(isShown(/contacts and notes. It is not encrypted/)).toBe(true);
  await tapQuickly("Save backup", 2);
  expect(handedOver().map(([name]) => name)).toEqual(["stock-backup-20310104-0905.db"]);
  await tap("No");
  expect(isShown("None yet")).toBe(true);

  device.isDiskFull = true;
  await tap("Save backup");
  expect([isShown(/^Could not make the backup/), device.handedOver.length]).toEqual([true, 1]);
  device.isDiskFull = false;
  await tap("Save backup", "Yes", "Back");
  expect(button(/Backup.*Last saved: Today, 09:05/)).toBeOnTheScreen();
});

test("a restore is previewed, and then every screen follows and no old Undo is left", async () => {
  await stockTools({ quantity: 1 }, { quantity: 1 });
  await launch();
  await openTab("More");
  offerFile("mine.db", await otherShop());
  await tap(BACKUP_ROW, "Restore from file");
  expect(screen.getByLabelText("Backup: €6.250, 1 product, 1 contact, 1 note")).toBeOnTheScreen();
  expect(screen.getByLabelText("Now: $25.00, 2 products, 0 contacts, 0 notes")).toBeOnTheScreen();

  await act(() => offerUndo({ message: "Sold 1 Hammer", undo: jest.fn() }));
  disk.beforeChange = (change) => change === "replace" && new Promise((go) => setTimeout(go, 100));
  await tapQuickly("Restore", 2);
  await pressHardwareBack();
  expect(screen.getByLabelText("Restoring…")).toBeOnTheScreen();
  await wait(4000);
  expect(isShown("Sold 1 Hammer")).toBe(false);
  expect(button(/Before a restore.*2 products.*\$25.00/)).toBeOnTheScreen();
  await tap("Back");
  expect(field("Currency symbol")).toHaveDisplayValue("€");
  await openTab("Stock");
  expect(button(/^Spare/)).toBeOnTheScreen();

  await openTab("More");
  await tap(BACKUP_ROW, /Before a restore/, "Restore");
  await wait(100);
  expect(stored("SELECT name FROM categories")).toEqual([{ name: "Tools" }]);
  expect(cachedFiles()).toEqual([]);
});

test("a new install restores from the empty Stock tab, after a cancel and a wrong file", async () => {
  await launch();
  await tap("Restore a backup", "Restore from file");
  offerFile("stock.csv", "Category,Product\r\nTools,Hammer\r\n");
  await tap("Restore from file");
  expect([isShown(/^This looks like a spreadsheet/), isShown("Restore")]).toEqual([true, false]);
  offerFile("mine.db", await otherShop());
  await tap("Cancel", "Restore from file", "Restore");
  expect(button(/^Tools/)).toBeOnTheScreen();
});

test("a restored file counts as a backup of its own date, unless a later one is known", async () => {
  await launch("/more");
  async function restoreFileOf(hour) {
    jest.setSystemTime(new Date(2031, 0, 4, hour));
    offerFile("mine.db", await otherShop());
    jest.setSystemTime(new Date(2031, 0, 4, 18));
    await tap(BACKUP_ROW, "Restore from file", "Restore");
    await wait(100);
    await tap("Back");
  }
  for (const hour of [9, 7]) {
    await restoreFileOf(hour);
    expect(button(BACKUP_ROW)).toHaveTextContent(/Last saved: .*09:00/);
  }
});

test("after 14 days with changes and no backup, Stock offers one until it is dismissed", async () => {
  await stockTools({});
  await launch();
  const reminder = () => screen.queryByRole("button", { name: /^No recent backup/ });
  async function changeAfter(days) {
    jest.setSystemTime(Date.now() + days * DAY);
    await act(() => repository.categories.insert(String(Date.now())));
    await wait();
  }
  await changeAfter(13);
  expect(reminder()).toBeNull();
  await changeAfter(1.1);
  await tap(/^No recent backup/);
  expect(button("Save backup")).toBeOnTheScreen();
  await tap("Back", "Dismiss");
  await changeAfter(13);
  expect(reminder()).toBeNull();
  await changeAfter(1.1);
  expect(reminder()).not.toBeNull();
});

test("only Android offers a folder, and says when it stops working", async () => {
  const folder = "content://storage/tree/primary%3ADocuments%2FShop";
  await stockTools({});
  await launch("/more");
  await wait(1000);
  await tap(BACKUP_ROW);
  expect(isShown("Daily copy to a folder")).toBe(Platform.OS === "android");
  if (Platform.OS !== "android") return;

  await tap(/^Daily copy to a folder.*Off/);
  expect(isShown("Could not save, try again")).toBe(false);
  disk.offeredFolder = folder;
  await tap(/^Daily copy to a folder.*Off/);
  expect([filesIn(folder).length, isShown("None yet")]).toEqual([1, false]);

  disk.beforeChange = (_change, uri) => uri.startsWith(folder) && Promise.reject(new Error("Gone"));
  jest.setSystemTime(Date.now() + DAY);
  await act(() => repository.categories.insert("Paint"));
  await wait(3000);
  expect([filesIn(folder).length, isShown(/could not be put in this folder/)]).toEqual([1, true]);
  await tap("Back", /Backup.*Folder copy has stopped/, /^Daily copy to a folder.*Shop/, "Turn off");
  expect(isShown(/could not be put in this folder/)).toBe(false);
});

test("a file that cannot be opened can be saved as it is, and replaced by the newest copy", async () => {
  await stockTools({});
  const damaged = await launchDamaged((bytes) => bytes.fill(7, 0, 50));
  await tap("Try again", "Export what is left", "Save damaged file");
  expect([isShown("The file is still damaged."), isShown(/^No product can be read/)]).toEqual([
    true,
    true,
  ]);
  await tap("Restore newest copy");
  expect(screen.getByLabelText("Backup: $50.00, 1 product, 0 contacts, 0 notes")).toBeOnTheScreen();
  await tap("Restore");
  expect(button(/^Tools/)).toBeOnTheScreen();
  await openTab("More");
  await tap(BACKUP_ROW, /Damaged file, set aside/);
  expect(handedOver().map(([, bytes]) => bytes.equals(damaged))).toEqual([true, true]);
});

test("what can be read is exported, saying what is missing, before starting empty", async () => {
  const products = Array.from({ length: 40 }, (_, index) => ({
    description: `Item ${index}.`.padEnd(500, "x"),
  }));
  await stockTools(...products);
  await launchDamaged((bytes) => withPageFilled(bytes, pageHolding(bytes, "Item 20.")));
  await tap("Export what is left", "Export");
  const [[name, csv]] = handedOver();
  const rows = String(csv).trim().split("\r\n").length - 1;
  expect(name).toMatch(/from-damaged-file\.csv$/);
  expect(isShown(`${rows} products can be read`)).toBe(true);
  expect(isShown(`${40 - rows} products are missing from Tools.`)).toBe(true);

  await tap("Done", "Start empty");
  await fireEvent.press(screen.getAllByRole("button", { name: "Start empty" }).at(-1));
  await wait();
  expect(isShown("No categories yet")).toBe(true);
});

test("damage in a large file is found after the start, and remembered at the next", async () => {
  await stockTools({});
  await addBulk(repository);
  await launchDamaged((bytes) => withBrokenRoot(bytes, "movements"));
  expect(isShown(DAMAGED)).toBe(false);
  await wait(1000);
  expect(isShown(DAMAGED)).toBe(true);
  await quit();
  await launch();
  expect(isShown(DAMAGED)).toBe(true);
});

test("a 1.0 shop shows progress while it is upgraded, and is kept as it was", async () => {
  await installShop(readFileSync("tests/fixtures/release-1.0.0.db"));
  delayStatements(/^COMMIT/, 100);
  await launch("/backup");
  expect(isShown("Updating your shop")).toBe(true);
  await wait(300);
  expect(button(/Before an update/)).toBeOnTheScreen();
});
