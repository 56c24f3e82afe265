import type { Instrument } from "@pregao/core";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useTerminal } from "../../session";
import { useCell, useSelected } from "../../state/cell";
import { Icon, signColour, Text, Touchable } from "../../ui";
import { AlertsButton } from "../price-alerts/alerts-button";
import { SymbolSheet } from "./symbol-sheet";
import { texts } from "./texts";

function LastPrice({ instrument }: { instrument: Instrument }) {
  const format = useFormat();
  const quote = useTerminal().market.quote(instrument.symbol);
  const last = useSelected(quote, (latest) => latest?.last);
  const changePct = useSelected(quote, (latest) => latest?.changePct ?? 0);
  const colour = useCell(quote.isFresh) ? signColour(changePct) : "muted";
  return (
    <Text size="table" colour={colour} numberOfLines={1} adjustsFontSizeToFit>
      <Text testID="last-price" weight="bold" colour={colour}>
        {format.price(last, instrument)}
      </Text>
      {last ? ` ${format.percent(changePct)}` : ""}
    </Text>
  );
}

function Phase({ symbol }: { symbol: string }) {
  const t = useTexts(texts);
  const phase = useSelected(useTerminal().market.quote(symbol), (latest) => latest?.phase ?? "open");
  if (phase === "open") return null;
  return (
    <Text size="label" weight="semibold" colour="warning" numberOfLines={1}>
      {t(`phase.${phase}`)}
    </Text>
  );
}

export const InstrumentTitle = memo(function InstrumentTitle({ instrument }: { instrument: Instrument }) {
  const t = useTexts(texts);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <View style={styles.symbol}>
      <Touchable
        aria-label={`${instrument.symbol}, ${t("switchSymbol")}`}
        onPress={() => setChoosing(true)}
        style={styles.title}
      >
        <View style={styles.symbol}>
          <Text size="price" weight="bold">
            {instrument.symbol}
          </Text>
          <Icon name="down" size={14} />
          <Phase symbol={instrument.symbol} />
        </View>
        <LastPrice instrument={instrument} />
      </Touchable>
      <AlertsButton instrument={instrument} />
      {isChoosing && <SymbolSheet onClose={() => setChoosing(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: 44, justifyContent: "center" },
  symbol: { flexDirection: "row", alignItems: "center", gap: 2 },
});
