import type { Ticket } from "@pregao/client";
import { describeInstrument, type Price, worth } from "@pregao/core";
import { StyleSheet, View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { Text } from "../../ui";
import { describeBracket } from "../protection/bracket";
import { texts } from "./texts";

interface OrderSummaryProps {
  ticket: Ticket;
  /** What a market order would trade at. */
  marketPrice: Price | null | undefined;
  warnings: string[];
}

export function OrderSummary({ ticket, marketPrice, warnings }: OrderSummaryProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const instrument = describeInstrument(ticket.symbol);
  const price = ticket.price ?? marketPrice;
  const lines = [
    [t("field.account"), t(`mode.${ticket.mode}`)],
    [t("field.type"), t(`type.${ticket.type}`)],
    [t("field.qty"), format.quantity(ticket.qty)],
    [t("field.stopPrice"), ticket.stopPrice && format.price(ticket.stopPrice, instrument)],
    [t("field.price"), ticket.price && format.price(ticket.price, instrument)],
    [t("field.validity"), t(`validity.${ticket.validity}`)],
    [t("value"), price && format.currency(worth(instrument, price * ticket.qty))],
  ].filter(([, value]) => value);

  return (
    <View style={styles.summary}>
      {lines.map(([label, value]) => (
        <View key={label} style={styles.line}>
          <Text colour="muted">{label}</Text>
          <Text weight="semibold">{value}</Text>
        </View>
      ))}
      {ticket.bracket && (
        <Text weight="semibold" colour="accent">
          {describeBracket(ticket.bracket, instrument, ticket.qty)}
        </Text>
      )}
      {warnings.map((warning) => (
        <Text key={warning} prose role="alert" colour="warning">
          {warning}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
  line: { flexDirection: "row", justifyContent: "space-between", gap: 12 },
});
