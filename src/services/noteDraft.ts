import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Note, NoteField, NoteInput } from "@/src/types/note";
import { countCharacters } from "@/src/utils/characters";
import { describeFailure } from "@/src/utils/errors";
import { isBlankNote } from "@/src/utils/noteText";
import { textProblem } from "@/src/validations/fields";
import { NOTE_LIMITS } from "@/src/validations/note";

/** "blank" has nothing to store; "unfit" has text on screen that cannot be stored. */
type DraftStatus = "blank" | "saving" | "saved" | "failed" | "unfit";

interface FieldState {
  text: string;
  length: number;
  problem: string | null;
}

interface DraftState extends Record<NoteField, FieldState> {
  status: DraftStatus;
  pinned: boolean;
  edits: number;
  /** Why the last write failed, until one succeeds. */
  failure: string | null;
  updatedAt: string | null;
}

export interface NoteWriter {
  save(input: NoteInput): Promise<Note>;
  /** Undo brings back `undoTo` or, without it, the note as it was deleted. */
  delete(id: string, undoTo?: Note): Promise<void>;
}

/** Methods that resolve to a boolean say whether their write, if they needed one, succeeded. */
export interface NoteDraft {
  state: StoreApi<DraftState>;
  type(field: NoteField, text: string): void;
  /** What the field shows, whether or not it fits. */
  typedText(field: NoteField): string;
  togglePin(): Promise<boolean>;
  /** Stores the latest text that fits. */
  flush(): Promise<boolean>;
  /** For leaving: stores the text, or discards a note that was emptied. */
  finish(): Promise<boolean>;
  delete(): Promise<boolean>;
  /** Gives up whatever is not stored yet. */
  abandon(): void;
}

/** One editor's note. It owns what gets written and when it counts as saved; it has no timers. */
export function createNoteDraft(id: string, opened: Note | null, writer: NoteWriter): NoteDraft {
  const writes = new Mutex();
  let stored = opened;
  let wanted: NoteInput = { id, title: "", body: "", pinned: false, ...opened };
  let fields = { title: inspect("title", wanted.title), body: inspect("body", wanted.body) };
  let failure: string | null = null;
  let edits = 0;
  let isWriting = false;
  let isClosed = false;

  /** What a write would store now. Blank text never replaces stored text. */
  function pendingWrite(): NoteInput | null {
    const next = isBlankNote(wanted) ? stored && { ...stored, pinned: wanted.pinned } : wanted;
    const isStored =
      next?.title === stored?.title &&
      next?.body === stored?.body &&
      next?.pinned === stored?.pinned;
    return isClosed || isStored ? null : next;
  }

  function status(): DraftStatus {
    if (fields.title.problem || fields.body.problem) return "unfit";
    if (failure) return "failed";
    if (isWriting || pendingWrite()) return "saving";
    return isBlankNote(wanted) ? "blank" : "saved";
  }

  function snapshot(): DraftState {
    const updatedAt = stored?.updatedAt ?? null;
    return { ...fields, status: status(), pinned: wanted.pinned, edits, failure, updatedAt };
  }

  const state = createStore<DraftState>(snapshot);
  const publish = (): void => state.setState(snapshot());

  /** One write at a time, each from the text as it is when its turn comes. */
  function inTurn(write: () => Promise<void>): Promise<boolean> {
    return writes.runExclusive(async () => {
      isWriting = true;
      try {
        await write();
        failure = null;
      } catch (error) {
        failure = describeFailure(error);
      }
      isWriting = false;
      publish();
      return failure === null;
    });
  }

  async function store(): Promise<void> {
    const next = pendingWrite();
    if (next) stored = await writer.save(next);
  }

  async function remove(): Promise<void> {
    if (stored && !isClosed) {
      await writer.delete(id, isBlankNote(wanted) ? (opened ?? stored) : undefined);
    }
    isClosed = true;
  }

  return {
    state,
    type(field, text) {
      fields = { ...fields, [field]: inspect(field, text) };
      if (!fields[field].problem) wanted = { ...wanted, [field]: text };
      edits++;
      publish();
    },
    typedText: (field) => fields[field].text,
    togglePin() {
      wanted = { ...wanted, pinned: !wanted.pinned };
      publish();
      return inTurn(store);
    },
    flush: () => inTurn(store),
    finish: () => inTurn(() => (stored && isBlankNote(wanted) ? remove() : store())),
    delete: () =>
      inTurn(async () => {
        // Stored first, so that Undo brings back the last words too.
        await store();
        await remove();
      }),
    abandon() {
      isClosed = true;
    },
  };
}

function inspect(field: NoteField, text: string): FieldState {
  return { text, length: countCharacters(text), problem: textProblem(text, NOTE_LIMITS[field]) };
}
