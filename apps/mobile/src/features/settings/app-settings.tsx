import { StyleSheet } from "react-native";
import { useTexts } from "../../i18n";
import { useSession, useSettings } from "../../session";
import { Row, Segmented, SwitchRow } from "../../ui";
import { PushSwitch } from "../alerts/push-switch";
import { texts } from "./texts";

export function AppSettings() {
  const t = useTexts(texts);
  const { changeSettings } = useSession();
  const { language, theme, colourBlind } = useSettings();
  // Each language goes by its own name, for someone who cannot read the current one.
  const languages = [
    { value: "pt", label: "Português" },
    { value: "en", label: "English" },
    { value: "device", label: t("automatic") },
  ] as const;
  const themes = [
    { value: "dark", label: t("theme.dark") },
    { value: "light", label: t("theme.light") },
    { value: "system", label: t("automatic") },
  ] as const;

  return (
    <>
      <PushSwitch />
      <Row
        label={t("language")}
        trailing={
          <Segmented
            label={t("language")}
            options={languages}
            value={language ?? "device"}
            onChange={(chosen) => changeSettings({ language: chosen === "device" ? null : chosen })}
            style={styles.choice}
          />
        }
      />
      <Row
        label={t("theme.label")}
        trailing={
          <Segmented
            label={t("theme.label")}
            options={themes}
            value={theme}
            onChange={(chosen) => changeSettings({ theme: chosen })}
            style={styles.choice}
          />
        }
      />
      <SwitchRow
        label={t("colourBlind")}
        hint={t("colourBlindHint")}
        value={colourBlind}
        onChange={(isOn) => changeSettings({ colourBlind: isOn })}
      />
    </>
  );
}

const styles = StyleSheet.create({ choice: { minWidth: 216 } });
