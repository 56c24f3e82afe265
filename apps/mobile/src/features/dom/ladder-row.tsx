import type { Price, Side } from "@pregao/core";
import { memo } from "react";
import { Pressable, View } from "react-native";
import type { Translate } from "../../i18n";
import { makeStyles, Text, tint } from "../../ui";
import { Depth, Traded } from "./ladder-figures";
import type { texts } from "./texts";

export const ROW_HEIGHT = 36;
/** The room at each edge for the user's own orders. */
export const MARKER_WIDTH = 62;

export interface LadderTouches {
  down(side: Side, price: Price): void;
  press(side: Side, price: Price): void;
}

/** What every row needs, gathered once: a fast market brings a screenful of new rows at a time. */
export interface LadderKit {
  t: Translate<typeof texts>;
  writePrice(price: Price): string;
  disabled: boolean;
  touches: LadderTouches;
}

interface SizeCellProps {
  side: Side;
  price: Price;
  kit: LadderKit;
}

const SizeCell = memo(function SizeCell({ side, price, kit }: SizeCellProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={kit.t(`place.${side}`, { price: kit.writePrice(price) })}
      disabled={kit.disabled}
      onPressIn={() => kit.touches.down(side, price)}
      onPress={() => kit.touches.press(side, price)}
      style={({ pressed }) => [styles.size, styles[side], pressed && styles.pressed]}
    >
      <Depth side={side} price={price} />
    </Pressable>
  );
});

interface LadderRowProps {
  price: Price;
  isLast: boolean;
  isAverage: boolean;
  kit: LadderKit;
}

export const LadderRow = memo(function LadderRow({ price, isLast, isAverage, kit }: LadderRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SizeCell side="buy" price={price} kit={kit} />
      <View style={[styles.price, isLast && styles.last, isAverage && styles.average]}>
        <Text weight={isLast ? "bold" : "regular"} colour={isLast ? "text" : "muted"}>
          {kit.writePrice(price)}
        </Text>
        <Traded price={price} />
      </View>
      <SizeCell side="sell" price={price} kit={kit} />
    </View>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  row: { height: ROW_HEIGHT, flexDirection: "row" },
  size: { flex: 1, height: ROW_HEIGHT - 1, justifyContent: "center" },
  buy: { alignItems: "flex-end", backgroundColor: tint(colours.buy, 0.06) },
  sell: { alignItems: "flex-start", backgroundColor: tint(colours.sell, 0.06) },
  pressed: { backgroundColor: colours.selected },
  price: { flex: 1, height: ROW_HEIGHT, alignItems: "center", justifyContent: "center" },
  last: { backgroundColor: colours.selected },
  average: { borderWidth: 1, borderColor: colours.accent },
}));
