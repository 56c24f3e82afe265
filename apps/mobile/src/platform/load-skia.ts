/** On a phone Skia is part of the app. */
export const loadSkia = (): Promise<void> => Promise.resolve();
