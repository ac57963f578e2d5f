import { readFileSync } from "node:fs";

import { openMemoryFile, selectAll } from "../scripts/memoryConnection";
import { installDatabase, readDatabase } from "../scripts/profile";
import { addProducts, buildShop } from "../scripts/shop";
import { everyRow } from "../tests/support/shop";
import { addBulk, pageHolding, withBrokenRoot, withPageFilled } from "../tests/support/spoil";

import { expect, test, tools } from "./app";
import { SIZES, startAt } from "./look";

const DAMAGED = "The data file is damaged";
const RELEASED = readFileSync("tests/fixtures/release-1.0.0.db");

let large;
test.beforeAll(async () => {
  large = await buildShop((shop) => addProducts(shop, 300, 1).then(() => addBulk(shop)));
});

async function rowsOf(bytes) {
  const file = await openMemoryFile(bytes);
  return everyRow({ select: (source) => selectAll(file, source) });
}

async function download(app, name) {
  const [file] = await Promise.all([app.page.waitForEvent("download"), app.tap(name)]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

async function pick(app, bytes) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.tap("Restore from file"),
  ]);
  await chooser.setFiles({ name: "shop.db", mimeType: "", buffer: Buffer.from(bytes) });
}

test("offline, a backup is saved, a 1.0 file restored, and the backup restored over it", async ({
  app,
}) => {
  await app.launchBrowser();
  await installDatabase(app.context, large);
  await app.open("/backup");
  await expect(app.button(/^Today.*300 products/)).toBeVisible();
  await app.goOffline();
  const backup = await download(app, "Save backup");
  expect(backup.name).toMatch(/^stock-backup-\d{8}-\d{4}\.db$/);
  await app.tap("Yes");

  // Another program has left it in WAL mode.
  await pick(app, Buffer.from(RELEASED).fill(2, 18, 20));
  await app.tap("Restore", "Back");
  await app.openTab("Report");
  await expect(app.page.getByLabel("Total stock value: €999,999,899,990,059.001")).toBeVisible();

  await app.openTab("More");
  await app.tap(/^Backup.*Last saved: Today/);
  await pick(app, backup.bytes);
  await app.tap("Restore");
  await expect(app.button(/Before a restore/)).toHaveCount(2);
  await app.context.setOffline(false);
  expect(everyRow({ select: await app.inspect() })).toEqual(await rowsOf(large));
});

test("in a large file, a broken index is mended, and a broken table stops the app until it is recovered", async ({
  app,
}) => {
  await app.launchBrowser();
  await installDatabase(app.context, await withBrokenRoot(large, "products_by_value"));
  await app.open("/backup");
  await expect(app.button(/^Today.*300 products/)).toBeVisible();
  await app.page.close();

  const damaged = await withBrokenRoot(await readDatabase(app.context), "movements");
  await installDatabase(app.context, damaged);
  await app.open("/report");
  await expect(app.text(DAMAGED)).toBeVisible();
  await app.restart();
  expect((await download(app, "Save damaged file")).bytes.equals(damaged)).toBe(true);
  await app.tap("Restore newest copy", "Restore");
  await app.openTab("More");
  await app.tap(/^Backup/);
  expect((await download(app, /set aside/)).bytes.equals(damaged)).toBe(true);
  expect(everyRow({ select: await app.inspect() })).toEqual(await rowsOf(large));
});

test("a kill in mid-restore leaves the old shop or the new one", async ({ app }) => {
  const old = await buildShop(tools({}));
  const shops = [await rowsOf(old), await rowsOf(large)];
  const kills = 3;
  await app.launchBrowser();
  for (let kill = 0; kill < kills; kill++) {
    await installDatabase(app.context, old);
    await app.open("/backup");
    await pick(app, large);
    await app.tap("Restore");
    // The moment comes when the shop's file has grown by this share of the difference.
    const size = old.length + ((large.length - old.length) * (kill + 0.1)) / kills;
    await app.page.evaluate(async (goal) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
      const handles = await Array.fromAsync(pool.values());
      for (;;) {
        const files = await Promise.all(handles.map((handle) => handle.getFile()));
        if (files.some((file) => file.size > goal)) return;
      }
    }, size);
    await app.kill();
    await app.start();
    await expect(app.button(/^(Tools|Groceries)/).first()).toBeVisible();
    expect(shops).toContainEqual(everyRow({ select: await app.inspect() }));
  }
});

test("a disk that fills in mid-restore leaves the old shop, which takes writes again", async ({
  app,
}) => {
  await app.start(tools({}));
  await app.openTab("More");
  await app.tap(/^Backup/);
  await expect(app.button(/^Today/)).toBeVisible();
  await pick(app, large);
  const freeSpace = await app.limitDisk(large.length / 2);
  await app.tap("Restore");
  await expect(app.text(/^Could not restore/)).toBeVisible();
  await freeSpace();
  await app.tap("Cancel", "Back");
  await app.openTab("Stock");
  await app.create("Add category", { Name: "Paint" });
  const select = await app.inspect();
  expect(select("SELECT name FROM categories ORDER BY seq")).toEqual([
    { name: "Tools" },
    { name: "Paint" },
  ]);
  expect(select("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
});

test("after 1,200 writes have met a full disk, an open note is saved once there is room", async ({
  app,
}) => {
  const body = "Pay the rent. ".repeat(1400);
  let failures = 0;
  await app.start(tools({}));
  app.page.on("console", (message) => message.text().startsWith("[storage]") && failures++);
  await app.openTab("Notes");
  await app.tap("Add note");
  // The editor's pause between tries is taken out, which saves forty minutes.
  await app.page.evaluate(() => {
    const { setTimeout: original } = window;
    window.setTimeout = (task, ms, ...rest) => original(task, ms === 2000 ? 0 : ms, ...rest);
  });
  const freeSpace = await app.limitDisk(-100_000);
  await app.fill({ Body: body });
  await expect.poll(() => failures, { timeout: 100_000 }).toBeGreaterThan(1200);
  await freeSpace();
  await expect(app.page.getByText(/Could not save/)).toHaveCount(0);
  expect((await app.inspect())("SELECT body FROM notes")).toEqual([{ body }]);
});

for (const size of SIZES) {
  test(`backup and recovery fit ${size.width} wide with text of ${size.text}`, async ({ app }) => {
    const products = Array.from({ length: 40 }, (_, index) => ({
      description: `Item ${index}.`.padEnd(500, "x"),
    }));
    const look = await startAt(app, size, tools(...products));
    await app.page.clock.setFixedTime(Date.now() + 15 * 86_400_000);
    await app.page.reload();
    await look("reminder", app.button(/^No recent backup/));
    await app.tap(/^No recent backup/, "Save backup");
    await look("saved-question", app.button("Yes"));
    await app.tap("Yes");
    await look("backup", app.button(/^Today.*40 products/));
    await pick(app, RELEASED);
    await look("preview", app.button("Restore"));
    await app.page.goto("/restore");
    await look("restore", app.button("Restore from file"));
    await pick(app, RELEASED.subarray(0, 9000));
    await look("refused", app.text(/is incomplete/));

    await app.page.goto("/metadata.json");
    const bytes = await readDatabase(app.context);
    await installDatabase(app.context, withPageFilled(bytes, pageHolding(bytes, "Item 20.")));
    await app.page.goto("/");
    await look("recovery", app.button("Restore newest copy"));
    await app.tap("Export what is left");
    await look("salvage", app.text(/missing from Tools/));
    await app.tap("Done", "Restore newest copy");
    await look("recovery-preview", app.button("Restore"));
    await app.tap("Cancel", "Start empty");
    await look("start-empty", app.button("Cancel"));
    await app.tap("Start empty");
    await expect(app.text("No categories yet")).toBeVisible();
  });
}
