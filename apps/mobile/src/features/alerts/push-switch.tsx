import { getPushStatus } from "@pregao/protocol";
import { useMutation, useQuery } from "@tanstack/react-query";
import { Linking } from "react-native";
import { useTexts } from "../../i18n";
import { notifications } from "../../platform/notifications";
import { showFailure, useApi, useSession, useSettings } from "../../session";
import { SwitchRow, toast } from "../../ui";
import { registerPhone } from "./register-phone";
import { texts } from "./texts";

/** The only place that asks for permission to notify. */
export function PushSwitch() {
  const t = useTexts(texts);
  const api = useApi();
  const { changeSettings } = useSession();
  const { pushAlerts } = useSettings();
  const status = useQuery({ queryKey: ["push", "status"], queryFn: () => api.call(getPushStatus) });
  const permission = useQuery({ queryKey: ["push", "permission"], queryFn: notifications.isAllowed });
  const isServerOff = status.data?.isAvailable === false;
  const reachesThisDevice = notifications.isSupported && !isServerOff;

  const enable = useMutation({
    async mutationFn() {
      if (reachesThisDevice) {
        const isAllowed = await notifications.askPermission(t("channel"));
        await permission.refetch();
        if (!isAllowed) {
          const action = { label: t("openSettings"), onPress: () => void Linking.openSettings() };
          return toast({ tone: "warning", title: t("denied"), body: t("deniedHint"), action });
        }
        await registerPhone(api);
      }
      await changeSettings({ pushAlerts: true });
    },
    onError: (error): void => showFailure(t("failed"), error, () => enable.mutate()),
  });

  return (
    <SwitchRow
      label={t("label")}
      hint={t(isServerOff ? "serverOff" : notifications.isSupported ? "hint" : "phoneOnly")}
      // Alerts turned on from another device still need this phone's permission.
      value={pushAlerts && !(reachesThisDevice && permission.data === false)}
      disabled={enable.isPending}
      onChange={(isOn) => (isOn ? enable.mutate() : changeSettings({ pushAlerts: false }))}
    />
  );
}
