import * as fc from "fast-check";

import { createNoteDraft } from "@/src/services/noteDraft";

import { openShop, SEED } from "../support/shop";

const TOO_LONG = "x".repeat(20_001);
const text = fc.constantFrom("", " \n", "a", "b", "Pay rent", "  😀\n\tשלום ", TOO_LONG, "a\0");
const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      kind: fc.constant("type"),
      field: fc.constantFrom("title", "body"),
      text,
    }),
  },
  // A flush is what the timer and going to the background both do.
  { weight: 4, arbitrary: fc.record({ kind: fc.constant("flush") }) },
  { weight: 4, arbitrary: fc.record({ kind: fc.constant("advance"), ticks: fc.nat(120) }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constantFrom("pin", "leave") }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant("fail"), after: fc.nat(6) }) },
);
const isBlank = ({ title, body }) => (title + body).trim() === "";

test("what is stored is the last text called Saved, with no duplicate and no blank note", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 50, size: "max" }), async (steps) => {
      const shop = await openShop();
      await shop.settings.get();
      const stored = () =>
        shop
          .select("SELECT title, body, pinned FROM notes")
          .map((row) => ({ ...row, pinned: row.pinned === 1 }));
      let failAfter = -1;
      shop.hooks.before = async (source) => {
        for (let tick = 0; tick < 5; tick++) await null;
        if (source !== "ROLLBACK" && failAfter-- === 0) throw new Error("disk I/O error");
      };

      let draft, onScreen, fitted;
      async function open() {
        const note = await shop.notes.get("one");
        onScreen = {
          title: note?.title ?? "",
          body: note?.body ?? "",
          pinned: note?.pinned ?? false,
        };
        fitted = { ...onScreen };
        draft = createNoteDraft("one", note, shop.notes);
      }
      async function leave() {
        while (!(await draft.finish()))
          expect(draft.state.getState().failure).toBe("Could not save, try again");
        expect(stored()).toEqual(isBlank(fitted) ? [] : [fitted]);
        failAfter = -1;
      }

      await open();
      for (const { kind, field, text: typed, ticks, after } of steps) {
        if (kind === "type") {
          onScreen[field] = typed;
          if (typed !== TOO_LONG && !typed.includes("\0")) fitted[field] = typed;
          draft.type(field, typed);
        } else if (kind === "pin") {
          fitted.pinned = onScreen.pinned = !onScreen.pinned;
          draft.togglePin();
        } else if (kind === "flush") void draft.flush();
        else if (kind === "fail") failAfter = after;
        else if (kind === "leave") await leave().then(open);
        else for (let tick = 0; tick < ticks; tick++) await null;

        expect(stored().length).toBeLessThanOrEqual(1);
        expect(stored().filter(isBlank)).toEqual([]);
        if (draft.state.getState().status === "saved") expect(stored()).toEqual([onScreen]);
      }
      await leave();
      shop.file.close();
    }),
    { seed: SEED, numRuns: 200 },
  );
});
