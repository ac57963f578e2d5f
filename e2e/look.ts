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
  const ruler = document.createElement("canvas").getContext("2d");
  function isHintCut(field) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(field);
    ruler.font = font;
    const room = field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return ruler.measureText(field.placeholder).width > room;
  }
  const scrolls = (element) =>
    element && (getComputedStyle(element).overflowY === "auto" || scrolls(element.parentElement));

  const flaws = [];
  for (const element of document.querySelectorAll(
    "[dir], [role=button], [role=tab], [role=switch]",
  )) {
    if (!element.checkVisibility({ visibilityProperty: true }) || element.closest("[inert]"))
      continue;
    const { left, right, top, bottom, width, height } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent.slice(0, 40);
    const isControl = element.matches("[role=button], [role=tab], [role=switch], input, textarea");
    // A user's long name may end in an ellipsis. A figure or a label may not.
    const isCut =
      !isControl && element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1;
    if (isCut && !name.includes("WWW")) flaws.push(`Cut off: ${name}`);
    if (element.placeholder && isHintCut(element)) flaws.push(`Cut off: ${element.placeholder}`);
    if (element.closest("[role=status]") && element.scrollHeight > element.clientHeight + 1)
      flaws.push(`Lines missing: ${name}`);
    if (left < 0 || right > innerWidth || ((top < 0 || bottom > innerHeight) && !scrolls(element)))
      flaws.push(`Outside the window: ${name}`);
    if (isControl && Math.min(width, height) < 43.5) flaws.push(`Too small: ${name}`);
  }
  return flaws;
}

export async function setTextSize(app, text) {
  const devtools = await app.context.newCDPSession(app.page);
  await devtools.send("Page.enable");
  await devtools.send("Page.setFontSizes", { fontSizes: { standard: text } });
}

/** Resolves to `look`. */
export async function startAt(app, { width, height, text }, fill) {
  await app.start(fill, { viewport: { width, height } });
  await expect(app.button("Add category")).toBeVisible();
  await setTextSize(app, text);
  await app.page.reload();
  return lookAt(app);
}

/** Gives `look`, which photographs the screen and checks its layout and accessibility. */
export function lookAt(app) {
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
