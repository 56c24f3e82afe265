import type { Aggressor, BrokerCode, Instrument, Trade } from "@pregao/core";
import { memo } from "react";
import { Text as NativeText, View } from "react-native";
import { type Format, type Translate, useTexts } from "../../i18n";
import { fontSizes, fonts, MAX_FONT_SCALE, makeStyles, margins, Text, tint } from "../../ui";
import { texts } from "./texts";

export const TAPE_ROW_HEIGHT = 26;

const COLUMNS = ["time", "price", "qty", "buyer", "seller", "aggressor"] as const;

/** What every row needs, gathered once: a screenful is redrawn many times a second. */
export interface RowKit {
  instrument: Instrument;
  format: Format;
  t: Translate<typeof texts>;
  brokerName(code: BrokerCode): string;
  styles: ReturnType<typeof useTapeStyles>;
  largeQty: number;
}

const toneOf = (aggressor: Aggressor) =>
  aggressor === "buy" || aggressor === "sell" ? aggressor : "neutral";
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

export const TapeRow = memo(function TapeRow({ trade, kit }: { trade: Trade; kit: RowKit }) {
  const { format, styles, brokerName } = kit;
  const tone = toneOf(trade.aggressor);
  const isLarge = trade.qty >= kit.largeQty;
  const type = isLarge ? styles.bold : styles.regular;
  const ink = styles[`${tone}Ink`];
  const plainInk = tone === "neutral" ? ink : styles.plainInk;
  return (
    <View testID="tape-row" style={[styles.row, isLarge && styles[`${tone}Ground`]]}>
      <NativeText {...ONE_LINE} style={[type, styles.time, styles.neutralInk]}>
        {format.time(trade.timeMs)}
      </NativeText>
      <NativeText {...ONE_LINE} style={[type, styles.price, ink]}>
        {format.price(trade.price, kit.instrument)}
      </NativeText>
      <NativeText {...ONE_LINE} style={[type, styles.qty, plainInk]}>
        {format.quantity(trade.qty)}
      </NativeText>
      <NativeText {...ONE_LINE} style={[type, styles.buyer, plainInk]}>
        {brokerName(trade.buyBroker)}
      </NativeText>
      <NativeText {...ONE_LINE} style={[type, styles.seller, plainInk]}>
        {brokerName(trade.sellBroker)}
      </NativeText>
      <NativeText {...ONE_LINE} style={[type, styles.aggressor, ink]}>
        {kit.t(`aggressor.${trade.aggressor}`)}
      </NativeText>
    </View>
  );
});

export function TapeHeadings() {
  const t = useTexts(texts);
  const styles = useTapeStyles();
  return (
    <View style={styles.row}>
      {COLUMNS.map((column) => (
        <Text key={column} size="label" colour="muted" numberOfLines={1} style={styles[column]}>
          {t(`column.${column}`)}
        </Text>
      ))}
    </View>
  );
}

export const useTapeStyles = makeStyles(({ colours }) => ({
  row: {
    height: TAPE_ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: margins.instrument,
  },
  regular: { fontFamily: fonts.regular, fontSize: fontSizes.table, fontVariant: ["tabular-nums"] },
  bold: { fontFamily: fonts.bold, fontSize: fontSizes.table, fontVariant: ["tabular-nums"] },
  time: { flex: 57 },
  price: { flex: 54, textAlign: "right" },
  qty: { flex: 50, textAlign: "right", marginRight: 6 },
  buyer: { flex: 64 },
  seller: { flex: 64 },
  aggressor: { flex: 42, textAlign: "right" },
  plainInk: { color: colours.text },
  buyInk: { color: colours.buy },
  sellInk: { color: colours.sell },
  neutralInk: { color: colours.muted },
  buyGround: { backgroundColor: tint(colours.buy, 0.12) },
  sellGround: { backgroundColor: tint(colours.sell, 0.12) },
  neutralGround: { backgroundColor: colours.raised },
}));
