import { createContext, use, useEffect, useRef, type ComponentRef, type RefObject } from "react";
import type { View } from "react-native";

type ViewRef = RefObject<ComponentRef<typeof View> | null>;
type ProblemFinder = (field: ViewRef) => void;

export const FormProblems = createContext<ProblemFinder | null>(null);

/** After each save that fails, scrolls to the first field with a problem, so that its message shows. */
export function useProblemFinder(
  content: ViewRef,
  attempt: number,
  scrollTo: (y: number) => void,
): ProblemFinder {
  const shownAttempt = useRef(0);
  return (field) => {
    if (shownAttempt.current === attempt || !content.current) return;
    shownAttempt.current = attempt;
    field.current?.measureLayout(content.current, (_x, y) => scrollTo(y));
  };
}

/** The ref for a field's frame. */
export function useProblemInView(hasProblem: boolean): ViewRef {
  const field: ViewRef = useRef(null);
  const finder = use(FormProblems);
  useEffect(() => {
    if (hasProblem) finder?.(field);
  }, [hasProblem, finder]);
  return field;
}
