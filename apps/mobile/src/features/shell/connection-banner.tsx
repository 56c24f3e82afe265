import { View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useConnection } from "../../session";
import { Icon, makeStyles, Text } from "../../ui";
import { describeProblem, ticketTexts, useAccount, useUnansweredTickets } from "../ticket";
import { texts } from "./texts";

interface Trouble {
  /** Short enough to share the smallest phone's line with the account's name. */
  title: string;
  /** The whole story, for a screen reader. */
  explanation: string;
  isGrave?: boolean;
}

const isNamed = (reason: string): reason is keyof typeof texts.pt.obstacle => reason in texts.pt.obstacle;

/** The gravest reason not to trust or trade on the screen, if there is one. */
export function useTrouble(): Trouble | undefined {
  const t = useTexts(texts);
  const word = useTexts(ticketTexts);
  const format = useFormat();
  const { status, lastHeardMs, isFeedStale } = useConnection();
  const { blockedBy, lockedBy } = useAccount();
  const isUnconfirmed = useUnansweredTickets().some((ticket) => ticket.isUnconfirmed);

  if (status === "disconnected") {
    if (lastHeardMs === undefined) return { title: t("disconnected"), explanation: "", isGrave: true };
    const time = format.time(lastHeardMs);
    return { title: `${t("disconnected")} · ${time}`, explanation: t("lastUpdate", { time }), isGrave: true };
  }
  if (isUnconfirmed)
    return { title: word("unconfirmed"), explanation: word("unconfirmedHint"), isGrave: true };
  if (isFeedStale) return { title: t("stale"), explanation: t("staleHint") };
  const reason = blockedBy ?? (lockedBy && "locked");
  if (!reason) return undefined;
  return { title: t(`obstacle.${isNamed(reason) ? reason : "other"}`), explanation: describeProblem(reason) };
}

export function ConnectionBanner({ title, explanation, isGrave }: Trouble) {
  const styles = useStyles();
  const ink = isGrave ? "onFill" : "warning";
  return (
    <View
      accessible
      role="alert"
      aria-label={`${title}. ${explanation}`}
      testID="connection-banner"
      style={[styles.banner, isGrave && styles.grave]}
    >
      <Icon name="warning" size={13} colour={ink} />
      <Text size="label" weight="bold" colour={ink} numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  banner: {
    flexShrink: 1,
    paddingHorizontal: 5,
    paddingVertical: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    borderRadius: 4,
    backgroundColor: colours.background,
  },
  grave: { backgroundColor: colours.sell },
}));
