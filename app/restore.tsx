import type { ReactElement } from "react";

import { RestoreChoices } from "@/src/components/backup/RestoreChoices";
import { Screen } from "@/src/components/ui/screens/Screen";
import { ScrollingPage } from "@/src/components/ui/screens/ScrollingPage";
import { AppText } from "@/src/components/ui/text/AppText";
import { useLeave } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";

/** For a new install, which has nothing to save yet. */
export default function RestoreScreen(): ReactElement {
  const leave = useLeave();
  return (
    <Screen title={t("backup.restoreOne")}>
      <ScrollingPage>
        <AppText tone="quiet" className="px-1 pb-1">
          {t("backup.restoreHint")}
        </AppText>
        <RestoreChoices main="file" onRestored={leave} />
      </ScrollingPage>
    </Screen>
  );
}
