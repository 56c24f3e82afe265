import type { Readable } from "@pregao/client";
import type { Aggressor, BrokerCode, Instrument } from "@pregao/core";
import { memo } from "react";
import { Text as NativeText, type TextStyle, View } from "react-native";
import { type Format, useTexts } from "../../i18n";
import { useSelected } from "../../state/cell";
import { fontSizes, fonts, MAX_FONT_SCALE, makeStyles, margins, Text, tint } from "../../ui";
import type { TapePage } from "./tape-reader";
import { texts } from "./texts";

export const TAPE_ROW_HEIGHT = 26;

const COLUMNS = ["time", "price", "qty", "buyer", "seller", "aggressor"] as const;

/** What every row needs, gathered once: a screenful is redrawn many times a second. */
export interface RowKit {
  instrument: Instrument;
  format: Format;
  aggressorMarks: ReadonlyMap<Aggressor, string>;
  brokerName(code: BrokerCode): string;
  styles: ReturnType<typeof useTapeStyles>;
  largeQty: number;
}

const toneOf = (aggressor: Aggressor) =>
  aggressor === "buy" || aggressor === "sell" ? aggressor : "neutral";

interface CellProps {
  text: string;
  type: TextStyle;
  column: TextStyle;
  ink: TextStyle;
}

/** A row's next trade often has the same time, price or side, and then that cell is left alone. */
const Cell = memo(function Cell({ text, type, column, ink }: CellProps) {
  return (
    <NativeText numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={[type, column, ink]}>
      {text}
    </NativeText>
  );
});

interface TapeRowProps {
  page: Readable<TapePage | undefined>;
  place: number;
  kit: RowKit;
}

/** Whichever trade is at one place on the page. The row follows the page itself, so the list is not rendered. */
export const TapeRow = memo(function TapeRow({ page, place, kit }: TapeRowProps) {
  const trade = useSelected(page, (shown) => shown?.rows[place]);
  if (!trade) return null;
  const { format, styles, brokerName } = kit;
  const tone = toneOf(trade.aggressor);
  const isLarge = trade.qty >= kit.largeQty;
  const type = isLarge ? styles.bold : styles.regular;
  const ink = styles[`${tone}Ink`];
  const plainInk = tone === "neutral" ? ink : styles.plainInk;
  return (
    <View testID="tape-row" style={[styles.row, isLarge && styles[`${tone}Ground`]]}>
      <Cell text={format.time(trade.timeMs)} type={type} column={styles.time} ink={styles.neutralInk} />
      <Cell text={format.price(trade.price, kit.instrument)} type={type} column={styles.price} ink={ink} />
      <Cell text={format.quantity(trade.qty)} type={type} column={styles.qty} ink={plainInk} />
      <Cell text={brokerName(trade.buyBroker)} type={type} column={styles.buyer} ink={plainInk} />
      <Cell text={brokerName(trade.sellBroker)} type={type} column={styles.seller} ink={plainInk} />
      <Cell
        text={kit.aggressorMarks.get(trade.aggressor) ?? ""}
        type={type}
        column={styles.aggressor}
        ink={ink}
      />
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
    gap: 3,
    paddingHorizontal: margins.instrument,
  },
  regular: { fontFamily: fonts.regular, fontSize: fontSizes.table, fontVariant: ["tabular-nums"] },
  bold: { fontFamily: fonts.bold, fontSize: fontSizes.table, fontVariant: ["tabular-nums"] },
  time: { flex: 62 },
  price: { flex: 60, textAlign: "right" },
  qty: { flex: 46, textAlign: "right", marginRight: 5 },
  buyer: { flex: 56 },
  seller: { flex: 56 },
  aggressor: { flex: 41, textAlign: "right" },
  plainInk: { color: colours.text },
  buyInk: { color: colours.buy },
  sellInk: { color: colours.sell },
  neutralInk: { color: colours.muted },
  buyGround: { backgroundColor: tint(colours.buy, 0.12) },
  sellGround: { backgroundColor: tint(colours.sell, 0.12) },
  neutralGround: { backgroundColor: colours.raised },
}));
