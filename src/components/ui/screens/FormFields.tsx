import { useRef, type ComponentRef, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";

import { FormProblems, useProblemFinder } from "@/src/hooks/ui/useProblemInView";

import { FieldScroller } from "./keyboard";

/** `attempt` counts the form's saves. */
export function FormFields({
  attempt,
  children,
}: PropsWithChildren<{ attempt: number }>): ReactElement {
  const scroller = useRef<ComponentRef<typeof FieldScroller>>(null);
  const content = useRef<ComponentRef<typeof View>>(null);
  const finder = useProblemFinder(content, attempt, (y) =>
    scroller.current?.scrollTo({ y, animated: false }),
  );
  return (
    <FieldScroller ref={scroller}>
      <View ref={content} collapsable={false} className="gap-3 px-4 pb-4">
        <FormProblems value={finder}>{children}</FormProblems>
      </View>
    </FieldScroller>
  );
}
