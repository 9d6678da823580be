import type { NotificationPort } from "./notificationPort";

const listeners = new Set<(fromUserId: string) => void>();
const shown = new Set<Notification>();

// Phones' browsers lack the API, or allow it only to a service worker.
const permission = (): NotificationPermission =>
  "Notification" in window && !/Android/.test(navigator.userAgent) ? Notification.permission : "denied";

export const notifications: NotificationPort = {
  canAsk: async () => permission() === "default",
  async ask() {
    if (permission() === "default") await Notification.requestPermission();
  },
  async show({ id, title, body, fromUserId }) {
    if (permission() !== "granted") return;
    const notification = new Notification(title, { body, tag: id });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of listeners) listener(fromUserId);
    };
  },
  async clear() {
    for (const notification of shown) notification.close();
  },
  onTap(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
