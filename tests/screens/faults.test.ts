import { openMemoryFile } from "@/scripts/memoryConnection";
import * as stock from "@/src/utils/stock";

import { button, healStorage, isShown, launch, stockTools, tap } from "../support/app";
import { device } from "../support/device";

test("a damaged file is reported", async () => {
  device.database = await openMemoryFile(new Uint8Array(8192).fill(7));
  await launch();
  await tap("Try again");
  expect(isShown("The data file is damaged")).toBe(true);
});

test("a newer schema is reported, and Try again reads the file again", async () => {
  device.database.exec("PRAGMA user_version = 99");
  await launch();
  expect(isShown("Your data is from a newer version")).toBe(true);
  device.database.exec("PRAGMA user_version = 0");
  await tap("Try again");
  expect(isShown("No categories yet")).toBe(true);
});

test("a list that cannot be read is not shown as empty", async () => {
  await stockTools({});
  device.beforeStatement = (source) => {
    if (source.includes("'cursor'")) throw new Error("disk I/O error");
  };
  await launch();
  expect([isShown("Could not read your data"), isShown("No categories yet")]).toEqual([
    true,
    false,
  ]);
  healStorage();
  await tap("Try again");
  expect(button(/^Tools/)).toBeOnTheScreen();
});

test.each([
  ["/product/gone", "This product no longer exists", "No categories yet"],
  [
    "/(2-report)/category/gone",
    "This category no longer exists",
    "Add products to see your report",
  ],
  ["/(3-contacts)/contacts/gone", "This contact no longer exists", "No suppliers yet"],
  ["/product-form/gone", "This product no longer exists", "No categories yet"],
  ["/note/gone", "This note no longer exists", "No categories yet"],
  ["/nowhere/at/all", "This page does not exist", "No categories yet"],
])("the link %s says what is missing, with a way back", async (url, message, behind) => {
  await launch(url);
  expect(isShown(message)).toBe(true);
  await tap("Go back");
  expect(isShown(behind)).toBe(true);
});

test("a rendering error shows a screen from which to try again", async () => {
  await stockTools({});
  await launch();
  console.error.mockImplementation(() => {});
  const broken = jest.spyOn(stock, "lineValue").mockImplementation(() => {
    throw new Error("Cannot draw");
  });
  await tap(/^Tools/);
  expect(isShown("Something went wrong")).toBe(true);
  broken.mockRestore();
  console.error.mockRestore();
  jest.spyOn(console, "error");
  await tap("Try again");
  expect([isShown("Something went wrong"), isShown("Tools")]).toEqual([false, true]);
});
