import { useEffect, useEffectEvent, useRef, type RefObject } from "react";

/** Brings the keyboard's focus into a dialog, and lets Escape close it. */
export function useDialogFocus(onDismiss: () => void): RefObject<HTMLElement | null> {
  const card = useRef<HTMLElement>(null);
  const onKeyUp = useEffectEvent(({ key }: KeyboardEvent) => {
    if (key === "Escape") onDismiss();
  });
  useEffect(() => {
    if (!card.current?.contains(document.activeElement)) card.current?.focus();
    document.addEventListener("keyup", onKeyUp);
    return () => document.removeEventListener("keyup", onKeyUp);
  }, []);
  return card;
}
