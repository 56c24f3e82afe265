import { ScrollView, StyleSheet, View } from "react-native";
import { useTexts } from "../../i18n";
import { Chip, Icon, Text } from "../../ui";
import { useInstrumentSearch } from "./search-results";
import { texts } from "./texts";

/** An empty list, with the most traded symbols one tap away. */
export function FirstSymbol({ onPick }: { onPick(symbol: string): void }) {
  const t = useTexts(texts);
  const mostTraded = useInstrumentSearch("").data ?? [];
  const suggested = [
    ...mostTraded
      .filter((instrument) => instrument.class === "miniIndex" || instrument.class === "miniDollar")
      .slice(0, 2),
    ...mostTraded.filter(({ kind }) => kind === "stock").slice(0, 4),
  ];
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      <Icon name="list" size={32} />
      <Text prose size="price" weight="semibold" align="center">
        {t("empty")}
      </Text>
      <Text prose colour="muted" align="center">
        {t("emptyHint")}
      </Text>
      <View style={styles.suggestions}>
        {suggested.map(({ symbol }) => (
          <Chip
            key={symbol}
            label={symbol}
            aria-label={t("add", { symbol })}
            icon="plus"
            onPress={() => onPick(symbol)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 32 },
  suggestions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 8,
    marginTop: 8,
  },
});
