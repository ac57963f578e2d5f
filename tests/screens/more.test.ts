import { fireEvent } from "expo-router/testing-library";
import { Platform } from "react-native";

import {
  button,
  fill,
  isShown,
  launch,
  openTab,
  quit,
  repository,
  screen,
  stockTools,
  stored,
  tap,
  tapQuickly,
} from "../support/app";
import { device } from "../support/device";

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
  expect(device.files.get(device.handedOver[0].path)).toBe(
    "\ufeffCategory,Product,SKU,Quantity,Unit price,Stock value,Low stock level,Supplier\r\n" +
      'Tools,"Shirt, ""Blue""",,4,12.50,50.00,,\r\n',
  );
  expect(isShown(Platform.OS === "ios" ? "Export sent" : "Export handed to your mail app")).toBe(
    true,
  );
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
  expect(device.files.size).toBe(2);
  await quit();
  await launch();
  expect(device.files.size).toBe(0);
});

test("a failed write says Export failed and leaves no file", async () => {
  await openMore();
  device.isDiskFull = true;
  await tap("Export");
  expect([isShown("Export failed"), device.files.size, device.handedOver, lastExport()]).toEqual([
    true,
    0,
    [],
    null,
  ]);
});

test("an empty category has nothing to export", async () => {
  await repository.categories.insert("Empty");
  await openMore();
  await tap("Category", /^Empty/, "Export");
  expect([isShown("Nothing to export"), device.handedOver]).toEqual([true, []]);
});

test("a change of decimals shows the owner's own price, needs confirming, and reaches every screen", async () => {
  await stockTools({});
  await launch();
  await tap(/^Tools/);
  await openTab("More");
  await tap("3", "Save");
  expect(isShown(/Hammer, \$12\.50 becomes \$1\.250/)).toBe(true);
  await tap("Cancel");
  expect(stored("SELECT decimals FROM settings")).toEqual([{ decimals: 2 }]);
  await fill({ "Currency symbol": "€" });
  await tap("3", "Save", "Change");
  await openTab("Stock");
  expect(button(/^Hammer/)).toHaveTextContent(/€1\.2504€5\.000/);
  expect(stored("SELECT unit_price_minor AS price FROM products")).toEqual([{ price: 1250 }]);
});

test("without products, decimals change with no question", async () => {
  await launch("/more");
  await tap("0", "Save");
  expect(stored("SELECT decimals FROM settings")).toEqual([{ decimals: 0 }]);
});
