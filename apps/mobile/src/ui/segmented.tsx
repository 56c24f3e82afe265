import { type StyleProp, View, type ViewStyle } from "react-native";
import { Text } from "./text";
import { type Colour, makeStyles, radii, TOUCH_SIZE, useTheme } from "./theme";
import { Touchable } from "./touchable";

const inks = {
  selected: "text",
  buy: "onFill",
  sell: "onFill",
  accent: "onFill",
  simulator: "onSimulator",
} satisfies Partial<Record<Colour, Colour>>;

interface SegmentedProps<Value> {
  /** Names the whole group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; tone?: keyof typeof inks }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>(props: SegmentedProps<Value>) {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View role="radiogroup" aria-label={props.label} style={[styles.track, props.style]}>
      {props.options.map(({ value, label, tone = "selected" }) => {
        const chosen = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            disabled={props.disabled}
            onPress={() => chosen || props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && { backgroundColor: colours[tone] }]}>
              <Text size="table" weight="semibold" colour={chosen ? inks[tone] : "muted"} numberOfLines={1}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  track: {
    flexDirection: "row",
    paddingHorizontal: 4,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
  target: { flexGrow: 1, minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, paddingVertical: 4 },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 3,
    borderRadius: radii.control - 3,
    alignItems: "center",
    justifyContent: "center",
  },
}));
