// Runs when CATALOGUE names a CSV file. CATALOGUE_REPORT may give the figures known for it.
import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";

import { readCatalogue } from "../scripts/catalogue";

import { expect, test } from "./app";

const startsWith = (name) => new RegExp(`^${name.replace(/[^\w\s]/g, "\\$&")}( |$)`);
const cents = (price) => Math.round(Number(price) * 100);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const valueOf = (rows) => sum(rows.map((row) => row.Quantity * cents(row["Unit price"]))) / 100;
const money = (rows) =>
  valueOf(rows).toLocaleString("en-US", { style: "currency", currency: "USD" });

async function chooseSupplier(app, name, hasSearch) {
  await app.tap("Supplier");
  if (hasSearch) await app.fill({ Search: name });
  await app.tap(name);
}

test("a real catalogue, typed into the forms, is reported and exported exactly", async ({
  app,
}) => {
  const rows = readCatalogue(process.env.CATALOGUE);
  test.setTimeout(60_000 + rows.length * 10_000);
  const distinct = (column) => [...new Set(rows.map((row) => row[column]).filter(Boolean))];
  const inCategory = (name) => rows.filter((row) => row.Category === name);

  await app.start();
  await app.openTab("Contacts");
  for (const Name of distinct("Supplier")) await app.create("Add contact", { Name });
  await app.openTab("Stock");
  for (const category of distinct("Category")) {
    await app.create("Add category", { Name: category });
    await app.tap(startsWith(category));
    for (const row of inCategory(category)) {
      await app.tap("Add product");
      await app.fill({
        Name: row.Product,
        SKU: row.SKU,
        Quantity: row.Quantity,
        "Unit price": row["Unit price"],
        "Low-stock level": row["Low stock level"],
      });
      if (row.Supplier) await chooseSupplier(app, row.Supplier, distinct("Supplier").length > 8);
      await app.tap("Save");
      await expect(app.button("Add product")).toBeVisible();
    }
    await app.tap("Back");
  }

  await app.restart();
  await app.openTab("Report");
  const figure = async (label) =>
    (await app.page.getByLabel(`${label}: `).innerText()).split("\n")[0];
  const report = `${await figure("Products")} products, ${await figure("Units")} units, ${await figure("Total stock value")}, ${await figure("Low stock")} low`;
  const units = sum(rows.map((row) => Number(row.Quantity))).toLocaleString("en-US");
  const low = rows.filter(
    (row) => row["Low stock level"] !== "" && row.Quantity - row["Low stock level"] <= 0,
  );
  expect(report).toBe(`${rows.length} products, ${units} units, ${money(rows)}, ${low.length} low`);
  if (process.env.CATALOGUE_REPORT) expect(report).toBe(process.env.CATALOGUE_REPORT);
  for (const category of distinct("Category")) {
    const share = ((valueOf(inCategory(category)) / valueOf(rows)) * 100).toFixed(1);
    await expect(
      app.button(
        `${category}, Products ${inCategory(category).length}, Units ${sum(inCategory(category).map((row) => Number(row.Quantity))).toLocaleString("en-US")}, Value ${money(inCategory(category))}, Share ${share}%`,
      ),
    ).toBeAttached();
  }

  const exported = parse(readFileSync(await (await app.exportCsv()).path()), {
    bom: true,
    columns: true,
  });
  expect(exported).toHaveLength(rows.length);
  expect(exported).toEqual(
    expect.arrayContaining(
      rows.map((row) => ({ ...row, "Stock value": valueOf([row]).toFixed(2) })),
    ),
  );
});
