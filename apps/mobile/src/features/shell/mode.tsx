import type { FeedKind } from "@pregao/core";
import { View } from "react-native";
import { useTexts } from "../../i18n";
import { useConnection, useMode, usePractice } from "../../session";
import { makeStyles, margins, Segmented, Text } from "../../ui";
import { ReplayControls } from "../replay/replay-controls";
import { texts } from "./texts";
import { useSwitchMode } from "./use-switch-mode";

export function ModeSwitch() {
  const t = useTexts(texts);
  const switchMode = useSwitchMode();
  const mode = useMode();
  const practice = usePractice();
  if (practice) return <ReplayControls running={practice} />;
  return (
    <Segmented
      label={t("mode.label")}
      value={mode}
      onChange={(next) => void switchMode(next)}
      options={[
        { value: "real", label: t("mode.real"), tone: "accent" },
        { value: "sim", label: t("mode.sim"), tone: "simulator" },
      ]}
    />
  );
}

const needsLabel = (kind: FeedKind | undefined) => kind === "demo" || kind === "replay" || kind === "delayed";

/** Names the account, and any prices that are not live. It is as tall in both modes, so nothing shifts. */
export function ModeStrip() {
  const t = useTexts(texts);
  const styles = useStyles();
  const mode = useMode();
  const feed = useConnection().source?.kind;
  return (
    <View testID="mode-strip" style={[styles.strip, styles[mode]]}>
      <Text
        size="label"
        weight="bold"
        colour={mode === "sim" ? "onSimulator" : "text"}
        numberOfLines={1}
        style={styles.words}
      >
        {t(`strip.${mode}`)}
      </Text>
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
    minHeight: 22,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: margins.instrument,
  },
  sim: { backgroundColor: colours.simulator },
  real: { backgroundColor: colours.raised },
  words: { flexShrink: 1, letterSpacing: 0.3 },
  feed: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 4,
    overflow: "hidden",
    backgroundColor: colours.background,
  },
}));
