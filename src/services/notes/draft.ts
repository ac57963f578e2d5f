import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { NoteInput, NoteText, OpenedNote } from "@/src/types/note";
import { describeFailure } from "@/src/utils/errors";
import { inBackground } from "@/src/utils/logger";
import {
  afterEdit,
  beforeOverfilling,
  endErasing,
  startEditing,
  textToKeep,
  type Editing,
} from "@/src/utils/noteErasing";
import { isBlankNote, isSameText } from "@/src/utils/noteText";
import { fieldProblem, withTitleInBody } from "@/src/validations/note";

import type { DraftState, DraftStatus, NoteDraft, NoteWriter } from "./draftTypes";

// By note, the one draft that may write it. An earlier editor's may still be trying its last write.
const lastToEdit = new Map<string, NoteDraft>();

/** One editor's note. It owns what gets written and when it counts as saved; it has no timers. */
export function createNoteDraft(opened: OpenedNote, writer: NoteWriter): NoteDraft {
  const { id } = opened;
  const writes = new Mutex();
  const setAside = new Set<NoteText>();
  let { pinned, updatedAt } = opened;
  let editing = startEditing(opened, opened.whole);
  let shown = editing.text;
  let stored = { ...editing, pinned };
  let [edits, rewrites] = [0, 0];
  let failure: string | null = null;
  let isWriting = false;
  let isClosed = false;

  const noteWith = (text: NoteText): NoteInput => ({ id, pinned, ...text });
  const mayWrite = (): boolean => lastToEdit.get(id) === draft;
  const isUnfit = (): boolean => !isSameText(shown, editing.text);
  const isStored = ({ text, whole }: Editing): boolean =>
    isSameText(text, stored.text) && isSameText(whole, stored.whole) && pinned === stored.pinned;

  function status(): DraftStatus {
    if (isUnfit()) return "unfit";
    if (failure) return "failed";
    if (isBlankNote(editing.whole ?? editing.text)) return "blank";
    if (isWriting || !isStored(editing)) return "saving";
    return isBlankNote(editing.text) ? "emptied" : "saved";
  }

  function snapshot(): DraftState {
    return { shown, rewrites, edits, status: status(), pinned, failure, updatedAt };
  }

  const state = createStore<DraftState>(snapshot);

  function edited(): void {
    if (!isClosed) lastToEdit.set(id, draft);
    edits++;
    state.setState(snapshot());
  }

  /** One write at a time, each from the text as it is when its turn comes. */
  function inTurn(write: () => Promise<void>): Promise<boolean> {
    return writes.runExclusive(async () => {
      isWriting = true;
      try {
        if (mayWrite()) await write();
        failure = null;
      } catch (error) {
        failure = describeFailure(error);
      }
      isWriting = false;
      state.setState(snapshot());
      return failure === null;
    });
  }

  async function keepReplaced({ replaced }: Editing): Promise<void> {
    for (const text of replaced.filter((each) => !setAside.has(each))) {
      await writer.deleteAs({ ...noteWith(text), id: writer.newId() });
      setAside.add(text);
    }
  }

  async function store(next: Editing): Promise<void> {
    await keepReplaced(next);
    if (isStored(next)) return;
    const written = { ...next, pinned };
    if (!isBlankNote(next.text))
      ({ updatedAt } = await writer.save(noteWith(next.text), next.whole));
    else if (next.whole) await writer.deleteAs(noteWith(next.whole));
    stored = written;
  }

  /** As many of the words as can be stored, for an editor that goes with unfit text in it. */
  function fitted(): Editing {
    if (!isUnfit()) return editing;
    const text = withTitleInBody(shown) ?? beforeOverfilling(editing, shown);
    return endErasing({ ...editing, text });
  }

  async function finish(): Promise<void> {
    const [last, editsSoFar] = [endErasing(fitted()), edits];
    await store(last);
    if (edits > editsSoFar) return finish();
    editing = last;
    lastToEdit.delete(id);
    if (last.whole) writer.onDeleted(noteWith(last.whole));
  }

  async function remove(): Promise<void> {
    const last = fitted();
    await keepReplaced(last);
    const text = textToKeep(last.text, last.whole);
    // There may be no room for the latest text. The note can still go as it is stored.
    const deleted = isBlankNote(text)
      ? null
      : await writer.deleteAs(noteWith(text)).catch(() => (updatedAt ? writer.delete(id) : null));
    isClosed = true;
    lastToEdit.delete(id);
    if (deleted) writer.onDeleted(deleted);
  }

  const draft: NoteDraft = {
    state,
    type(field, text) {
      shown = { ...shown, [field]: text };
      if (!fieldProblem(field, text)) editing = afterEdit(editing, field, text);
      edited();
      // Until this is stored, a kill would leave a scrap in the list.
      if (isBlankNote(editing.text)) inBackground("task", draft.flush());
    },
    togglePin() {
      pinned = !pinned;
      edited();
      return draft.flush();
    },
    textWithoutUnfit: () => beforeOverfilling(editing, shown),
    rewrite(text) {
      shown = text;
      editing = endErasing({ ...editing, text });
      rewrites++;
      edited();
    },
    flush: () => inTurn(() => store(editing)),
    finish: () => inTurn(finish),
    delete() {
      edited();
      return inTurn(remove);
    },
    abandon() {
      isClosed = true;
      // Of an emptying that is given up, the first part may be stored. That is taken back too.
      const leavesScrap = isBlankNote(editing.text) && !isBlankNote(stored.text);
      if (leavesScrap && stored.whole) draft.rewrite(stored.whole);
      else lastToEdit.delete(id);
    },
  };
  return draft;
}
