// The screens that take the place of the whole app, on the smallest phone with text tripled.
import { readFileSync } from "node:fs";

import { installDatabase } from "../scripts/profile";
import { buildShop } from "../scripts/shop";

import { expect, test, tools } from "./app";
import { lookAt, setTextSize } from "./look";

const SMALLEST = { viewport: { width: 320, height: 568 } };

async function openWithLargeText(app) {
  await app.open("/metadata.json");
  await setTextSize(app, 48);
  await app.page.goto("/");
}

test("a second tab, and a crash", async ({ app }) => {
  const look = lookAt(app);
  await app.launchBrowser(SMALLEST);
  await openWithLargeText(app);
  await expect(app.text("No categories yet")).toBeVisible();
  const first = app.page;
  await openWithLargeText(app);
  await look("second-tab", app.button("Try again"));
  await app.page.close();

  app.page = first;
  await first.evaluate(() => {
    const create = document.createElement.bind(document);
    document.createElement = (name) => create(name === "input" ? "no such element" : name);
  });
  await app.tap("Add category");
  await look("crash", app.text("Something went wrong"));
  app.problems = app.problems.filter((problem) => !problem.includes("no such element"));
});

test("a file from a newer version", async ({ app }) => {
  await app.launchBrowser(SMALLEST);
  await installDatabase(app.context, (await buildShop(tools())).fill(99, 63, 64));
  await openWithLargeText(app);
  await lookAt(app)("newer", app.button("Try again"));
});

test("a damaged file, and the way from there to an import", async ({ app }) => {
  const look = lookAt(app);
  await app.launchBrowser(SMALLEST);
  await installDatabase(app.context, (await buildShop(tools())).fill(7, 0, 50));
  await openWithLargeText(app);
  await look("recovery", app.button("Restore from file"));
  await app.tap("Start empty");
  await look("start-empty", app.button("Cancel"));
  await app.tap("Start empty", "Import products");
  await look("import", app.button("Choose file"));
});

test("an upgrade", async ({ app }) => {
  await app.launchBrowser(SMALLEST);
  await installDatabase(app.context, readFileSync("tests/fixtures/release-1.0.0.db"));
  // The migration never reaches SQLite, so its screen stays.
  await app.context.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (...message) {
      if (!JSON.stringify(message).includes("TABLE kept_notes")) postMessage.apply(this, message);
    };
  });
  await openWithLargeText(app);
  await lookAt(app)("upgrade", app.text("Updating your shop"));
});
