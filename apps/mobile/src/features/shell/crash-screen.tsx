import type { ErrorBoundaryProps } from "expo-router";
import { use } from "react";
import { useTexts } from "../../i18n";
import { AboveTabBar, EmptyState, Screen } from "../../ui";
import { texts } from "./texts";

function Apology({ retry }: ErrorBoundaryProps) {
  const t = useTexts(texts);
  const action = { label: t("reopen"), onPress: retry };
  return <EmptyState icon="warning" title={t("crashed")} hint={t("crashedHint")} action={action} />;
}

export function CrashedApp(crash: ErrorBoundaryProps) {
  return (
    <Screen>
      <Apology {...crash} />
    </Screen>
  );
}

/** Stands in for one screen, and leaves the way to Orders and Position open. */
export function CrashedScreen(crash: ErrorBoundaryProps) {
  return (
    <Screen title="Pregão" back={!use(AboveTabBar)}>
      <Apology {...crash} />
    </Screen>
  );
}
