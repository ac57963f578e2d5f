import type { ReactElement } from "react";
import { View } from "react-native";

import { Progress } from "@/src/components/ui/feedback/Progress";
import { AppText } from "@/src/components/ui/text/AppText";
import type { OpeningJob } from "@/src/types/backup";
import { t } from "@/src/utils/i18n";

/** For a start that has more to do than usual. */
export function OpeningScreen({ job }: { job: OpeningJob }): ReactElement {
  return (
    <View className="w-full max-w-page flex-1 justify-center self-center px-4">
      <AppText role="heading" aria-level={1} size="heading" weight="semibold">
        {t(`opening.${job}.title`)}
      </AppText>
      <Progress label={t(`opening.${job}.hint`)} />
    </View>
  );
}
