import type { Ticket } from "@pregao/client";
import type { Side } from "@pregao/core";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useMode, useTerminal } from "../../session";
import { useSelected } from "../../state/cell";
import { Button } from "../../ui";
import { useTrader } from "../ticket";
import { useInstrument } from "./context";
import { texts } from "./texts";

interface MarketButtonProps {
  side: Side;
  disabled: boolean;
  small: boolean;
}

/** Sends the order that it showed when the finger came down. */
export function MarketButton({ side, ...button }: MarketButtonProps) {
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
      onPressIn={() => {
        touched.current = ticket;
      }}
      onPress={send}
      style={styles.button}
      {...button}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: 2 } });
