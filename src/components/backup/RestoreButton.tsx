import type { ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { useOpen } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";

/** For the empty Stock tab. */
export function RestoreButton(): ReactElement {
  const open = useOpen();
  return <AppButton look="plain" label={t("backup.restoreOne")} onPress={() => open("/restore")} />;
}
