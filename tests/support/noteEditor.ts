import { randomUUID } from "node:crypto";

import { createNoteDraft } from "@/src/services/notes/draft";

import { noteInput, openShop } from "./shop";

const NEW = { id: "one", title: "", body: "", pinned: false, updatedAt: null, whole: null };

/** The real draft of one note over a real database, with no screen and no timers. */
export async function openEditor(note = undefined) {
  const shop = await openShop();
  if (note) await shop.notes.save(noteInput({ id: "one", ...note }));
  const writer = { ...shop.notes, newId: randomUUID, onDeleted() {} };
  const rows = (from) =>
    shop
      .select(`SELECT title, body, pinned FROM ${from}`)
      .map((row) => ({ ...row, pinned: row.pinned === 1 }));

  const editor = {
    shop,
    draft: null,
    /** How many more statements work before one fails. */
    failAfter: -1,
    isBroken: false,
    /** What is read meanwhile is half of a write. */
    isInTransaction: false,
    listed: () => rows("notes"),
    deleted: (where = "1") => rows(`kept_notes WHERE deleted_at IS NOT NULL AND ${where}`),
    async open() {
      editor.failAfter = -1;
      editor.draft = createNoteDraft((await shop.notes.get("one")) ?? NEW, writer);
    },
    /** No further statement of this draft runs, and the note is opened again. */
    async kill() {
      editor.isBroken = true;
      await editor.draft.flush();
      editor.isBroken = false;
      await editor.open();
    },
    async leave() {
      while (!(await editor.draft.finish()));
      await editor.open();
    },
  };
  await editor.open();
  shop.hooks.before = async (source) => {
    for (let tick = 0; tick < 5; tick++) await null;
    const fails = source !== "ROLLBACK" && (editor.isBroken || editor.failAfter-- === 0);
    if (fails) throw new Error("disk I/O error");
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(source))
      editor.isInTransaction = source.startsWith("BEGIN");
  };
  return editor;
}
