import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

// A phone with no motor refuses, and the toast says the same thing.
const play = (feedback: Promise<void>): void => void feedback.catch(() => {});

export const haptics = {
  tick: () => play(selectionAsync()),
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
  warning: () => play(notificationAsync(NotificationFeedbackType.Warning)),
  error: () => play(notificationAsync(NotificationFeedbackType.Error)),
};
