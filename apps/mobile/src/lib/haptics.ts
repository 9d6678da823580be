import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

// A device with no motor refuses; the user loses nothing by that.
const play = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  tap: (): void => play(impactAsync(ImpactFeedbackStyle.Light)),
  success: (): void => play(notificationAsync(NotificationFeedbackType.Success)),
  warning: (): void => play(notificationAsync(NotificationFeedbackType.Warning)),
};
