import type { Ticket } from "@pregao/client";
import {
  checkOrderRules,
  type Instrument,
  ORDER_TYPES,
  type OrderType,
  type RuleBreach,
  SIDES,
  type Side,
  VALIDITIES,
  type Validity,
} from "@pregao/core";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useMode, useTerminal } from "../../session";
import { useSelected } from "../../state/cell";
import { Button, Chip, margins, Segmented, Stepper, Text } from "../../ui";
import { useInstrument } from "../instrument/context";
import { PositionStrip } from "../instrument/position-strip";
import { describeProblem, PriceField, priceIn, ticketTexts, useTrader, useTradingState } from "../ticket";
import { texts } from "./texts";

function QuoteChip({
  instrument,
  part,
  onPick,
}: {
  instrument: Instrument;
  part: "bid" | "last" | "ask";
  onPick(text: string): void;
}) {
  const t = useTexts(texts);
  const price = useSelected(useTerminal().market.quote(instrument.symbol), (quote) => quote?.[part]);
  const text = useFormat().price(price, instrument);
  return (
    <Chip
      label={`${t(`use.${part}`)} ${text}`}
      disabled={!price}
      onPress={() => onPick(text)}
      style={styles.fill}
    />
  );
}

export function TradePadTab() {
  const t = useTexts(texts);
  const word = useTexts(ticketTexts);
  const trader = useTrader();
  const mode = useMode();
  const { traded, qty, setQty } = useInstrument();
  const { symbol } = traded;
  const quote = useTerminal().market.quote(symbol);
  const isClosed = useSelected(quote, (latest) => latest?.phase === "closed");
  const { canEnter } = useTradingState(symbol);
  const [side, setSide] = useState<Side>("buy");
  const [type, setType] = useState<OrderType>("limit");
  const [validity, setValidity] = useState<Validity>("day");
  const [priceText, setPriceText] = useState("");
  const [stopText, setStopText] = useState("");
  const [wasTried, setTried] = useState(false);

  const price = type === "market" ? undefined : priceIn(priceText, traded);
  const stopPrice = type === "stop_limit" ? priceIn(stopText, traded) : undefined;
  const ticket: Ticket = { mode, symbol, side, type, qty, price, stopPrice, validity };
  const last = quote.get()?.last ?? null;
  const breaches = checkOrderRules(ticket, traded, last);

  function errorAt(field: RuleBreach["field"]) {
    const code = breaches.find((breach) => breach.field === field)?.code;
    return code && (wasTried || code !== "price_required") ? describeProblem(code, symbol) : undefined;
  }

  function review() {
    setTried(true);
    if (breaches.length === 0) void trader.place(ticket, "always");
  }

  const notes = [
    errorAt("symbol"),
    errorAt("qty"),
    isClosed && word(validity === "day" ? "sessionClosed" : "willBeHeld"),
  ];
  const shared = { instrument: traded, near: last };
  return (
    <>
      <PositionStrip />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <Segmented
          label={t("side")}
          value={side}
          onChange={setSide}
          options={SIDES.map((value) => ({ value, label: word(`side.${value}`), tone: value }))}
        />
        <Segmented
          label={word("field.type")}
          value={type}
          onChange={setType}
          options={ORDER_TYPES.map((value) => ({ value, label: word(`type.${value}`) }))}
        />
        <View style={styles.pair}>
          <View style={styles.labelled}>
            <Text size="table" colour="muted">
              {word("field.qty")}
            </Text>
            <Stepper label={t("orderQty")} value={qty} step={traded.lot} onChange={setQty} />
          </View>
          <View style={styles.labelled}>
            <Text size="table" colour="muted">
              {word("field.validity")}
            </Text>
            <Segmented
              label={word("field.validity")}
              value={validity}
              onChange={setValidity}
              options={VALIDITIES.map((value) => ({ value, label: word(`validity.${value}`) }))}
            />
          </View>
        </View>
        {type === "stop_limit" && (
          <PriceField
            {...shared}
            label={word("field.stopPrice")}
            text={stopText}
            onChange={setStopText}
            error={errorAt("stopPrice")}
          />
        )}
        {type !== "market" && (
          <View>
            <PriceField
              {...shared}
              label={word("field.price")}
              text={priceText}
              onChange={setPriceText}
              error={errorAt("price")}
            />
            <View style={styles.pair}>
              {(["bid", "last", "ask"] as const).map((part) => (
                <QuoteChip key={part} instrument={traded} part={part} onPick={setPriceText} />
              ))}
            </View>
          </View>
        )}
        {notes.map(
          (note) =>
            note && (
              <Text key={note} role="alert" size="table" colour="warning">
                {note}
              </Text>
            ),
        )}
        <Button label={t(`review.${side}`)} tone="primary" disabled={!canEnter} onPress={review} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: 8, padding: margins.instrument },
  pair: { flexDirection: "row", gap: 6 },
  labelled: { flex: 1, gap: 4 },
  fill: { flex: 1 },
});
