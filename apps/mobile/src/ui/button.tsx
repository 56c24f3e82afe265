import { StyleSheet } from "react-native";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { type Colour, radii, TOUCH_SIZE, useTheme } from "./theme";
import { Touchable, type TouchableProps } from "./touchable";

const tones = {
  buy: { ground: "buy", ink: "onFill" },
  sell: { ground: "sell", ink: "onFill" },
  primary: { ground: "accent", ink: "onFill" },
  neutral: { ground: "raised", ink: "text" },
  danger: { ground: "raised", ink: "sell" },
} satisfies Record<string, { ground: Colour; ink: Colour }>;

export type ButtonTone = keyof typeof tones;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  /** A second, smaller line, such as the price that the button would trade at. */
  detail?: string;
  tone?: ButtonTone;
  busy?: boolean;
  /** For a crowded row. */
  small?: boolean;
}

export function Button({
  label,
  detail,
  tone = "neutral",
  busy,
  small,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const { colours } = useTheme();
  const { ground, ink } = tones[tone];
  return (
    <Touchable
      aria-label={detail ? `${label} ${detail}` : label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: colours[ground] }, style]}
      {...rest}
    >
      {busy ? (
        <Spinner colour={ink} />
      ) : (
        <Text size={small ? "table" : "body"} weight="semibold" colour={ink} align="center" numberOfLines={2}>
          {label}
        </Text>
      )}
      {detail && !busy ? (
        <Text size="label" weight="semibold" colour={ink} numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  colour?: Colour;
}

export function IconButton({ icon, label, colour, style, ...rest }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...rest}>
      <Icon name={icon} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE + 2,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.control,
    alignItems: "center",
    justifyContent: "center",
  },
  iconButton: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
