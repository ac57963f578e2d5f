import type { ReactElement } from "react";

import type { AppTextProps } from "@/src/components/ui/text/AppText";
import { Pill } from "@/src/components/ui/text/Pill";
import { t } from "@/src/utils/i18n";

export function toneOf(change: number | bigint, isUndone = false): AppTextProps["tone"] {
  if (isUndone || Number(change) === 0) return "quiet";
  return change > 0 ? "gain" : "danger";
}

export function UndonePill(): ReactElement {
  return <Pill tone="quiet">{t("entries.undone")}</Pill>;
}
