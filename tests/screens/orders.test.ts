import {
  field,
  fill,
  isShown,
  launch,
  openTab,
  repository,
  screen,
  stored,
  tap,
  tapQuickly,
} from "../support/app";
import { device } from "../support/device";
import { confirmSheet, fillSheet, stockGrocer } from "../support/sheets";
import { contactInput } from "../support/shop";

const LINES = "33 × Cola (SKU D-2)\n37 × Mustard (SKU 036000291452)";

let shop;
beforeEach(async () => {
  shop = await stockGrocer(repository);
});

const typedFor = (name) => field(`Quantity of ${name}`).props.value;
const due = () => stored("SELECT sum(due) AS due FROM order_lines")[0].due;

test("an order is mailed in five taps, once", async () => {
  await launch();
  await tap("Order", /^Acme/);
  expect(["Cola", "Mustard", "Tea"].map(typedFor)).toEqual(["33", "37", ""]);
  await tap("Review", "Confirm");
  await tapQuickly("Send", 2);
  const [link, ...more] = device.openedLinks.map((url) => new URL(url));
  expect([link.pathname, more, device.sharedTexts]).toEqual(["orders@acme.example", [], []]);
  expect(link.searchParams.get("body")).toContain(LINES.replace("\n", "\r\n"));
  await tap("Back");
  expect(isShown(/^70 units · Today/)).toBe(true);
  await tap("Undo");
  expect([due(), isShown("On order"), isShown("Order cancelled")]).toEqual([0, false, true]);
});

test.each([
  ["no mail app", "Send", () => (device.hasLinkApps = false)],
  ["no address", "Send", () => repository.contacts.update(shop.acme.id, { email: null })],
  ["Share", "Share", () => undefined],
])("with %s, an order goes to the share sheet", async (_name, control, prepare) => {
  await prepare();
  await launch(`/orders/${await confirmSheet(repository, shop.acme.id)}`);
  await tap(control);
  expect(device.sharedTexts).toMatchObject([{ body: expect.stringContaining(LINES) }]);
  expect([device.openedLinks, isShown("No app available for this action")]).toEqual([[], false]);
});

test("looking at a suggestion leaves nothing unfinished, and changing it does", async () => {
  await launch("/orders");
  await tap(/^Acme/, "Back");
  expect(isShown("Unfinished")).toBe(false);
  await tap(/Order from another supplier/, "Brine");
  await fill({ "Quantity of Cider": "6" });
  await tap("Back");
  expect(isShown("Unfinished")).toBe(true);
  await tap(/^Brine/);
  expect(["Cider", "Salt"].map(typedFor)).toEqual(["6", "1"]);
});

test("the rest of a short delivery stays on order, and Undo puts all of it back", async () => {
  await confirmSheet(repository, shop.acme.id);
  await launch();
  await tap("Receive", /^Acme/);
  await fill({ "Quantity of Cola": "24" });
  await tap("Review", "Confirm", "Receive");
  expect(isShown(/^9 of 70 units still to come/)).toBe(true);
  expect(isShown("D-2 · 41 in stock · 9 on order")).toBe(true);
  await tap("Back");
  await openTab("Report");
  await tap(/History/, /^2 products/, "Undo");
  await openTab("Stock");
  await tap("Receive");
  expect(isShown("D-2 · 17 in stock · 33 on order")).toBe(true);
});

test("receiving an order asks before it replaces another delivery", async () => {
  const orderId = await confirmSheet(repository, shop.acme.id);
  await fillSheet(repository, "receive", [[shop.cider, 5]], { contact: shop.brine });
  await launch(`/orders/${orderId}`);
  await tap("Receive", "Keep it");
  expect(["Cider", "Cola"].map(typedFor)).toEqual(["5", ""]);
  await tap("Back", "Receive", "Replace");
  expect(["Cider", "Cola"].map(typedFor)).toEqual(["", "33"]);
  await tap("Review", "Confirm");
  expect(due()).toBe(0);
});

test("a delivery that names no order and no supplier says that it leaves the order open", async () => {
  await confirmSheet(repository, shop.acme.id);
  await fillSheet(repository, "receive", [[shop.cola, 33]]);
  await launch("/sheet/receive");
  await tap("Review");
  expect(isShown(/^1 of these is on order/)).toBe(true);
  await tap("Back", "Supplier", "Acme", "Review");
  expect(isShown(/is on order/)).toBe(false);
});

test("an order stays open when its goods come from another supplier", async () => {
  await confirmSheet(repository, shop.acme.id);
  await launch("/sheet/receive");
  await tap(/^Acme/, "Supplier", "Brine", "Review", "Confirm");
  expect(stored("SELECT quantity FROM products WHERE name = 'Cola'")).toEqual([{ quantity: 50 }]);
  expect(due()).toBe(70);
});

test("Receive lists five open orders until it is asked for all", async () => {
  for (let units = 1; units <= 6; units++)
    await confirmSheet(repository, shop.acme.id, [[shop.tea, units]]);
  await launch("/sheet/receive");
  expect(screen.getAllByText("Acme")).toHaveLength(5);
  await tap("Show all 6");
  expect(screen.getAllByText("Acme")).toHaveLength(6);
  await tap("Supplier", "Brine");
  expect(isShown("Acme")).toBe(false);
});

test("a picker ticks None where that is the choice, and nothing where none is made yet", async () => {
  const ticked = () => screen.queryAllByRole("button", { name: /^No/, selected: true });
  await launch();
  await tap("Order", "Order from another supplier");
  expect(ticked()).toHaveLength(0);
  await tap("Cancel", "Back", "Receive", "Supplier");
  expect(ticked()).toHaveLength(1);
});

test("cancelling an order asks first, and can be undone", async () => {
  await confirmSheet(repository, shop.acme.id);
  await launch("/orders");
  await tap(/^Acme/, "Cancel order", "Cancel order");
  expect([due(), isShown("2 products")]).toEqual([0, true]);
  await tap("Undo");
  expect(due()).toBe(70);
});

test("the Low stock list says what is on order, as the product does, and leads to Order", async () => {
  await confirmSheet(repository, shop.acme.id);
  await launch();
  await openTab("Report");
  await tap(/^Low stock/);
  expect(isShown(/^D-2 · .* · 33 on order$/)).toBe(true);
  await tap(/^Cola/);
  expect(isShown("33 on order")).toBe(true);
  await tap("Back", "Order");
  expect(isShown("Running low")).toBe(true);
});

test("an order's Undo does not follow the owner into a sheet", async () => {
  await launch();
  await tap("Order", /^Acme/, "Review", "Confirm");
  expect(isShown("Undo")).toBe(true);
  await tap("Receive");
  expect(isShown("Undo")).toBe(false);
});

test("the quantity of a product that a delivery adds becomes its line", async () => {
  await launch();
  await tap("Receive", "Add product");
  await fill({ Name: "Water", Quantity: "6", "Unit price": "1" });
  await tap("Category", "Drinks", "Save");
  // With the product, and so before the sheet next saves itself.
  expect((await repository.sheets.open("receive")).lines).toMatchObject([{ typed: "6" }]);
  expect([typedFor("Water"), isShown("6 in stock")]).toEqual(["6", false]);
  await tap("Review", "Confirm", "Receive");
  expect([typedFor("Water"), isShown("6 in stock")]).toEqual(["", true]);
});

test("Adjust and Delete say what becomes of a product's units on order", async () => {
  await confirmSheet(repository, shop.acme.id);
  await launch();
  await tap(/^Drinks/, /^Cola/, "Adjust");
  expect(isShown(/^33 units are on order, and will stay so/)).toBe(true);
  await tap("Remove");
  expect(isShown(/will stay so/)).toBe(false);
  await tap("Cancel", "Delete");
  expect(isShown(/33 units are on order, and will be taken off/)).toBe(true);
});

test("a supplier's Delete and Edit mention its open order", async () => {
  const { id } = await repository.contacts.insert("supplier", contactInput({ name: "Dale" }));
  await confirmSheet(repository, id, [[shop.tea, 1]]);
  await launch(`/contacts/${id}`);
  await tap("Delete");
  expect(isShown(/Its open order will stay/)).toBe(true);
  await tap("Cancel", "Edit");
  expect([isShown("Customer"), isShown(/while it has an open order/)]).toEqual([false, true]);
});

test("a low product is ordered, delivered and shown on the Statement", async () => {
  await launch();
  await openTab("Report");
  await tap(/^Low stock/);
  expect(isShown("Tonic")).toBe(true);
  await tap("Order", /^No supplier/, "Review", "Confirm", "Receive");
  expect(typedFor("Tonic")).toBe("8");
  await tap("Review", "Confirm");
  expect([due(), isShown("Cola"), isShown("Tonic")]).toEqual([0, true, false]);
  await tap("Back", /Statement/);
  expect(["Received", "+$9.60", "$157.50"].map(isShown)).toEqual([true, true, true]);
});
