import type { PushTarget } from "@pregao/protocol";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useLanguage } from "../../i18n";
import { notifications } from "../../platform/notifications";
import { access, useApi, useConnection, useSettings } from "../../session";
import { openInstrument } from "../shell/open-instrument";
import { useSwitchMode } from "../shell/use-switch-mode";
import { registerPhone } from "./register-phone";

/** Keeps this phone registered while alerts are on, and opens what a tapped notification is about. */
export function usePush(): void {
  const api = useApi();
  const switchMode = useSwitchMode();
  const { pushAlerts } = useSettings();
  const isLive = useConnection().status === "live";
  // A message is written in the language last registered, unless the user chose one.
  const language = useLanguage();
  const wantedIn = pushAlerts && isLive ? language : undefined;

  useEffect(() => {
    if (!wantedIn) return;
    // This never asks for permission, and a failure is tried again at the next connection.
    notifications
      .isAllowed()
      .then((isAllowed) => (isAllowed ? registerPhone(api) : undefined))
      .catch(() => {});
  }, [api, wantedIn]);

  const open = useEffectEvent(async (target: PushTarget) => {
    if (target.kind === "event") {
      const params = { section: "calendar", date: target.date, event: target.eventId };
      router.navigate({ pathname: "/markets", params });
    } else if (target.kind === "symbol") {
      openInstrument(target.symbol);
    } else if (await switchMode(target.mode)) {
      if (target.kind === "positions") router.navigate("/positions");
      else router.navigate({ pathname: "/orders", params: { order: target.orderId } });
    }
  });

  useEffect(() => {
    const stop = notifications.onTap((target) => void open(target));
    return () => {
      stop();
      // The server forgets the device at sign-out, but only if it could be told.
      if (access.get().status === "signedOut") void notifications.forget();
    };
  }, []);
}
