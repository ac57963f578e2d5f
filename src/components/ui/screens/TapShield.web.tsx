import type { MouseEvent, PropsWithChildren, ReactElement } from "react";

let isRaised = false;

export function raiseTapShield(): void {
  isRaised = true;
}

// A browser counts the clicks of a double tap itself, so no timer has to guess.
function absorbRepeat(event: MouseEvent): void {
  if (event.detail <= 1) isRaised = false;
  else if (isRaised) event.stopPropagation();
}

export function TapShield({ children }: PropsWithChildren): ReactElement {
  return (
    <main className="flex min-h-0 flex-1 flex-col" onClickCapture={absorbRepeat}>
      {children}
    </main>
  );
}
