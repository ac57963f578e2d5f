import { createDice } from "../scripts/sampleText";
import { noteInput } from "../tests/support/shop";

import { expect, test, tools } from "./app";

const KILLS = Number(process.env.KILLS ?? 10);
const START = 100_000;

// Each of these runs in the page until it is killed, and reports what the owner is shown.
const tapForever = (name) => `
  const shown = document.querySelector("[data-testid=quantity]");
  new MutationObserver(() => report(Number(shown.textContent.replaceAll(",", ""))))
    .observe(shown, { subtree: true, characterData: true, childList: true });
  setInterval(() => document.querySelector('[aria-label="${name}"]').click(), 12);`;

const TYPE_FOREVER = `
  const body = document.querySelector("[aria-label=Body]");
  body.focus();
  body.setSelectionRange(body.value.length, body.value.length);
  new MutationObserver(() => {
    if (/\\bSaved\\b/.test(document.body.innerText)) report(body.value);
  }).observe(document.body, { subtree: true, characterData: true, childList: true });
  (function type(count) {
    document.execCommand("insertText", false, count + " ");
    setTimeout(type, count % 3 === 0 ? 190 : 20, count + 1);
  })(0);`;

const ACTIVITIES = [
  { key: "Rising", script: tapForever("Add one") },
  { key: "note", script: TYPE_FOREVER },
  { key: "Falling", script: tapForever("Remove one") },
];

async function expectNothingLost(app, shown) {
  // Opening the app rolls back whatever the kill interrupted.
  await expect(app.button(/^Tools/)).toBeVisible();
  const select = await app.inspect();
  expect(select("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
  const products = select(`
    SELECT name, quantity, ${START} + (SELECT total(delta) FROM movements WHERE product_seq = p.seq) AS summed,
      (SELECT quantity_after FROM movements WHERE product_seq = p.seq ORDER BY seq DESC) AS last
    FROM products p ORDER BY name`);
  for (const { quantity, summed, last } of products)
    expect([summed, last ?? START]).toEqual([quantity, quantity]);
  const [falling, rising] = products;
  expect(rising.quantity).toBeGreaterThanOrEqual(shown.Rising);
  expect(falling.quantity).toBeLessThanOrEqual(shown.Falling);
  expect(select("SELECT units FROM categories")).toEqual([
    { units: rising.quantity + falling.quantity },
  ]);
  expect(
    select("SELECT body FROM notes").map(({ body }) => body.slice(0, shown.note.length)),
  ).toEqual([shown.note]);
}

test(`nothing shown as saved is lost in ${KILLS} kills`, async ({ app }) => {
  test.setTimeout(60_000 + KILLS * 30_000);
  const dice = createDice(Number(process.env.SEED ?? 1));
  const shown = { Rising: START, Falling: START, note: "" };
  await app.start(async (repository) => {
    await tools(
      { name: "Rising", quantity: START },
      { name: "Falling", quantity: START },
    )(repository);
    await repository.notes.save(noteInput({ title: "Diary" }));
  });

  for (let round = 0; round < KILLS; round++) {
    const { key, script } = ACTIVITIES[round % ACTIVITIES.length];
    const before = shown[key];
    if (key === "note") await app.openTab("Notes");
    await app.tap(...(key === "note" ? [/^Diary/] : [/^Tools/, new RegExp(`^${key}`)]));
    await expect(key === "note" ? app.field("Body") : app.quantity).toBeVisible();
    await app.page.exposeFunction("report", (value) => (shown[key] = value));
    await app.page.evaluate(`{ ${script} }`);
    await expect.poll(() => shown[key], { intervals: [20] }).not.toBe(before);
    await app.page.waitForTimeout(dice.below(900));
    await app.kill();

    await app.start();
    await expectNothingLost(app, shown);
    await app.open();
  }
});
