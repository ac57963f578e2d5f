import { readDatabase } from "../scripts/profile";

import { expect, test } from "./app";
import { SIZES, startAt } from "./look";
import { openNotes, withNotes } from "./notes";

const TEXT = "Pay the rent by Friday, and ring Quillfeather about the crates";

async function holdBackspace(app, keys) {
  await app.field("Body").press("ControlOrMeta+End");
  for (let key = 0; key < keys; key++) await app.page.keyboard.press("Backspace", { delay: 20 });
}

async function killAndReturn(app) {
  await app.kill();
  await app.start();
  await app.openTab("Notes");
}

test("a new note that is backspaced away comes back whole by Undo", async ({ app }) => {
  await openNotes(app);
  await app.tap("Add note");
  await app.field("Body").pressSequentially(TEXT);
  await holdBackspace(app, TEXT.length);
  await app.page.goBack();
  await expect(app.text("No notes yet")).toBeVisible();
  await expect(app.text("Deleted “Pay the rent by Friday, and ring Quillfe…”")).toBeVisible();
  await app.tap("Undo", /^Pay the rent/);
  await expect(app.field("Body")).toHaveValue(TEXT);
});

test("kills during and after the erasing lose no word, and Delete forever leaves none", async ({
  app,
}) => {
  await openNotes(app, [{ body: TEXT }]);
  await app.tap(/^Pay/, "Pin");
  await app.field("Body").press("ControlOrMeta+End");
  await app.page.keyboard.type(" too");
  await holdBackspace(app, TEXT.length + 1);
  await expect(app.text("Saved")).toBeVisible();
  await killAndReturn(app);

  await app.tap(/^Pay/);
  await expect(app.field("Body")).toHaveValue("Pay");
  await holdBackspace(app, 3);
  await expect(app.text("Kept in Recently deleted")).toBeVisible();
  await killAndReturn(app);

  await expect(app.text("No notes yet")).toBeVisible();
  await app.tap("Recently deleted", "Restore", "Back", "Pinned", /^Pay/);
  await expect(app.field("Body")).toHaveValue(`${TEXT} too`);
  await app.tap("Delete", "Recently deleted", "Delete forever");
  await expect(app.page.getByRole("dialog")).toBeVisible();
  await app.tap("Delete forever");
  await expect(app.text("No deleted notes")).toBeVisible();
  await app.page.close();
  expect(/quillfe/i.test((await readDatabase(app.context)).toString())).toBe(false);
});

for (const size of SIZES) {
  test(`the notes' screens and dialogs fit at ${size.width} wide, text ${size.text}`, async ({
    app,
  }) => {
    const notes = [
      { body: `${TEXT}. ${TEXT}\nAlso\n${`${TEXT}\n`.repeat(40)}` },
      { title: "Bills", body: "rent", pinned: true },
      { title: "Spring plans", body: `Seeds\n${TEXT}` },
    ];
    const look = await startAt(app, size, withNotes(notes));
    const dialog = app.page.getByRole("dialog");
    await app.openTab("Notes");
    await app.tap(/^Spring/);
    await app.fill({ Title: `${TEXT}. ${TEXT}` });
    await look("long-title", app.button("Move title to body"));
    await app.tap("Back");
    await look("unfit", dialog);
    await app.tap("Discard", /^Pay/, "Delete", /^Bills/);
    await app.fill({ Title: "", Body: "" });
    await look("emptied", app.text("Kept in Recently deleted"));
    await app.tap("Back");
    await look("way-in", app.button("Recently deleted"));
    await app.tap("Recently deleted");
    await look("deleted", app.button("Restore"));
    await app.tap(/^Pay/);
    await look("reading", dialog);
    await app.tap("Done", "Delete forever");
    await look("forever", dialog);
  });
}
