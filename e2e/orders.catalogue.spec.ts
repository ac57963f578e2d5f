// Runs when CATALOGUE names the Northwind sample's products as a CSV file.
import { readFileSync } from "node:fs";

import { addCatalogue } from "../scripts/catalogue";

import { expect, test } from "./app";

test.beforeEach(async ({ app }) => {
  const path = process.env.CATALOGUE;
  test.skip(!readFileSync(path).includes("Exotic Liquids"), "The catalogue is not Northwind");
  await app.start((repository) => addCatalogue(repository, readFileSync(path)));
  await app.page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener("pointerdown", () => globalThis.taps++, true);
    navigator.share = async ({ text }) => void (globalThis.shared = text);
  });
});

const taps = (app) => app.page.evaluate("taps");

test("what is low is ordered in 5 taps, and received in 4 more", async ({ app }) => {
  await app.tap("Order", /^Exotic Liquids/);
  await expect(app.field("Quantity of Chang")).toHaveValue("33");
  await expect(app.field("Quantity of Aniseed Syrup")).toHaveValue("37");
  await app.tap("Review", "Confirm", "Send");
  await expect
    .poll(() => app.page.evaluate("globalThis.shared"))
    .toMatch(/^Order [\d-]+\n\n37 × Aniseed Syrup \(SKU 0003\)\n33 × Chang \(SKU 0002\)$/);
  expect(await taps(app)).toBe(5);

  await app.tap("Back");
  await expect(app.text("Running low")).toBeVisible();
  await app.tap("Back");
  await app.fill({ Search: "chang" });
  await expect(app.button(/^Chang/)).toContainText("33 on order");
  await app.tap("Clear search");

  const before = await taps(app);
  await app.tap("Receive", /^Exotic Liquids/, "Review", "Confirm");
  await expect(app.text("Received 70 units of 2 products")).toBeVisible();
  expect((await taps(app)) - before).toBe(4);
  const select = await app.inspect();
  expect(
    select("SELECT quantity, due FROM order_lines JOIN products p ON p.id = product_id"),
  ).toEqual([
    { quantity: 50, due: 0 },
    { quantity: 50, due: 0 },
  ]);
});

test("a delivery of 15 products from all over the list takes at most 20 taps", async ({ app }) => {
  const names =
    "Chang,Vegie-spread,Ikura,Konbu,Pavlova,Geitost,Maxilaku,Filo Mix,Tourtière,Spegesild,Inlagd Sill,Gula Malacca,Tunnbröd,Flotemysost,Alice Mutton".split(
      ",",
    );
  await app.tap("Receive");
  await app.field("Search").click();
  for (const name of names) {
    await app.page.keyboard.type(name);
    await expect(app.field(/^Quantity of/)).toHaveCount(1);
    await app.field(`Quantity of ${name}`).click();
    await app.page.keyboard.type("12\n");
  }
  await app.tap("Review", "Confirm");
  await expect(app.text("Received 180 units of 15 products")).toBeVisible();
  expect(await taps(app)).toBe(19);
});
