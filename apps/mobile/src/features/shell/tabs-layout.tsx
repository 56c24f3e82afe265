import { Tabs } from "expo-router/js-tabs";
import { AboveTabBar, useTheme } from "../../ui";
import { TABS, TabBar } from "./tab-bar";

export function TabsLayout() {
  const { colours } = useTheme();
  return (
    <AboveTabBar value={true}>
      <Tabs
        tabBar={() => <TabBar />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colours.background } }}
      >
        {TABS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </AboveTabBar>
  );
}
