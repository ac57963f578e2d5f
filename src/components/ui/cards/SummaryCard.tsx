import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { FitText } from "@/src/components/ui/text/FitText";
import { useTextColumn } from "@/src/hooks/ui/useTextColumn";
import { dotted } from "@/src/utils/lines";

const TINTS = {
  gain: "border-gain-edge bg-gain-tint",
  info: "border-info-edge bg-info-tint",
  ink: "border-edge bg-panel",
  caution: "border-caution-edge bg-caution-tint",
};

const WHOLE_ROW = { width: "100%" } as const;

interface SummaryCardProps {
  label: string;
  figure: string;
  /** Follows the label. */
  remark?: string;
  tone: keyof typeof TINTS;
  isWide?: boolean;
  onPress?(): void;
}

export function SummaryCard({
  label,
  figure,
  remark,
  tone,
  isWide,
  onPress,
}: SummaryCardProps): ReactElement {
  const look = `items-center justify-center rounded-control border px-2 py-3 ${TINTS[tone]}`;
  const column = useTextColumn(92);
  const size = isWide ? WHOLE_ROW : column;
  const name = dotted(`${label}: ${figure}`, remark);
  const content = (
    <>
      <FitText tone={tone} fontSize={isWide ? 30 : 20}>
        {figure}
      </FitText>
      <AppText size="caption" tone={tone} className="text-center">
        {dotted(label, remark) + (onPress ? "\u00a0›" : "")}
      </AppText>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={name}
      onPress={onPress}
      className={`${look} active:opacity-60`}
      style={size}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={name} className={look} style={size}>
      {content}
    </View>
  );
}

export function CardGrid({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
