import type { ReactElement } from "react";
import { View } from "react-native";

import { BackupRow } from "@/src/components/backup/BackupRow";
import { ImportRow } from "@/src/components/import/ImportEntrances";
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
          <View className="-mb-2">
            <BackupRow />
            <ImportRow />
          </View>
          <View className="gap-4">
            <ExportSection />
            <CurrencySettings />
            <AboutData />
          </View>
        </ScrollingPage>
      </Screen>
    </AboveKeyboard>
  );
}
