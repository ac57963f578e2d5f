import { Montserrat_400Regular } from "@expo-google-fonts/montserrat/400Regular";
import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { OpeningScreen } from "@/src/components/backup/OpeningScreen";
import { RecoveryScreen } from "@/src/components/backup/RecoveryScreen";
import { StorageProblem } from "@/src/components/ui/feedback/EmptyState";
import { LonePage } from "@/src/components/ui/screens/LonePage";
import { glyphFont } from "@/src/components/ui/text/Glyph";
import { useOpeningJob } from "@/src/hooks/data/backups";
import { useSettingsQuery } from "@/src/hooks/data/settings";
import { useLaunchChores } from "@/src/hooks/data/useLaunchChores";
import { useChrome } from "@/src/stores/chrome";
import { faultOf } from "@/src/utils/errors";

import { OutcomeBar } from "./OutcomeBar";
import { WorkingBar } from "./WorkingBar";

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
  const job = useOpeningJob();
  const isReady = (!isPending || job !== null) && (hasFonts || fontError !== null);

  useLaunchChores();
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  function content(): ReactNode {
    if (isPending) return job && <OpeningScreen job={job} />;
    if (faultOf(error) === "damaged") return <RecoveryScreen />;
    if (!isLoadingError) return children;
    return (
      <LonePage>
        <StorageProblem error={error} onRetry={refetch} />
      </LonePage>
    );
  }

  if (!isReady) return null;
  // `inert` is for browsers, where it keeps the Tab key out as well.
  const covered = { "aria-hidden": isUnderDialog, inert: isUnderDialog };
  return (
    <View className="flex-1 bg-canvas" collapsable={false} {...covered}>
      {content()}
      <OutcomeBar />
      <WorkingBar />
    </View>
  );
}
