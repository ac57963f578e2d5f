import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { TabBar, TABS } from "@/src/components/shell/TabBar";

export const unstable_settings = { anchor: "(1-stock)" };

const OPTIONS = { headerShown: false };
const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export default function TabsLayout(): ReactElement {
  return (
    <Tabs backBehavior="initialRoute" screenOptions={OPTIONS} tabBar={renderTabBar}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
