import { aggressionMessageSchema, brokersMessageSchema, RECENT_FLOW_MINUTES } from "@pregao/protocol";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useTerminal } from "../../session";
import { useCell, useSelected } from "../../state/cell";
import { EmptyState, Loading, makeStyles, margins, Segmented, signColour, Text } from "../../ui";
import { useInstrument } from "../instrument/context";
import { texts } from "./texts";
import { useBrokerNames } from "./use-broker-names";

/** Buyers' and sellers' shares of the aggressed volume in the last minutes. */
export function AggressionMeter() {
  const t = useTexts(texts);
  const styles = useStyles();
  const aggression = useTerminal().market.latest(
    useInstrument().watched.symbol,
    "aggression",
    aggressionMessageSchema.parse,
  );
  const buyPercent = useSelected(aggression, (latest) => {
    const { buyQty = 0, sellQty = 0 } = latest?.recent ?? {};
    return buyQty + sellQty === 0 ? undefined : Math.round((100 * buyQty) / (buyQty + sellQty));
  });
  const sellPercent = buyPercent === undefined ? undefined : 100 - buyPercent;
  return (
    <View
      role="img"
      testID="aggression"
      aria-label={t("meter", { percent: buyPercent ?? "—", minutes: RECENT_FLOW_MINUTES })}
      style={styles.meter}
    >
      <Text size="label" weight="bold" colour="buy">{`▲ ${buyPercent ?? "—"}%`}</Text>
      <View style={[styles.share, styles.buy, { flex: buyPercent ?? 1 }]} />
      <View style={[styles.share, styles.sell, { flex: sellPercent ?? 1 }]} />
      <Text size="label" weight="bold" colour="sell">{`${sellPercent ?? "—"}% ▼`}</Text>
    </View>
  );
}

const COLUMNS = ["broker", "balance", "average", "volume"] as const;

export function BrokerBalances() {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  const brokerName = useBrokerNames();
  const { watched } = useInstrument();
  const flow = useCell(useTerminal().market.latest(watched.symbol, "brokers", brokersMessageSchema.parse));
  const [span, setSpan] = useState<"day" | "recent">("day");
  if (!flow) return <Loading />;
  if (flow.day.length === 0) return <EmptyState icon="info" title={t("noBrokers")} />;

  const options = (["day", "recent"] as const).map((value) => ({
    value,
    label: t(`span.${value}`, { minutes: RECENT_FLOW_MINUTES }),
  }));
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.table}>
      <Segmented label={t("view.brokers")} value={span} onChange={setSpan} options={options} />
      <View style={styles.row}>
        {COLUMNS.map((column, at) => (
          <Text
            key={column}
            size="label"
            colour="muted"
            align={at === 0 ? "left" : "right"}
            style={styles.cell}
          >
            {t(`column.${column}`)}
          </Text>
        ))}
      </View>
      {flow[span].map(({ broker, balance, avgPrice, qty }) => (
        <View key={broker} testID="broker-row" style={styles.row}>
          <Text size="table" numberOfLines={1} style={styles.cell}>
            {brokerName(broker)}
          </Text>
          <Text size="table" weight="bold" align="right" colour={signColour(balance)} style={styles.cell}>
            {format.signed(balance)}
          </Text>
          <Text size="table" align="right" style={styles.cell}>
            {format.price(avgPrice, watched)}
          </Text>
          <Text size="table" align="right" colour="muted" style={styles.cell}>
            {format.volume(qty)}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  meter: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  share: { height: 5, borderRadius: 3 },
  buy: { backgroundColor: colours.buy },
  sell: { backgroundColor: colours.sell },
  table: { padding: margins.instrument },
  row: { minHeight: 28, flexDirection: "row", alignItems: "center" },
  cell: { flex: 1 },
}));
