import { type ReactNode, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Input, type InputProps } from "./input";
import { Labelled } from "./labelled";
import { Text } from "./text";
import { makeStyles, radii } from "./theme";

interface FieldProps extends Omit<InputProps, "style"> {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Shown at the end of the label's line. */
  aside?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Field({
  label,
  hideLabel,
  error,
  hint,
  aside,
  leading,
  trailing,
  style,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={hideLabel ? undefined : label} aside={aside} style={style}>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <Input
          aria-label={label}
          {...input}
          style={styles.input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error || hint ? (
        <Text
          prose={Boolean(error)}
          size="table"
          colour={error ? "sell" : "muted"}
          role={error ? "alert" : undefined}
        >
          {error || hint}
        </Text>
      ) : null}
    </Labelled>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colours.selected,
    backgroundColor: colours.surface,
  },
  input: { paddingHorizontal: 12 },
  focused: { borderColor: colours.accent },
  invalid: { borderColor: colours.sell },
}));
