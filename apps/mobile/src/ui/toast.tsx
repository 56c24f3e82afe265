import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import {
  COLUMN_WIDTH,
  type Colour,
  HEADER_HEIGHT,
  makeStyles,
  radii,
  STRIP_HEIGHT,
  TOUCH_SIZE,
} from "./theme";
import { Touchable } from "./touchable";
import { useIsLandscape } from "./use-is-landscape";

const tones = {
  info: { icon: "info", colour: "accent", visibleMs: 3000 },
  success: { icon: "check", colour: "buy", visibleMs: 3000 },
  warning: { icon: "warning", colour: "warning", visibleMs: 6000 },
  error: { icon: "warning", colour: "sell", visibleMs: 6000 },
} satisfies Record<string, { icon: IconName; colour: Colour; visibleMs: number }>;

const ACTION_VISIBLE_MS = 6000;
const LINGER_MS = 3000;

interface Notice {
  title: string;
  body?: string;
  tone?: keyof typeof tones;
  /** Stays in view, under any notice that comes before its time is up. For news that must not be missed. */
  lingers?: boolean;
  action?: { label: string; onPress(): void };
}

let lingering: { notice: Notice; timer: ReturnType<typeof setTimeout> } | undefined;

/** Shows over the tabs, clear of the last price and the trading buttons. Only its action, if it has one, takes a touch. */
export function toast(notice: Notice): void {
  const visibilityTime = notice.action ? ACTION_VISIBLE_MS : tones[notice.tone ?? "info"].visibleMs;
  Toast.show({ type: "notice", props: { notice, earlier: lingering?.notice }, visibilityTime });
  if (notice.lingers) {
    clearTimeout(lingering?.timer);
    const timer = setTimeout(() => {
      lingering = undefined;
    }, LINGER_MS);
    lingering = { notice, timer };
  }
  AccessibilityInfo.announceForAccessibility([notice.title, notice.body].filter(Boolean).join(". "));
}

function Message({ title, body, tone = "info" }: Notice) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <Icon name={tones[tone].icon} colour={tones[tone].colour} size={20} />
      <View style={styles.words}>
        <Text weight="semibold">{title}</Text>
        {body ? <Text size="table">{body}</Text> : null}
      </View>
    </View>
  );
}

function NoticeCard({ notice, earlier }: { notice: Notice; earlier?: Notice }) {
  const styles = useStyles();
  const { action } = notice;
  return (
    <View testID="toast" style={styles.card}>
      <View role="status" style={styles.messages}>
        <Message {...notice} />
        {earlier && <Message {...earlier} />}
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
  const belowTop = useIsLandscape() ? 4 : HEADER_HEIGHT + STRIP_HEIGHT;
  return <Toast config={config} topOffset={useSafeAreaInsets().top + belowTop} swipeable={false} />;
}

const useStyles = makeStyles(({ colours }) => ({
  card: {
    width: "95%",
    maxWidth: COLUMN_WIDTH,
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    borderRadius: radii.control,
    backgroundColor: colours.selected,
    boxShadow: "0 2px 8px #00000055",
    pointerEvents: "box-none",
  },
  messages: { flex: 1, justifyContent: "center", pointerEvents: "none" },
  message: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 5,
  },
  words: { flex: 1, gap: 1 },
  action: { minWidth: TOUCH_SIZE, paddingHorizontal: 16, justifyContent: "center" },
}));
