import { readFileSync } from "node:fs";

import { installDatabase, readDatabase } from "../scripts/profile";
import { buildShop } from "../scripts/shop";
import { PAGE, withBrokenRoot } from "../tests/support/spoil";

import { expect, test, tools } from "./app";

const SPOILED = [
  ["a broken header", "The data file is damaged", (bytes) => bytes.fill(7, 0, 50)],
  ["a broken page", "The data file is damaged", (bytes) => withBrokenRoot(bytes, "products")],
  ["its end cut off", "The data file is damaged", (bytes) => bytes.slice(0, 5 * PAGE)],
  ["a later schema", "Your data is from a newer version", (bytes) => bytes.fill(99, 63, 64)],
];

for (const [name, message, spoil] of SPOILED) {
  test(`a file with ${name} is reported and left byte for byte`, async ({ app }) => {
    const bytes = await spoil(await buildShop(tools({})));
    await app.launchBrowser();
    await installDatabase(app.context, bytes);
    await app.open();
    await app.tap("Try again");
    await expect(app.text(message)).toBeVisible();
    await app.page.close();
    expect((await readDatabase(app.context)).equals(bytes)).toBe(true);
  });
}

test("a second tab says so, and opens once the first is closed", async ({ app }) => {
  await app.start(tools({}));
  await expect(app.button(/^Tools/)).toBeVisible();
  const first = app.page;
  await app.open();
  await expect(app.text("Stock Manager is open in another tab")).toBeVisible();
  await first.close();
  await expect(async () => {
    await app.button("Try again").click({ timeout: 1000 });
    await expect(app.button(/^Tools/)).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test("the first release's database opens in the app", async ({ app }) => {
  await app.launchBrowser();
  await installDatabase(app.context, readFileSync("tests/fixtures/release-1.0.0.db"));
  await app.open("/report");
  await expect(app.page.getByLabel("Total stock value: €999,999,899,990,059.001")).toBeVisible();
});

test("what a backup needs is loaded before any screen, so the network can go at once", async ({
  app,
}) => {
  await app.launchBrowser();
  const loaded = [/scratchWorker/, /sql-wasm/].map((name) =>
    app.context.waitForEvent("requestfinished", (request) => name.test(request.url())),
  );
  // No screen is shown without the shop's own engine.
  await app.context.route(/wa-sqlite.*wasm/, (route) =>
    Promise.all(loaded).then(() => route.continue()),
  );
  await app.open("/backup");
  await expect(app.button("Save backup")).toBeVisible();
  await app.context.setOffline(true);
  await app.tap("Save backup");
  await expect(app.text("Was the backup saved?")).toBeVisible();
});
