import { readFileSync } from "node:fs";

import { openMemoryFile } from "../scripts/memoryConnection";
import { installDatabase } from "../scripts/profile";
import { createDice } from "../scripts/sampleText";
import { addProducts, buildShop } from "../scripts/shop";
import { fillSheet } from "../tests/support/sheets";
import { allRows } from "../tests/support/shop";

import { expect, test, tools } from "./app";
import { chooseFile } from "./importing";
import { expectSoundShop } from "./soundness";

const everyProduct = (shop) => allRows(shop.products.list, { kind: "search", search: "" });
const shopWith = (more) => buildShop((shop) => addProducts(shop, 300, 1).then(() => more?.(shop)));

async function releasedShop() {
  const file = await openMemoryFile(readFileSync("tests/fixtures/release-1.0.0.db"));
  for (let doubling = 0; doubling < 12; doubling++) {
    file.exec(`INSERT INTO movements SELECT NULL, hex(randomblob(16)), product_id, delta, reason,
      quantity_after, created_at FROM movements ORDER BY seq`);
  }
  return file.export();
}

// `ready` leads up to the tap that starts the job, and `done` is what says that it is stored.
const JOBS = {
  "an import": {
    shop: shopWith,
    path: "/import",
    ready(app) {
      const rows = Array.from({ length: 2000 }, (_, row) => `Nail ${row},${row},0.25`);
      const buffer = Buffer.from(["Name,Quantity,Price", ...rows].join("\n"));
      return chooseFile(app, { name: "nails.csv", buffer });
    },
    tap: "Import",
    done: "2,000 products imported",
  },
  "a sheet": {
    shop: () =>
      shopWith(async (shop) =>
        fillSheet(
          shop,
          "receive",
          (await everyProduct(shop)).map((product) => [product, "3"]),
        ),
      ),
    ready: (app) => app.tap("Receive", "Review"),
    tap: "Confirm",
    done: "Undo",
  },
  "an undo": {
    shop: () =>
      shopWith(async (shop) => {
        const lines = (await everyProduct(shop)).map(({ id }) => ({ productId: id, delta: 3 }));
        await shop.entries.record({ kind: "received", lines });
      }),
    path: "/report",
    ready: (app) => app.tap(/^History/, /^300 products/),
    tap: "Undo",
    done: /undone/i,
  },
  "a restore": {
    shop: () => buildShop(tools({})),
    path: "/backup",
    ready: async (app) =>
      chooseFile(
        app,
        { name: "shop.db", buffer: Buffer.from(await shopWith()) },
        "Restore from file",
      ),
    tap: "Restore",
    done: /restored/i,
  },
  "a repricing": {
    shop: shopWith,
    path: "/more",
    ready: (app) => app.tap("3", "Save"),
    tap: "Keep prices",
    done: "Settings saved",
  },
  "the upgrade of a 1.0 shop": { shop: releasedShop, done: "Jewels" },
};
const KILLS_EACH = Math.ceil(Number(process.env.KILLS ?? 6) / Object.keys(JOBS).length);

/** Runs in the page, until SQLite's journal holds pages: a write is then under way. */
async function untilWriting() {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  const handles = await Array.fromAsync(pool.values());
  const sizes = async () =>
    String(await Promise.all(handles.map(async (handle) => (await handle.getFile()).size)));
  const before = await sizes();
  while ((await sizes()) === before);
}

async function figuresAfterKill(app) {
  await app.kill();
  await app.start();
  // This start may have a whole upgrade to do.
  await app
    .button(/ units?$/)
    .first()
    .waitFor({ timeout: 60_000 });
  const shop = await expectSoundShop(app);
  const counts = ["products", "movements", "entries", "sheet_lines"].map(
    (table) => `(SELECT count(*) FROM ${table})`,
  );
  const { lines, closing } = await shop.statements.get();
  return [shop.select(`SELECT decimals, ${counts} FROM settings`), lines, closing];
}

for (const [name, job] of Object.entries(JOBS)) {
  test(`${name} is stored whole or not at all, in ${KILLS_EACH} kills`, async ({ app }) => {
    test.setTimeout(120_000 + KILLS_EACH * 30_000);
    const dice = createDice(Number(process.env.SEED ?? 1));
    const bytes = await job.shop();
    const done = () => app.text(job.done).first();
    async function prepare() {
      await installDatabase(app.context, bytes);
      await app.open(job.path);
      await job.ready?.(app);
    }
    const begin = () => job.tap && app.button(job.tap).last().click();

    await app.launchBrowser();
    await prepare();
    const before = await figuresAfterKill(app);
    await prepare();
    await begin();
    await done().waitFor();
    const after = await figuresAfterKill(app);
    // What was shown as stored is there. An upgrade has no "before": the next start completes it.
    if (job.tap) expect(after).not.toEqual(before);

    for (let kill = 0; kill < KILLS_EACH; kill++) {
      await prepare();
      await Promise.all([
        Promise.any([app.page.evaluate(untilWriting), done().waitFor()]),
        begin(),
      ]);
      await app.page.waitForTimeout(dice.below(kill * 10));
      const figures = await figuresAfterKill(app);
      expect([before, after]).toContainEqual(figures);
    }
  });
}
