import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useDebounce } from "use-debounce";

import { Progress } from "@/src/components/ui/feedback/Progress";
import { t } from "@/src/utils/i18n";

const UNNOTICED_MS = 120;

/** Lies over the top of the list, so that no row moves when it comes or goes. */
export function SearchProgress({ isReading }: { isReading: boolean }): ReactElement | null {
  const isWaiting = useIsFocused() && isReading;
  const [hasWaited] = useDebounce(isWaiting, UNNOTICED_MS);
  if (!isWaiting || !hasWaited) return null;
  return (
    <View className="absolute inset-x-0 -top-3 bg-canvas px-4">
      <Progress label={t("notes.searching")} />
    </View>
  );
}
