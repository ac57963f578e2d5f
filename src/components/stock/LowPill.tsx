import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { t } from "@/src/utils/i18n";

export function LowPill(): ReactElement {
  return (
    <View className="rounded-full bg-caution-pill px-2 py-0.5">
      <AppText size="small" weight="semibold" tone="caution">
        {t("products.low")}
      </AppText>
    </View>
  );
}
