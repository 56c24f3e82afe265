import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTexts } from "../../../i18n";
import { Chip, Row } from "../../../ui";
import { useBrokerNames, useBrokers } from "../../tape/use-broker-names";
import { texts } from "../texts";

export function BrokerPicker({ value, onChange }: { value: number; onChange(broker: number): void }) {
  const t = useTexts(texts);
  const nameOf = useBrokerNames();
  const brokers = Object.entries(useBrokers()).sort(([, a], [, b]) => a.localeCompare(b));
  const [isOpen, setOpen] = useState(false);
  if (!isOpen)
    return <Row label={t("indicators.broker")} hint={nameOf(value)} onPress={() => setOpen(true)} />;
  return (
    <View style={styles.wrap}>
      {brokers.map(([code, name]) => (
        <Chip
          key={code}
          label={name}
          selected={Number(code) === value}
          onPress={() => {
            onChange(Number(code));
            setOpen(false);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: 4 } });
