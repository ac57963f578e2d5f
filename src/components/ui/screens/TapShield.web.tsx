import type { MouseEvent, PropsWithChildren, ReactElement } from "react";

let isRaised = false;

export function raiseTapShield(): void {
  isRaised = true;
}

// A browser counts the clicks of a double tap itself, so no timer has to guess.
function absorbRepeat(event: MouseEvent): void {
  if (event.detail > 1) event.stopPropagation();
}

function absorbWhileRaised(event: MouseEvent): void {
  isRaised &&= event.detail > 1;
  if (isRaised) absorbRepeat(event);
}

/**
 * As on a phone, a tapped control takes no focus: a scanner's Enter would press it again.
 * Nor does an absorbed tap move the focus.
 */
function leaveFocus(event: MouseEvent): void {
  const control = (event.target as Element).closest("[role=button], [role=tab], [role=switch]");
  if (control || (isRaised && event.detail > 1)) event.preventDefault();
}

export function TapShield({ children }: PropsWithChildren): ReactElement {
  return (
    <main
      className="flex min-h-0 flex-1 flex-col"
      onClickCapture={absorbWhileRaised}
      onMouseDown={leaveFocus}
    >
      {children}
    </main>
  );
}

export function ArrivalShield({ children }: PropsWithChildren): ReactElement {
  return <div onClickCapture={absorbRepeat}>{children}</div>;
}
