import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";

/** Says what went wrong, also to a screen reader. */
export function Problem({ message }: { message?: string | null }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <AppText role="alert" size="caption" weight="medium" tone="danger">
      {message}
    </AppText>
  );
}
