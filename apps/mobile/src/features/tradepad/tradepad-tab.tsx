import { ORDER_TYPES, SIDES, VALIDITIES } from "@pregao/core";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTexts } from "../../i18n";
import { useTerminal } from "../../session";
import { useSelected } from "../../state/cell";
import { Button, Labelled, margins, Segmented, Stepper, Text, useIsLandscape } from "../../ui";
import { useInstrument } from "../instrument/context";
import { PositionStrip } from "../instrument/position-strip";
import { PriceField, QuoteChips, ticketTexts, useTrader, useTradingState } from "../ticket";
import { texts } from "./texts";
import { useOrderForm } from "./use-order-form";

/** With less, as under a keyboard, the form takes all the room and its button scrolls with it. */
const ROOMY_HEIGHT = 320;

export function TradePadTab() {
  const t = useTexts(texts);
  const word = useTexts(ticketTexts);
  const trader = useTrader();
  const { traded, qty, setQty } = useInstrument();
  const isClosed = useSelected(
    useTerminal().market.quote(traded.symbol),
    (quote) => quote?.phase === "closed",
  );
  const { canEnter } = useTradingState(traded.symbol);
  const { form, change, limitText, setLimitText, ticket, errorAt } = useOrderForm();
  const { side, type, validity } = form;
  const [isRoomy, setRoomy] = useState(true);
  const isLandscape = useIsLandscape();
  const isStop = type === "stop_limit";
  const setStopText = (stopText: string) => change({ stopText });

  function review() {
    change({ wasTried: !ticket });
    if (ticket) void trader.place(ticket, "always");
  }

  const notes = [
    errorAt("symbol"),
    errorAt("qty"),
    isClosed && word(validity === "day" ? "sessionClosed" : "willBeHeld"),
  ];
  const footer = (
    <View style={styles.footer}>
      {notes.map(
        (note) =>
          note && (
            <Text key={note} role="alert" size="table" colour="warning">
              {note}
            </Text>
          ),
      )}
      <Button label={t(`review.${side}`)} tone="primary" disabled={!canEnter} onPress={review} />
    </View>
  );
  const kind = (
    <>
      <Segmented
        label={t("side")}
        value={side}
        onChange={(next) => change({ side: next })}
        options={SIDES.map((value) => ({ value, label: word(`side.${value}`), tone: value }))}
      />
      <Segmented
        label={word("field.type")}
        value={type}
        onChange={(next) => change({ type: next, wasTried: false })}
        options={ORDER_TYPES.map((value) => ({ value, label: word(`type.${value}`) }))}
      />
    </>
  );
  const prices = type !== "market" && (
    <View>
      <View style={styles.pair}>
        {isStop && (
          <PriceField
            label={word("field.stopPrice")}
            instrument={traded}
            text={form.stopText}
            onChange={setStopText}
            error={errorAt("stopPrice")}
          />
        )}
        <PriceField
          label={word("field.price")}
          instrument={traded}
          text={limitText}
          onChange={setLimitText}
          error={errorAt("price")}
        />
      </View>
      <QuoteChips instrument={traded} onPick={isStop ? setStopText : setLimitText} />
    </View>
  );
  const size = (
    <View style={styles.line}>
      <Labelled label={word("field.qty")} style={styles.qty}>
        <Stepper label={t("orderQty")} value={qty} step={traded.lot} onChange={setQty} />
      </Labelled>
      <Labelled label={word("field.validity")} style={styles.fill}>
        <Segmented
          label={word("field.validity")}
          value={validity}
          onChange={(next) => change({ validity: next })}
          options={VALIDITIES.map((value) => ({ value, label: word(`validity.${value}`) }))}
        />
      </Labelled>
    </View>
  );

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setRoomy(nativeEvent.layout.height >= ROOMY_HEIGHT)}
    >
      {isRoomy && <PositionStrip />}
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
        {isLandscape ? (
          <View style={styles.columns}>
            <View style={styles.fill}>
              <View style={styles.form}>
                {kind}
                {size}
              </View>
              {footer}
            </View>
            <View style={[styles.fill, styles.form]}>{prices}</View>
          </View>
        ) : (
          <>
            <View style={styles.form}>
              {kind}
              {prices}
              {size}
            </View>
            {!isRoomy && footer}
          </>
        )}
      </ScrollView>
      {isRoomy && !isLandscape && footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The button follows the form, and so stays as far from Buy and Sell Mkt as there is room for.
  scroller: { flexGrow: 0 },
  form: { gap: 6, paddingHorizontal: margins.instrument, paddingTop: 6 },
  columns: { flexDirection: "row" },
  pair: { gap: 6 },
  line: { flexDirection: "row", gap: 6 },
  qty: { width: "44%" },
  footer: { gap: 6, paddingHorizontal: margins.instrument, paddingVertical: 8 },
});
