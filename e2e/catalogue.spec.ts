// Runs when CATALOGUE names a CSV file with the export's headers. CATALOGUE_REPORT may give the
// figures known for it.
import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";

import { expect, test } from "./app";
import { chooseFile } from "./importing";

const rowsOf = (path) =>
  parse(readFileSync(path), {
    bom: true,
    columns: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
const cents = (price) => Math.round(Number(price) * 100);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const valueOf = (rows) => sum(rows.map((row) => row.Quantity * cents(row["Unit price"]))) / 100;
const money = (rows) =>
  valueOf(rows).toLocaleString("en-US", { style: "currency", currency: "USD" });

test("a real catalogue, imported in four taps, is reported and exported exactly", async ({
  app,
}) => {
  const rows = rowsOf(process.env.CATALOGUE);
  const distinct = (column) => [...new Set(rows.map((row) => row[column]).filter(Boolean))];
  const inCategory = (name) => rows.filter((row) => row.Category === name);

  await app.start();
  await app.tap("Import products");
  await chooseFile(app, process.env.CATALOGUE);
  await app.tap("Import", "Done");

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

  const exported = rowsOf(await (await app.exportCsv()).path());
  expect(exported).toHaveLength(rows.length);
  expect(exported).toEqual(
    expect.arrayContaining(
      rows.map((row) => ({ ...row, "Stock value": valueOf([row]).toFixed(2) })),
    ),
  );
});
