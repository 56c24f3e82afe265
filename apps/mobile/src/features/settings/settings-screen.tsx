import { ScrollView, StyleSheet, View } from "react-native";
import { useTexts } from "../../i18n";
import { margins, Screen, Text } from "../../ui";
import { AccountSettings } from "./account-settings";
import { AppSettings } from "./app-settings";
import { DataSettings } from "./data-settings";
import { texts } from "./texts";
import { TradingSettings } from "./trading-settings";

const SECTIONS = [
  ["trading", TradingSettings],
  ["app", AppSettings],
  ["account", AccountSettings],
  ["data", DataSettings],
] as const;

export function SettingsScreen() {
  const t = useTexts(texts);
  return (
    <Screen title={t("title")}>
      <ScrollView contentContainerStyle={styles.page}>
        {SECTIONS.map(([name, Rows]) => (
          <View key={name}>
            <Text role="heading" size="table" weight="semibold" colour="accent">
              {t(`section.${name}`)}
            </Text>
            <Rows />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { gap: 24, padding: margins.list } });
