import { StyleSheet, View } from "react-native";
import { useTexts } from "../../../i18n";
import { Chip, Text } from "../../../ui";
import { useBrokers } from "../../tape/use-broker-names";
import { texts } from "../texts";

export function BrokerPicker({ value, onChange }: { value: number; onChange(broker: number): void }) {
  const t = useTexts(texts);
  const brokers = Object.entries(useBrokers()).sort(([, a], [, b]) => a.localeCompare(b));
  return (
    <View>
      <Text size="table" colour="muted">
        {t("indicators.broker")}
      </Text>
      <View style={styles.wrap}>
        {brokers.map(([code, name]) => (
          <Chip
            key={code}
            label={name}
            selected={Number(code) === value}
            onPress={() => onChange(Number(code))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: 4 } });
