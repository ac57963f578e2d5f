// expo-sqlite keeps a database in a pool of files in the browser's private file system. Each file
// has a 4,096-byte header that starts with the path that it stands for.
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";

import { launchOptions, PHONE } from "./browser";
import { ORIGIN } from "./server";

const CHUNK_BYTES = 8_000_000;

export function openProfile(
  folder: string,
  options: BrowserContextOptions = {},
): Promise<BrowserContext> {
  return chromium.launchPersistentContext(folder, {
    ...launchOptions(),
    ...PHONE,
    baseURL: ORIGIN,
    ...options,
  });
}

/** A page at the app's origin without the app, in which `file` is the database's pool file. */
async function withPoolFile<Result>(
  context: BrowserContext,
  task: (page: Page) => Promise<Result>,
): Promise<Result> {
  const page = await context.newPage();
  await page.goto(`${ORIGIN}/metadata.json`);
  await page.evaluate(`(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    for await (const handle of pool.values()) {
      const path = await (await handle.getFile()).slice(0, 512).text();
      if (path.includes("/stock.db\\0")) globalThis.file = handle;
    }
  })()`);
  const result = await task(page);
  await page.close();
  return result;
}

/** The app must have run in this profile, and be closed now. */
export function readDatabase(context: BrowserContext): Promise<Buffer> {
  return withPoolFile(context, async (page) => {
    const size = await page.evaluate<number>("file.getFile().then((blob) => blob.size)");
    const chunks: Buffer[] = [];
    for (let start = 4096; start < size; start += CHUNK_BYTES) {
      const url = await page.evaluate<string>(`file.getFile().then((blob) => new Promise((done) => {
        const reader = new FileReader();
        reader.onload = () => done(reader.result);
        reader.readAsDataURL(blob.slice(${start}, ${start + CHUNK_BYTES}));
      }))`);
      chunks.push(Buffer.from(url.slice(url.indexOf(",") + 1), "base64"));
    }
    return Buffer.concat(chunks);
  });
}

/** Replaces the profile's database. The app must have run in this profile, and be closed now. */
function writeDatabase(context: BrowserContext, bytes: Uint8Array): Promise<void> {
  return withPoolFile(context, async (page) => {
    // As a picked file, which the browser reads by itself.
    const folder = mkdtempSync(join(tmpdir(), "stock-shop-"));
    writeFileSync(join(folder, "shop.db"), bytes);
    await page.evaluate(`document.body.innerHTML = "<input type=file>"`);
    await page.setInputFiles("input", join(folder, "shop.db"));
    // The closed page's worker can hold the file for a moment longer.
    const writing = page.evaluate(`(async () => {
      for (let tries = 0; !globalThis.writer && tries < 100; tries++) {
        globalThis.writer = await file.createWritable({ keepExistingData: true }).catch(
          () => new Promise((again) => setTimeout(again, 50)));
      }
      await writer.truncate(4096);
      await writer.seek(4096);
      await writer.write(document.querySelector("input").files[0]);
      await writer.close();
    })()`);
    await writing.finally(() => rmSync(folder, { recursive: true }));
  });
}

/** Starts the app once, so that it makes its files, and puts this database in their place. */
export async function installDatabase(context: BrowserContext, bytes: Uint8Array): Promise<void> {
  const page = await context.newPage();
  await page.goto(ORIGIN);
  await page.getByRole("tab", { name: "Stock" }).waitFor();
  await page.close();
  await writeDatabase(context, bytes);
}
