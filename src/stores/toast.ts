import { create } from "zustand";

import { describeFailure } from "@/src/utils/errors";

interface Undoable {
  message: string;
  undo(): Promise<void>;
}

interface Toasts {
  /** An object, so that the same message again starts its time again. */
  notice: { message: string } | null;
  /** Oldest first. Each Undo takes back the latest and offers the one before it. */
  undoables: Undoable[];
}

export const useToasts = create<Toasts>(() => ({ notice: null, undoables: [] }));

export function showToast(message: string): void {
  useToasts.setState({ notice: { message } });
}

export function showFailure(error: unknown): void {
  showToast(describeFailure(error));
}

export function offerUndo(undoable: Undoable): void {
  useToasts.setState(({ undoables }) => ({ notice: null, undoables: [...undoables, undoable] }));
}

export async function undoLatest(): Promise<void> {
  const { undoables } = useToasts.getState();
  const latest = undoables[undoables.length - 1];
  if (!latest) return;
  useToasts.setState({ undoables: undoables.slice(0, -1) });
  try {
    await latest.undo();
  } catch (error) {
    offerUndo(latest);
    showFailure(error);
  }
}

export function expireToast(): void {
  useToasts.setState(({ notice }) => (notice ? { notice: null } : { undoables: [] }));
}
