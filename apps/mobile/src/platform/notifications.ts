import { PUSH_CHANNEL, type PushTarget, pushTargetSchema } from "@pregao/protocol";
import * as Notifications from "expo-notifications";

const targetOf = ({ request }: Notifications.Notification): PushTarget | undefined =>
  pushTargetSchema.safeParse(request.content.data).data;

const isAllowed = async (): Promise<boolean> => (await Notifications.getPermissionsAsync()).granted;

export const notifications = {
  isSupported: true as boolean,
  isAllowed,

  /** Shows the system's question, unless it was answered for good before. */
  async askPermission(channelName: string): Promise<boolean> {
    // Android asks only once there is a channel. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await isAllowed()) || (await Notifications.requestPermissionsAsync()).granted;
  },

  token: async (): Promise<string> => (await Notifications.getExpoPushTokenAsync()).data,

  /** Reports taps, beginning with the one that opened the app. */
  onTap(listener: (target: PushTarget) => void): () => void {
    function report(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const target = targetOf(response.notification);
      if (target) listener(target);
    }
    Notifications.setNotificationHandler({
      // While the app is open a fill or an alert already has its toast.
      async handleNotification(notification) {
        const shows = targetOf(notification)?.kind === "event";
        return {
          shouldShowBanner: shows,
          shouldShowList: true,
          shouldPlaySound: shows,
          shouldSetBadge: false,
        };
      },
    });
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  /** Stops delivery to this phone and clears what was delivered. */
  async forget(): Promise<void> {
    await Promise.allSettled([
      Notifications.unregisterForNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]);
  },
};
