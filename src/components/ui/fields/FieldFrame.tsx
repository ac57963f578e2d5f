import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Problem } from "@/src/components/ui/feedback/Problem";
import { AppText } from "@/src/components/ui/text/AppText";
import { useProblemInView } from "@/src/hooks/ui/useProblemInView";
import { t } from "@/src/utils/i18n";

export interface FieldLabel {
  label: string;
  optional?: boolean;
}

interface FieldFrameProps extends Partial<FieldLabel> {
  problem?: string;
  children: ReactNode;
}

export function FieldFrame({ label, optional, problem, children }: FieldFrameProps): ReactElement {
  const frame = useProblemInView(Boolean(problem));
  return (
    <View ref={frame} collapsable={false} className="gap-1">
      {label !== undefined && (
        <AppText aria-hidden size="caption" weight="medium" tone="quiet">
          {optional ? t("common.optional", { label }) : label}
        </AppText>
      )}
      {children}
      <Problem message={problem} />
    </View>
  );
}
