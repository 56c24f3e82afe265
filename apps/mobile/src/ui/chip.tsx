import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { makeStyles, radii, TOUCH_SIZE } from "./theme";
import { Touchable, type TouchableProps } from "./touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  selected?: boolean;
  /** Drawn after the label: `down` for a chip that opens a picker. */
  icon?: IconName;
  /** Drops its padding, for a chip that is stretched to a share of its row. */
  tight?: boolean;
}

/** Looks 32 points tall and takes touches over 44. */
export function Chip({ label, selected, icon, tight, style, ...rest }: ChipProps) {
  const styles = useStyles();
  // A browser calls a chosen button pressed, and a phone calls it selected.
  return (
    <Touchable
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.chip, tight && styles.tight, selected && styles.selected]}>
        <Text size="table" weight="semibold" colour={selected === false ? "muted" : "text"} numberOfLines={1}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: "center" },
  chip: {
    minHeight: 32,
    paddingHorizontal: 12,
    borderRadius: radii.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    backgroundColor: colours.surface,
  },
  tight: { paddingHorizontal: 0 },
  selected: { backgroundColor: colours.selected },
}));
