function vibrate(...patternMs: number[]): void {
  // Browsers refuse to vibrate before the first touch, and Safari never does.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(patternMs);
}

export const haptics = {
  tick: () => vibrate(5),
  success: () => vibrate(20),
  warning: () => vibrate(30, 60, 30),
  error: () => vibrate(40, 50, 40, 50, 40),
};
