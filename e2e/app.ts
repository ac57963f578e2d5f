import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { test as base, expect } from "@playwright/test";

import { openMemoryFile, selectAll } from "../scripts/memoryConnection";
import { installDatabase, openProfile, readDatabase } from "../scripts/profile";
import { ORIGIN } from "../scripts/server";
import { buildShop } from "../scripts/shop";
import { productInput } from "../tests/support/shop";

export { expect };

/** The production web build in a browser profile of its own. */
class App {
  profile = mkdtempSync(join(tmpdir(), "stock-e2e-"));
  problems = [];

  async launchBrowser(options = {}) {
    this.context = await openProfile(this.profile, options);
    this.context.setDefaultTimeout(15_000);
    this.context.on("weberror", (error) => this.problems.push(String(error.error())));
    this.context.on("console", (message) => {
      if (message.type() === "error") this.problems.push(message.text());
    });
    this.context.on("request", (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== ORIGIN && protocol !== "data:")
        this.problems.push(`Request to ${request.url()}`);
    });
  }

  async open(path = "/") {
    this.page = await this.context.newPage();
    await this.page.goto(path);
  }

  /** `fill` stocks the shop through the repository first. */
  async start(fill = undefined, options = {}) {
    await this.launchBrowser(options);
    if (fill) await installDatabase(this.context, await buildShop(fill));
    await this.open();
  }

  async restart() {
    await this.context.close();
    await this.start();
  }

  /** Ends every process of this browser at once, as a dead battery would. */
  async kill() {
    const devtools = await this.context.browser().newBrowserCDPSession();
    const { processInfo } = await devtools.send("SystemInfo.getProcessInfo");
    const closed = new Promise((done) => this.context.once("close", done));
    // The browser leads a process group, which holds its helpers and nothing else.
    process.kill(-processInfo.find(({ type }) => type === "browser").id, "SIGKILL");
    await closed;
  }

  /** Closes the app, and gives a way to query what it has stored. */
  async inspect() {
    await this.page.close();
    const file = await openMemoryFile(await readDatabase(this.context));
    return (source) => selectAll(file, source);
  }

  /** A row is named by a pattern, and any other control by its whole name. */
  button(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  field(name) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A dialog's buttons come last, after those of the screen under it. */
  async tap(...names) {
    for (const name of names) await this.click(this.button(name).last());
  }

  async openTab(name) {
    await this.click(this.page.getByRole("tab", { name }));
  }

  /** The old screen outlasts a click by a moment, and the next step must not find its controls. */
  async click(control) {
    await control.click();
    // After the app's longest wait for a screen's data, and behind all of its drawing.
    await this.page.evaluate(`scheduler.postTask(() => {}, { priority: "background", delay: 60 })`);
  }

  /** A browser has to fetch the app's workers first, which on a phone are part of it. */
  async goOffline() {
    await this.page.waitForLoadState("networkidle");
    await this.context.setOffline(true);
  }

  /** Leaves the app this many more bytes. Resolves to the way to lift the limit. */
  async limitDisk(room) {
    const devtools = await this.context.newCDPSession(this.page);
    const { usage } = await devtools.send("Storage.getUsageAndQuota", { origin: ORIGIN });
    await devtools.send("Storage.overrideQuotaForOrigin", {
      origin: ORIGIN,
      quotaSize: usage + room,
    });
    return () => devtools.send("Storage.overrideQuotaForOrigin", { origin: ORIGIN });
  }

  async fill(values) {
    for (const [name, text] of Object.entries(values)) await this.field(name).fill(text);
  }

  async create(add, values) {
    await this.tap(add);
    await this.fill(values);
    await this.tap("Save");
    await expect(this.button(add)).toBeVisible();
  }

  get quantity() {
    return this.page.getByTestId("quantity").filter({ visible: true });
  }

  async exportCsv() {
    await this.openTab("More");
    const [download] = await Promise.all([this.page.waitForEvent("download"), this.tap("Export")]);
    return download;
  }
}

/** Every test fails on a console error or a request to another origin. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  app: async ({}, provide) => {
    const app = new App();
    await provide(app);
    await app.context.close();
    rmSync(app.profile, { recursive: true, force: true, maxRetries: 3 });
    expect(app.problems).toEqual([]);
  },
});

export function tools(...products) {
  return async (repository) => {
    const { id } = await repository.categories.insert("Tools");
    for (const changes of products) await repository.products.insert(productInput(id, changes));
  };
}
