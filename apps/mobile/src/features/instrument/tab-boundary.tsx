import type { ReactNode } from "react";
import { useTexts } from "../../i18n";
import { Boundary, EmptyState } from "../../ui";
import { texts } from "./texts";

/** Keeps a failing tab from taking the trading bar down with it. */
export function TabBoundary({ children }: { children: ReactNode }) {
  const t = useTexts(texts);
  const fallback = (retry: () => void) => (
    <EmptyState
      icon="warning"
      title={t("tabFailed")}
      hint={t("tabFailedHint")}
      action={{ label: t("reopen"), onPress: retry }}
    />
  );
  return <Boundary fallback={fallback}>{children}</Boundary>;
}
