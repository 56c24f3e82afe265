import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";
import { type Colour, makeStyles } from "./theme";
import { Touchable, type TouchableProps } from "./touchable";

interface RowProps extends Omit<TouchableProps, "children"> {
  label: string;
  hint?: string;
  /** The current setting, at the right. */
  value?: string;
  colour?: Colour;
  /** Its words are figures or symbols: they line up, and grow with the text size only as far as a table does. */
  tabular?: boolean;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
}

/** A line of a menu or of a settings list. Its parent supplies the side margins. */
export function Row({ label, hint, value, colour, tabular, trailing, style, ...touch }: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.words}>
        <Text prose={!tabular} colour={colour}>
          {label}
        </Text>
        {hint ? (
          <Text prose={!tabular} size="table" colour="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {value ? <Text colour="muted">{value}</Text> : null}
      {trailing === undefined && touch.onPress ? <Icon name="forward" size={16} /> : trailing}
    </>
  );
  if (!touch.onPress) {
    return (
      <View testID={touch.testID} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={value ? `${label}, ${value}` : label} style={[styles.row, style]} {...touch}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowProps, "label" | "hint" | "disabled" | "tabular" | "style"> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...row}
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    minHeight: 52,
    paddingVertical: 4,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  words: { flex: 1, gap: 1, paddingVertical: 4 },
  track: { width: 44, padding: 3, borderRadius: 13, backgroundColor: colours.selected },
  trackOn: { alignItems: "flex-end", backgroundColor: colours.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colours.muted },
  thumbOn: { backgroundColor: colours.onFill },
}));
