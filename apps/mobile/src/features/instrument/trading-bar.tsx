import type { Ticket } from "@pregao/client";
import type { Side } from "@pregao/core";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useMode, useSettings, useTerminal } from "../../session";
import { useSelected } from "../../state/cell";
import { Button, IconButton, margins, Stepper, Text } from "../../ui";
import { describeBracket, termsOf } from "../protection/bracket";
import { BracketSheet } from "../protection/bracket-sheet";
import { useTrader, useTradingState } from "../ticket";
import { useInstrument } from "./context";
import { texts } from "./texts";

function MarketButton({ side, disabled }: { side: Side; disabled: boolean }) {
  const t = useTexts(texts);
  const format = useFormat();
  const trader = useTrader();
  const mode = useMode();
  const { traded, qty } = useInstrument();
  const price = useSelected(
    useTerminal().market.quote(traded.symbol),
    (quote) => quote?.[side === "buy" ? "ask" : "bid"],
  );
  const ticket: Ticket = { mode, symbol: traded.symbol, side, qty, type: "market", validity: "day" };
  const touched = useRef<Ticket>(undefined);

  function send() {
    // A screen reader presses without touching down.
    void trader.place(touched.current ?? ticket);
    touched.current = undefined;
  }

  return (
    <Button
      label={t(side === "buy" ? "buyMarket" : "sellMarket")}
      detail={format.price(price, traded)}
      tone={side}
      disabled={disabled}
      onPressIn={() => {
        touched.current = ticket;
      }}
      onPress={send}
      style={styles.entry}
    />
  );
}

/** The same buttons in the same place under every tab. */
export function TradingBar({ isOneRow }: { isOneRow: boolean }) {
  const t = useTexts(texts);
  const trader = useTrader();
  const mode = useMode();
  const { traded, qty, setQty, openCross } = useInstrument();
  const { symbol } = traded;
  const { canEnter, canExit } = useTradingState(symbol);
  const [isProtecting, setProtecting] = useState(false);
  const bracket = termsOf(useSettings().activeBrackets[traded.class], traded, qty);
  const row = [styles.row, isOneRow && styles.shared];
  return (
    <>
      {isProtecting && <BracketSheet instrument={traded} qty={qty} onClose={() => setProtecting(false)} />}
      {bracket && (
        <Text
          testID="bracket-summary"
          size="table"
          weight="semibold"
          colour="accent"
          align="center"
          numberOfLines={1}
          style={styles.bracket}
        >
          {describeBracket(bracket, traded, qty)}
        </Text>
      )}
      <View style={[styles.bar, isOneRow && styles.row]}>
        <View style={row}>
          <MarketButton side="buy" disabled={!canEnter} />
          <Stepper label={t("qty")} value={qty} step={traded.lot} onChange={setQty} style={styles.qty} />
          <MarketButton side="sell" disabled={!canEnter} />
        </View>
        <View style={row}>
          <Button
            label={t("flatten")}
            disabled={!canExit}
            onPress={() => trader.exit("flatten", mode, symbol)}
            style={styles.command}
          />
          <Button
            label={t("reverse")}
            disabled={!canEnter}
            onPress={() => trader.exit("reverse", mode, symbol)}
            style={styles.command}
          />
          <Button
            label={t("cancelAll")}
            aria-label={t("cancelAllIn", { symbol })}
            disabled={!canExit}
            onPress={() => trader.cancelAll(mode, symbol)}
            style={styles.command}
          />
          <Button label={t("cross")} disabled={!canEnter} onPress={openCross} style={styles.command} />
          <IconButton
            icon="shield"
            label={t("protection")}
            colour={bracket ? "accent" : "muted"}
            onPress={() => setProtecting(true)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingHorizontal: margins.instrument, paddingVertical: 6 },
  row: { flexDirection: "row", gap: 6 },
  bracket: { paddingTop: 4 },
  shared: { flex: 1 },
  entry: { flex: 1, paddingHorizontal: 2 },
  qty: { width: 132 },
  command: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
});
