import { StyleSheet } from "react-native";
import { useTexts } from "../../i18n";
import { useMode, usePractice } from "../../session";
import { Segmented } from "../../ui";
import { ReplayControls } from "../replay/replay-controls";
import { texts } from "./texts";
import { useSwitchMode } from "./use-switch-mode";

export function ModeSwitch() {
  const t = useTexts(texts);
  const switchMode = useSwitchMode();
  const mode = useMode();
  const practice = usePractice();
  if (practice) return <ReplayControls running={practice} />;
  return (
    <Segmented
      label={t("mode.label")}
      value={mode}
      style={styles.switch}
      onChange={(next) => void switchMode(next)}
      options={[
        { value: "real", label: t("mode.real"), tone: "accent" },
        { value: "sim", label: t("mode.sim"), tone: "simulator" },
      ]}
    />
  );
}

const styles = StyleSheet.create({ switch: { minWidth: 132 } });
