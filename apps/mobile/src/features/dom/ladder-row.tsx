import type { Instrument, Price, Side } from "@pregao/core";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { makeStyles, Text, tint } from "../../ui";
import { texts } from "./texts";

export const ROW_HEIGHT = 36;
/** The room at each edge for the user's own orders. */
export const MARKER_WIDTH = 62;

export interface LadderTouches {
  down(side: Side, price: Price): void;
  press(side: Side, price: Price): void;
}

interface SizeCellProps {
  side: Side;
  price: Price;
  priceText: string;
  /** Zero marks a best price whose size the feed does not give. */
  qty: number | undefined;
  fullQty: number;
  disabled: boolean;
  touches: LadderTouches;
}

const SizeCell = memo(function SizeCell({
  side,
  price,
  priceText,
  qty,
  fullQty,
  disabled,
  touches,
}: SizeCellProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  const width = `${qty ? Math.min(100, Math.ceil((100 * qty) / fullQty)) : 100}%` as const;
  return (
    <Pressable
      role="button"
      aria-label={t(`place.${side}`, { price: priceText })}
      disabled={disabled}
      onPressIn={() => touches.down(side, price)}
      onPress={() => touches.press(side, price)}
      style={({ pressed }) => [styles.size, styles[side], pressed && styles.pressed]}
    >
      {qty !== undefined && <View style={[styles.depth, styles[`${side}Depth`], { width }]} />}
      {qty ? <Text style={styles.qty}>{format.volume(qty)}</Text> : null}
    </Pressable>
  );
});

interface LadderRowProps {
  instrument: Instrument;
  price: Price;
  top: number;
  bidQty: number | undefined;
  askQty: number | undefined;
  fullQty: number;
  /** Today's volume here, written short, and as a percentage of the busiest row in view. */
  traded: string;
  tradedPercent: number;
  isLast: boolean;
  isAverage: boolean;
  disabled: boolean;
  touches: LadderTouches;
}

export const LadderRow = memo(function LadderRow(row: LadderRowProps) {
  const styles = useStyles();
  const { price, fullQty, disabled, touches, isLast } = row;
  const priceText = useFormat().price(price, row.instrument);
  const cell = { price, priceText, fullQty, disabled, touches };
  return (
    <View style={[styles.row, { top: row.top }]}>
      <SizeCell side="buy" qty={row.bidQty} {...cell} />
      <View style={[styles.price, isLast && styles.last, row.isAverage && styles.average]}>
        <Text weight={isLast ? "bold" : "regular"} colour={isLast ? "text" : "muted"}>
          {priceText}
        </Text>
        {row.traded !== "" && (
          <>
            <Text testID="traded-volume" size="label" colour="accent" style={styles.traded}>
              {row.traded}
            </Text>
            <View style={[styles.tradedBar, { width: `${row.tradedPercent}%` }]} />
          </>
        )}
      </View>
      <SizeCell side="sell" qty={row.askQty} {...cell} />
    </View>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  row: {
    position: "absolute",
    left: MARKER_WIDTH,
    right: MARKER_WIDTH,
    height: ROW_HEIGHT,
    flexDirection: "row",
  },
  size: { flex: 1, justifyContent: "center", borderBottomWidth: 1, borderColor: colours.background },
  buy: { alignItems: "flex-end", backgroundColor: tint(colours.buy, 0.06) },
  sell: { alignItems: "flex-start", backgroundColor: tint(colours.sell, 0.06) },
  pressed: { backgroundColor: colours.selected },
  depth: { position: "absolute", top: 2, bottom: 2, borderRadius: 2 },
  buyDepth: { right: 0, backgroundColor: tint(colours.buy, 0.28) },
  sellDepth: { left: 0, backgroundColor: tint(colours.sell, 0.28) },
  qty: { paddingHorizontal: 8 },
  price: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: "transparent",
  },
  traded: { fontSize: 10, lineHeight: 11 },
  tradedBar: {
    position: "absolute",
    left: 0,
    bottom: 0,
    height: 2,
    backgroundColor: tint(colours.accent, 0.5),
  },
  last: { backgroundColor: colours.selected },
  average: { borderColor: colours.accent },
}));
