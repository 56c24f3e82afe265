import type { FeedKind } from "@pregao/core";
import { useIsFocused } from "expo-router";
import { View } from "react-native";
import { useTexts } from "../../i18n";
import { useConnection, useMode } from "../../session";
import { makeStyles, margins, STRIP_HEIGHT, Text } from "../../ui";
import { ConnectionBanner, useTrouble } from "./connection-banner";
import { texts } from "./texts";

const INKS = { sim: "onSimulator", real: "text", grave: "onFill" } as const;

const needsLabel = (kind: FeedKind | undefined) => kind === "demo" || kind === "replay" || kind === "delayed";

/**
 * Always names the account, and any prices that are not live. Trouble is told in the same line, so it neither
 * moves a price from under the finger nor covers one.
 */
export function ModeStrip() {
  const t = useTexts(texts);
  const styles = useStyles();
  const mode = useMode();
  const feed = useConnection().source?.kind;
  const found = useTrouble();
  const trouble = useIsFocused() ? found : undefined;
  const ground = trouble?.isGrave ? "grave" : mode;
  return (
    <View testID="mode-strip" style={[styles.strip, styles[ground]]}>
      <Text size="label" weight="bold" colour={INKS[ground]} numberOfLines={1} style={styles.words}>
        {t(mode === "sim" && trouble ? "strip.simShort" : `strip.${mode}`)}
      </Text>
      {trouble && <ConnectionBanner {...trouble} />}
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
  words: { letterSpacing: 0.3 },
  feed: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 4,
    overflow: "hidden",
    backgroundColor: colours.background,
  },
}));
