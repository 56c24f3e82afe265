import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTexts } from "../../i18n";
import { access, restoreSession, SessionProvider } from "../../session";
import { useCell } from "../../state/cell";
import { EmptyState, ErrorState, Loading, Screen, SheetLayer, UiRoot } from "../../ui";
import { SignInScreen } from "../sign-in/sign-in-screen";
import { SignedIn } from "./signed-in";
import { texts } from "./texts";

/** Sign-in stands in for the whole navigator, so no route can be reached without a session. */
function Gate() {
  const t = useTexts(texts);
  const current = useCell(access);
  if (current.status === "signedOut") return <SignInScreen wasEnded={current.wasEnded} />;
  if (current.status === "signedIn") {
    return (
      <SessionProvider session={current.session}>
        <SheetLayer>
          <SignedIn />
        </SheetLayer>
      </SessionProvider>
    );
  }
  return (
    <Screen>
      {current.status === "restoring" ? (
        <Loading />
      ) : (
        <ErrorState message={t("unreachable")} onRetry={restoreSession} />
      )}
    </Screen>
  );
}

export function AppRoot() {
  useEffect(() => {
    if (access.get().status === "restoring") void restoreSession();
  }, []);
  return (
    <UiRoot>
      <Gate />
    </UiRoot>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useTexts(texts);
  return (
    <Screen>
      <EmptyState
        icon="warning"
        title={t("crashed")}
        hint={t("crashedHint")}
        action={{ label: t("reopen"), onPress: retry }}
      />
    </Screen>
  );
}
