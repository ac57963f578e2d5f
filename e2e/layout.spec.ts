// Walks every screen at each size, and leaves a screenshot of each in test-results/.
import { contactInput, noteInput, productInput } from "../tests/support/shop";

import { test } from "./app";
import { SIZES, startAt } from "./look";

const long = (start, length) =>
  `${start} ${"W".repeat(30)} ${"with a very long name ".repeat(50)}`.slice(0, length);

async function fillToTheLimits(repository) {
  const details = {
    company: long("Co", 80),
    phone: "+1 (202) 555-0100",
    email: `${"a".repeat(60)}@shop.example`,
    address: long("1", 200),
  };
  const supplier = await repository.contacts.insert(
    "supplier",
    contactInput({ name: long("Acme", 80), ...details }),
  );
  const { id } = await repository.categories.insert(long("Alpha", 50));
  for (let index = 0; index < 10; index++) {
    const largest = {
      quantity: 9_999_999,
      unitPriceMinor: 99_999_999_999,
      lowStockLevel: 9_999_999,
    };
    const text = {
      name: long(`Item${index}`, 80),
      sku: long(index, 40),
      description: long("About", 200),
    };
    const product = await repository.products.insert(
      productInput(id, { ...largest, ...text, supplierId: supplier.id }),
    );
    for (const delta of [-9_999_999, 9_999_999])
      await repository.products.adjustStock(product.id, delta, long("Why", 100));
  }
  for (let index = 1; index < 300; index++) {
    const category = await repository.categories.insert(`Shelf ${index}`);
    await repository.products.insert(productInput(category.id, { quantity: index }));
  }
  await repository.notes.save(
    noteInput({ title: long("Plan", 100), body: long("Body", 900), pinned: true }),
  );
}

for (const size of SIZES) {
  const label = `${size.width} wide with text of ${size.text}`;

  test(`empty, ${label}`, async ({ app }) => {
    const look = await startAt(app, size);
    await look("stock", app.text("No categories yet"));
    await app.tap("Create category", "Save");
    await look("category-form", app.text("Enter a name"));
    await app.fill({ Name: "Tools" });
    await app.tap("Back");
    await look("discard", app.button("Discard"));
    await app.tap("Keep editing", "Save", /^Tools/);
    await look("products", app.text("No products in this category"));
    await app.tap("Add product", "Save");
    await look("product-form", app.text("Enter a price"));
    await app.tap("Back");
    for (const [tab, text] of Object.entries({
      Report: /^Add products/,
      Contacts: /^No suppliers/,
      More: "About data",
      Notes: "No notes yet",
    })) {
      await app.openTab(tab);
      await look(tab, app.text(text));
    }
    await app.tap("Add note");
    await look("note", app.field("Body"));
    await app.page.goto("/product/gone");
    await look("missing", app.button("Go back"));
  });

  test(`full, ${label}`, async ({ app }) => {
    test.slow();
    const look = await startAt(app, size, fillToTheLimits);
    const visit = async (name, taps, ready) => {
      await app.tap(...taps);
      await look(name, ready);
    };
    await look("stock", app.button(/^Alpha/));
    await visit("products", [/^Alpha/], app.text("$9,999,998,999,900,000.01"));
    await visit("menu", ["Category actions"], app.button("Rename"));
    await visit("guard", ["Delete"], app.button("Move all to…"));
    await visit("picker", ["Move all to…"], app.button("Shelf 1"));
    await visit("product", ["Cancel", /^Item0/], app.quantity);
    await app
      .text(/^[\d,]+ left$/)
      .last()
      .evaluate((row) => row.scrollIntoView());
    await look("movements", app.quantity);
    await visit("adjust", ["Adjust"], app.field("Amount"));
    await visit("product-form", ["Cancel", "Edit"], app.field("SKU"));
    await app.tap("Back");
    await app.openTab("Report");
    await look("report", app.text("$99,999,989,999,560,625.10"));
    await app.button(/^Shelf 299/).evaluate((row) => row.scrollIntoView({ block: "center" }));
    await look("table", app.button(/^Shelf 299/));
    await visit("low-stock", ["Low stock: 10"], app.button(/^Item0/));
    await app.openTab("Contacts");
    await look("contacts", app.button(/^Acme/));
    await visit("contact", [/^Acme/], app.button("Call"));
    await visit("contact-form", ["Edit"], app.field("Phone"));
    await app.tap("Back");
    await app.openTab("More");
    await visit("decimals", ["3", "Save"], app.button("Keep prices"));
    await app.tap("Cancel");
    await app.openTab("Notes");
    await app.fill({ Search: "long" });
    await look("notes", app.page.getByTestId("match"));
    await visit("note", [/^Plan/], app.text("Saved"));
    await visit("undo", ["Delete"], app.button("Undo"));
  });
}
