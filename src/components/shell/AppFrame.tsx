import { Montserrat_400Regular } from "@expo-google-fonts/montserrat/400Regular";
import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";

import { StorageProblem } from "@/src/components/ui/feedback/EmptyState";
import { glyphFont } from "@/src/components/ui/text/Glyph";
import { useSettingsQuery } from "@/src/hooks/data/settings";
import { useLaunchChores } from "@/src/hooks/data/useLaunchChores";
import { useChrome } from "@/src/stores/chrome";

import { OutcomeBar } from "./OutcomeBar";

const FONTS = {
  Montserrat_400Regular,
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...glyphFont,
};

/** Shows the app once fonts and database are ready, or says why the database will not open. */
export function AppFrame({ children }: PropsWithChildren): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONTS);
  const { isPending, isLoadingError, error, refetch } = useSettingsQuery();
  const isUnderDialog = useChrome((chrome) => chrome.openDialogs > 0);
  const isReady = !isPending && (hasFonts || fontError !== null);

  useLaunchChores();
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  // `inert` is for browsers, where it keeps the Tab key out as well.
  const covered = { "aria-hidden": isUnderDialog, inert: isUnderDialog };
  return (
    <View className="flex-1 bg-canvas" collapsable={false} {...covered}>
      {isLoadingError ? <StorageProblem error={error} onRetry={refetch} /> : children}
      <OutcomeBar />
    </View>
  );
}
