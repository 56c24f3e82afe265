import { router, usePathname } from "expo-router";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTexts } from "../../i18n";
import { COLUMN_WIDTH, Icon, makeStyles, Text, Touchable } from "../../ui";
import { texts } from "./texts";

export const TABS = [
  { route: "index", path: "/", icon: "list" },
  { route: "orders", path: "/orders", icon: "orders" },
  { route: "positions", path: "/positions", icon: "position" },
  { route: "markets", path: "/markets", icon: "globe" },
  { route: "settings", path: "/settings", icon: "settings" },
] as const;

export function TabBar() {
  const t = useTexts(texts);
  const styles = useStyles();
  const pathname = usePathname();
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View role="tablist" style={styles.column}>
        {TABS.map(({ route, path, icon }) => {
          const chosen = path === pathname;
          const colour = chosen ? "text" : "muted";
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={t(`tab.${route}`)}
              aria-selected={chosen}
              onPress={() => router.navigate(path)}
              style={styles.tab}
            >
              <Icon name={icon} colour={colour} />
              <Text size="label" weight={chosen ? "semibold" : "regular"} colour={colour} numberOfLines={1}>
                {t(`tab.${route}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  bar: { borderTopWidth: 1, borderColor: colours.line, backgroundColor: colours.background },
  column: { flexDirection: "row", width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  tab: { flex: 1, minHeight: 56, alignItems: "center", justifyContent: "center", gap: 2 },
}));
