import { confirmSheet, fillSheet, stockGrocer } from "../tests/support/sheets";
import { contactInput, productInput } from "../tests/support/shop";

import { expect, test, tools } from "./app";
import { SIZES, startAt } from "./look";

const nails = tools(
  ...Array.from({ length: 60 }, (_, index) => ({ name: `Nail ${index}`, sku: `N${index}` })),
);

test("Enter goes from row to row past the first page, and keeps the row in view", async ({
  app,
}) => {
  await app.start(nails);
  await app.tap("Count");
  await app.field("Quantity of Nail 0").click();
  for (let index = 0; index < 50; index++) {
    await expect(app.field(`Quantity of Nail ${index + 1}`)).toBeAttached();
    await app.page.keyboard.type("12\n");
    await expect(app.field(`Quantity of Nail ${index + 1}`)).toBeFocused();
  }
  await expect(app.field("Quantity of Nail 50")).toBeInViewport({ ratio: 1 });
  await expect(app.text("50 of 60 counted")).toBeVisible();
  await expect(app.text("600 units · Saved")).toBeVisible();
  await expect(app.field("Quantity of Nail 50")).toBeFocused();
});

test("scans at full speed all count, and survive a kill", async ({ app }) => {
  await app.start(nails);
  await app.tap("Receive");
  await app.field("Search").click();
  await app.page.keyboard.type(`${"N59\nN5\nN5\n".repeat(10)}nope\nn59\n`);
  await expect(app.text("No product has the SKU nope")).toBeVisible();
  await expect(app.field("Search")).toHaveValue("");
  await expect(app.field("Search")).toBeFocused();
  await expect(app.field("Quantity of Nail 59")).toBeInViewport();
  await expect(app.text("31 units · Saved")).toBeVisible();
  await app.kill();
  await app.start();
  await expect(app.button("Receive")).toContainText("•");
  await app.tap("Receive");
  await expect(app.field("Quantity of Nail 59")).toHaveValue("11");
  await expect(app.field("Quantity of Nail 5")).toHaveValue("20");
});

test("typing replaces a suggestion, and double taps place one order", async ({ app }) => {
  await app.start(stockGrocer);
  await app.tap("Order", /^Acme/);
  await app.field("Quantity of Cola").click();
  await app.page.keyboard.type("24\n12");
  for (const name of ["Review", "Confirm"]) await app.button(name).dblclick({ delay: 60 });
  await expect(app.button("Send")).toBeVisible();
  await app.tap("Back");
  await expect(app.button(/^Acme 36 units/)).toBeVisible();
  const select = await app.inspect();
  expect(select("SELECT ordered FROM order_lines")).toEqual([{ ordered: 24 }, { ordered: 12 }]);
});

test("a digit typed over itself counts the line anew", async ({ app }) => {
  await app.start(async (repository) => {
    const { cider } = await stockGrocer(repository);
    await fillSheet(repository, "count", [[cider, 8]]);
    await repository.products.adjustStock(cider.id, -1);
  });
  await app.tap("Count");
  await app.field("Quantity of Cider").click();
  await app.page.keyboard.type("8");
  await app.tap("Review");
  await expect(app.text("9 → 8")).toBeVisible();
});

async function awkwardGrocer(repository) {
  const { acme, drinks } = await stockGrocer(repository);
  const name = "W".repeat(80);
  const supplier = await repository.contacts.insert("supplier", contactInput({ name }));
  const most = { quantity: 9_999_999, unitPriceMinor: 99_999_999_999, sku: "W".repeat(40) };
  await repository.products.insert(productInput(drinks.id, { name, ...most }));
  await repository.products.insert(
    productInput(drinks.id, { name: "Water", lowStockLevel: 4_000_000, supplierId: supplier.id }),
  );
  await confirmSheet(repository, acme.id);
}

for (const size of SIZES) {
  test(`sheets and orders fit ${size.width} wide with text of ${size.text}`, async ({ app }) => {
    const look = await startAt(app, size, awkwardGrocer);
    await app.tap("Receive");
    await look("receive", app.button(/^Acme/));
    await app.tap(/^Acme/);
    await app.field("Search").pressSequentially("404\n");
    await look("filled", app.text("70 units · Saved"));
    await app.tap("Review");
    await look("review-delivery", app.button("Confirm"));
    await app.tap("Back", "Discard");
    await look("discard", app.text("Discard this sheet?"));
    await app.tap("Cancel", "Back");
    await look("stock", app.button("Count"));
    await app.tap("Count");
    await app.fill({
      "Quantity of Cider": "8",
      "Quantity of Cola": "1.5",
      "Quantity of Tea": "40",
    });
    await look("count", app.text("3 of 8 counted"));
    await app.fill({ [`Quantity of ${"W".repeat(80)}`]: "0" });
    await app.tap("Review");
    await look("review-count", app.button("Confirm"));
    await app.tap("Back");
    await expect(app.button("Review")).toBeVisible();
    await app.tap("Back", "Order");
    await look("orders", app.text("Running low"));
    await app.tap(/^WWW/);
    await look("order-sheet", app.field("Quantity of Water"));
    await app.tap("Back", /^Acme/);
    await look("order", app.button("Send"));
    await app.tap("Cancel order");
    await look("cancel", app.text("Cancel this order?"));
  });
}
