import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { i18n } from "@/i18n";
import type { NotificationPort } from "./notificationPort";

const CHANNEL = "messages";

/** Android shows its prompt only once a channel exists. On iOS this does nothing. */
const createChannel = (): Promise<unknown> =>
  setNotificationChannelAsync(CHANNEL, { name: i18n.t("sections.Messages"), importance: AndroidImportance.HIGH });

export const notifications: NotificationPort = {
  async canAsk() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    return !granted && canAskAgain;
  },
  async ask() {
    await createChannel();
    await requestPermissionsAsync();
  },
  async show({ id, title, body, fromUserId }) {
    if (!(await getPermissionsAsync()).granted) return;
    await createChannel();
    const content = { title, body, sound: true, data: { fromUserId } };
    await scheduleNotificationAsync({ identifier: id, content, trigger: { channelId: CHANNEL } });
  },
  clear: () => dismissAllNotificationsAsync(),
  onTap(listener) {
    const open = (response: NotificationResponse | null): void => {
      const fromUserId = response?.notification.request.content.data?.fromUserId;
      if (typeof fromUserId !== "string") return;
      clearLastNotificationResponse();
      listener(fromUserId);
    };
    const subscription = addNotificationResponseReceivedListener(open);
    open(getLastNotificationResponse());
    return () => subscription.remove();
  },
};
