import { usePathname } from "expo-router";
import { useEffect } from "react";
import { keepAwake } from "../../platform/keep-awake";
import { useIsLockedOut } from "../lock/lock-gate";

/** A trader watches an instrument for minutes without touching it. */
export function useStayAwake(): void {
  const isOnInstrument = usePathname().startsWith("/instrument/");
  const isTrading = !useIsLockedOut() && isOnInstrument;
  useEffect(() => (isTrading ? keepAwake() : undefined), [isTrading]);
}
