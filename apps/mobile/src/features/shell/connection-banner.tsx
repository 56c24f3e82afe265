import { useIsFocused } from "expo-router";
import { View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useConnection } from "../../session";
import { type Colour, Icon, makeStyles, margins, Text, useTheme } from "../../ui";
import { describeProblem, useAccount } from "../ticket";
import { texts } from "./texts";

function Banner({ ground, title, detail }: { ground: Colour; title: string; detail?: string }) {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View
      role="alert"
      testID="connection-banner"
      style={[styles.banner, { backgroundColor: colours[ground] }]}
    >
      <Icon name="warning" size={14} colour="onFill" />
      <Text size="table" colour="onFill" style={styles.words}>
        <Text size="table" weight="bold" colour="onFill">
          {title}
        </Text>
        {detail && ` · ${detail}`}
      </Text>
    </View>
  );
}

/** The gravest reason not to trust or trade on the screen, if there is one. */
export function ConnectionBanner() {
  const t = useTexts(texts);
  const format = useFormat();
  const { status, lastHeardMs, isFeedStale } = useConnection();
  const { blockedBy, lockedBy } = useAccount();
  const reason = blockedBy ?? (lockedBy && "locked");
  if (!useIsFocused()) return null;
  if (status === "disconnected") {
    const detail =
      lastHeardMs === undefined ? undefined : t("lastUpdate", { time: format.time(lastHeardMs) });
    return <Banner ground="sell" title={t("disconnected")} detail={detail} />;
  }
  if (isFeedStale) return <Banner ground="warning" title={t("stale")} detail={t("staleHint")} />;
  return reason ? <Banner ground="warning" title={describeProblem(reason)} /> : null;
}

const useStyles = makeStyles(() => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: margins.instrument,
    paddingVertical: 4,
  },
  words: { flexShrink: 1 },
}));
