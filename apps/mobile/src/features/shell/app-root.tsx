import { useEffect } from "react";
import { useTexts } from "../../i18n";
import { access, restoreSession, SessionProvider } from "../../session";
import { useCell } from "../../state/cell";
import { ErrorState, Loading, Screen, SheetLayer, UiRoot } from "../../ui";
import { LockGate } from "../lock/lock-gate";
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
        <LockGate>
          <SheetLayer>
            <SignedIn />
          </SheetLayer>
        </LockGate>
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
