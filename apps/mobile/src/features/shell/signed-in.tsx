import { Stack } from "expo-router";
import { ScreenChrome, useTheme } from "../../ui";
import { usePush } from "../alerts/use-push";
import { useAlertToasts } from "../price-alerts/use-alerts";
import { useAccountToasts } from "../ticket";
import { ConnectionBanner } from "./connection-banner";
import { ModeStrip, ModeSwitch } from "./mode";
import { useLicenceRouting } from "./use-licence-routing";

const chrome = { action: <ModeSwitch />, strip: <ModeStrip />, overlay: <ConnectionBanner /> };

/** What runs for as long as someone is signed in, whichever screen shows. */
function SignedInEffects() {
  useLicenceRouting();
  useAccountToasts();
  useAlertToasts();
  usePush();
  return null;
}

export function SignedIn() {
  const { colours } = useTheme();
  return (
    <ScreenChrome value={chrome}>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colours.background } }} />
      <SignedInEffects />
    </ScreenChrome>
  );
}
