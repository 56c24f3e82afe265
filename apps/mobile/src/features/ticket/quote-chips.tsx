import type { Instrument } from "@pregao/core";
import { StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { useTerminal } from "../../session";
import { useSelected } from "../../state/cell";
import { Chip } from "../../ui";
import { texts } from "./texts";

const PARTS = ["bid", "last", "ask"] as const;

interface QuoteChipsProps {
  instrument: Instrument;
  onPick(text: string): void;
}

function QuoteChip({ instrument, part, onPick }: QuoteChipsProps & { part: (typeof PARTS)[number] }) {
  const t = useTexts(texts);
  const price = useSelected(useTerminal().market.quote(instrument.symbol), (quote) => quote?.[part]);
  const text = useFormat().price(price, instrument);
  return (
    <Chip
      tight
      label={`${t(`quote.${part}`)} ${text}`}
      disabled={!price}
      onPress={() => onPick(text)}
      style={styles.chip}
    />
  );
}

/** The live bid, last and ask, any of which a tap copies into a price field. */
export function QuoteChips(props: QuoteChipsProps) {
  return (
    <View style={styles.line}>
      {PARTS.map((part) => (
        <QuoteChip key={part} part={part} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: "row", gap: 6 }, chip: { flex: 1 } });
