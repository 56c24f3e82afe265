import { router, usePathname } from "expo-router";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTexts } from "../../i18n";
import { COLUMN_WIDTH, Icon, makeStyles, Text, TOUCH_SIZE, Touchable, useIsLandscape } from "../../ui";
import { useAccount } from "../ticket";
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
  const isLandscape = useIsLandscape();
  const { working, positions } = useAccount();
  const counts: Record<string, number> = {
    orders: working.length,
    positions: positions.filter(({ qty }) => qty !== 0).length,
  };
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
              accessibilityHint={counts[route] ? t("openCount", { count: counts[route] }) : undefined}
              style={[styles.tab, isLandscape && styles.flatTab]}
            >
              <View>
                <Icon name={icon} colour={colour} />
                {Boolean(counts[route]) && (
                  <Text
                    testID={`${route}-count`}
                    size="label"
                    weight="bold"
                    colour="onFill"
                    align="center"
                    maxFontSizeMultiplier={1}
                    style={styles.count}
                  >
                    {counts[route]}
                  </Text>
                )}
              </View>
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
  flatTab: { minHeight: TOUCH_SIZE, flexDirection: "row", gap: 12 },
  count: {
    position: "absolute",
    top: -4,
    right: -10,
    minWidth: 16,
    paddingHorizontal: 4,
    lineHeight: 16,
    borderRadius: 8,
    overflow: "hidden",
    backgroundColor: colours.accent,
  },
}));
