import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./app";

export const SIZES = [
  { width: 320, height: 568, text: 16 },
  { width: 390, height: 844, text: 16 },
  { width: 390, height: 844, text: 26 },
  { width: 820, height: 1180, text: 16 },
];

/** What is cut off, sticks out of the window, or is too small for a thumb. */
function findFlaws() {
  const flaws = [];
  for (const element of document.querySelectorAll(
    "[dir], [role=button], [role=tab], [role=switch]",
  )) {
    if (!element.checkVisibility({ visibilityProperty: true }) || element.closest("[inert]"))
      continue;
    const { left, right, width, height } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent.slice(0, 40);
    const isControl = element.matches("[role=button], [role=tab], [role=switch], input, textarea");
    // A user's long name may end in an ellipsis. A figure or a label may not.
    const isCut =
      !isControl && element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1;
    if (isCut && !name.includes("WWW")) flaws.push(`Cut off: ${name}`);
    if (left < 0 || right > innerWidth) flaws.push(`Outside the window: ${name}`);
    if (isControl && Math.min(width, height) < 43.5) flaws.push(`Too small: ${name}`);
  }
  return flaws;
}

/** Resolves to `look`, which photographs the screen and checks its layout and accessibility. */
export async function startAt(app, { width, height, text }, fill) {
  await app.start(fill, { viewport: { width, height } });
  await expect(app.button("Add category")).toBeVisible();
  const devtools = await app.context.newCDPSession(app.page);
  await devtools.send("Page.enable");
  await devtools.send("Page.setFontSizes", { fontSizes: { standard: text } });
  await app.page.reload();

  let count = 0;
  return async function look(name, ready) {
    await expect(ready.first()).toBeAttached();
    await app.page.mouse.move(0, 0);
    await app.page.waitForTimeout(300);
    await app.page.screenshot({
      path: test.info().outputPath(`${String(count++).padStart(2, "0")}-${name}.png`),
    });
    expect.soft(await app.page.evaluate(findFlaws), name).toEqual([]);
    const { violations } = await new AxeBuilder({ page: app.page }).setLegacyMode().analyze();
    expect
      .soft(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
        name,
      )
      .toEqual([]);
  };
}
