import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { PaperProvider } from "react-native-paper";

import { EmptyState } from "@/src/components/ui/feedback/EmptyState";
import { LonePage } from "@/src/components/ui/screens/LonePage";
import { paperTheme } from "@/src/theme/paper";
import { t } from "@/src/utils/i18n";

/** Takes the place of the whole app, providers included, when drawing it throws. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(hideSplash, []);
  return (
    <PaperProvider theme={paperTheme}>
      <View role="main" className="flex-1 bg-canvas">
        <LonePage>
          <EmptyState
            glyph="alert-circle-outline"
            title={t("crash.title")}
            hint={t("crash.hint")}
            action={{ label: t("common.retry"), onPress: retry }}
          />
        </LonePage>
      </View>
    </PaperProvider>
  );
}
