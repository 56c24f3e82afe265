import type { notifications as phoneNotifications } from "./notifications";

/** Push goes to phones only. In a browser, toasts tell of fills. */
export const notifications: typeof phoneNotifications = {
  isSupported: false,
  isAllowed: async () => false,
  askPermission: async () => false,
  token: () => Promise.reject(new Error("A browser has no push token")),
  onTap: () => () => {},
  forget: async () => {},
};
