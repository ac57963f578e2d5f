import { Stack } from "expo-router";
import type { ContextType, ReactElement } from "react";

import { TabPath } from "@/src/hooks/ui/navigation";
import { colors } from "@/src/theme/tokens";

/** Each screen draws its own header. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.canvas },
};

export function TabStack({ path }: { path: ContextType<typeof TabPath> }): ReactElement {
  return (
    <TabPath value={path}>
      <Stack screenOptions={STACK_OPTIONS} />
    </TabPath>
  );
}
