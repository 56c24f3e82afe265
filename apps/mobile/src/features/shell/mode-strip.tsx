import type { FeedKind } from "@pregao/core";
import { useIsFocused } from "expo-router";
import { View } from "react-native";
import { useTexts } from "../../i18n";
import { useConnection, useMode } from "../../session";
import { makeStyles, margins, STRIP_HEIGHT, Text } from "../../ui";
import { ConnectionBanner, useTrouble } from "./connection-banner";
import { texts } from "./texts";

const needsLabel = (kind: FeedKind | undefined) => kind === "demo" || kind === "replay" || kind === "delayed";

/**
 * Names the account, and any prices that are not live. Trouble is told in the same line, so it neither moves a
 * price from under the finger nor covers one.
 */
export function ModeStrip() {
  const t = useTexts(texts);
  const styles = useStyles();
  const mode = useMode();
  const feed = useConnection().source?.kind;
  const found = useTrouble();
  const trouble = useIsFocused() ? found : undefined;
  return (
    <View testID="mode-strip" style={[styles.strip, styles[trouble?.isGrave ? "grave" : mode]]}>
      {trouble ? (
        <ConnectionBanner {...trouble} />
      ) : (
        <Text
          size="label"
          weight="bold"
          colour={mode === "sim" ? "onSimulator" : "text"}
          numberOfLines={1}
          style={styles.words}
        >
          {t(`strip.${mode}`)}
        </Text>
      )}
      {needsLabel(feed) && (
        <Text size="label" weight="bold" style={styles.feed}>
          {t(`data.${feed}`)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  strip: {
    height: STRIP_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: margins.instrument,
    paddingVertical: 2,
  },
  sim: { backgroundColor: colours.simulator },
  real: { backgroundColor: colours.raised },
  grave: { backgroundColor: colours.sell },
  words: { flexShrink: 1, letterSpacing: 0.3 },
  feed: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 4,
    overflow: "hidden",
    backgroundColor: colours.background,
  },
}));
