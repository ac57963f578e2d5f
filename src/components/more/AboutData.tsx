import Constants from "expo-constants";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { Heading } from "@/src/components/ui/text/Heading";
import { t } from "@/src/utils/i18n";

export function AboutData(): ReactElement {
  return (
    <View className="gap-3">
      <Heading>{t("about.title")}</Heading>
      <View className="gap-2 rounded-control bg-panel px-4 py-3">
        {t("about.facts", { returnObjects: true }).map((fact) => (
          <AppText key={fact}>{fact}</AppText>
        ))}
        <AppText size="caption" tone="quiet">
          {t("about.version", { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
    </View>
  );
}
