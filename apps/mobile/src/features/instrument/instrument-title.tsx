import { describeInstrument, type Instrument } from "@pregao/core";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useTerminal } from "../../session";
import { useSelected } from "../../state/cell";
import { Field, Icon, Row, Sheet, signColour, Text, Touchable } from "../../ui";
import { AlertsButton } from "../price-alerts/alerts-button";
import { useInstrumentSearch } from "../watchlist/search-results";
import { useWatchlists } from "../watchlist/use-watchlists";
import { texts } from "./texts";

const MAX_CHOICES = 30;

function SymbolSheet({ onClose }: { onClose(): void }) {
  const t = useTexts(texts);
  const [words, setWords] = useState("");
  const found = useInstrumentSearch(words).data?.map(({ symbol }) => symbol) ?? [];
  const listed = useWatchlists().query.data?.flatMap(({ symbols }) => symbols) ?? [];
  const symbols = [...new Set(words ? found : [...listed, ...found])].slice(0, MAX_CHOICES);

  function pick(symbol: string) {
    onClose();
    router.setParams({ symbol });
  }

  return (
    <Sheet tall title={t("switchSymbol")} onClose={onClose}>
      <Field
        hideLabel
        label={t("search")}
        placeholder={t("search")}
        autoCapitalize="characters"
        value={words}
        onChangeText={setWords}
      />
      <View>
        {symbols.map((symbol) => (
          <Row
            key={symbol}
            label={symbol}
            hint={describeInstrument(symbol).name}
            onPress={() => pick(symbol)}
          />
        ))}
      </View>
    </Sheet>
  );
}

function LastPrice({ instrument }: { instrument: Instrument }) {
  const t = useTexts(texts);
  const format = useFormat();
  const quote = useTerminal().market.quote(instrument.symbol);
  const last = useSelected(quote, (latest) => latest?.last);
  const changePct = useSelected(quote, (latest) => latest?.changePct ?? 0);
  const phase = useSelected(quote, (latest) => latest?.phase ?? "open");
  return (
    <Text size="table" colour={signColour(changePct)} numberOfLines={1}>
      <Text testID="last-price" weight="bold" colour={changePct === 0 ? "text" : signColour(changePct)}>
        {format.price(last, instrument)}
      </Text>
      {last ? ` ${format.percent(changePct)}` : ""}
      {phase !== "open" && (
        <Text size="table" weight="semibold" colour="warning">{` ${t(`phase.${phase}`)}`}</Text>
      )}
    </Text>
  );
}

export function InstrumentTitle({ instrument }: { instrument: Instrument }) {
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
        </View>
        <LastPrice instrument={instrument} />
      </Touchable>
      <AlertsButton instrument={instrument} />
      {isChoosing && <SymbolSheet onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: 44, justifyContent: "center" },
  symbol: { flexDirection: "row", alignItems: "center", gap: 2 },
});
