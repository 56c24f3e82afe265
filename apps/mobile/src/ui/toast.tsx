import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { COLUMN_WIDTH, type Colour, makeStyles, radii, TOUCH_SIZE } from "./theme";
import { Touchable } from "./touchable";

const tones = {
  info: { icon: "info", colour: "accent", visibleMs: 3000 },
  success: { icon: "check", colour: "buy", visibleMs: 3000 },
  warning: { icon: "warning", colour: "warning", visibleMs: 6000 },
  error: { icon: "warning", colour: "sell", visibleMs: 6000 },
} satisfies Record<string, { icon: IconName; colour: Colour; visibleMs: number }>;

const ACTION_VISIBLE_MS = 6000;

interface Notice {
  title: string;
  body?: string;
  tone?: keyof typeof tones;
  action?: { label: string; onPress(): void };
}

/** Shows over the header, far from the trading buttons. Only its action, if it has one, takes a touch. */
export function toast(notice: Notice): void {
  const visibilityTime = notice.action ? ACTION_VISIBLE_MS : tones[notice.tone ?? "info"].visibleMs;
  Toast.show({ type: "notice", props: notice, visibilityTime });
  AccessibilityInfo.announceForAccessibility([notice.title, notice.body].filter(Boolean).join(". "));
}

function NoticeCard({ title, body, tone = "info", action }: Notice) {
  const styles = useStyles();
  return (
    <View testID="toast" style={styles.card}>
      <View role="status" style={styles.message}>
        <Icon name={tones[tone].icon} colour={tones[tone].colour} size={20} />
        <View style={styles.words}>
          <Text weight="semibold">{title}</Text>
          {body ? <Text size="table">{body}</Text> : null}
        </View>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text weight="bold">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

const config: ToastConfig = { notice: ({ isVisible, props }) => isVisible && <NoticeCard {...props} /> };

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 4} swipeable={false} />;
}

const useStyles = makeStyles(({ colours }) => ({
  card: {
    width: "95%",
    maxWidth: COLUMN_WIDTH,
    minHeight: 48,
    flexDirection: "row",
    borderRadius: radii.control,
    backgroundColor: colours.selected,
    boxShadow: "0 4px 16px #00000055",
    pointerEvents: "box-none",
  },
  message: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 6,
    pointerEvents: "none",
  },
  words: { flex: 1, gap: 1 },
  action: { minWidth: TOUCH_SIZE, paddingHorizontal: 16, justifyContent: "center" },
}));
