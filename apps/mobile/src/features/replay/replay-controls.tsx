import { type EpochMs, MINUTE_MS } from "@pregao/core";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { showFailure, useSession } from "../../session";
import type { RunningReplay } from "../../session/practice";
import { Button, Chip, IconButton, Segmented, Sheet, Text } from "../../ui";
import { texts } from "./texts";

const SPEEDS = [1, 2, 5, 10, 30, 100];
const JUMP_MINUTES = [-5, -1, 1, 5];
const MARK_EVERY_MS = 30 * MINUTE_MS;
const CLOCK_REFRESH_MS = 500;

function useReplayTime({ replay, terminal }: RunningReplay): EpochMs {
  const [nowMs, setNowMs] = useState(replay.at);
  useEffect(() => {
    const timer = setInterval(
      () => setNowMs(terminal.connection.marketNowMs() ?? replay.at),
      CLOCK_REFRESH_MS,
    );
    return () => clearInterval(timer);
  }, [terminal, replay.at]);
  return Math.min(nowMs, replay.lastAt);
}

/** Stands where the mode switch does, since a replay is always simulated. */
export function ReplayControls({ running }: { running: RunningReplay }) {
  const t = useTexts(texts);
  const format = useFormat();
  const { practice } = useSession();
  const { symbol, date, speed, isPaused, firstAt, lastAt } = running.replay;
  const nowMs = useReplayTime(running);
  const [isOpen, setOpen] = useState(false);
  const attempt = (call: Promise<void>) => call.catch((error) => showFailure(t("failed"), error));

  function playAt(next: number) {
    setOpen(false);
    void attempt(practice.control({ speed: next, isPaused: false }));
  }

  function seek(at: EpochMs) {
    setOpen(false);
    void attempt(practice.start({ symbol, date, speed, isPaused, at: Math.max(firstAt, at) }));
  }

  function leave() {
    setOpen(false);
    const hasTraded = running.terminal.accounts.of("sim").view.get().fills.length > 0;
    // Results are read only once the server has closed what was left open.
    void practice.end().then(() => hasTraded && router.navigate("/positions?tab=results&account=replay"));
    router.dismissTo("/");
  }

  const firstMark = firstAt - (firstAt % MARK_EVERY_MS);
  const marks = Array.from({ length: Math.ceil((lastAt - firstMark) / MARK_EVERY_MS) }, (_, at) =>
    Math.max(firstAt, firstMark + at * MARK_EVERY_MS),
  );
  return (
    <View style={styles.line}>
      <IconButton
        icon={isPaused ? "play" : "pause"}
        colour="text"
        label={t(isPaused ? "play" : "pause")}
        onPress={() => attempt(practice.control({ isPaused: !isPaused }))}
      />
      <Chip
        testID="replay-clock"
        aria-label={t("controls")}
        label={`${format.time(nowMs)} · ${nowMs >= lastAt ? t("over") : `${speed}×`}`}
        icon="down"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        title={`${t("title")} · ${symbol} · ${format.day(date)}`}
        onClose={() => setOpen(false)}
      >
        <Segmented
          label={t("speed")}
          value={speed}
          onChange={playAt}
          options={SPEEDS.map((value) => ({ value, label: `${value}×` }))}
        />
        <Text prose size="table" colour="muted">
          {t("seekHint")}
        </Text>
        <View style={[styles.line, styles.wrap]}>
          {JUMP_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              label={`${format.signed(minutes)} min`}
              onPress={() => seek(nowMs + minutes * MINUTE_MS)}
            />
          ))}
        </View>
        <View style={[styles.line, styles.wrap]}>
          {marks.map((mark) => (
            <Chip
              key={mark}
              label={format.minute(mark)}
              aria-label={`${t("goTo")} ${format.minute(mark)}`}
              onPress={() => seek(mark)}
            />
          ))}
        </View>
        <Button label={t("end")} tone="danger" onPress={leave} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap", columnGap: 6 },
});
