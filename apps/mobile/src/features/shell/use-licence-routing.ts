import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { useUser } from "../../session";

const SUBSCRIBE = "/subscribe";

/** Without a licence a user can still see, cancel and close what is open, and manage the account. */
const OPEN_WITHOUT_LICENCE = [SUBSCRIBE, "/orders", "/positions", "/settings"];

/** Sends a user with no licence to Subscribe, and back to the watchlist once there is one. */
export function useLicenceRouting(): void {
  const { isLicensed } = useUser();
  const pathname = usePathname();
  const wasLicensed = useRef(isLicensed);

  useEffect(() => {
    const changed = isLicensed !== wasLicensed.current;
    wasLicensed.current = isLicensed;
    if (isLicensed) {
      if (changed && pathname === SUBSCRIBE) router.replace("/");
    } else if (
      changed ? pathname !== SUBSCRIBE : !OPEN_WITHOUT_LICENCE.some((path) => pathname.startsWith(path))
    ) {
      router.replace(SUBSCRIBE);
    }
  }, [isLicensed, pathname]);
}
