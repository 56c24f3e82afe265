import { useState } from "react";
import { useFormat, useTexts } from "../../i18n";
import { Figure, Icon, makeStyles, signColour, TOUCH_SIZE, Touchable } from "../../ui";
import { SymbolOrdersSheet } from "../orders/symbol-orders-sheet";
import { describeHolding, useAccount, useMarked, usePosition } from "../ticket";
import { useInstrument } from "./context";
import { texts } from "./texts";

const UNKNOWN = "…";

/** The position in the traded symbol. A tap lists its open orders. */
export function PositionStrip() {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  const { traded } = useInstrument();
  const { status } = useAccount();
  const position = usePosition(traded.symbol);
  const [isListing, setListing] = useState(false);
  const [{ qty = 0, avgPrice = 0, openPnl = 0, realizedDayPnl = 0 } = {}] = useMarked(
    position ? [position] : [],
  );
  const dayPnl = realizedDayPnl + openPnl;
  const figures = [
    { name: "qty", value: describeHolding(qty) ?? "—", colour: signColour(qty) },
    {
      name: "average",
      value: format.averagePrice(qty === 0 ? null : avgPrice, traded),
      colour: qty === 0 ? "muted" : "text",
    },
    { name: "open", value: format.signedMoney(openPnl), colour: signColour(openPnl) },
    { name: "day", value: format.signedMoney(dayPnl), colour: signColour(dayPnl) },
  ] as const;
  // An account that has not loaded must not look flat.
  const isKnown = status === "fresh" || status === "stale";

  return (
    <>
      <Touchable
        testID="position-strip"
        accessibilityHint={t("showOrders")}
        onPress={() => setListing(true)}
        style={styles.strip}
      >
        {figures.map(({ name, value, colour }) => (
          <Figure
            key={name}
            testID={`position-${name}`}
            label={t(`strip.${name}`)}
            value={isKnown ? value : UNKNOWN}
            colour={colour}
          />
        ))}
        <Icon name="orders" size={18} />
      </Touchable>
      {isListing && <SymbolOrdersSheet symbol={traded.symbol} onClose={() => setListing(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  strip: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 4,
    backgroundColor: colours.surface,
  },
}));
