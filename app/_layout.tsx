import "@/src/theme/global.css";

import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { AppFrame } from "@/src/components/shell/AppFrame";
import { ScreenStack } from "@/src/components/shell/ScreenStack";
import { readStockAhead } from "@/src/hooks/data/ahead";
import { prepareScratch } from "@/src/hooks/data/useLaunchChores";
import { AppProviders } from "@/src/providers/AppProviders";
import { inBackground } from "@/src/utils/logger";

export { CrashScreen as ErrorBoundary } from "@/src/components/shell/CrashScreen";

// A link straight to a form still has the tabs under it to go back to.
export const unstable_settings = { anchor: "(tabs)" };

inBackground("task", preventAutoHideAsync());
inBackground("task", readStockAhead());
// Not with the other chores: a browser may go offline as soon as a screen is shown.
inBackground("file", prepareScratch());

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <StatusBar style="dark" />
      <AppFrame>
        <ScreenStack />
      </AppFrame>
    </AppProviders>
  );
}
