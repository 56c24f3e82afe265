import { memo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTexts } from "../../i18n";
import { useMode } from "../../session";
import { Button, IconButton, ignoreBounce, margins, Stepper, Text } from "../../ui";
import { describeBracket, useBracket } from "../protection/bracket";
import { BracketSheet } from "../protection/bracket-sheet";
import { describeHolding, usePosition, useTrader, useTradingState, useWorkingOrders } from "../ticket";
import { useInstrument } from "./context";
import { MarketButton } from "./market-button";
import { texts } from "./texts";

/** The width, in points of the user's text size, that the labels need at their full size. */
const FULL_LABELS_WIDTH = 380;

interface TradingBarProps {
  isOneRow: boolean;
  /** Gives its room to a form that a keyboard has squeezed, unless the keyboard is its own. */
  standsAside: boolean;
}

/** The same buttons in the same place under every tab. Their widths never depend on what they say. */
export const TradingBar = memo(function TradingBar({ isOneRow, standsAside }: TradingBarProps) {
  const t = useTexts(texts);
  const trader = useTrader();
  const mode = useMode();
  const { width, fontScale } = useWindowDimensions();
  const { traded, qty, setQty, openCross } = useInstrument();
  const { symbol } = traded;
  const { canEnter, canExit } = useTradingState(symbol);
  const holding = describeHolding(usePosition(symbol)?.qty ?? 0);
  const orderCount = useWorkingOrders(symbol).length;
  const bracket = useBracket(traded, qty);
  const [isProtecting, setProtecting] = useState(false);
  const [isTyping, setTyping] = useState(false);
  const small = width / fontScale / (isOneRow ? 2 : 1) < FULL_LABELS_WIDTH;
  const row = [styles.row, isOneRow && styles.shared];

  function reverse() {
    // Turning twice would end on the same side, with its exits gone and two spreads paid.
    ignoreBounce();
    void trader.exit("reverse", mode, symbol);
  }

  return (
    <View style={standsAside && !isTyping && styles.aside}>
      {isProtecting && <BracketSheet instrument={traded} qty={qty} onClose={() => setProtecting(false)} />}
      {bracket && (
        <Text
          testID="bracket-summary"
          size="table"
          weight="semibold"
          colour="accent"
          align="center"
          style={styles.bracket}
        >
          {describeBracket(bracket, traded, qty)}
        </Text>
      )}
      <View style={[styles.bar, isOneRow && styles.row]}>
        <View style={row}>
          <MarketButton side="buy" small={small} disabled={!canEnter} />
          <Stepper
            label={t("qty")}
            value={qty}
            step={traded.lot}
            onChange={setQty}
            onTypingChange={setTyping}
            style={styles.qty}
          />
          <MarketButton side="sell" small={small} disabled={!canEnter} />
        </View>
        <View style={row}>
          <Button
            small={small}
            label={t("flatten")}
            aria-label={t("flattenPosition")}
            accessibilityHint={holding}
            detail={holding ?? t("position")}
            disabled={!canExit}
            onPress={() => trader.exit("flatten", mode, symbol)}
            style={[styles.command, styles.flatten]}
          />
          <Button
            small={small}
            label={t("reverse")}
            disabled={!canEnter}
            onPress={reverse}
            style={[styles.command, styles.reverse]}
          />
          <Button
            small={small}
            label={t(orderCount > 0 ? "cancel" : "cancelAll")}
            detail={orderCount > 0 ? t("orders", { count: orderCount }) : undefined}
            aria-label={t("cancelAllIn", { symbol })}
            disabled={!canExit}
            onPress={() => trader.cancelAll(mode, symbol)}
            style={[styles.command, styles.cancelAll]}
          />
          <Button
            small={small}
            label={t("cross")}
            disabled={!canEnter}
            onPress={openCross}
            style={[styles.command, styles.cross]}
          />
          <IconButton
            icon="shield"
            label={t("protection")}
            colour={bracket ? "accent" : "muted"}
            onPress={() => setProtecting(true)}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  aside: { display: "none" },
  bar: { gap: 6, paddingHorizontal: margins.instrument, paddingVertical: 6 },
  row: { flexDirection: "row", gap: 6 },
  bracket: { paddingTop: 4, paddingHorizontal: margins.instrument },
  shared: { flex: 1 },
  qty: { width: 132 },
  command: { paddingHorizontal: 0 },
  flatten: { flex: 57 },
  reverse: { flex: 66 },
  cancelAll: { flex: 98 },
  cross: { flex: 51 },
});
