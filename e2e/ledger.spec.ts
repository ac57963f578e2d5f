import { readFileSync } from "node:fs";

import { contactInput, productInput } from "../tests/support/shop";

import { expect, test, tools } from "./app";
import { SIZES, startAt } from "./look";

test("December in Los Angeles adds up, and stays so after a deletion in January", async ({
  app,
}) => {
  await app.start(tools(), { timezoneId: "America/Los_Angeles" });
  const at = (time) => app.page.clock.setSystemTime(`${time}-08:00`);
  async function save(opener, values, ...taps) {
    await app.tap(opener);
    await app.fill(values);
    await app.tap(...taps, "Save");
    await expect(app.button("Save")).toHaveCount(0);
  }
  await at("2026-11-30T20:00");
  await app.tap(/^Tools/);
  await save("Add product", { Name: "Hammer", Quantity: "10", "Unit price": "12.50", Cost: "7" });
  await at("2026-12-10T12:00");
  await app.tap(/^Hammer/);
  await save("Adjust", { Amount: "-4" });
  await save("Adjust", { Amount: "20" });
  await save("Edit", { "Unit price": "13" });
  await save("Adjust", { Amount: "1" }, "Remove", "Damaged");
  await at("2026-12-31T23:30");
  await save("Adjust", { Amount: "-2" });
  await at("2027-01-04T12:00");
  await app.tap("Delete", "Delete");
  await app.openTab("Report");
  await app.tap(/^Statement/, "Previous month");

  const panel = app.text("Opening value").locator("../..");
  await expect(panel).toHaveText(
    "Opening value$125.00Received+$250.00Sold−$76.00Damaged−$13.00Price changes+$13.00Closing value$299.00",
  );
  await app.tap("At cost");
  await expect(panel).toContainText("Closing value$161.00");
  await expect(app.text("$34.00")).toBeVisible();
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.tap("Export", "Export"),
  ]);
  expect(download.suggestedFilename()).toBe("statement-2026-12.csv");
  expect(readFileSync(await download.path(), "utf8")).toContain("Tools,23,299.00,161.00");
});

test("every tap on −1 sells, and its toast lies over no result", async ({ app }) => {
  const name = (index) => `Bolt ${index} with a hexagonal head, zinc plated, in boxes of a hundred`;
  await app.start(tools(...Array.from({ length: 20 }, (_, index) => ({ name: name(index) }))));
  await app.fill({ Search: "bolt" });
  await app.button(`Sell one ${name(0)}`).click({ clickCount: 3, delay: 30 });
  const toast = app.page.getByRole("status");
  await expect(toast).toContainText(`Sold 1 ${name(0).slice(0, 40)}… · 1 left`);
  const { x, y, width, height } = await toast.boundingBox();
  const covered = await app.page.evaluate(
    ([left, top, count]) =>
      Array.from({ length: count }, (_, down) => document.elementsFromPoint(left, top + down))
        .flat()
        .filter((element) => element.ariaLabel?.startsWith("Sell one")).length,
    [x + width - 30, y, height],
  );
  expect(covered).toBe(0);
  await expect(app.field("Search")).toBeFocused();
  await app.button("Undo").dblclick();
  await expect(app.button(/^Bolt 0/)).toContainText("2$25.00");
  await app.restart();
  await app.openTab("Report");
  await app.tap(/^History/);
  await expect(app.button(/^Bolt 0/)).toHaveText([/Undo of a sale/, /Undone/, /Sold/, /Sold/]);
});

test("on a narrow phone, a toast rises above + only where there is one", async ({ app }) => {
  await app.start(tools({}), { viewport: { width: 360, height: 640 } });
  async function gapTo(control) {
    const toast = await app.page.getByRole("status").boundingBox();
    return (await control.boundingBox()).y - toast.y - toast.height;
  }
  await app.fill({ Search: "ham" });
  await app.tap("Sell one Hammer");
  expect(await gapTo(app.button("Add category"))).toBe(8);
  await app.tap(/^Hammer/, "Remove one");
  expect(await gapTo(app.page.getByRole("tablist"))).toBe(8);
});

test("the Report shows whole chart labels, and keeps the table's header in view", async ({
  app,
}) => {
  await app.start(async (repository) => {
    for (let index = 1; index <= 60; index++) {
      const { id } = await repository.categories.insert(`Dairy and cheeses ${index}`);
      await repository.products.insert(productInput(id, { quantity: index }));
    }
  });
  await app.openTab("Report");
  const label = app.page.getByRole("listitem").getByText("Dairy and cheeses 60");
  expect(
    await label.evaluate((text) => [text.scrollWidth - text.clientWidth, text.clientHeight]),
  ).toEqual([0, 16]);
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 500);
    await expect(app.button(/^Dairy and cheeses 1,/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(app.text("Share")).toBeInViewport();
});

test("Adjust's Amount is in view in the room that a keyboard leaves of 640", async ({ app }) => {
  await app.start(tools({ name: "Hammer with a long ash handle ".repeat(2) }));
  await app.tap(/^Tools/, /^Hammer/, "Adjust");
  await app.page.setViewportSize({ width: 360, height: 316 });
  await expect(app.field("Amount")).toBeInViewport({ ratio: 1 });
  await expect(app.button("Save")).toBeInViewport({ ratio: 1 });
});

async function tradeAtTheLimits(repository) {
  const long = (start) => `${start} ${"W".repeat(30)} with a very long name indeed`;
  const supplier = await repository.contacts.insert(
    "supplier",
    contactInput({ name: long("Acme") }),
  );
  const { id } = await repository.categories.insert(long("A").slice(0, 50));
  const lines = [];
  for (let index = 0; index < 10; index++) {
    const amounts = { quantity: 0, unitPriceMinor: 99_999_999_999, costMinor: index || null };
    const input = productInput(id, { name: long(`Item${index}`), ...amounts });
    lines.push({ productId: (await repository.products.insert(input)).id, delta: 9_999_999 });
  }
  await repository.entries.record({
    kind: "received",
    lines,
    contactId: supplier.id,
    reason: long("Why"),
  });
  for (const { productId } of lines.slice(0, 2))
    await repository.products.adjustStock(productId, -9_000_000);
}

for (const size of SIZES) {
  test(`the ledger's screens, ${size.width} wide with text of ${size.text}`, async ({ app }) => {
    test.slow();
    const look = await startAt(app, size, tradeAtTheLimits);
    const visit = async (name, taps, ready) => {
      await app.tap(...taps);
      await ready.first().evaluate((element) => element.scrollIntoView({ block: "center" }));
      await look(name, ready);
    };
    await app.openTab("Report");
    await look("report", app.button(/^Statement/));
    await visit("statement", [/^Statement/], app.text("Opening value"));
    await visit("best-sellers", ["At cost"], app.text("Best sellers"));
    await visit("export", ["Export"], app.button("Cancel"));
    await visit("history", ["Cancel", "Back", /^History/], app.text("Today"));
    await visit("kinds", ["Kind"], app.button("Damaged"));
    await visit("entry", ["Received", /^10 products/], app.text("When"));
    await visit("refused", ["Undo"], app.page.getByRole("alert"));
    await app.openTab("Stock");
    await app.fill({ Search: "item" });
    await visit("sale", [/^Sell one Item0/], app.button("Undo"));
  });
}
