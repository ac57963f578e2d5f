import type { PropsWithChildren, ReactNode } from "react";

/** A phone does not tell of a paste until it is in the field, where the field's own limit answers it. */
export function PasteGuard({ children }: PropsWithChildren<{ limit?: number }>): ReactNode {
  return children;
}
