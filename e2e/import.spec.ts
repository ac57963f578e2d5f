import { readFileSync } from "node:fs";

import { sample, workbookOf } from "../tests/support/imports";

import { expect, test, tools } from "./app";
import { chooseFile } from "./importing";
import { SIZES, startAt } from "./look";

const fileOf = (content, name = "stock list.csv") => ({ name, buffer: Buffer.from(content) });

test("offline and with double taps: import, export to Excel, import again, undo, restart", async ({
  app,
}) => {
  await app.start();
  await expect(app.button("Import products")).toBeVisible();
  await app.goOffline();
  await app.tap("Import products");
  await chooseFile(app, fileOf(sample("own-sheet.csv")));
  await app.button("Import").dblclick({ delay: 100 });
  await expect(app.text("4 products imported")).toBeVisible();
  await app.tap("Done");

  const downloads = [];
  app.page.on("download", (download) => downloads.push(download));
  await app.openTab("More");
  await app.tap("Excel");
  // Slow enough for the first export to be over before the second tap.
  await app.button("Export").dblclick({ delay: 200 });
  await expect.poll(() => downloads.length).toBeGreaterThan(0);
  await app.tap(/^Import products/);
  await chooseFile(app, fileOf(readFileSync(await downloads[0].path())));
  await expect(app.page.getByLabel("Unchanged: 4")).toBeVisible();
  expect(downloads).toHaveLength(1);

  await chooseFile(app, fileOf(sample("prices-only.csv")), "Choose another file");
  await app.tap("Use the file’s", "Import");
  await expect(app.text("2 products imported")).toBeVisible();
  await expect(app.text("$8,478.80")).toBeVisible();
  await app.button("Undo").dblclick();
  await expect(app.text("Import undone")).toBeVisible();
  await expect(app.button("Export")).toBeVisible();

  await app.restart();
  await app.openTab("Report");
  await expect(app.text("$8,977.80")).toBeVisible();
});

test("a long file shows its progress, and Cancel stops it", async ({ app }) => {
  await app.start();
  await app.tap("Import products");
  const rows = Array.from(
    { length: 200_000 },
    (_, index) => `Thé ${index},S${index},1,"$1,200.50"`,
  );
  await chooseFile(app, fileOf(`Name,SKU,Qty,Price\n${rows.join("\n")}`));
  await expect(app.page.getByRole("progressbar")).toBeVisible();
  await app.tap("Cancel");
  await chooseFile(app, fileOf("Name\nTea"));
  await expect(app.page.getByLabel("New: 1", { exact: true })).toBeVisible();
});

const WORKBOOK = workbookOf({
  Stock: [
    ["Item", "Stock north", "Stock south", "Sell price", "Buy price", "Type"],
    ["Hammer", 9, 1, 12.5, 7.125, "Tools"],
    ["Glue", -3, 2, 2, 0.9, "Office"],
    ["Rice", "1.250", 3, 1.8, 1, "Food"],
    [null, 5, 4, 1, 1, "Food"],
  ],
  Notes: [["Counted in January"]],
});

for (const size of SIZES) {
  test(`the import's screens at ${size.width} wide with text of ${size.text}`, async ({ app }) => {
    const look = await startAt(app, size, tools({}));
    await app.openTab("More");
    await app.tap(/^Import products/);
    await chooseFile(app, fileOf(sample("old-code-page.csv")));
    await look("refused", app.page.getByRole("alert"));
    await chooseFile(app, fileOf(WORKBOOK, "stock list.xlsx"));
    await look("undecided", app.button("Quantity"));
    await app.tap("Quantity");
    await look("columns", app.button("Leave out"));
    await app.tap(/^Stock north/);
    await look("questions", app.button("1250"));
    await app.tap("1250", "Use the file’s");
    await app.button("Name").scrollIntoViewIfNeeded();
    await look("preview", app.button(/^3 rows to check/));
    await app.tap(/^3 rows to check/);
    await look("rows", app.text("Row 3, Glue"));
    await app.tap("Done", "Import");
    await look("result", app.button("Undo"));
  });
}
