import type { ReactElement } from "react";

import { MissingScreen } from "@/src/components/ui/screens/Loaded";
import { t } from "@/src/utils/i18n";

export default function NotFound(): ReactElement {
  return <MissingScreen message={t("missing.page")} />;
}
