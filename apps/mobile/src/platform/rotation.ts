import { lockAsync, OrientationLock } from "expo-screen-orientation";

// A tablet in split view refuses, and turns freely anyway.
const lock = (orientation: OrientationLock): void => void lockAsync(orientation).catch(() => {});

/** Lets the screen turn with the phone, until the returned function is called. */
export function allowRotation(): () => void {
  lock(OrientationLock.DEFAULT);
  return () => lock(OrientationLock.PORTRAIT_UP);
}
