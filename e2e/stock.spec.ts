import { expect, test, tools } from "./app";

test("Back returns to the same place, sort and search, with the row changed", async ({ app }) => {
  await app.start(
    tools(
      ...Array.from({ length: 300 }, (_, index) => ({
        name: `Bolt ${index}`,
        quantity: 3000 - index * 10,
      })),
    ),
  );
  async function sellFarDown(row) {
    await app.page.mouse.move(200, 400);
    await expect(async () => {
      await app.page.mouse.wheel(0, 400);
      await expect(row).toBeAttached({ timeout: 100 });
    }).toPass({ intervals: [0] });
    await app.page.waitForTimeout(300);
    await row.evaluate((element) => element.scrollIntoView({ block: "center" }));
    await app.page.waitForTimeout(300);
    const place = await row.boundingBox();
    await row.click();
    await app.tap("Remove one", "Back");
    await expect(row).toContainText(/\d9\$/);
    await app.page.waitForTimeout(500);
    expect(await row.boundingBox()).toEqual(place);
  }

  await app.fill({ Search: "bolt" });
  await sellFarDown(app.button(/^Bolt 100 /));
  await expect(app.field("Search")).toHaveValue("bolt");
  await app.tap("Clear search", /^Tools/, "Quantity");
  await expect(app.button(/^Bolt/).first()).toContainText("Bolt 299");
  await sellFarDown(app.button(/^Bolt 200 /));
});

test("twenty quick taps are twenty movements", async ({ app }) => {
  await app.start(tools({ quantity: 30 }));
  await app.tap(/^Tools/, /^Hammer/);
  await app.button("Remove one").click({ clickCount: 20 });
  await expect(app.text(/^\d+ left$/)).toHaveText(
    Array.from({ length: 20 }, (_, back) => `${10 + back} left`),
  );
});

test("a double tap acts once, and its second half lands on nothing", async ({ app }) => {
  await app.start(tools({}, { name: "Saw" }));
  const doubleTap = async (name) => {
    const { x, y, height } = await app.button(name).boundingBox();
    await app.page.mouse.click(x + 40, y + height / 2);
    await app.page.waitForTimeout(200);
    await app.page.mouse.down({ clickCount: 2 });
    await app.page.mouse.up({ clickCount: 2 });
  };
  await doubleTap(/^Tools/);
  await app.tap("Add product");
  await app.fill({ Name: "Vice", Quantity: "1", "Unit price": "1" });
  await doubleTap("Save");
  await expect(app.button(/\$/)).toHaveCount(3);
  // This row lies where the next screen has −1.
  await doubleTap(/^Hammer/);
  await app.tap("Add one");
  await expect(app.text(/^\d+ left$/)).toHaveText(["5 left"]);
});

test("a finger's second tap leaves the focus where the first put it, and typing replaces a number", async ({
  app,
}) => {
  await app.start(tools({}), { hasTouch: true });
  const devtools = await app.context.newCDPSession(app.page);
  await app.tap(/^Tools/, /^Hammer/);
  const { x, y } = await app.button("Adjust").boundingBox();
  // The touches carry their own times, so that they are a double tap on the slowest machine too.
  let timestamp = Date.now() / 1000;
  async function touch() {
    timestamp += 0.1;
    const touchPoints = [{ x: x + 4, y: y + 4 }];
    await devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints, timestamp });
    await devtools.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp,
    });
  }
  await touch();
  await expect(app.field("Amount")).toBeFocused();
  await touch();
  await app.page.keyboard.type("3");
  await expect(app.field("Amount")).toHaveValue("3");

  await app.tap("Save", "Edit");
  await app.field("Quantity").tap();
  await app.page.keyboard.type("24");
  // As from a scanner, the next key is there before the field has had its focus for a moment.
  await Promise.all(["Tab", "1"].map((key) => app.page.keyboard.press(key)));
  await app.page.keyboard.type("99", { delay: 100 });
  await expect(app.field("Quantity")).toHaveValue("24");
  await expect(app.field("Unit price")).toHaveValue("199");
});

test("the browser's Back asks before it discards a changed form", async ({ app }) => {
  await app.start(tools());
  await app.tap(/^Tools/, "Add product");
  await app.fill({ Name: "Hammer" });
  await app.page.evaluate(() => history.back());
  await app.tap("Keep editing");
  await expect(app.field("Name")).toHaveValue("Hammer");
  await app.page.evaluate(() => history.back());
  await app.tap("Discard");
  await expect(app.text("No products in this category")).toBeVisible();
});

test("a product opened from the Report stays on its stack, and Delete returns there", async ({
  app,
}) => {
  await app.start(tools({}, { name: "Saw" }));
  await app.openTab("Report");
  await app.tap(/^Tools/, /^Saw/, "Delete", "Delete");
  await expect(app.button(/\$/)).toHaveText([/^Hammer/]);
  await expect(app.page.getByRole("tab", { selected: true })).toHaveAccessibleName("Report");
  await app.openTab("Report");
  await expect(app.page.getByLabel("Products: 1")).toBeVisible();
});

test("huge, long or too precise text is refused with its cause, and the form is kept", async ({
  app,
}) => {
  const huge = "word ".repeat(1_000_000);
  await app.start(tools());
  await app.fill({ Search: huge });
  await expect(app.text(/^Not pasted: 5,000,000 characters/)).toBeVisible();
  await app.tap(/^Tools/, "Add product");
  await app.fill({
    Name: "Hammer",
    Description: huge,
    SKU: "x".repeat(45),
    Quantity: "1",
    "Unit price": "1.999",
  });
  await app.tap("Save");
  await expect(app.page.getByRole("alert")).toHaveText([
    "5 characters over the limit of 40",
    /decimal/,
    /^Not pasted/,
  ]);
  await expect(app.field("Name")).toHaveValue("Hammer");
});
