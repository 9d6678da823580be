export interface MessageNotification {
  id: string;
  title: string;
  body: string;
  fromUserId: string;
}

/** Notifications that the app raises itself. No push service is involved. */
export interface NotificationPort {
  /** Whether they are off, and the system would still let us ask. */
  canAsk: () => Promise<boolean>;
  ask: () => Promise<void>;
  /** Shows nothing without permission. */
  show: (notification: MessageNotification) => Promise<void>;
  clear: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that stops. */
  onTap: (listener: (fromUserId: string) => void) => () => void;
}
