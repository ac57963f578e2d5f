// The questions and side lists that no everyday walk passes, at each size.
import { confirmSheet, fillSheet, stockGrocer } from "../tests/support/sheets";
import { noteInput, productInput } from "../tests/support/shop";

import { test } from "./app";
import { SIZES, startAt } from "./look";

const DAY_MS = 86_400_000;

async function busyGrocer(repository) {
  const { acme, brine, cafe, cider, drinks, tea } = await stockGrocer(repository);
  await repository.products.insert(productInput(drinks.id, { name: "Water", costMinor: 20 }));
  await confirmSheet(repository, acme.id);
  await confirmSheet(repository, "sell", [[tea, 2]], { contact: cafe });
  await fillSheet(repository, "receive", [[cider, 6]], { contact: brine });
  await repository.notes.save(noteInput({ title: "Rent" }));
}

async function startWalk(app, size) {
  const look = await startAt(app, size, busyGrocer);
  return async function visit(name, taps, ready) {
    await app.tap(...taps);
    await look(name, ready);
  };
}

for (const size of SIZES) {
  const label = `${size.width} wide with text of ${size.text}`;

  test(`pickers and deletions, ${label}`, async ({ app }) => {
    test.slow();
    const visit = await startWalk(app, size);
    await visit("delete-product", [/^Drinks/, /^Cola/, "Delete"], app.text("Delete Cola?"));
    await visit("suppliers", ["Cancel", "Edit", /^Supplier/], app.text("Choose a supplier"));
    await visit("categories", ["Cancel", /^Category/], app.text("Choose a category"));
    await visit("new-category", ["Create category"], app.text("New category"));
    await app.tap("Cancel", "Cancel", "Back", "Back", "Category actions", "Delete");
    await visit("move", ["Move all to…", /^Pantry/], app.button("Move"));
    await visit("moved", ["Move"], app.button("Keep it"));
    await app.tap("Keep it");
    await app.openTab("Contacts");
    await visit("delete-supplier", [/^Acme/, "Delete"], app.text(/Its open order will stay/));
    await visit("customer", ["Cancel", "Back", "Customers", /^Corner/], app.text("Latest entries"));
    await visit("customer-history", [/^History/], app.text("Today"));
    await app.openTab("Notes");
    await app.button(/^Rent/).click({ delay: 700 });
    await visit("note-menu", [], app.page.getByRole("dialog"));
  });

  test(`questions about sheets, the clock and a full disk, ${label}`, async ({ app }) => {
    test.slow();
    const visit = await startWalk(app, size);
    await visit("replace", ["Order", /^Acme/, "Receive"], app.button("Replace"));
    await visit(
      "sell",
      ["Keep it", "Back", "Back", "Back", "Sell"],
      app.field("Quantity of Cider"),
    );
    await app.fill({ "Quantity of Cider": "11" });
    await visit("oversold", ["Review"], app.page.getByRole("alert"));

    await app.page.clock.setSystemTime(Date.now() - 40 * DAY_MS);
    await app.page.goto("/report");
    await visit("no-cost", [/no cost/], app.button(/^Cider/));
    await visit("clock-behind", ["Back", /^Statement/], app.button("The phone's date is right"));
    await visit("clock-question", ["The phone's date is right"], app.button("Yes, move it"));
    await app.tap("Cancel");

    await app.openTab("Notes");
    await app.tap("Add note");
    await app.limitDisk(-100_000);
    await app.fill({ Body: "Pay the rent. ".repeat(1400) });
    await visit("not-saved", [], app.text(/^Could not save/));
    await visit("leave-unsaved", ["Back"], app.text("Leave without saving?"));
  });
}
