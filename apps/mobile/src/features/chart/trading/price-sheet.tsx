import { SIDES, type Side, sideSign, VALIDITIES, type Validity } from "@pregao/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../../i18n";
import { useTerminal } from "../../../session";
import { useSelected } from "../../../state/cell";
import { Button, Row, Segmented, Sheet } from "../../../ui";
import type { InstrumentDesk } from "../../instrument/context";
import { AlertAtPriceRow } from "../../price-alerts/alerts-button";
import { describeBracket, useBracket } from "../../protection/bracket";
import { BracketSheet } from "../../protection/bracket-sheet";
import { limitOfStop, PriceField, priceIn, ticketTexts, useTrader, useTradingState } from "../../ticket";
import { texts } from "../texts";
import type { PickedPrice } from "./use-chart-trading";

interface PriceSheetProps extends PickedPrice {
  desk: InstrumentDesk;
  onClose(): void;
}

/** What can be done at a price that was long-pressed. */
export function PriceSheet(props: PriceSheetProps) {
  const { qty, traded } = props.desk;
  const format = useFormat();
  const title = useTexts(texts)("trading.title", { qty: format.quantity(qty), symbol: traded.symbol });
  const [text, setText] = useState(format.price(props.price, traded));
  const [validity, setValidity] = useState<Validity>("day");
  const [isProtecting, setProtecting] = useState(false);
  if (isProtecting)
    return <BracketSheet instrument={traded} qty={qty} onClose={() => setProtecting(false)} />;
  return (
    <Sheet title={title} onClose={props.onClose}>
      <Orders
        {...props}
        text={text}
        onText={setText}
        validity={validity}
        onValidity={setValidity}
        onProtect={() => setProtecting(true)}
      />
    </Sheet>
  );
}

interface OrdersProps extends PriceSheetProps {
  text: string;
  onText(text: string): void;
  validity: Validity;
  onValidity(validity: Validity): void;
  onProtect(): void;
}

function Orders(props: OrdersProps) {
  const { mode, price: picked, desk, text, onText, validity, onValidity, onProtect, onClose } = props;
  const { watched, traded, qty, openCross } = desk;
  const t = useTexts(texts);
  const word = useTexts(ticketTexts);
  const format = useFormat();
  const trader = useTrader();
  const { canEnter } = useTradingState(traded.symbol);
  const last = useSelected(useTerminal().market.quote(traded.symbol), (quote) => quote?.last);
  const bracket = useBracket(traded, qty);
  const price = priceIn(text, traded);

  function place(side: Side, isStop: boolean) {
    if (price === undefined) return;
    onClose();
    const terms = isStop
      ? ({ type: "stop_limit", stopPrice: price, price: limitOfStop(side, price, traded) } as const)
      : ({ type: "limit", price } as const);
    void trader.place({ mode, symbol: traded.symbol, side, qty, validity, ...terms });
  }

  // All four keep their places as the market moves, so that a thumb never lands on another order.
  return (
    <>
      <PriceField
        label={t("trading.price")}
        instrument={traded}
        text={text}
        onChange={onText}
        near={picked}
      />
      <View style={styles.sides}>
        {SIDES.map((side) => {
          const canStop = price !== undefined && (price - (last ?? price)) * sideSign(side) > 0;
          const stopLimit = canStop ? format.price(limitOfStop(side, price, traded), traded) : undefined;
          return (
            <View key={side} style={styles.side}>
              <Button
                tone={side}
                label={t(`trading.${side}Limit`)}
                detail={format.price(price, traded)}
                disabled={!canEnter || price === undefined}
                onPress={() => place(side, false)}
              />
              <Button
                tone={side}
                label={t(`trading.${side}Stop`)}
                detail={stopLimit && t("trading.stopLimit", { price: stopLimit })}
                disabled={!canEnter || !canStop}
                onPress={() => place(side, true)}
              />
            </View>
          );
        })}
      </View>
      <Segmented
        label={word("field.validity")}
        value={validity}
        onChange={onValidity}
        options={VALIDITIES.map((value) => ({ value, label: word(`validity.${value}`) }))}
      />
      <Row
        label={t("trading.protection")}
        hint={bracket ? describeBracket(bracket, traded, qty) : t("trading.unprotected")}
        onPress={onProtect}
      />
      <AlertAtPriceRow symbol={watched.symbol} price={price} onDone={onClose} />
      <Row
        label={t("trading.cross")}
        disabled={!canEnter}
        onPress={() => {
          onClose();
          openCross();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ sides: { flexDirection: "row", gap: 8 }, side: { flex: 1, gap: 8 } });
