import { useIsFocused } from "expo-router";
import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { AppText } from "@/src/components/ui/text/AppText";
import { useLeave } from "@/src/hooks/ui/navigation";
import { useChrome, type AddAction } from "@/src/stores/chrome";
import { t } from "@/src/utils/i18n";

import { raiseTapShield } from "./TapShield";

interface ScreenProps {
  title?: string;
  /** A tab's first screen has a large title and no Back. */
  isTabRoot?: boolean;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  /** What stays in place under the header, such as a search field. */
  controls?: ReactNode;
  add?: AddAction;
  children?: ReactNode;
}

/** Tells the chrome when this screen comes to the front, and what its "+" does. */
function useInFront(add: AddAction | undefined): boolean {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (isFocused) useChrome.setState({ addAction: add ?? null });
  }, [isFocused, add]);
  useLayoutEffect(() => {
    if (isFocused) raiseTapShield();
  }, [isFocused]);
  return isFocused;
}

function BackHeader({ title, actions }: ScreenProps): ReactElement {
  const leave = useLeave();
  return (
    <View className="min-h-control flex-row items-center border-b border-edge px-1">
      <GlyphButton glyph="arrow-left" label={t("common.back")} onPress={leave} />
      <View className="flex-1 px-1 py-1">
        {title !== undefined && (
          <AppText role="heading" size="heading" weight="semibold" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

export function Screen({
  title,
  isTabRoot,
  actions,
  controls,
  add,
  children,
}: ScreenProps): ReactElement {
  const isInFront = useInFront(add);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      // In a browser the other tabs only lie underneath, in reach of the Tab key and screen readers.
      className={`flex-1 items-center bg-canvas ${isInFront ? "" : "web:invisible"}`}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="w-full max-w-page flex-1">
        {isTabRoot ? (
          <View className="flex-row flex-wrap items-end justify-between pr-1">
            <AppText
              role="heading"
              size="display"
              weight="bold"
              tone="accent"
              className="px-4 pt-3"
            >
              {title}
            </AppText>
            {actions}
          </View>
        ) : (
          <BackHeader title={title} actions={actions} />
        )}
        <View className="gap-2 px-3 pt-3">{controls}</View>
        {controls !== undefined && <View className="h-3" />}
        {children}
      </View>
    </View>
  );
}
