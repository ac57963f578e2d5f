import type { ReactElement } from "react";
import { View } from "react-native";

import { LonePage } from "@/src/components/ui/screens/LonePage";
import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph } from "@/src/components/ui/text/Glyph";
import { t } from "@/src/utils/i18n";

import { LastResorts } from "./LastResorts";
import { RestoreChoices } from "./RestoreChoices";

/** Takes the place of every other screen while the shop's file is damaged. */
export function RecoveryScreen(): ReactElement {
  return (
    <LonePage>
      <View className="items-center gap-2 px-1 pb-3 pt-6">
        <Glyph name="database-alert-outline" size={48} color="accent" />
        <AppText
          role="heading"
          aria-level={1}
          size="heading"
          weight="semibold"
          className="text-center"
        >
          {t("storage.damaged.title")}
        </AppText>
        <AppText tone="quiet" className="text-center">
          {t("storage.damaged.hint")}
        </AppText>
      </View>
      <RestoreChoices main="newestCopy">
        <LastResorts />
      </RestoreChoices>
    </LonePage>
  );
}
