import { getPlan } from "@pregao/protocol";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { onForegroundChange } from "../../platform";
import { useSession } from "../../session";
import { entitlementsFor } from "./entitlements";

export function useEntitlements() {
  const session = useSession();
  const { api } = session.live;
  const plan = useQuery({ queryKey: ["plan"], queryFn: () => api.call(getPlan) });
  const entitlements = useMemo(
    () =>
      plan.data &&
      entitlementsFor(plan.data, {
        api,
        userId: session.user.get().id,
        setUser: session.setUser.bind(session),
      }),
    [plan.data, api, session],
  );
  return { plan, entitlements };
}

/** Takes to the server what the store completed while the app was closed, or completes from now on. */
export function usePurchaseDelivery(): void {
  const { user } = useSession();
  const { entitlements } = useEntitlements();

  useEffect(() => {
    if (!entitlements?.watch) return;
    const check = () => void entitlements.checkEntitlements().catch(() => {});
    const stops = [
      entitlements.watch(),
      onForegroundChange((foreground) => foreground && !user.get().isLicensed && check()),
    ];
    check();
    return () => {
      for (const stop of stops) stop();
    };
  }, [entitlements, user]);
}
