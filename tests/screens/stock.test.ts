import { act } from "expo-router/testing-library";

import {
  button,
  failWrites,
  field,
  fill,
  healStorage,
  isShown,
  launch,
  longPress,
  openTab,
  pressHardwareBack,
  readerAction,
  repository,
  screen,
  stockTools,
  stored,
  tap,
  tapQuickly,
  wait,
} from "../support/app";
import { contactInput } from "../support/shop";

const quantity = () => screen.getByTestId("quantity");
const movements = () =>
  stored("SELECT delta, quantity_after FROM movements ORDER BY seq").map(Object.values);

async function openHammer(changes) {
  const [hammer] = await stockTools(changes);
  await launch();
  await tap(/^Tools/, /^Hammer/);
  return hammer;
}

test("check 1: a first launch shows every empty state and creates nothing", async () => {
  await launch();
  expect(isShown("No categories yet")).toBe(true);
  for (const [tab, text] of [
    ["Report", "Add products to see your report"],
    ["Contacts", "No suppliers yet"],
    ["Notes", "No notes yet"],
    ["More", "About data"],
  ]) {
    await openTab(tab);
    expect(isShown(text)).toBe(true);
  }
  expect(
    ["categories", "products", "contacts", "notes"].flatMap((table) =>
      stored(`SELECT id FROM ${table}`),
    ),
  ).toEqual([]);
});

test("check 2: a category name is unique in any case", async () => {
  await launch();
  await tap("Create category");
  await fill({ Name: "Drinks" });
  await tapQuickly("Save", 2);
  await tap("Add category");
  await fill({ Name: "drinks" });
  await tap("Save");
  expect(isShown("A category with this name exists")).toBe(true);
  expect(stored("SELECT name FROM categories")).toEqual([{ name: "Drinks" }]);
});

test("check 3: a new product's value reaches the Report", async () => {
  await stockTools();
  await launch();
  await openTab("Report");
  await openTab("Stock");
  await tap(/^Tools/);
  expect(isShown("No products in this category")).toBe(true);
  await tap("Add product");
  await fill({ Name: "Hammer", Quantity: "4", "Unit price": "12.50" });
  expect(isShown("$50.00")).toBe(true);
  await tapQuickly("Save", 2);
  expect(button(/^Hammer/)).toHaveTextContent(/\$12.504\$50.00/);
  await openTab("Report");
  expect(screen.getByLabelText("Total stock value: $50.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Units: 4")).toBeOnTheScreen();
  expect(button(/^Tools/)).toHaveTextContent(/100\.0%/);
  expect(movements()).toEqual([]);
});

test("check 4: stock cannot go below 0", async () => {
  await openHammer({ quantity: 2 });
  await tap("Adjust");
  await fill({ Amount: "−3" });
  expect(button("Remove")).toHaveProp(
    "accessibilityState",
    expect.objectContaining({ checked: true }),
  );
  await tap("Save");
  expect(isShown("Quantity cannot go below 0")).toBe(true);
  await tap("Cancel");
  expect(quantity()).toHaveTextContent("2");
  expect(movements()).toEqual([]);
});

test("check 5: every step is in the movement log", async () => {
  await openHammer({ quantity: 5 });
  await tap("Add one", "Add one", "Remove one");
  expect(quantity()).toHaveTextContent("6");
  expect(screen.getAllByText(/^\d+ left$/).map((text) => text.props.children)).toEqual([
    "6 left",
    "7 left",
    "6 left",
  ]);
});

test("check 6: reaching the level shows Low, also in the list and the Report", async () => {
  await openHammer({ quantity: 4, lowStockLevel: 3 });
  await openTab("Report");
  expect(button("Low stock: 0")).toBeOnTheScreen();
  await openTab("Stock");
  expect(isShown("Low")).toBe(false);
  await tap("Remove one");
  expect(isShown("Low")).toBe(true);
  await tap("Back");
  expect(button(/^Hammer/)).toHaveTextContent(/Low\$12.503\$/);
  await openTab("Report");
  await tap("Low stock: 1", /^Hammer/, "Back", "Back");
  expect(button("Low stock: 1")).toBeOnTheScreen();
});

test("check 7: a category with products is emptied before it is deleted", async () => {
  await stockTools({}, { name: "Saw" });
  await launch();
  await longPress(/^Tools/);
  await tap("Delete");
  expect(isShown("Move or delete its 2 products first")).toBe(true);
  await tap("Move all to…", "Create category");
  await fill({ Name: "Shed" });
  await tap("Save");
  expect(isShown("Move 2 products to Shed?")).toBe(true);
  expect(stored("SELECT product_count FROM categories")).toEqual([{ product_count: 2 }]);
  await tap("Move", "Delete");
  expect(button(/^Shed/)).toHaveTextContent(/2 products · 8 units/);
  expect(stored("SELECT name, product_count FROM categories")).toEqual([
    { name: "Shed", product_count: 2 },
  ]);
  expect(isShown("Tools")).toBe(false);
});

test("a renamed category shows in search results", async () => {
  await stockTools({});
  await launch();
  await readerAction(/^Tools/, "Rename");
  await fill({ Name: "Shed" });
  await tap("Save");
  await fill({ Search: "HAM" });
  expect(button(/^Hammer/)).toHaveTextContent(/Shed/);
});

test("twenty quick taps make twenty movements in order", async () => {
  await openHammer({ quantity: 0 });
  await tapQuickly("Add one", 20);
  expect(quantity()).toHaveTextContent("20");
  expect(movements()).toEqual(Array.from({ length: 20 }, (_, index) => [1, index + 1]));
});

test("at 1, two quick taps on −1 make one movement and one refusal", async () => {
  await openHammer({ quantity: 1 });
  await tapQuickly("Remove one", 2);
  expect(isShown("Quantity cannot go below 0")).toBe(true);
  expect(movements()).toEqual([[-1, 0]]);
});

test("a double tap on a row opens one screen, and on Back closes one", async () => {
  await stockTools({});
  await launch();
  await tapQuickly(/^Tools/, 2);
  await tapQuickly(/^Hammer/, 2);
  await tapQuickly("Back", 2);
  expect(button(/^Hammer/)).toBeOnTheScreen();
  await tap("Back");
  expect(button(/^Tools/)).toBeOnTheScreen();
});

test("Adjust previews, explains bad amounts, and records once with its reason", async () => {
  await openHammer({ quantity: 17 });
  await tap("Adjust");
  for (const [Amount, message] of [
    ["0", /other than 0/],
    ["1.5", /whole number/],
    ["9,999,999", /cannot go above 9,999,999/],
  ]) {
    await fill({ Amount });
    await tap("Save");
    expect(isShown(message)).toBe(true);
  }
  await fill({ Amount: "+6" });
  await tap("Received", "Remove");
  expect([field("Amount").props.value, field("Reason").props.value]).toEqual(["6", ""]);
  expect(isShown("17 → 11")).toBe(true);
  await fill({ Reason: "Market day" });
  await tapQuickly("Save", 2);
  expect(stored("SELECT delta, reason FROM movements")).toEqual([
    { delta: -6, reason: "Market day" },
  ]);
});

test.each([
  [{ Name: "Mallet" }, [[-1, 9]]],
  [
    { Quantity: "12" },
    [
      [-1, 9],
      [3, 12],
    ],
  ],
])("a form opened at 10, while stock falls to 9, is saved with %j", async (typed, expected) => {
  const hammer = await openHammer({ quantity: 10 });
  await tap("Edit");
  await act(() => repository.products.adjustStock(hammer.id, -1));
  await wait();
  await fill(typed);
  await tap("Save");
  expect(movements()).toEqual(expected);
  expect(quantity()).toHaveTextContent(String(expected.at(-1)[1]));
});

test("a failed save says so and keeps the form, and the next one works", async () => {
  await openHammer({});
  await tap("Edit");
  await fill({ Name: "Mallet", Quantity: "9" });
  failWrites();
  await tap("Save");
  expect(isShown("Could not save, try again")).toBe(true);
  expect(field("Name").props.value).toBe("Mallet");
  expect([stored("SELECT name, quantity FROM products"), movements()]).toEqual([
    [{ name: "Hammer", quantity: 4 }],
    [],
  ]);
  healStorage();
  await tap("Save");
  expect(quantity()).toHaveTextContent("9");
});

test("a failed step or deletion says so and changes nothing", async () => {
  await openHammer({});
  failWrites();
  await tap("Add one");
  expect(isShown("Could not save, try again")).toBe(true);
  expect(quantity()).toHaveTextContent("4");
  await wait(5000);
  await tap("Delete", "Delete");
  expect(isShown("Could not save, try again")).toBe(true);
  healStorage();
  await tap("Delete");
  expect(isShown("No products in this category")).toBe(true);
});

test("leaving a changed form asks first", async () => {
  await openHammer({});
  await tap("Edit");
  await fill({ Name: "Mallet" });
  await pressHardwareBack();
  await tap("Keep editing");
  expect(field("Name").props.value).toBe("Mallet");
  await tap("Back", "Discard");
  expect(quantity()).toBeOnTheScreen();
  expect(stored("SELECT name FROM products")).toEqual([{ name: "Hammer" }]);
});

test("the supplier picker offers None and no customers, and has search when long", async () => {
  await repository.contacts.insert("customer", contactInput({ name: "Buyer" }));
  for (let index = 1; index <= 12; index++)
    await repository.contacts.insert("supplier", contactInput({ name: `Mill ${index}` }));
  await openHammer({});
  await tap("Edit", "Supplier");
  expect([isShown("None"), isShown("Buyer")]).toEqual([true, false]);
  await fill({ Search: "12" });
  await tap(/^Mill/, "Save");
  expect(button("Mill 12, Supplier")).toBeOnTheScreen();
});
