import { Stack } from "expo-router";
import { ScreenChrome, useTheme } from "../../ui";
import { useEventToasts } from "../alerts/use-event-toasts";
import { usePush } from "../alerts/use-push";
import { useAlertToasts } from "../price-alerts/use-alerts";
import { usePurchaseDelivery } from "../subscribe/use-entitlements";
import { useAccountToasts, useUnconfirmedToast } from "../ticket";
import { CrashedScreen } from "./crash-screen";
import { ModeStrip } from "./mode-strip";
import { ModeSwitch } from "./mode-switch";
import { useLicenceRouting } from "./use-licence-routing";
import { useStayAwake } from "./use-stay-awake";

const chrome = { action: <ModeSwitch />, strip: <ModeStrip /> };

/** What runs for as long as someone is signed in, whichever screen shows. */
function SignedInEffects() {
  useLicenceRouting();
  useAccountToasts();
  useUnconfirmedToast();
  useAlertToasts();
  useEventToasts();
  usePush();
  useStayAwake();
  usePurchaseDelivery();
  return null;
}

export function SignedIn() {
  const { colours } = useTheme();
  return (
    <ScreenChrome value={chrome}>
      <Stack
        unstable_screenErrorBoundary={CrashedScreen}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colours.background } }}
      />
      <SignedInEffects />
    </ScreenChrome>
  );
}
