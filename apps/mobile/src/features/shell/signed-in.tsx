import { Stack } from "expo-router";
import { ScreenChrome, useTheme } from "../../ui";
import { usePush } from "../alerts/use-push";
import { useAlertToasts } from "../price-alerts/use-alerts";
import { usePurchaseDelivery } from "../subscribe/use-entitlements";
import { useAccountToasts } from "../ticket";
import { ConnectionBanner } from "./connection-banner";
import { CrashedScreen } from "./crash-screen";
import { ModeStrip, ModeSwitch } from "./mode";
import { useLicenceRouting } from "./use-licence-routing";
import { useStayAwake } from "./use-stay-awake";

const chrome = { action: <ModeSwitch />, strip: <ModeStrip />, overlay: <ConnectionBanner /> };

/** What runs for as long as someone is signed in, whichever screen shows. */
function SignedInEffects() {
  useLicenceRouting();
  useAccountToasts();
  useAlertToasts();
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
