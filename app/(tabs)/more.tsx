import type { ReactElement } from "react";
import { View } from "react-native";

import { AboutData } from "@/src/components/more/AboutData";
import { CurrencySettings } from "@/src/components/more/CurrencySettings";
import { ExportSection } from "@/src/components/more/ExportSection";
import { AboveKeyboard } from "@/src/components/ui/screens/keyboard";
import { Screen } from "@/src/components/ui/screens/Screen";
import { ScrollingPage } from "@/src/components/ui/screens/ScrollingPage";
import { t } from "@/src/utils/i18n";

export default function MoreTab(): ReactElement {
  return (
    <AboveKeyboard>
      <Screen isTabRoot title={t("tabs.more")}>
        <ScrollingPage>
          <View className="gap-4 px-1">
            <CurrencySettings />
            <ExportSection />
            <AboutData />
          </View>
        </ScrollingPage>
      </Screen>
    </AboveKeyboard>
  );
}
