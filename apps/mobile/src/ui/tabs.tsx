import { View } from "react-native";
import { Text } from "./text";
import { makeStyles, TOUCH_SIZE } from "./theme";
import { Touchable } from "./touchable";

interface TabsProps<Value> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** The underlined tabs at the top of a screen. */
export function Tabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => {
        const chosen = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-label={tab.label}
            aria-selected={chosen}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, chosen && styles.chosen]}
          >
            <Text weight="semibold" colour={chosen ? "text" : "muted"} numberOfLines={1}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  bar: { flexDirection: "row", borderBottomWidth: 1, borderColor: colours.line },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
  chosen: { borderColor: colours.accent },
}));
