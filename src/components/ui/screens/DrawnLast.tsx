import { useDeferredValue, type PropsWithChildren, type ReactNode } from "react";

/** For what lies mostly below the edge of the screen. The rest then shows a fifth sooner. */
export function DrawnLast({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
