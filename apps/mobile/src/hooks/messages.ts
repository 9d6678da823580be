import { useIsFocused } from "@react-navigation/native";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { isAppOpen } from "@/background/companions";
import { toastError } from "@/components/ui";
import { notifications } from "@/lib/notifications";
import { useAppNavigation } from "@/navigation/routes";
import { useDevice } from "./device";

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Marks a conversation as read, but only while the user can see it. */
export function useReadMark(userId: string, lastUnreadId: string | undefined): void {
  const { queue } = useDevice();
  const focused = useIsFocused();
  const open = useSyncExternalStore(onAppStateChange, isAppOpen);
  useEffect(() => {
    if (lastUnreadId && focused && open) queue.save("messageRead", userId, { upTo: lastUnreadId }).catch(toastError);
  }, [queue, userId, lastUnreadId, focused, open]);
}

/** A tap on a message's notification opens its conversation, over whatever was being done. */
export function useNotificationTaps(): void {
  const navigation = useAppNavigation();
  useEffect(() => notifications.onTap((userId) => navigation.navigate("Thread", { userId })), [navigation]);
}
