import { StyleSheet } from "react-native";

import { followDeviceRegion } from "@/src/services/device/locale";
import { colors } from "@/src/theme/tokens";
import { followRegion } from "@/src/utils/numberStyle";

import {
  button,
  delayStatements,
  failWrites,
  field,
  fill,
  healStorage,
  isShown,
  launch,
  openTab,
  pressHardwareBack,
  repository,
  screen,
  stockTools,
  stored,
  tap,
  tapQuickly,
  wait,
} from "../support/app";
import { device } from "../support/device";
import { filesIn } from "../support/disk";
import { REGIONS } from "../support/regions";

afterEach(() => followRegion(REGIONS.US));

/** The stored decimals, then each stored price. */
const figures = () =>
  stored("SELECT decimals FROM settings UNION ALL SELECT unit_price_minor FROM products").flatMap(
    Object.values,
  );
const mainAnswers = () =>
  ["Keep prices", "Only reformat"].filter(
    (label) => StyleSheet.flatten(screen.getByText(label).props.style).color === colors.canvas,
  );

async function askForYen(...products) {
  await stockTools(...products);
  await launch("/more");
  await fill({ "Currency symbol": "¥" });
  await tap("0", "Save");
}

test("Keep prices leads when it is exact, keeps a copy, and prices read as before", async () => {
  await askForYen({ name: "Gift", unitPriceMinor: 0 }, { unitPriceMinor: 150_000 });
  const lines = [/Hammer is \$1,500\.00 now/, "It stays ¥1,500", /becomes ¥150,000/];
  expect([...lines.map(isShown), mainAnswers()]).toEqual([true, true, true, ["Keep prices"]]);
  const copies = filesIn("file:///documents").length;
  await tapQuickly("Keep prices", 2);
  expect([figures(), isShown("Not saved")]).toEqual([[0, 0, 1500], false]);
  expect(filesIn("file:///documents").length).toBeGreaterThan(copies);
  await openTab("Stock");
  await tap(/^Tools/);
  expect(button(/^Hammer/)).toHaveTextContent(/¥1,500.*¥6,000/);
});

test("neither answer leads where prices would be rounded, and Only reformat stores nothing new", async () => {
  await askForYen({ name: "Saw", unitPriceMinor: 900 }, {}, { name: "Vice", unitPriceMinor: 1 });
  expect(isShown(/Vice is \$0\.01 now/)).toBe(true);
  expect([isShown(/becomes ¥0\sRounds 2 prices/), mainAnswers()]).toEqual([true, []]);
  await tap("Only reformat");
  expect(figures()).toEqual([0, 900, 1250, 1]);
});

test.each([
  [{ unitPriceMinor: 40, costMinor: 20 }, /\. Gum is \$0\.40 now/],
  [{ unitPriceMinor: 99, costMinor: 30 }, /The cost of Gum is \$0\.30 now/],
])("the example of rounding is the worst case, for %o", async (gum, example) => {
  await askForYen(
    { name: "Tea", unitPriceMinor: 249, quantity: 500 },
    { name: "Pin", unitPriceMinor: 45, quantity: 1 },
    { name: "Gum", quantity: 200, ...gum },
  );
  expect([isShown(example), isShown(/becomes ¥0\sRounds 4/)]).toEqual([true, true]);
});

test("Keep prices is refused where a price would pass its limit", async () => {
  await stockTools({}, { name: "Crown", unitPriceMinor: 10_000_000_000 });
  await launch("/more");
  await tap("3", "Save");
  expect([isShown(/^Not possible: \$100,000,000\.000/), mainAnswers()]).toEqual([true, []]);
  await tap("Keep prices");
  expect(screen.getByRole("alert")).toHaveTextContent(/Crown/);
  expect(figures()).toEqual([2, 1250, 10_000_000_000]);
});

test("without room for a copy, or after a failed write, nothing changes and the question stays", async () => {
  await askForYen({});
  device.isDiskFull = true;
  await tap("Keep prices");
  expect(screen.getByRole("alert")).toHaveTextContent(/copy/);
  device.isDiskFull = false;
  failWrites();
  await tap("Keep prices");
  expect([isShown("Could not save, try again"), figures()]).toEqual([true, [2, 1250]]);
  healStorage();
  await tap("Keep prices");
  expect(figures()).toEqual([0, 13]);
});

test("while prices are being kept, neither Back nor the other answer gets in", async () => {
  await askForYen({});
  delayStatements(/UPDATE products/, 500);
  await tap("Keep prices", "Only reformat");
  await pressHardwareBack();
  expect(screen.getByRole("progressbar", { name: "Saving…" })).toBeOnTheScreen();
  await wait(2000);
  expect([figures(), isShown("Keep prices")]).toEqual([[0, 13], false]);
});

test("a setting that is not saved says so, and is gone after Cancel or another tab", async () => {
  await stockTools({});
  await launch("/more");
  expect([isShown("Not saved"), isShown("Save")]).toEqual([false, false]);
  await tap("3");
  expect(isShown("Not saved")).toBe(true);
  await tap("Save", "Cancel");
  expect([isShown("Not saved"), figures()]).toEqual([false, [2, 1250]]);
  await fill({ "Currency symbol": "€" });
  expect(isShown("Not saved")).toBe(true);
  await openTab("Stock");
  await openTab("More");
  expect([isShown("Not saved"), field("Currency symbol").props.value]).toEqual([false, "$"]);
  await fill({ "Currency symbol": "$ " });
  await tap("Save");
  expect([isShown("Not saved"), isShown("Settings saved")]).toEqual([false, true]);
});

test("without products, decimals change with no question", async () => {
  await launch("/more");
  await tap("0", "Save");
  expect(figures()).toEqual([0]);
});

test("a German phone shows, prefills and reads numbers in its own style", async () => {
  device.region = REGIONS.DE;
  followDeviceRegion();
  await repository.settings.update({ currencySymbol: "€", decimals: 2 });
  await stockTools({ quantity: 1000, unitPriceMinor: 123_450 });
  await launch();
  await tap(/^Tools/);
  expect(button(/^Hammer/)).toHaveTextContent(/1\.234,50\s€.*1\.000.*1\.234\.500,00\s€/);
  await tap(/^Hammer/, "Edit");
  expect(field("Unit price").props.value).toBe("1234,50");
  await fill({ "Unit price": "1,999" });
  await tap("Save");
  expect(isShown(/two decimals\. Write 1,99, or 1999/)).toBe(true);
  await fill({ "Unit price": "1.999 €" });
  await tap("Save");
  expect(figures()).toEqual([2, 199_900]);
});
