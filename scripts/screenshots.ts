// Takes the README's picture from the production web build: `npm run screenshots`.
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { Page } from "@playwright/test";
import Papa from "papaparse";

import type { Repository } from "../src/services/repository/repository";
import { colors } from "../src/theme/tokens.json";

import { addCatalogue } from "./catalogue";
import { installDatabase, openProfile } from "./profile";
import { serveBuild } from "./server";
import { buildShop } from "./shop";

const STOCK = [
  ["Coffee", "Espresso beans 1 kg", "14", "21.50"],
  ["Coffee", "Filter blend 500 g", "32", "9.80"],
  ["Coffee", "Decaf 250 g", "4", "6.40"],
  ["Coffee", "Cold brew bottle", "48", "3.20"],
  ["Coffee", "Kenya AA 250 g", "19", "11.00"],
  ["Coffee", "Moka pot blend", "3", "7.25"],
  ["Coffee", "Paper filters", "60", "2.10"],
  ["Tea", "Sencha 100 g", "85", "8.50"],
  ["Pantry", "Olive oil 750 ml", "41", "12.90"],
  ["Chocolate", "Dark 70% bar", "120", "3.75"],
  ["Bakery", "Rye crackers", "66", "4.20"],
  ["Gifts", "Enamel mug", "5", "14.00"],
] as const;

const NOTES = [
  ["Plans for spring", "Reorder cold brew before Easter", false],
  ["Bills", "Rent on the 1st\nPay the January order by the 15th", true],
  ["Friday order", "Decaf ×24, moka blend ×12", true],
] as const;

async function fillShop(repository: Repository): Promise<void> {
  const rows = STOCK.map(([Category, Product, Quantity, price], index) => ({
    ...{ Category, Product, Quantity, SKU: String(1001 + index), Supplier: "Harbour Roasters" },
    ...{ "Unit price": price, "Low stock level": "5" },
  }));
  await addCatalogue(repository, Buffer.from(Papa.unparse(rows)));
  const [decaf] = (await repository.products.list({ kind: "search", search: "decaf" })).rows;
  for (const delta of [12, -12]) await repository.products.adjustStock(decaf?.id as string, delta);
  for (const [title, body, pinned] of NOTES)
    await repository.notes.save({ id: randomUUID(), title, body, pinned });
}

async function photograph(page: Page): Promise<string[]> {
  async function tap(...names: string[]): Promise<void> {
    for (const name of names) await page.getByRole("button", { name }).first().click();
  }
  const steps = [
    () => tap("Coffee"),
    () => tap("Back", "Order", "Harbour Roasters"),
    async () => {
      await page.goto("/report");
      await tap("Statement");
    },
    async () => {
      await page.getByRole("tab", { name: "Notes" }).click();
      await page.getByPlaceholder("Search notes").fill("order");
    },
  ];
  const pictures: string[] = [];
  await page.goto("/");
  for (const step of steps) {
    await step();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(500);
    pictures.push((await page.screenshot()).toString("base64"));
  }
  return pictures;
}

async function main(): Promise<void> {
  const profile = mkdtempSync(join(tmpdir(), "stock-screenshots-"));
  const stopServer = await serveBuild();
  const context = await openProfile(profile, { viewport: { width: 390, height: 760 } });
  await installDatabase(context, await buildShop(fillShop));
  const page = await context.newPage();
  const images = (await photograph(page)).map(
    (picture) => `<img src="data:image/png;base64,${picture}" style="border-radius:24px">`,
  );
  const sheet = await context.newPage();
  await sheet.setContent(
    `<main style="display:flex;width:max-content;gap:16px;padding:16px;background:${colors.faint}">${images.join("")}</main>`,
  );
  await sheet.setViewportSize({ width: 1700, height: 820 });
  await sheet.locator("main").screenshot({ path: "docs/screens.png" });
  await context.close();
  stopServer();
  rmSync(profile, { recursive: true });
}

void main();
