import type { ReactElement, ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph } from "@/src/components/ui/text/Glyph";

export interface RowAction {
  label: string;
  run(): void;
}

/** Offers a screen reader what a long press or a swipe offers. */
export function screenReaderActions(actions: RowAction[]): PressableProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.run(),
  };
}

interface RowCardProps extends Omit<PressableProps, "children"> {
  title: string;
  detail: string;
  pill?: ReactNode;
  value?: string;
}

export function RowCard({ title, detail, pill, value, ...pressable }: RowCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      className="mb-2 min-h-[68px] flex-row items-center gap-1 rounded-control border border-hairline py-3 pl-4 pr-2 active:bg-panel"
      {...pressable}
    >
      {/* A long value drops to a line of its own rather than squeezing the name. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="grow basis-[124px] gap-0.5">
          <View className="flex-row items-center gap-2">
            <AppText size="strong" weight="semibold" className="shrink">
              {title}
            </AppText>
            {pill}
          </View>
          {detail !== "" && (
            <AppText size="caption" tone="quiet">
              {detail}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText figures weight="semibold" className="shrink">
            {value}
          </AppText>
        )}
      </View>
      <Glyph name="chevron-right" color="quiet" />
    </Pressable>
  );
}
