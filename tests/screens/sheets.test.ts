import { fireEvent } from "expo-router/testing-library";
import { Platform, TextInput } from "react-native";

import * as rules from "@/src/validations/sheet";

import {
  button,
  delayStatements,
  failWrites,
  field,
  fill,
  healStorage,
  isShown,
  launch,
  pressHardwareBack,
  quit,
  repository,
  screen,
  setAppState,
  stored,
  tap,
  tapQuickly,
  wait,
} from "../support/app";
import { confirmSheet, fillSheet, stockGrocer } from "../support/sheets";

let shop;
beforeEach(async () => {
  shop = await stockGrocer(repository);
});

const typedFor = (name) => field(`Quantity of ${name}`).props.value;
const listed = () =>
  screen
    .getAllByLabelText(/^Quantity of/)
    .map(({ props }) => (props["aria-label"] ?? props.accessibilityLabel).slice(12));
const stockOf = (name) =>
  stored(`SELECT quantity FROM products WHERE name = '${name}'`)[0].quantity;
const storedLines = () => stored("SELECT typed FROM sheet_lines").map(({ typed }) => typed);
const focused = () => TextInput.prototype.focus.mock.contexts.at(-1).props["aria-label"];
const goBack = () => (Platform.OS === "android" ? pressHardwareBack() : tap("Back"));

async function pressReturn(label, text = "") {
  await fireEvent(field(label), "submitEditing", { nativeEvent: { text } });
  await wait();
}

async function scan(code) {
  await fill({ Search: code });
  await pressReturn("Search", code);
}

test("a sale is reviewed, confirmed once however fast it is tapped, and undone", async () => {
  await launch();
  await tap("Sell", "Review");
  expect(isShown("Enter a quantity first")).toBe(true);
  await tap("Customer", "Corner Café");
  await fill({ "Quantity of Cola": "2", "Quantity of Tea": "3" });
  await tap("Review");
  expect(["17 → 15", "39 → 36", "$9.20", "Corner Café"].map(isShown)).not.toContain(false);
  await tapQuickly("Confirm", 3);
  expect(isShown("Sold 5 units of 2 products")).toBe(true);
  expect(button("Sell")).not.toHaveAccessibilityValue({ text: "Unfinished" });
  expect(["Cola", "Tea"].map(stockOf)).toEqual([15, 36]);
  await tap("Undo");
  expect(["Cola", "Tea"].map(stockOf)).toEqual([17, 39]);
});

test("a bad line is named, and a tap on it leads to its field", async () => {
  await launch();
  await tap("Sell");
  await fill({ "Quantity of Cola": "2", "Quantity of Tonic": "3" });
  expect(isShown("Quantity cannot go below 0")).toBe(true);
  await fill({ Search: "cider" });
  await tap("Review", "Confirm");
  expect(isShown("Tonic: Quantity cannot go below 0")).toBe(true);
  await tap(/^Tonic/);
  expect([listed()[0], focused()]).toEqual(["Tonic", "Quantity of Tonic"]);
  await fill({ "Quantity of Tonic": "2" });
  await tap("Review", "Confirm");
  expect(["Cola", "Tonic"].map(stockOf)).toEqual([15, 0]);
});

test("a product that was added elsewhere does not come to the top of a sheet", async () => {
  await launch();
  await tap(/^Drinks/, "Add product");
  await fill({ Name: "Yeast", Quantity: "3", "Unit price": "1" });
  await tap(/^Category/, /^Pantry/, "Save", "Back", "Count", "Category", "Drinks");
  expect(listed()).toEqual(["Cider", "Cola", "Tea", "Tonic"]);
});

test("a sheet survives Back and a restart, and ends with Discard", async () => {
  await launch();
  await tap("Count", "Category", "Drinks");
  await fill({ "Quantity of Cola": "0" });
  await goBack();
  expect(button("Count")).toHaveAccessibilityValue({ text: "Unfinished" });
  await quit();
  await launch();
  await tap("Count");
  expect([typedFor("Cola"), isShown("1 of 4 counted")]).toEqual(["0", true]);
  await tap("Category", "Pantry");
  expect([listed(), isShown("0 of 2 counted")]).toEqual([["Mustard", "Salt"], true]);
  await fill({ "Quantity of Salt": "5" });
  await tap("Discard", "Discard");
  await wait(3000);
  expect(button("Count")).not.toHaveAccessibilityValue({ text: "Unfinished" });
  expect([storedLines(), stockOf("Cola")]).toEqual([[], 17]);
});

test("a count keeps a sale made meanwhile, and can log its shortfall as sold", async () => {
  await fillSheet(repository, "count", [[shop.cider, 8]]);
  await repository.products.adjustStock(shop.cider.id, -1);
  await launch();
  await tap("Count");
  expect(isShown("D-1 · 9 in stock · 10 when counted")).toBe(true);
  await tap("Review");
  expect(["9 → 7", "−$6.00"].map(isShown)).toEqual([true, true]);
  await tap("Sold", "Confirm");
  expect(stored("SELECT kind, quantity_after FROM movements WHERE delta = -2")).toEqual([
    { kind: "sold", quantity_after: 7 },
  ]);
});

test("a count remembers how its shortfalls are to be logged", async () => {
  await fillSheet(repository, "count", [[shop.cider, 8]]);
  await launch();
  await tap("Count", "Review", "Sold", "Back");
  await fill({ "Quantity of Cider": "7" });
  await tap("Review", "Confirm");
  expect(stored("SELECT kind, delta FROM movements")).toEqual([{ kind: "sold", delta: -3 }]);
});

test("History shows both what a count added and what it removed", async () => {
  await confirmSheet(repository, "count", [
    [shop.cider, 17],
    [shop.cola, 10],
    [shop.tea, 40],
  ]);
  await repository.products.delete(shop.tea.id);
  await launch("/history");
  expect(isShown("+7 −7")).toBe(true);
  await tap(/^2 products/);
  expect(isShown("+7 −7")).toBe(true);
});

test("leaving the foreground saves at once", async () => {
  await launch("/sheet/sell");
  await fill({ "Quantity of Cola": "4" });
  await setAppState("background");
  expect(storedLines()).toEqual(["4"]);
});

test("a sheet that cannot be saved says so, holds Review and Back, and is saved later", async () => {
  await launch();
  await tap("Sell");
  failWrites();
  await fill({ "Quantity of Cola": "4" });
  await tap("Review");
  expect(isShown("Could not save, try again")).toBe(true);
  await goBack();
  await tap("Keep editing");
  healStorage();
  await wait(2500);
  expect([storedLines(), isShown("4 units · Saved")]).toEqual([["4"], true]);

  failWrites();
  await fill({ "Quantity of Cola": "5" });
  await goBack();
  await tap("Discard");
  healStorage();
  await wait(2500);
  expect([storedLines(), isShown("Drinks")]).toEqual([["4"], true]);
});

test("Back waits for Confirm, and a Confirm that fails keeps the sheet", async () => {
  await fillSheet(repository, "sell", [[shop.cola, 2]]);
  await launch();
  await tap("Sell", "Review");
  failWrites();
  await tap("Confirm");
  expect([isShown("Could not save, try again"), storedLines()]).toEqual([true, ["2"]]);
  delayStatements(/COMMIT/, 500);
  await tap("Confirm");
  await goBack();
  expect(isShown("Review sale")).toBe(true);
  await wait(600);
  expect([isShown("Drinks"), stockOf("Cola")]).toEqual([true, 15]);
});

test("Next goes down the rows, and from the last result to a new search", async () => {
  await launch("/sheet/receive");
  await tap("Supplier", "Acme");
  expect(listed()).toEqual(["Cola", "Mustard", "Tea", "Cider", "Salt", "Tonic"]);
  await pressReturn("Quantity of Tea");
  expect(focused()).toBe("Quantity of Cider");
  await fill({ Search: "ton" });
  await fill({ "Quantity of Tonic": "6" });
  await pressReturn("Quantity of Tonic");
  expect([focused(), ...listed().slice(0, 2)]).toEqual(["Search", "Tonic", "Cola"]);
});

test("a key, and the save that follows it, draw no other row", async () => {
  await launch("/sheet/receive");
  const judged = jest.spyOn(rules, "changeOf");
  await fill({ "Quantity of Cider": "1", "Quantity of Tea": "1" });
  await wait(1000);
  judged.mockClear();
  await fill({ "Quantity of Cola": "1" });
  await wait(1000);
  expect(judged.mock.calls.map(([, , product]) => product.name)).toEqual(["Cola"]);
});

test("an unknown code becomes a new product of the supplier, without losing the sheet", async () => {
  await launch();
  await tap("Receive", "Supplier", "Acme");
  await fill({ Reference: "Note 17" });
  for (const code of ["D-3", "D-3", "NEW-1"]) await scan(code);
  expect(isShown("No product has the SKU NEW-1")).toBe(true);
  await tap("Add product");
  await fill({ Name: "Water", "Unit price": "1" });
  await tap("Category", "Drinks", "Save");
  expect([focused(), typedFor("Tea")]).toEqual(["Quantity of Water", "2"]);
  expect(isShown("No product has the SKU NEW-1")).toBe(false);
  await scan("new-1");
  await tap("Review", "Confirm");
  expect(stored("SELECT quantity, supplier_id FROM products WHERE sku = 'NEW-1'")).toEqual([
    { quantity: 1, supplier_id: shop.acme.id },
  ]);
  expect(stored("SELECT reason, units FROM entries")).toEqual([{ reason: "Note 17", units: 3 }]);
});

test("a reference that is too long is kept, and holds up Review", async () => {
  await launch("/sheet/receive");
  await fill({ Reference: "x".repeat(101), "Quantity of Tea": "1" });
  await tap("Review");
  expect(isShown("Reference: 1 character over the limit of 100")).toBe(true);
});
