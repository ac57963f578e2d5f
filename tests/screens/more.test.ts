import { fireEvent } from "expo-router/testing-library";
import { Platform } from "react-native";

import {
  isShown,
  launch,
  quit,
  repository,
  screen,
  stockTools,
  stored,
  tap,
  tapQuickly,
} from "../support/app";
import { device } from "../support/device";
import { cachedFiles } from "../support/disk";

const lastExport = () => stored("SELECT last_export_at AS time FROM settings")[0].time;

async function openMore() {
  await stockTools({ name: 'Shirt, "Blue"' });
  await launch("/more");
  jest.setSystemTime(new Date(2025, 7, 21, 9, 30));
}

test("checks 9 and 10: the composer opens with the CSV attached and a dated subject", async () => {
  await openMore();
  await tapQuickly("Export", 2);
  expect(device.handedOver).toEqual([
    {
      route: "mail",
      subject: "Stock export 2025-08-21",
      path: expect.stringMatching(/^file:\/\/\/cache\/.*\/stock-20250821-0930\.csv$/),
    },
  ]);
  expect(String(device.files.get(device.handedOver[0].path))).toBe(
    "\ufeffCategory,Product,SKU,Quantity,Unit price,Stock value,Low stock level,Supplier\r\n" +
      'Tools,"Shirt, ""Blue""",,4,12.50,50.00,,\r\n',
  );
  expect(isShown(Platform.OS === "ios" ? "Export sent" : /mail app/)).toBe(true);
  expect(isShown("Last export: Today, 09:30")).toBe(true);
});

test("only iOS can tell that a mail was cancelled, and then no time is recorded", async () => {
  device.mailStatus = "cancelled";
  await openMore();
  await tap("Export");
  const isTold = Platform.OS === "ios";
  expect([isShown("Export cancelled"), lastExport() === null]).toEqual([isTold, isTold]);
});

test("the share sheet opens without mail or with the switch off, and files last until the next launch", async () => {
  await openMore();
  device.hasMail = false;
  await tap("Export");
  device.hasMail = true;
  await fireEvent.press(screen.getByRole("switch", { name: "Send by email" }));
  await tap("Export");
  const share = { route: "share", mimeType: "text/csv", UTI: "public.comma-separated-values-text" };
  expect(device.handedOver).toMatchObject([share, share]);
  expect(cachedFiles().length).toBe(2);
  await quit();
  await launch();
  expect(cachedFiles().length).toBe(0);
});

test("the share sheet takes over from a composer that rejects", async () => {
  device.isComposerBroken = true;
  await openMore();
  await tap("Export");
  expect(device.handedOver).toMatchObject([{ route: "share", mimeType: "text/csv" }]);
  expect([isShown("Export failed"), isShown(/share sheet/)]).toEqual([false, true]);
});

test.each([
  ["fails", true],
  ["stops short without an error", "silently"],
])("a write that %s says Export failed and leaves no file", async (_how, isDiskFull) => {
  await openMore();
  device.isDiskFull = isDiskFull;
  await tap("Export");
  expect([isShown("Export failed"), cachedFiles().length, device.handedOver, lastExport()]).toEqual(
    [true, 0, [], null],
  );
});

test("an empty category has nothing to export", async () => {
  await repository.categories.insert("Empty");
  await openMore();
  await tap("Include", /^Empty/, "Export");
  expect([isShown("Nothing to export"), device.handedOver]).toEqual([true, []]);
});
