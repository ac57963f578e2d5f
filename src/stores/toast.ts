import { create } from "zustand";

import { describeFailure } from "@/src/utils/errors";

export interface Undoable {
  message: string;
  /** Joins the stacked offers before it, to be taken back one by one. Any other replaces them. */
  isStacked?: boolean;
  undo(): Promise<unknown>;
}

interface Toasts {
  /** An object, so that the same message again starts its time again. */
  notice: { message: string; isFailure?: boolean } | null;
  /** Oldest first. */
  undoables: Undoable[];
}

export const useToasts = create<Toasts>(() => ({ notice: null, undoables: [] }));

export function showToast(message: string): void {
  useToasts.setState({ notice: { message } });
}

export function showFailure(error: unknown): void {
  useToasts.setState({ notice: { message: describeFailure(error), isFailure: true } });
}

export function withdrawFailure(): void {
  if (useToasts.getState().notice?.isFailure) useToasts.setState({ notice: null });
}

export function offerUndo(offer: Undoable): void {
  useToasts.setState(({ undoables }) => ({
    notice: null,
    undoables: [...undoables.filter(({ isStacked }) => isStacked && offer.isStacked), offer],
  }));
}

export function withdrawUndo(): void {
  useToasts.setState({ undoables: [] });
}

/** An offer can be taken once. If its write fails, it is offered again. */
export async function takeUndo(offer: Undoable): Promise<void> {
  const { undoables } = useToasts.getState();
  if (!undoables.includes(offer)) return;
  useToasts.setState({ undoables: undoables.filter((other) => other !== offer) });
  try {
    await offer.undo();
  } catch (error) {
    offerUndo(offer);
    throw error;
  }
}

export function expireToast(): void {
  useToasts.setState(({ notice }) => (notice ? { notice: null } : { undoables: [] }));
}
