import { type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useTexts } from "../../i18n";
import { useMode, useSession } from "../../session";
import { useCell } from "../../state/cell";
import { Button, dismissConfirm, EmptyState, margins, Screen } from "../../ui";
import { realLock } from "./real-lock";
import { texts } from "./texts";

function Locked() {
  const t = useTexts(texts);
  const { setMode } = useSession();
  useEffect(() => {
    // An order left waiting for its confirmation was priced before the absence.
    dismissConfirm();
    Keyboard.dismiss();
    void realLock.unlock();
  }, []);
  return (
    <>
      <EmptyState icon="shield" title={t("locked")} hint={t("lockedHint")} />
      <View style={styles.buttons}>
        <Button label={t("unlock")} tone="primary" onPress={realLock.unlock} />
        <Button label={t("toSimulator")} onPress={() => setMode("sim")} />
      </View>
    </>
  );
}

/** True while the lock hides Real mode. */
export function useIsLockedOut(): boolean {
  const state = useCell(realLock.state);
  return useMode() === "real" && (state === "reading" || state === "locked");
}

/** Covers Real mode while it is locked. The screens stay as they were beneath, so unlocking takes no time. */
export function LockGate({ children }: { children: ReactNode }) {
  const state = useCell(realLock.state);
  const isLockedOut = useIsLockedOut();
  useEffect(realLock.watch, []);
  return (
    <>
      <View aria-hidden={isLockedOut} style={[styles.screens, isLockedOut && styles.hidden]}>
        {children}
      </View>
      {isLockedOut && (
        <View style={StyleSheet.absoluteFill}>
          <Screen>{state === "locked" && <Locked />}</Screen>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
  buttons: { gap: 8, padding: margins.list },
});
