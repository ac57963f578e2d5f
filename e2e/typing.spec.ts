import { readFileSync } from "node:fs";

import { contactInput } from "../tests/support/shop";

import { expect, test, tools } from "./app";
import { SIZES, startAt } from "./look";

const priced =
  (currencySymbol, ...products) =>
  async (repository) => {
    await repository.settings.update({ currencySymbol, decimals: 2 });
    await tools(...products)(repository);
  };

/** The pieces of an element's text, in the order that they are drawn from left to right. */
function drawnOrder(element, pieces) {
  function leftOf(piece) {
    const [range, start] = [document.createRange(), element.textContent.indexOf(piece)];
    range.setStart(element.firstChild, start);
    range.setEnd(element.firstChild, start + piece.length);
    return range.getBoundingClientRect().left;
  }
  return [...pieces].reverse().sort((one, other) => leftOf(one) - leftOf(other));
}

async function expectDrawn(app, pieces) {
  const line = app.page.getByText(pieces.at(-1)).filter({ visible: true }).first();
  expect(await line.evaluate(drawnOrder, pieces)).toEqual(pieces);
}

for (const [locale, symbol, shown, prefilled] of [
  ["de-DE", "€", "1.234.567,50 €", "1234567,50"],
  ["en-IN", "₹", "₹12,34,567.50", "1234567.50"],
  ["ar-EG", "E£", "E£1,234,567.50", "1234567.50"],
]) {
  test(`in ${locale} a price reads ${shown}, can be typed so, and exports plainly`, async ({
    app,
  }) => {
    await app.start(priced(symbol, {}), { locale });
    await app.tap(/^Tools/, /^Hammer/, "Edit");
    await app.fill({ "Unit price": shown });
    await app.tap("Save");
    await expect(app.button("Adjust")).toBeVisible();
    await expect(app.text(shown)).toBeVisible();
    await app.tap("Edit");
    await expect(app.field("Unit price")).toHaveValue(prefilled);
    await app.tap("Back");
    const file = await (await app.exportCsv()).path();
    expect(readFileSync(file, "utf8")).toContain("Hammer,,4,1234567.50,4938270.00");
  });
}

test("right-to-left text reverses neither a price nor a phone number", async ({ app }) => {
  await app.start(async (repository) => {
    await priced("د.إ", { sku: "0077" })(repository);
    const contact = { name: "דנה", company: "מאפייה", phone: "+972 50 123 4567" };
    await repository.contacts.insert("supplier", contactInput(contact));
  });
  await app.tap(/^Tools/);
  await expectDrawn(app, ["0077", "د.إ", "12.50"]);
  await expectDrawn(app, ["د.إ", "50.00"]);
  await app.openTab("Contacts");
  await expectDrawn(app, ["מאפייה", "+", "972", "50", "123", "4567"]);
  await app.tap(/^דנה/);
  await expect(app.button("Call")).toBeVisible();
  await expectDrawn(app, ["+", "972", "50", "123", "4567"]);
});

test("1500 still reads ¥1,500 after a double tap on Keep prices and a restart", async ({ app }) => {
  await app.start(tools({ unitPriceMinor: 150_000 }));
  await app.openTab("More");
  await app.fill({ "Currency symbol": "¥" });
  await app.tap("0");
  await app.button("Save").dblclick();
  await app.button("Keep prices").dblclick();
  await expect(app.text("Settings saved")).toBeVisible();
  await app.restart();
  await app.tap(/^Tools/);
  await expect(app.button(/^Hammer/)).toContainText(/¥1,500.*¥6,000/);
});

test("a scanner's code finds its product first, and its Enter changes no stock", async ({
  app,
}) => {
  await app.start(tools({ sku: "012345678905" }, { name: "Bit 12" }, { name: "Zinc", sku: "12" }));
  await app.field("Search").click();
  await app.page.keyboard.type("0012345678905\n");
  await app.tap(/^Hammer/, "Add one");
  await app.page.keyboard.type("12\n");
  await app.tap("Back");
  await expect(app.field("Search")).toBeFocused();
  await app.page.keyboard.type("12\n");
  await expect(app.field("Search")).toHaveValue("12");
  await expect(app.button(/^(Zinc|Bit|Hammer)/)).toHaveText([/^Zinc/, /^Bit/, /^Hammer/]);
  expect((await app.inspect())("SELECT delta FROM movements")).toEqual([{ delta: 1 }]);
});

for (const size of SIZES) {
  test(`settings and contacts at ${size.width} wide with text of ${size.text}`, async ({ app }) => {
    const look = await startAt(app, size, async (repository) => {
      await tools({}, { name: "Saw", unitPriceMinor: 1999 })(repository);
      const reach = { phone: "(415) 555-0132", email: "mo@shop.example" };
      const notes = "Delivers on Tuesdays. ".repeat(45);
      await repository.contacts.insert("supplier", contactInput({ ...reach, notes }));
      await repository.contacts.insert("supplier", contactInput({ name: "Bare" }));
    });
    await app.openTab("Contacts");
    await app.tap(/^Bare/);
    await look("bare-contact", app.button("Edit"));
    await app.tap("Back", /^Acme/);
    await look("contact", app.button("Call"));
    for (const name of ["Call", "Email"])
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
    await app.tap("Edit");
    await look("contact-form", app.button("Customer"));
    await app.fill({ Email: "E:mo@shop.example" });
    await app.tap("Save");
    await look("contact-error", app.page.getByRole("alert"));
    await expect(app.page.getByRole("alert")).toBeInViewport({ ratio: 1 });
    await app.tap("Back", "Discard");
    await app.openTab("More");
    await app.tap("3");
    await look("unsaved", app.text("Not saved"));
    await expect(app.button("Save")).toBeInViewport({ ratio: 1 });
    await app.tap("Save");
    await look("exact", app.button("Keep prices"));
    await app.tap("Cancel", "0", "Save");
    await look("rounded", app.button("Keep prices"));
  });
}

test("a double tap on Export makes one file, however quickly the first is made", async ({
  app,
}) => {
  await app.start(tools({}));
  await app.exportCsv();
  await app.page.waitForTimeout(1000);
  const files = [];
  app.page.on("download", (file) => files.push(file));
  await app.button("Export").dblclick({ delay: 100 });
  await expect.poll(() => files.length).toBeGreaterThan(0);
  await app.page.waitForTimeout(1000);
  expect(files).toHaveLength(1);
});
