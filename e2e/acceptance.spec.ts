// The twelve acceptance checks. The mail composer of check 10 is in tests/screens/more.test.ts.
import { readFileSync } from "node:fs";

import { contactInput } from "../tests/support/shop";

import { expect, test, tools } from "./app";

test("1: a first launch creates nothing", async ({ app }) => {
  await app.start();
  const empties = {
    Stock: "No categories yet",
    Report: "Add products to see your report",
    Contacts: "No suppliers yet",
    Notes: "No notes yet",
    More: "About data",
  };
  for (const [tab, text] of Object.entries(empties)) {
    await app.openTab(tab);
    await expect(app.text(text)).toBeVisible();
  }
  await app.tap("Export");
  await expect(app.text("Nothing to export")).toBeVisible();
});

test("2: category names are unique", async ({ app }) => {
  await app.start();
  await app.create("Add category", { Name: "Drinks" });
  await app.tap("Add category");
  await app.fill({ Name: "drinks" });
  await app.tap("Save");
  await expect(app.text("A category with this name exists")).toBeVisible();
  await app.tap("Back", "Discard");
  await expect(app.button(/^drinks/i)).toHaveCount(1);
});

test("3: a product's value is on the Report", async ({ app }) => {
  await app.start(tools());
  await app.tap(/^Tools/);
  await app.create("Add product", { Name: "Hammer", Quantity: "4", "Unit price": "12.50" });
  await app.openTab("Report");
  await expect(app.page.getByLabel("Total stock value: $50.00")).toHaveText(/\$50\.00/);
  await expect(app.page.getByLabel("Units: 4")).toBeVisible();
  await expect(app.button(/^Tools/)).toContainText("100.0%");
});

test("4: negative stock is refused", async ({ app }) => {
  await app.start(tools({ quantity: 2 }));
  await app.tap(/^Tools/, /^Hammer/, "Adjust");
  await app.fill({ Amount: "-3" });
  await app.tap("Save");
  await expect(app.text("Quantity cannot go below 0")).toBeVisible();
  await app.tap("Cancel");
  await expect(app.quantity).toHaveText("2");
  await expect(app.text("No movements yet")).toBeVisible();
});

test("5: movements are logged", async ({ app }) => {
  await app.start(tools({ quantity: 5 }));
  await app.tap(/^Tools/, /^Hammer/, "Add one", "Add one", "Remove one");
  await expect(app.text(/^[\d,]+ left$/)).toHaveText(["6 left", "7 left", "6 left"]);
  await expect(app.quantity).toHaveText("6");
});

test("6: low stock gets a badge and is counted", async ({ app }) => {
  await app.start(tools({ quantity: 4, lowStockLevel: 3 }));
  await app.openTab("Report");
  await expect(app.button("Low stock: 0")).toBeVisible();
  await app.openTab("Stock");
  await app.fill({ Search: "ham" });
  await app.tap(/^Hammer/, "Remove one");
  await expect(app.text("Low")).toBeVisible();
  await app.openTab("Report");
  await app.tap("Low stock: 1");
  await expect(app.button(/^Hammer/)).toContainText("Low");
});

test("7: a category with products cannot be deleted", async ({ app }) => {
  await app.start(tools({}, { name: "Saw" }));
  await app.create("Add category", { Name: "Shed" });
  await app.button(/^Tools/).click({ delay: 700 });
  await app.tap("Delete");
  await expect(app.text("Move or delete its 2 products first")).toBeVisible();
  await app.tap("Move all to…");
  await app.page.getByRole("dialog").getByRole("button", { name: "Shed" }).click();
  await app.tap("Move", "Keep it");
  await expect(app.button(/^Shed/)).toContainText("2 products");
  await app.tap(/^Tools/, "Category actions", "Delete", "Delete");
  await expect(app.button(/units$/)).toHaveText([/^Shed/]);
});

test("8: deleting a supplier unlinks its products", async ({ app }) => {
  const names = ["Hammer", "Saw", "Vice"];
  await app.start(async (repository) => {
    const { id } = await repository.contacts.insert("supplier", contactInput());
    await tools(...names.map((name) => ({ name, supplierId: id })))(repository);
  });
  await app.openTab("Contacts");
  await app.tap(/^Acme/, "Delete");
  await expect(app.text(/^3 products are linked/)).toBeVisible();
  await app.tap("Delete");
  await expect(app.text("No suppliers yet")).toBeVisible();
  await app.openTab("Stock");
  await app.tap(/^Tools/);
  for (const name of names) {
    await app.tap(new RegExp(`^${name}`));
    await expect(app.text("Supplier").locator("..")).toHaveText("SupplierNone");
    await app.tap("Back");
  }
});

test("9 and 10: the CSV is quoted, and named by local time", async ({ app }) => {
  await app.start(tools({ name: 'Shirt, "Blue"' }), { timezoneId: "Pacific/Auckland" });
  await app.page.clock.setFixedTime("2025-08-20T21:30:00Z");
  for (const download of [await app.exportCsv(), await app.exportCsv()]) {
    expect(download.suggestedFilename()).toBe("stock-20250821-0930.csv");
    expect(readFileSync(await download.path(), "utf8")).toBe(
      "\ufeffCategory,Product,SKU,Quantity,Unit price,Stock value,Low stock level,Supplier\r\n" +
        'Tools,"Shirt, ""Blue""",,4,12.50,50.00,,\r\n',
    );
    await expect(app.text("Last export: Today, 09:30")).toBeVisible();
  }
});

test("11: records made offline are there after a restart", async ({ app }) => {
  await app.start();
  await expect(app.text("No categories yet")).toBeVisible();
  await app.goOffline();
  await app.create("Add category", { Name: "Tools" });
  await app.tap(/^Tools/);
  await app.create("Add product", { Name: "Hammer", Quantity: "4", "Unit price": "1" });
  await app.openTab("Contacts");
  await app.create("Add contact", { Name: "Acme" });
  await app.openTab("Notes");
  await app.tap("Add note");
  await app.fill({ Title: "Bills" });
  await app.tap("Back");
  await expect(app.button(/^Bills/)).toBeVisible();

  await app.restart();
  await app.tap(/^Tools/);
  for (const [tab, row] of Object.entries({
    Contacts: /^Acme/,
    Stock: /^Hammer/,
    Notes: /^Bills/,
  })) {
    await app.openTab(tab);
    await expect(app.button(row)).toBeVisible();
  }
});

test("12: a note saves itself, and a blank one is not listed", async ({ app }) => {
  await app.start();
  await app.openTab("Notes");
  await app.tap("Add note", "Back");
  await expect(app.text("No notes yet")).toBeVisible();
  await app.tap("Add note");
  await app.fill({ Title: "Order milk" });
  await app.tap("Back");
  await expect(app.button(/Today/)).toHaveText([/^Order milk/]);
});
