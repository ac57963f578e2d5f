import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { colors } from "@/src/theme/tokens";

const OPTIONS = {
  // Each screen draws its own header.
  headerShown: false,
  contentStyle: { backgroundColor: colors.canvas },
  // Keeps a covered screen laid out, as on a phone. A list that measures as nothing loses rows.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
} as const;

export function ScreenStack(): ReactElement {
  return <Stack screenOptions={OPTIONS} />;
}
