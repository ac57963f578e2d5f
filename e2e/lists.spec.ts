import { contactInput, noteInput } from "../tests/support/shop";

import { expect, test, tools } from "./app";

const numbered = (count, name) =>
  Array.from({ length: count }, (_, index) => `${name} ${index + 1}`);

/** In the window, and under neither the header nor the tab bar. */
async function expectInView(row) {
  await expect
    .poll(() =>
      row.first().evaluate((element) => {
        const { left, top, bottom } = element.getBoundingClientRect();
        return [top + 4, bottom - 4].every((y) =>
          element.contains(document.elementFromPoint(left + 60, y)),
        );
      }),
    )
    .toBe(true);
}

test("44 contacts that were added in one sitting can all be scrolled to", async ({ app }) => {
  await app.start();
  await app.openTab("Contacts");
  for (const Name of numbered(44, "Mill")) await app.create("Add contact", { Name });
  await expectInView(app.button(/^Mill 44/));
  await app.page.mouse.move(200, 400);
  await app.page.mouse.wheel(0, -10_000);
  const seen = new Set();
  await expect(async () => {
    for (const name of await app.text(/^Mill \d+$/).allTextContents()) seen.add(name);
    if (seen.has("Mill 1")) await app.page.mouse.wheel(0, 200);
    expect(seen).toEqual(new Set(numbered(44, "Mill")));
  }).toPass({ intervals: [100], timeout: 20_000 });
});

test("a saved category is in view, whatever was searched for or scrolled to", async ({ app }) => {
  await app.start(({ categories }) =>
    Promise.all(numbered(300, "Shelf").map((name) => categories.insert(name))),
  );
  await app.fill({ Search: "nothing" });
  for (const Name of ["Shelf 30b", "Attic", "Yard"]) {
    await app.create("Add category", { Name });
    await expectInView(app.button(new RegExp(`^${Name}`)));
  }
  await expect(app.field("Search")).toHaveValue("");
});

test("a saved contact or note is in view, whatever hid it", async ({ app }) => {
  await app.start(async ({ contacts, notes }) => {
    for (const name of numbered(30, "Mill")) {
      await contacts.insert("supplier", contactInput({ name }));
      await notes.save(noteInput({ title: name, pinned: true }));
    }
  });
  await app.openTab("Contacts");
  await app.fill({ Search: "mill" });
  await app.create("Add contact", { Name: "Mill 99" });
  await expectInView(app.button(/^Mill 99/));
  await expect(app.field("Search")).toHaveValue("mill");
  await app.create("Add contact", { Name: "Weaver" });
  await expectInView(app.button(/^Weaver/));

  await app.openTab("Notes");
  for (const view of ["Pinned", "All"]) {
    await app.tap(view);
    await app.button(/^Mill 22/).evaluate((row) => row.scrollIntoView());
    await app.tap("Add note");
    await app.fill({ Title: `Under ${view}` });
    await app.tap("Back");
    await expectInView(app.button(new RegExp(`^Under ${view}`)));
  }
});

test("a scanner's next code replaces the last, and its Enter presses no button", async ({
  app,
}) => {
  await app.start(tools({ sku: "111" }, { name: "Saw", sku: "222" }));
  await app.field("Search").click();
  await app.page.keyboard.type("222\n111\n");
  await expect(app.field("Search")).toHaveValue("111");
  await expect(app.field("Search")).toBeFocused();
  await app.tap(/^Hammer/, "Add one");
  await expect(app.quantity).toHaveText("5");
  await app.page.keyboard.type("222\n");
  await app.tap("Back");
  await expect(app.field("Search")).toBeFocused();
  await app.page.keyboard.type("222\n");
  await expect(app.button(/^Saw/)).toBeVisible();
  expect((await app.inspect())("SELECT delta FROM movements")).toEqual([{ delta: 1 }]);
});

test("on a small phone, the first error of a form is wholly in view", async ({ app }) => {
  await app.start(tools({ sku: "H-1" }), { viewport: { width: 320, height: 568 } });
  await app.tap(/^Tools/, "Add product");
  await app.fill({ Name: "Saw", Quantity: "1", "Unit price": "1" });
  for (const [name, wrong, right] of [
    ["Unit price", "1.999", "1"],
    ["Low-stock level", "few", ""],
    ["Quantity", "many", "1"],
    ["SKU", "H-1", ""],
  ]) {
    await app.fill({ [name]: wrong });
    await app.field("Name").evaluate((field) => field.scrollIntoView({ block: "end" }));
    await app.tap("Save");
    await expectInView(app.page.getByRole("alert"));
    await app.fill({ [name]: right });
  }
});
