import type { Seen } from "@pregao/chart";
import type { Readable } from "@pregao/client";
import { type Instrument, toPrice } from "@pregao/core";
import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useCell } from "../../state/cell";
import { Chip, EmptyState, ErrorState, Loading, useTheme } from "../../ui";
import type { BarFeed } from "./data/bar-feed";
import { texts } from "./texts";

const DESCRIBE_AFTER_MS = 300;

/** Says what is in view to a screen reader, which cannot look into a canvas. */
export function Description({
  seen,
  instrument,
}: {
  seen: Readable<Seen | undefined>;
  instrument: Instrument;
}) {
  const t = useTexts(texts);
  const format = useFormat();
  const [said, setSaid] = useState(seen.get);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = seen.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => setSaid(seen.get), DESCRIBE_AFTER_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [seen]);
  if (!said) return null;

  const moment = (timeMs: number) => `${format.date(timeMs)} ${format.minute(timeMs)}`;
  const label = t("description", {
    symbol: instrument.symbol,
    from: moment(said.fromMs),
    to: moment(said.toMs),
    low: format.price(toPrice(said.min), instrument),
    high: format.price(toPrice(said.max), instrument),
  });
  const taken = { bought: format.quantity(said.buyQty), sold: format.quantity(said.sellQty) };
  return (
    <View
      accessible
      role="img"
      aria-label={said.buyQty + said.sellQty > 0 ? `${label}. ${t("footprintTotals", taken)}` : label}
      style={[StyleSheet.absoluteFill, styles.untouchable]}
    />
  );
}

export function FeedState({ feed }: { feed: BarFeed }) {
  const t = useTexts(texts);
  const { colours } = useTheme();
  const status = useCell(feed.status);
  if (status === "ready") return null;
  if (status === "loadingOlder") {
    return (
      <ActivityIndicator
        aria-label={t("loadingOlder")}
        color={colours.muted}
        style={[styles.edge, styles.untouchable]}
      />
    );
  }
  if (status === "olderFailed")
    return <Chip selected label={t("retryOlder")} onPress={feed.loadOlder} style={styles.edge} />;
  if (status === "failed" && feed.bars.length > 0) {
    return <Chip selected label={t("retryLatest")} onPress={feed.load} style={styles.edge} />;
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      {status === "loading" && <Loading />}
      {status === "failed" && <ErrorState onRetry={feed.load} />}
      {status === "empty" && <EmptyState title={t("empty", { symbol: feed.symbol })} hint={t("emptyHint")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: "none" },
  edge: { position: "absolute", left: 10, top: "45%" },
});
