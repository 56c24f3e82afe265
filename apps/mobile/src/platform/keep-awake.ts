import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { onForegroundChange } from "./signals";

let holdsMade = 0;

/** Keeps the screen on until the returned function is called. A device that refuses just sleeps as usual. */
export function keepAwake(): () => void {
  const tag = `hold-${holdsMade++}`;
  const hold = () => activateKeepAwakeAsync(tag).catch(() => {});
  let held = hold();
  // A browser lets go whenever the page is hidden.
  const stopFollowing = onForegroundChange((isForeground) => {
    if (isForeground) held = hold();
  });
  return () => {
    stopFollowing();
    held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
