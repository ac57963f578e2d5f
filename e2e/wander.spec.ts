// Random taps, typing and Back. WANDER sets the number of steps, and SEED the walk.
import { createDice } from "../scripts/sampleText";
import { addNotes, addProducts, buildShop } from "../scripts/shop";
import { sample } from "../tests/support/imports";

import { expect, test } from "./app";
import { expectSoundShop } from "./soundness";

const STEPS = Number(process.env.WANDER ?? 200);
const STEPS_BETWEEN_RESTARTS = 50;
const TEXTS = [
  "",
  "0",
  "1",
  "2",
  "3",
  "12",
  "-3",
  "4.50",
  "9999999",
  "Tea",
  "é😀",
  "=1+1",
  "SKU-000001\n",
  "x".repeat(120),
];
const CONTROLS =
  ":is([role=button], [role=tab], [role=switch], input[aria-label], textarea):not([inert] *, [aria-disabled=true])";

test(`${STEPS} random steps crash nothing, and leave a sound shop`, async ({ app }) => {
  test.setTimeout(60_000 + STEPS * 1500);
  const dice = createDice(Number(process.env.SEED ?? 1));
  const fill = (shop) => addProducts(shop, 12, 1).then(() => addNotes(shop, 3, 1));
  const files = [Buffer.from(sample("own-sheet.csv")), Buffer.from(await buildShop(fill))];
  await app.start(fill, { permissions: ["clipboard-write"] });
  const { page } = app;
  const trail = [];
  page.on("dialog", (leaving) => leaving.accept());
  page.on("filechooser", (chooser) =>
    chooser.setFiles({ name: "file", mimeType: "", buffer: files[trail.length % 2] }),
  );
  // Call and Email would leave the app.
  await page.addInitScript(() => {
    window.open = () => null;
    navigation.addEventListener("navigate", (event) => {
      if (/^(tel|mailto):/.test(event.destination.url)) event.preventDefault();
    });
  });

  for (let step = 0; step < STEPS; step++) {
    if (step % STEPS_BETWEEN_RESTARTS === 0) await page.goto("/");
    const controls = page.locator(CONTROLS).filter({ visible: true });
    await controls.first().waitFor();
    await page.waitForTimeout(60);
    const spots = await controls.evaluateAll((elements) =>
      elements.flatMap((element) => {
        const { left, top, width, height } = element.getBoundingClientRect();
        const [x, y] = [left + width / 2, top + height / 2];
        const name = element.ariaLabel ?? element.textContent.slice(0, 30);
        return element.contains(document.elementFromPoint(x, y))
          ? [{ x, y, name, isField: "value" in element && element.tagName !== "BUTTON" }]
          : [];
      }),
    );
    const spot = dice.pick(spots);
    trail.push(`${new URL(page.url()).pathname} ${spot?.name}`);
    const chance = dice.below(20);
    if (!spot || chance === 0) await page.mouse.wheel(0, dice.pick([-600, 600]));
    else if (chance === 1)
      await page.evaluate(
        () =>
          navigation.entries()[navigation.currentEntry.index - 1]?.sameDocument && history.back(),
      );
    else {
      await page.mouse.click(spot.x, spot.y, {
        clickCount: spot.isField ? 3 : dice.pick([1, 1, 1, 2]),
      });
      if (spot.isField)
        await page.keyboard.press("Backspace").then(() => page.keyboard.type(dice.pick(TEXTS)));
    }
    const faults = await app
      .text(/^(Something went wrong|Could not (save|read)|The data file is)/)
      .allTextContents();
    expect([...faults, ...app.problems], trail.slice(-10).join("\n")).toEqual([]);
  }

  await app.restart();
  await expect(app.button("Add category")).toBeVisible();
  await expectSoundShop(app);
});
