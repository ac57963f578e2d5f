import { openEditor } from "../support/noteEditor";

const LIST = "milk eggs flour tea";
const bodies = (notes) => notes.map(({ body }) => body);

const pause = (editor) => editor.draft.flush();
const kill = (editor) => editor.kill();
const leave = (editor) => editor.leave();
const deleteInEditor = (editor) => editor.draft.delete();
const deleteInList = (editor) => editor.shop.notes.delete("one");
const abandon = (editor) => editor.draft.abandon();
const breakDisk = (editor) => (editor.isBroken = true);
const mendDisk = (editor) => (editor.isBroken = false);

/** A text is what the body holds after a key. */
async function play(steps, note = { body: LIST }) {
  const editor = await openEditor(note);
  for (const step of steps) {
    if (typeof step === "string") editor.draft.type("body", step);
    else await step(editor);
  }
  return editor;
}

// prettier-ignore
test.each([
  ["words that no autosave reached", [`${LIST} jam`, "milk", ""], [], [`${LIST} jam`]],
  ["a kill in mid-erasing", [`${LIST} jam`, "mi", pause, kill, "m", pause, kill, ""], [], [`${LIST} jam`]],
  ["a look at what the kill left", ["mi", pause, kill, leave, ""], [], [LIST]],
  ["erasing from the middle and the start", ["milk flour tea", pause, "tea", pause, ""], [], [LIST]],
  ["shortened", ["milk", pause], ["milk"], []],
  ["shortened, then killed", ["milk", pause, kill], ["milk"], []],
  ["shortened and left, then emptied", ["milk", leave, ""], [], ["milk"]],
  ["shortened and written on, then emptied", ["milk", "milk j", "milk ja", "milk jam", ""], [], ["milk jam"]],
  ["a corrected letter, then emptied", ["milk eggs flour te", "milk eggs flour ten", ""], [], ["milk eggs flour ten"]],
  ["a finger that misses Backspace", ["mil", "mill", "millm", pause, "mi", "mil", ""], [], [LIST]],
  ["a key over the selected text", ["x", pause, ""], [], [LIST]],
  ["a stray key in the emptied note", ["", pause, "m", pause, ""], [], [LIST]],
  ["nothing to see over the selected text", [" \n\u200b\u200b\u200b"], [], [LIST]],
  ["emptied and written anew", ["", "j", "ja", "jam", pause, "jam!"], ["jam!"], [LIST]],
  ["emptied and left with one letter", ["", pause, "j"], ["j"], [LIST]],
  ["emptied twice", ["", "jam", ""], [], [LIST, "jam"]],
  ["cut and pasted back", ["", pause, LIST], [LIST], []],
  ["a false start", ["Helo", "", pause, "Hello"], ["Hello"], []],
  ["shortened, then deleted", ["milk eggs flour", deleteInEditor], [], ["milk eggs flour"]],
  ["mostly erased, then deleted", ["mi", deleteInEditor], [], [LIST]],
  ["a kill's scrap deleted from the list", ["mi", pause, kill, deleteInList], [], [LIST]],
  ["a key that arrives after Delete", [deleteInEditor, `${LIST}s`], [], [LIST]],
  ["an emptying that cannot be stored, given up", ["mi", pause, breakDisk, "", pause, abandon, mendDisk], [LIST], []],
  ["erased for a paste that does not fit", ["milk", pause, "milk".repeat(6000)], [LIST], []],
])("%s", async (_name, steps, listed, deleted) => {
  const editor = await play([...steps, leave]);
  expect([bodies(editor.listed()), bodies(editor.deleted())]).toEqual([listed, deleted]);
});

test("a body cleared for a paste that does not fit comes back, and a shortened title stays so", async () => {
  const shortenTitle = (editor) => editor.draft.type("title", "Buy");
  const editor = await play([shortenTitle, "", pause, "x".repeat(20_001), leave], {
    title: "Buy now",
    body: LIST,
  });
  expect(editor.listed()).toMatchObject([{ title: "Buy", body: LIST }]);
});

test("an editor that goes without asking moves an overlong title into the body", async () => {
  const title = "x".repeat(101);
  const editor = await play([(opened) => opened.draft.type("title", title), leave]);
  expect(editor.listed()).toMatchObject([{ title: "", body: `${title}\n\n${LIST}` }]);
});

test("a key typed while the last write is under way is stored too", async () => {
  const editor = await play([`${LIST} ja`]);
  editor.shop.hooks.before = (source) => {
    if (source !== "COMMIT") return;
    editor.shop.hooks.before = undefined;
    editor.draft.type("body", `${LIST} jam`);
  };
  await editor.leave();
  expect(bodies(editor.listed())).toEqual([`${LIST} jam`]);
});

test("an earlier editor that is still retrying does not overwrite a later one", async () => {
  const editor = await play(["earlier"]);
  const earlier = editor.draft;
  await editor.open();
  editor.draft.type("body", "later");
  await editor.draft.flush();
  await earlier.finish();
  expect(bodies(editor.listed())).toEqual(["later"]);
});
