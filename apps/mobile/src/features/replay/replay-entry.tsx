import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useTexts } from "../../i18n";
import { Chip, margins } from "../../ui";
import { texts } from "./texts";

export function ReplayEntry() {
  const t = useTexts(texts);
  return (
    <Chip
      label={t("title")}
      aria-label={t("entry")}
      icon="play"
      onPress={() => router.push("/replay")}
      style={styles.entry}
    />
  );
}

const styles = StyleSheet.create({ entry: { marginLeft: -8, marginRight: margins.list } });
