import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Platform, Pressable, View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph, type GlyphName } from "@/src/components/ui/text/Glyph";
import { readNotesAhead, readReportAhead } from "@/src/hooks/data/ahead";
import { onceReady } from "@/src/hooks/ui/navigation";
import { useBarLayout } from "@/src/hooks/ui/useBarClearance";
import { useChrome } from "@/src/stores/chrome";
import { sizes } from "@/src/theme/tokens";
import { t } from "@/src/utils/i18n";

export const TABS = [
  { route: "(1-stock)", label: "tabs.stock", glyph: "package-variant-closed" },
  { route: "(2-report)", label: "tabs.report", glyph: "chart-bar" },
  { route: "(3-contacts)", label: "tabs.contacts", glyph: "account-group" },
  { route: "notes", label: "tabs.notes", glyph: "note-text-outline" },
  { route: "(more)", label: "tabs.more", glyph: "dots-horizontal" },
] as const;

const READ_AHEAD: Record<string, () => Promise<unknown>> = {
  "(2-report)": readReportAhead,
  notes: readNotesAhead,
};

// iOS gives the roles `tab` and `tablist` no trait. To VoiceOver, a tab is a button in a tab bar.
const ROLES =
  Platform.OS === "ios"
    ? ({ bar: { accessibilityRole: "tabbar" }, tab: "button" } as const)
    : ({ bar: { role: "tablist" }, tab: "tab" } as const);

interface TabButtonProps {
  label: string;
  glyph: GlyphName;
  isActive: boolean;
  onPress(): void;
}

function TabButton({ label, glyph, isActive, onPress }: TabButtonProps): ReactElement {
  const look = isActive ? "shrink bg-canvas px-3" : "min-w-target";
  return (
    <Pressable
      role={ROLES.tab}
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      className={`grow flex-row items-center justify-center gap-1.5 rounded-full active:opacity-70 ${look}`}
    >
      <Glyph name={glyph} size={20} color={isActive ? "ink" : "canvas"} />
      {isActive && (
        // The bar has a fixed height, so its label keeps its size, as in the system's own tab bars.
        <AppText
          weight="semibold"
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize: 14, lineHeight: 20 }}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

export function TabBar({ state, emitter, navigateToTab }: BottomTabBarProps): ReactElement {
  const addLabel = useChrome((chrome) => chrome.addAction?.label);
  const { bottom, addSitsAbove } = useBarLayout();
  const activeRoute = state.routes[state.index]?.name;

  function select(name: string): void {
    const key = state.routes.find((route) => route.name === name)?.key as string;
    // A stack hears this and, if its tab is already active, returns to its first screen.
    emitter.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (name !== activeRoute) onceReady(READ_AHEAD[name]?.(), () => navigateToTab(key));
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 items-center px-2"
      style={{ paddingBottom: bottom }}
    >
      {/* Rows slide under the bar and do not come out again below it. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-canvas"
        style={{ height: bottom + sizes.bar / 2 }}
      />
      <View
        pointerEvents="box-none"
        className={`w-full max-w-[480px] gap-2 ${addSitsAbove ? "flex-col-reverse" : "flex-row"}`}
      >
        <View
          {...ROLES.bar}
          testID="tabs"
          className="h-bar shrink grow flex-row rounded-full bg-ink p-1"
        >
          {TABS.map(({ route, label, glyph }) => (
            <TabButton
              key={route}
              label={t(label)}
              glyph={glyph}
              isActive={route === activeRoute}
              onPress={() => select(route)}
            />
          ))}
        </View>
        {addLabel !== undefined && (
          <Pressable
            role="button"
            aria-label={addLabel}
            onPress={() => useChrome.getState().addAction?.onPress()}
            className="h-bar w-bar items-center justify-center self-end rounded-full bg-accent active:bg-accent-deep"
          >
            <Glyph name="plus" size={28} color="canvas" />
          </Pressable>
        )}
      </View>
    </View>
  );
}
