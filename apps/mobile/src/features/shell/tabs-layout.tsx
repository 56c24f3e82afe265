import { Tabs } from "expo-router/js-tabs";
import { AboveTabBar, useTheme } from "../../ui";
import { CrashedScreen } from "./crash-screen";
import { TABS, TabBar } from "./tab-bar";

export function TabsLayout() {
  const { colours } = useTheme();
  return (
    <AboveTabBar value={true}>
      <Tabs
        unstable_screenErrorBoundary={CrashedScreen}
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
