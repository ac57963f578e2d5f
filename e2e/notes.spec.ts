import { expect, test } from "./app";
import { openNotes } from "./notes";

test("a new note starts in the title, and its text comes back exactly after a kill", async ({
  app,
}) => {
  const body = "\n  indented\n\ttab 👩‍👩‍👧\nשלום עולם \n";
  await openNotes(app);
  await app.tap("Add note");
  await expect(app.field("Title")).toBeFocused();
  await app.page.keyboard.type("Pay rent\n");
  await expect(app.field("Body")).toBeFocused();
  await app.page.keyboard.insertText(body);
  await expect(app.text("Saved")).toBeVisible();
  await app.kill();

  await app.start();
  await app.openTab("Notes");
  await app.tap(/^Pay rent/);
  await expect(app.field("Title")).toHaveValue("Pay rent");
  await expect(app.field("Body")).toHaveValue(body);
  await expect(app.page.locator("textarea:focus")).toHaveCount(0);
});

for (const [way, goBack] of Object.entries({
  header: `document.querySelector("[aria-label=Back]").click()`,
  browser: "history.back()",
})) {
  test(`the ${way}'s Back in the instant of typing never shows old text`, async ({ app }) => {
    await openNotes(app, [{ title: "Order" }]);
    await app.tap(/^Order/);
    await app.field("Title").press("End");
    const firstShown = await app.page.evaluate(`new Promise((done) => {
      document.execCommand("insertText", false, " milk");
      ${goBack};
      (function look() {
        const rows = [...document.querySelectorAll("[role=button] [dir]")];
        const row = rows.find((text) => text.textContent.startsWith("Order") && text.checkVisibility({ visibilityProperty: true }));
        if (row) done(row.textContent);
        else requestAnimationFrame(look);
      })();
    })`);
    expect(firstShown).toBe("Order milk");
  });
}

test("saving leaves the cursor and a composition alone", async ({ app }) => {
  await openNotes(app, [{ title: "Letters", body: "ad" }]);
  await app.tap(/^Letters/);
  await app.field("Body").click();
  await app.page.keyboard.press("ArrowLeft");
  await app.page.keyboard.type("b");
  await expect(app.text("Saved")).toBeVisible();
  await app.page.keyboard.type("c");
  await expect(app.field("Body")).toHaveValue("abcd");

  const devtools = await app.context.newCDPSession(app.page);
  for (const text of ["に", "にほ", "にほん"]) {
    await devtools.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect(app.text("Saved")).toBeVisible();
  }
  await devtools.send("Input.insertText", { text: "日本" });
  await app.tap("Back");
  await expect(app.button(/^Letters/)).toContainText("abc日本d");
});

test("a 5 MB paste gets the limit's message, and the note keeps what fitted", async ({ app }) => {
  await openNotes(app, [{ title: "Bills", body: "rent" }], {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await app.tap(/^Bills/);
  await app.field("Body").click();
  await app.page.evaluate(() =>
    navigator.clipboard.writeText("four words a line\n\n\n".repeat(250_000)),
  );
  await app.page.keyboard.press("ControlOrMeta+V");
  await expect(app.text(/4,980,004 characters over the limit of 20,000/)).toBeVisible();
  await expect(app.field("Body")).toHaveValue("rent");

  await app.fill({ Body: "word ".repeat(10_000) });
  await expect(app.text("Not saved: 30,000 characters over the limit of 20,000")).toBeVisible();
  await expect(app.field("Body")).toHaveValue("word ".repeat(10_000));
  await app.tap("Back", "Discard");
  await expect(app.button(/^Bills/)).toContainText("rent");
});

test("a swipe deletes with Undo, by finger or mouse, and a short one does nothing", async ({
  app,
}) => {
  await openNotes(app, [{ title: "Bills" }, { title: "Plans" }], { hasTouch: true });
  const devtools = await app.context.newCDPSession(app.page);
  const middleOf = async (name) => (await app.button(name).boundingBox()).y + 30;
  async function drag(name, distance) {
    const y = await middleOf(name);
    await app.page.mouse.move(300, y);
    await app.page.mouse.down();
    await app.page.mouse.move(300 - distance, y, { steps: 8 });
    await app.page.mouse.up();
  }

  await drag(/^Plans/, 60);
  const y = await middleOf(/^Bills/);
  for (let x = 300; x >= 100; x -= 20) {
    await devtools.send("Input.dispatchTouchEvent", {
      type: x === 300 ? "touchStart" : "touchMove",
      touchPoints: [{ x, y }],
    });
  }
  await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect(app.button(/Today/)).toHaveText([/^Plans/]);
  await drag(/^Plans/, 200);
  await expect(app.text("No notes yet")).toBeVisible();
  await app.tap("Undo", "Undo");
  await expect(app.button(/Today/)).toHaveText([/^Plans/, /^Bills/]);
});

test("search highlights deep in a body, and Back keeps place, filter and search", async ({
  app,
}) => {
  const body = `${"Große Straße 😀 ".repeat(1000)}\nMeet at the Café`;
  await openNotes(
    app,
    Array.from({ length: 30 }, (_, index) => ({
      title: `Note ${index}`,
      body,
      pinned: index % 2 === 0,
    })),
  );
  await app.tap("Pinned");
  await app.fill({ Search: "cafe" });
  const row = app.button(/^Note 8 /);
  await expect(row.getByTestId("match")).toHaveText("Café");
  await row.evaluate((element) => element.scrollIntoView({ block: "center" }));
  const place = await row.boundingBox();
  await row.click();
  await app.tap("Back");
  await expect(row).toContainText("Meet at the Café");
  expect(await row.boundingBox()).toEqual(place);
  await expect(app.button("Pin")).toHaveCount(0);
  await expect(app.field("Search")).toHaveValue("cafe");
});

test("a search result opens with its match selected and in view", async ({ app }) => {
  const lines = (count) => "Große Straße 😀\n".repeat(count);
  await openNotes(app, [{ title: "Walk", body: `${lines(400)}Le Café & 50%\n${lines(400)}` }]);
  await app.fill({ Search: "50% & cafe" });
  await app.tap(/Café/);
  const view = () =>
    app.field("Body").evaluate((body) => {
      const depth = 400 * parseFloat(getComputedStyle(body).lineHeight) - body.scrollTop;
      const selected = body.value.slice(body.selectionStart, body.selectionEnd);
      return { selected, isInView: depth > 0 && depth < body.clientHeight / 2 };
    });
  await expect.poll(view).toEqual({ selected: "Café", isInView: true });
  await app.page.keyboard.press("ArrowRight");
  await app.page.keyboard.type("s");
  await app.tap("Back");
  await expect(app.button(/^Walk/)).toContainText("Le Cafés & 50%");
});

test("an untitled note's heading keeps its height in search results", async ({ app }) => {
  await openNotes(app, [{ body: `Order ${"more and more ".repeat(9)}milk` }]);
  const heading = app.text(/^Order more/);
  const { height } = await heading.boundingBox();
  await app.fill({ Search: "milk" });
  await expect(app.text("…more and more milk")).toBeVisible();
  expect((await heading.boundingBox()).height).toBe(height);
});

test("Share copies the note in a browser that cannot share", async ({ app }) => {
  const permissions = ["clipboard-read", "clipboard-write"];
  await openNotes(app, [{ title: "Bills", body: "rent" }], { permissions });
  await app.tap(/^Bills/, "Share");
  await expect(app.text("Copied to the clipboard")).toBeVisible();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe("Bills\n\nrent");
});

test("a double tap unpins one note, one on Undo opens none, and the tab leads to the top", async ({
  app,
}) => {
  await openNotes(
    app,
    Array.from({ length: 30 }, (_, index) => ({ title: `Note ${index}`, pinned: true })),
  );
  await app.tap("Pinned");
  await app.button("Unpin").first().dblclick({ delay: 100 });
  await expect(app.button(/Today/).first()).toHaveText(/^Note 28/);

  await app.tap(/^Note 28/, "Delete");
  await app.button("Undo").dblclick({ delay: 100, position: { x: 5, y: 24 } });
  await expect(app.button(/Today/).first()).toHaveText(/^Note 28/);

  await app.page.mouse.wheel(0, 1500);
  await expect(app.button(/^Note 28/)).not.toBeInViewport();
  await app.openTab("Notes");
  await expect(app.button(/^Note 28/)).toBeInViewport();
  expect((await app.inspect())("SELECT title FROM notes WHERE NOT pinned")).toEqual([
    { title: "Note 29" },
  ]);
});
