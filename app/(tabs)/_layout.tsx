import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { useEffect, useState, type ReactElement } from "react";

import { TabBar, TABS } from "@/src/components/shell/TabBar";

export const unstable_settings = { anchor: "(1-stock)" };

const OPTIONS = { headerShown: false };
// Drawn unseen soon after the start, which takes a third or more off the time to open them.
const DRAWN_AHEAD = ["(2-report)", "notes"];
const AFTER_START_MS = 300;
const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export default function TabsLayout(): ReactElement {
  const [drawnAhead, setDrawnAhead] = useState<string[]>([]);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnAhead(DRAWN_AHEAD), AFTER_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Tabs backBehavior="initialRoute" screenOptions={OPTIONS} tabBar={renderTabBar}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} options={{ lazy: !drawnAhead.includes(route) }} />
      ))}
    </Tabs>
  );
}
