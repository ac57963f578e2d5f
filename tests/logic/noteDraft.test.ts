import * as fc from "fast-check";

import { openEditor } from "../support/noteEditor";
import { SEED } from "../support/shop";

const TOO_LONG = "x".repeat(21_000);
const BLANK = { title: "", body: "", pinned: false, whole: null };
const field = fc.constantFrom("title", "body");
const step = fc.oneof(
  ...[
    [4, "type", { field, text: fc.constantFrom("rent", "Pay Mo", " 😀\n\tשלום ", "\u200b", " ") }],
    [5, "backspace", { field, keys: fc.integer({ min: 1, max: 15 }), savesEvery: fc.nat(4) }],
    [3, "clear", { field }],
    [1, "type", { field, text: fc.constantFrom(TOO_LONG, "\0") }],
    // A flush is what the timer and going to the background both do.
    [3, "flush", {}],
    [3, "pause", {}],
    [3, "advance", { ticks: fc.nat(200) }],
    [1, "pin", {}],
    [1, "leave", {}],
    [2, "kill", {}],
    [2, "fail", { after: fc.nat(10) }],
  ].map(([weight, kind, fields]) => ({
    weight,
    arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
  })),
);

const isBlank = (...texts) => /^[\s\u200b]*$/.test(texts.join(""));
const fits = (name, text) =>
  [...text].length <= (name === "title" ? 100 : 20_000) && !text.includes("\0");

/** The rules as the owner knows them. The model is told what each key was, and compares no texts. */
function afterKey(note, name, text, key) {
  const { title, body, whole } = note;
  const erasingFrom = whole ?? (isBlank(title, body) ? null : { title, body });
  return { ...note, [name]: text, whole: { erase: erasingFrom, space: whole, word: null }[key] };
}

/** What the database holds of a note in this state. */
function stateOnDisk({ title, body, pinned, whole }) {
  if (isBlank(title, body)) return { deleted: whole ? { ...whole, pinned } : undefined };
  return { listed: { title, body, pinned }, whole: whole ?? undefined };
}

test("the list never shows a scrap of an emptied note, and its last whole text can be restored", async () => {
  const seen = { restores: 0, killsWhileErasing: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 50, size: "max" }), async (steps) => {
      const editor = await openEditor();
      const onDisk = () => ({
        listed: editor.listed()[0],
        deleted: editor.deleted("id = 'one'")[0],
        whole: editor.shop.select("SELECT title, body FROM kept_notes WHERE deleted_at IS NULL")[0],
      });
      // Each state of the note since the last one that the editor showed as stored.
      let states = [BLANK];
      let shown = { ...BLANK };

      function press(name, text, key) {
        const note = states.at(-1);
        shown[name] = text;
        editor.draft.type(name, text);
        if (fits(name, text) && text !== note[name]) states.push(afterKey(note, name, text, key));
      }
      async function reopenedAs(note) {
        if (isBlank(note.title, note.body) && note.whole) {
          await editor.shop.notes.restore("one");
          expect(editor.listed()).toEqual([{ ...note.whole, pinned: note.pinned }]);
          seen.restores++;
          await editor.open();
          return reopenedAs({ ...note, ...note.whole, whole: null });
        }
        states = [isBlank(note.title, note.body) ? BLANK : note];
        shown = { ...states[0] };
      }

      const act = {
        type({ field: name, text }) {
          // Only a paste passes a limit here, so that Backspace never uncovers unsaved words.
          if (!fits(name, text) || shown[name].length < 80)
            press(name, shown[name] + text, isBlank(text) ? "space" : "word");
        },
        async backspace({ field: name, keys, savesEvery }) {
          for (let key = 1; key <= keys && shown[name] !== ""; key++) {
            press(name, shown[name].replace(/.$/su, ""), "erase");
            if (key % savesEvery === 0) await editor.draft.flush();
          }
        },
        clear: ({ field: name }) => shown[name] !== "" && press(name, "", "erase"),
        flush: () => void editor.draft.flush(),
        async pause() {
          if (await editor.draft.flush()) states = states.slice(-1);
        },
        async advance({ ticks }) {
          for (let tick = 0; tick < ticks; tick++) await null;
        },
        pin() {
          states.push({ ...states.at(-1), pinned: !states.at(-1).pinned });
          void editor.draft.togglePin();
        },
        fail: ({ after }) => (editor.failAfter = after),
        async kill() {
          await editor.kill();
          const stored = JSON.stringify(onDisk());
          const note = states.findLast((each) => JSON.stringify(stateOnDisk(each)) === stored);
          if (onDisk().whole) seen.killsWhileErasing++;
          await reopenedAs(note);
        },
        async leave() {
          const { status, edits } = editor.draft.state.getState();
          let note = states.at(-1);
          if (status === "unfit") {
            // Discard leaves what its dialog showed, which is nothing only if there never was text.
            const promised = editor.draft.textWithoutUnfit();
            expect(isBlank(promised.title, promised.body)).toBe(
              isBlank(note.title, note.body) && !note.whole,
            );
            editor.draft.rewrite(promised);
            note = { ...note, ...promised };
          }
          if (edits > 0 && !isBlank(note.title, note.body)) note = { ...note, whole: null };
          await editor.leave();
          expect(onDisk()).toEqual(stateOnDisk(note));
          await reopenedAs(note);
        },
      };

      const ending = [
        { kind: "clear", field: "body" },
        { kind: "clear", field: "title" },
        { kind: "leave" },
      ];
      for (const each of [...steps, ...ending]) {
        await act[each.kind](each);
        const { status } = editor.draft.state.getState();
        if (status === "saved" || status === "emptied") states = states.slice(-1);
        if (editor.isInTransaction) continue;
        expect(states.map(stateOnDisk)).toContainEqual(onDisk());
        expect(editor.listed().length).toBeLessThanOrEqual(1);
      }
      editor.shop.file.close();
    }),
    { seed: SEED, numRuns: 150 },
  );
  expect(Math.min(seen.restores, seen.killsWhileErasing)).toBeGreaterThan(20);
});
