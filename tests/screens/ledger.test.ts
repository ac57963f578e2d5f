import { AccessibilityInfo, Keyboard } from "react-native";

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
import { contactInput } from "../support/shop";

const movements = () => stored("SELECT kind, delta FROM movements ORDER BY seq").map(Object.values);
const expectShown = (...texts) => expect(texts.filter((text) => !isShown(text))).toEqual([]);
const at = (localTime) => jest.useFakeTimers({ now: new Date(localTime) });

async function receiveFromAcme() {
  const supplier = await repository.contacts.insert("supplier", contactInput());
  const products = await stockTools(
    { quantity: 0, supplierId: supplier.id },
    { name: "Saw", quantity: 0 },
  );
  const lines = products.map(({ id }) => ({ productId: id, delta: 5 }));
  await repository.entries.record({ kind: "received", lines, contactId: supplier.id });
  return products;
}

test("a sale is a search and one tap, which is spoken, and its Undo works once", async () => {
  await stockTools({ name: "Chang", quantity: 17 });
  await launch();
  await fill({ Search: "cha" });
  jest.spyOn(Keyboard, "isVisible").mockReturnValueOnce(true);
  const dismiss = jest.spyOn(Keyboard, "dismiss").mockClear();
  await tap("Sell one Chang");
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Sold 1 Chang · 16 left",
  );
  await tap("Sell one Chang");
  expectShown("Sold 1 Chang · 15 left");
  await tapQuickly("Undo", 3);
  expect(movements()).toEqual([
    ["sold", -1],
    ["sold", -1],
    ["sold", 1],
  ]);
  expect(button(/^Chang/)).toHaveTextContent(/16\$200\.00/);
});

test("+1 is Received, an edited quantity is Counted, and Adjust's chips choose", async () => {
  await stockTools({});
  await launch();
  await tap(/^Tools/, /^Hammer/, "Add one");
  expectShown("Received 1 Hammer · 5 left");
  await tap("Edit");
  await fill({ Quantity: "9" });
  await tap("Save");
  expectShown("Counted +4 Hammer · 9 left");
  for (const [amounts, chips] of [
    [["-2"], []],
    [["-", "", "3"], []],
    [["-1"], ["Damaged"]],
    [["-1"], ["Damaged", "Add"]],
    [["1"], ["Returned", "Remove"]],
  ]) {
    await tap("Adjust");
    for (const Amount of amounts) await fill({ Amount });
    await tap(...chips, "Save");
  }
  expect(movements().join(" ")).toBe(
    "received,1 counted,4 sold,-2 received,3 damaged,-1 received,1 returned,-1",
  );
});

test("the Report speaks of cost only once a product has one", async () => {
  await stockTools({}, { name: "Saw" });
  await launch();
  await openTab("Report");
  expect(isShown(/cost/i)).toBe(false);
  await tap(/^Tools/, /^Hammer/, "Edit");
  await fill({ Cost: "7" });
  await tap("Save", "Back", "Back");
  expectShown(/\$28\.00 at cost/);
  await tap(/^1 product has no cost/, /^Saw/, "Edit");
  await fill({ Cost: "0" });
  await tap("Save", "Back");
  expectShown("Every product has a cost");
  await tap("Back");
  expect(isShown(/no cost/)).toBe(false);
});

test("History opens an entry, whose Undo is refused by name, can fail, and then works", async () => {
  at("2027-01-05T09:15");
  const [, saw] = await receiveFromAcme();
  at("2027-01-06T14:02");
  await repository.products.adjustStock(saw.id, -1, "Dropped", "damaged");
  await launch();
  await openTab("Report");
  await tap(/History/);
  expectShown("Today", "Damaged · Dropped · 14:02", "Yesterday", "Received from Acme · 09:15");
  await tap(/^2 products/, "Undo");
  expectShown(/Saw: Quantity cannot go below 0/);

  await pressHardwareBack();
  await tap("Kind", "Damaged");
  expect(isShown("2 products")).toBe(false);
  await tap(/^Saw/);
  failWrites();
  await tap("Undo");
  expectShown("Could not save, try again");
  healStorage();
  await tapQuickly("Undo", 2);
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  await tap("Back");
  expectShown("Undone", /^Undo of damage/);
  expect(movements().slice(2)).toEqual([
    ["damaged", -1],
    ["damaged", 1],
  ]);
  await fill({ Search: "hammer" });
  expectShown("No matches");
});

test("an Undo that is refused after Back has closed its screen still says so", async () => {
  const [, saw] = await receiveFromAcme();
  await repository.products.adjustStock(saw.id, -1);
  await launch("/report");
  await tap(/History/, /^2 products/);
  delayStatements(/^BEGIN/, 500);
  await tap("Undo");
  await pressHardwareBack();
  await wait(600);
  expectShown("History", /Saw: Quantity cannot go below 0/);
});

test("a sale's Undo does not follow the owner into a form", async () => {
  await stockTools({});
  await launch();
  await tap(/^Tools/, /^Hammer/, "Remove one");
  expectShown("Undo");
  await tap("Edit");
  expect(isShown("Undo")).toBe(false);
});

test("a delivery's entry shows its reference as one", async () => {
  const [{ id }] = await stockTools({});
  const lines = [{ productId: id, delta: 2 }];
  await repository.entries.record({ kind: "received", lines, reason: "DN-4471" });
  await launch("/report");
  await tap(/History/, /^Hammer/);
  expectShown("Reference or reason", "DN-4471");
});

test("a product leads to its own history and to its supplier, who shows their entries", async () => {
  const [hammer, saw] = await receiveFromAcme();
  for (const { id } of [hammer, saw]) await repository.products.adjustStock(id, -2);
  await launch();
  await tap(/^Tools/, /^Hammer/, /History/);
  expectShown("History · Hammer", "3 left", "+5");
  expect(isShown("Saw")).toBe(false);
  await tap("Back", /^Acme/);
  expect(button(/^2 products/)).toHaveTextContent(/Received from Acme.*\+10/);
  await tap(/History/);
  expect([isShown("History · Acme"), isShown("−2")]).toEqual([true, false]);
});

test("a category's list is searched, and a new product lifts the search", async () => {
  await stockTools({ name: "Bolt 12" }, { name: "Nut", sku: "12" }, { name: "Saw" });
  await launch();
  await tap(/^Tools/);
  await fill({ Search: "12" });
  expect(screen.getAllByText(/^(Bolt|Nut|Saw)/).map(({ props }) => props.children)).toEqual([
    "Nut",
    "Bolt 12",
  ]);
  await tap("Add product");
  await fill({ Name: "Vice", Quantity: "1", "Unit price": "1" });
  await tap("Save");
  expectShown("Vice", "Saw");
  expect(field("Search")).toBeOnTheScreen();
});

test("the statement outlives its only product, reads both ways, and is mailed", async () => {
  at("2026-11-30T12:00");
  const [{ id }] = await stockTools({ quantity: 10, costMinor: 700 });
  at("2026-12-10T12:00");
  await repository.products.adjustStock(id, -4);
  at("2027-01-05T12:00");
  await repository.products.delete(id);
  await launch();
  await openTab("Report");
  await tap(/Statement/);
  expectShown("January 2027", "Deleted products", "−$75.00");
  expect(button("Next month")).toBeDisabled();
  await tap("Previous month");
  expectShown("December 2026", "$125.00", "−$50.00", "$75.00", "$22.00", "Deleted product");
  expect(isShown("Received")).toBe(false);
  await tap("At cost");
  expectShown("$70.00", "−$28.00", "$42.00", "At the prices that they sold for");
  expect(screen.getByLabelText("November 2026: $70.00")).toBeOnTheScreen();

  device.isDiskFull = true;
  await tap("Export", "Export");
  expect([isShown("Export failed"), device.files.size]).toEqual([true, 0]);
  device.isDiskFull = false;
  await tapQuickly("Export", 2);
  expect(device.handedOver).toMatchObject([
    { route: "mail", subject: "Stock statement December 2026" },
  ]);
  expect(String(device.files.get(device.handedOver[0].path))).toContain(
    "Deleted product,,Tools,6,75.00,42.00",
  );
  await tap("Previous month");
  expect(button("Previous month")).toBeDisabled();
});

test("with the clock set back, the statement stays on its open month until the owner says that the clock is right", async () => {
  at("2027-01-05T12:00");
  const [{ id }] = await stockTools({});
  at("2027-02-05T12:00");
  await repository.products.update(id, { costMinor: 1 });
  at("2026-12-20T12:00");
  await repository.products.adjustStock(id, -1);
  await launch("/report/statement");
  await tap("Previous month", "Next month");
  expectShown("February 2027", /date is before this month/, "−$12.50", "$37.50");
  await tap("The phone's date is right");
  expectShown("Is today 20 Dec 2026?");
  await tap("Yes, move it");
  expectShown("December 2026", "+$50.00", "−$12.50", "$37.50");
  expect(isShown(/date is before this month/)).toBe(false);
  for (const arrow of ["Previous month", "Next month"]) expect(button(arrow)).toBeDisabled();
});
