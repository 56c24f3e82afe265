/** A browser always turns with the phone. */
export const allowRotation = (): (() => void) => () => {};
