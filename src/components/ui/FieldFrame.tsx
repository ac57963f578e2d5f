import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/src/utils/i18n";

import { AppText } from "./AppText";
import { Problem } from "./Problem";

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
