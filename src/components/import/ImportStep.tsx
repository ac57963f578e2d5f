import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { ScrollView } from "react-native";

import { BottomBar } from "@/src/components/ui/screens/BottomBar";
import { raiseTapShield } from "@/src/components/ui/screens/TapShield";

/** One step of the import: what scrolls, over the bar with its main button. */
export function ImportStep({
  children,
  bar,
}: {
  children: ReactNode;
  bar: ReactNode;
}): ReactElement {
  // Each step's button takes the place of the last one's.
  useLayoutEffect(raiseTapShield, []);
  return (
    <>
      <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="grow gap-2 px-3 pb-4">
        {children}
      </ScrollView>
      <BottomBar>{bar}</BottomBar>
    </>
  );
}
