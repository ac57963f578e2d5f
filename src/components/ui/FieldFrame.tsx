import { useEffect, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";

import { t } from "@/src/utils/i18n";

import { AppText } from "./AppText";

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

export interface FieldLabel {
  label: string;
  optional?: boolean;
}

interface FieldFrameProps extends FieldLabel {
  problem?: string;
  children: ReactNode;
}

export function FieldFrame({ label, optional, problem, children }: FieldFrameProps): ReactElement {
  return (
    <View className="gap-1">
      <AppText aria-hidden size="caption" weight="medium" tone="quiet">
        {optional ? t("common.optional", { label }) : label}
      </AppText>
      {children}
      <Problem message={problem} />
    </View>
  );
}
